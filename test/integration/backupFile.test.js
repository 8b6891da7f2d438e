import { seedSampleSeason } from '../../dev/sample/seedSampleSeason';
import { MAX_BACKUP_SIZE_BYTES } from '../../src/models/backup/backupFormat';
import { countChangedGames } from '../../src/models/backup/gameRevisions';
import { RECORD_SCHEMAS } from '../../src/models/schemas/backupSchema';
import { readBackup } from '../../src/services/backup/backupReader';
import { createBackup } from '../../src/services/backup/backupService';
import { describeOmissions, getGameRevisions } from '../../src/services/backup/backupStatus';
import { saveGame } from '../../src/services/gameService';
import { getImageUri } from '../../src/services/imageFiles';
import { recordAction } from '../../src/services/live/liveActionService';
import { savePlayer } from '../../src/services/playerService';
import { writeSetting } from '../../src/services/settingsService';
import { COLLECTION_NAMES } from '../../src/services/store/storageFormat';
import {
  cloneContext,
  createTextDocument,
  exportBackupText,
  exportBackupTexts,
  importBackupText,
  readDirectory,
  transferBackup,
} from '../support/backupTransfer';
import { createMemoryFiles } from '../support/createMemoryFiles';
import { IMAGES_BY_NAME, seedEveryCollection } from '../support/seedEveryCollection';
import { fillDiskAfter } from '../support/stopPoints';
import { createTestContext, dumpRecords, foldCompletely, restartContext } from '../support/testContext';

let baseContext;
let sessionId;
let backupText;
let context;

beforeAll(async () => {
  baseContext = createTestContext();
  sessionId = await seedEveryCollection(baseContext);
  await foldCompletely(baseContext);
  backupText = await exportBackupText(baseContext);
});

beforeEach(() => {
  context = cloneContext(baseContext);
});

const readBackupText = (text) => readBackup(createTextDocument(text));

function editBackup(editJson) {
  const json = JSON.parse(backupText);
  editJson(json);
  return JSON.stringify(json);
}

const patchRecord = (name, id, fields) =>
  context.store.runTransaction([name], (transaction) => transaction[name].patchRecord(id, fields));

describe('Durability: a backup imported on an empty device with another directory', () => {
  const createEmptyContext = () => createTestContext({ files: createMemoryFiles({ rootUri: 'file:///other' }) });

  test('has a schema for every collection', () => {
    expect(Object.keys(RECORD_SCHEMAS)).toEqual(COLLECTION_NAMES);
  });

  test('restores every record', async () => {
    const target = createEmptyContext();
    await transferBackup(context, target);
    expect(await dumpRecords(restartContext(target))).toEqual(await dumpRecords(context));
  });

  test('restores every image byte for byte', async () => {
    const target = createEmptyContext();
    await transferBackup(context, target);
    expect(readDirectory(target, 'images')).toEqual(readDirectory(context, 'images'));
    expect(await getImageUri(target, 'photo.png')).toBe('file:///other/images/photo.png');
  });

  test('restores the sample season', async () => {
    const [source, target] = [createTestContext(), createEmptyContext()];
    await seedSampleSeason(source);
    await transferBackup(source, target);
    expect(await dumpRecords(target)).toEqual(await dumpRecords(source));
  });

  test('is accepted when it holds no records', async () => {
    const { totals } = await transferBackup(createTestContext(), createEmptyContext());
    expect(totals).toEqual({ addedCount: 0, updatedCount: 0, skippedCount: 0 });
  });
});

describe('writing a backup', () => {
  test('leaves out isPro and sourceDeviceId', async () => {
    await writeSetting(context, 'isPro', true);
    await patchRecord('contacts', 'dana', { sourceDeviceId: 'address-book-7' });
    expect(await exportBackupText(context)).not.toMatch(/isPro|sourceDeviceId|address-book-7/);
  });

  test('writes each image before it reads the next', async () => {
    const { files, cacheFiles } = context.device;
    const { readBase64 } = files;
    const writtenImageCounts = [];
    files.readBase64 = (path) => {
      const writtenText = [...cacheFiles.contents.values()].join('');
      writtenImageCounts.push(Object.values(IMAGES_BY_NAME).filter((base64) => writtenText.includes(base64)).length);
      return readBase64(path);
    };
    await createBackup(context);
    expect(writtenImageCounts).toEqual([0, 1, 2]);
  });

  test('reports rising progress up to 1', async () => {
    const fractions = [];
    await createBackup(context, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
  });

  test('replaces the previous backup in the cache', async () => {
    await createBackup(context);
    context.device.advanceTime(3 * 24 * 3600 * 1000);
    const { paths } = await createBackup(context);
    expect([...context.device.cacheFiles.contents.keys()]).toEqual(paths);
  });

  test('on a full disk fails with the reason and leaves no partial file', async () => {
    fillDiskAfter(context.device.cacheFiles, 3);
    await expect(createBackup(context)).rejects.toThrow('Free up some storage');
    expect(context.device.cacheFiles.contents.size).toBe(0);
  });
});

describe('Durability: a backup of partly unreadable data', () => {
  const CASES = [
    ['stat lines', () => context.device.files.writeText('collections/statLines.json', '')],
    ['1 recent save', () => context.device.files.writeText('journal/0000009999.json', '')],
    ['1 damaged record', () => patchRecord('awards', 'mvp', { imageUris: 7 })],
    ['1 damaged record', () => patchRecord('statLines', 'individual:grant', { goals: 99 })],
    ['1 image', () => context.device.files.deleteFile('images/logo.png')],
    ['1 image', () => context.device.files.writeText('images/logo.png', '')],
  ];

  test.each(CASES)('says that it lacks %s (case %#)', async (expectedText, damageData) => {
    await damageData();
    expect(describeOmissions((await createBackup(context)).omissions)).toBe(expectedText);
  });

  test.each(CASES)('still imports when it lacks %s (case %#)', async (_, damageData) => {
    await damageData();
    expect((await transferBackup(context, createTestContext())).counts.games.addedCount).toBe(4);
  });

  test('names an unreadable collection in the file', async () => {
    await context.device.files.writeText('collections/plays.json', '');
    expect((await readBackupText(await exportBackupText(context))).unreadableCollections).toEqual(['plays']);
  });

  test('is refused if the data has a newer format version', async () => {
    await context.device.files.writeText('collections/plays.json', '{"formatVersion":2}');
    await expect(createBackup(context)).rejects.toMatchObject({ code: 'format-unsupported' });
  });
});

describe.each([2000, 3500, 10_000])('Durability: a backup split at %i bytes', (maxFileSizeBytes) => {
  beforeEach(() => savePlayer(context, { id: 'patel', notes: '守'.repeat(250) }));

  test('has no file over the limit', async () => {
    const sizes = (await exportBackupTexts(context, { maxFileSizeBytes })).map((text) => Buffer.byteLength(text));
    expect(sizes.length).toBeGreaterThan(1);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(maxFileSizeBytes);
  });

  test.each([
    ['in order', (texts) => texts],
    ['in reverse order', (texts) => texts.reverse()],
  ])('restores everything when imported %s', async (_, orderTexts) => {
    const target = createTestContext();
    const texts = orderTexts(await exportBackupTexts(context, { maxFileSizeBytes }));
    for (const text of texts) await importBackupText(target, text);

    // A game's playerIds follow the order in which its lines arrived.
    const expectedRecords = await dumpRecords(context);
    expectedRecords.games = expectedRecords.games.map((game) => ({
      ...game,
      playerIds: expect.arrayContaining(game.playerIds),
    }));
    expect(await dumpRecords(target)).toEqual(expectedRecords);
    expect(readDirectory(target, 'images')).toEqual(readDirectory(context, 'images'));
  });
});

describe('reading a backup', () => {
  const reverseKeys = (_, value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;

  test.each([
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['pretty-printing', (text) => JSON.stringify(JSON.parse(text), null, 2)],
    ['CRLF', (text) => `${JSON.stringify(JSON.parse(text), null, '\t')}\n`.replaceAll('\n', '\r\n')],
    ['key order', (text) => JSON.stringify(JSON.parse(text), reverseKeys)],
  ])('ignores %s', async (_, reformatText) => {
    expect(await readBackupText(reformatText(backupText))).toEqual(await readBackupText(backupText));
  });

  test.each([2, 0, '1', null, undefined])('refuses version %p before it checks the shape', async (version) => {
    const text = JSON.stringify({ format: 'creasebook-backup', version });
    await expect(readBackupText(text)).rejects.toMatchObject({ message: 'This backup version is not supported.' });
  });

  test.each(['{"version":1}', '[]', 'null'])('refuses %s as not a backup', async (text) => {
    await expect(readBackupText(text)).rejects.toThrow('This file is not a Creasebook backup.');
  });

  test('refuses a truncated file', async () => {
    await expect(readBackupText(backupText.slice(0, -40))).rejects.toThrow('cut short');
  });

  test('Durability: refuses a file over the limit before reading it', async () => {
    const document = { sizeBytes: MAX_BACKUP_SIZE_BYTES + 1, readText: jest.fn() };
    await expect(readBackup(document)).rejects.toThrow('This file is over 100 MB');
    expect(document.readText).not.toHaveBeenCalled();
  });

  test.each([
    ['games', { date: '04/10/2027' }, 'entry 1 of its games has no valid “date”'],
    ['statLines', { id: 'other' }, 'entry 1 of its stat lines has no valid “id”'],
    ['statLines', { goals: 50 }, 'entry 1 of its stat lines has no valid “goals”'],
    ['contactLinks', { ownerId: 'patel' }, 'entry 1 of its contact links has no valid “id”'],
    ['players', { id: 'reyes' }, 'entry 2 of its players repeats an earlier “id”'],
    ['players', { id: '__proto__' }, 'entry 1 of its players has no valid “id”'],
    ['players', { photoUri: '../contacts.json' }, 'entry 1 of its players has no valid “photoUri”'],
    ['teams', { logoUri: 'https://example.com/logo.png' }, 'entry 1 of its teams has no valid “logoUri”'],
  ])('refuses %s with %j', async (collectionName, fields, expectedReason) => {
    const text = editBackup((json) => Object.assign(json.collections[collectionName][0], fields));
    await expect(readBackupText(text)).rejects.toThrow(expectedReason);
  });

  test.each([{ name: '../collections/games.json' }, { base64: 'file:///photo.png' }, { base64: 'QQ==QQ==' }])(
    'refuses an image with %j',
    async (fields) => {
      const text = editBackup((json) => Object.assign(json.images[0], fields));
      await expect(readBackupText(text)).rejects.toThrow(
        `“images.0.${Object.keys(fields)[0]}” is missing or not valid`,
      );
    },
  );
});

describe('games changed since the last backup', () => {
  async function countGamesChangedBy(changeData) {
    const { gameRevisions } = await createBackup(context);
    await changeData();
    return countChangedGames(await getGameRevisions(context), gameRevisions);
  }

  test('are all the saved games before the first backup', async () => {
    expect(countChangedGames(await getGameRevisions(context))).toBe(3);
  });

  test('are none after a backup made with the clock set back', async () => {
    context.device.advanceTime(-60_000);
    expect(await countGamesChangedBy(() => {})).toBe(0);
  });

  test('include a game of which only a line changed', async () => {
    const lines = [{ playerId: 'grant', assists: 1 }];
    expect(await countGamesChangedBy(() => saveGame(context, { id: 'individual', lines }))).toBe(1);
  });

  test('include a game that was scored live', async () => {
    expect(await countGamesChangedBy(() => recordAction(context, sessionId, { action: 'save' }))).toBe(1);
  });

  test('exclude a draft', async () => {
    expect(await countGamesChangedBy(() => saveGame(context, { id: 'draft', venue: 'Away' }))).toBe(0);
  });
});
