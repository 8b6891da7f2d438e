import fc from 'fast-check';
import { formatJerseyAndName } from '../../src/models/player';
import { parseRoster } from '../../src/models/roster/parseRoster';
import { MAX_ROSTER_SIZE_BYTES } from '../../src/models/roster/rosterLimits';
import { deletePlayer, getPlayer, listPlayers, savePlayer } from '../../src/services/playerService';
import { importRoster, pickRosterFile } from '../../src/services/rosterImportService';
import { JOURNAL_DIRECTORY } from '../../src/services/store/storageFormat';
import { getTeamWithRoster, removePlayerFromTeam } from '../../src/services/teamService';
import { seedTeam } from '../support/factories';
import { listPlayerFields, readRosterBytes } from '../support/rosterFiles';
import { createTestContext } from '../support/testContext';

const SEEDED_ROSTER = ['#1 José Reyes', '#22 Miles Grant'];

let context;

async function resetContext() {
  context = createTestContext();
  await seedTeam(context, { playerCount: 2 });
}

beforeEach(resetContext);

function importText(text, { rowChanges, ...options } = {}) {
  const rows = parseRoster(text).rows.map((row) => ({ ...row, ...rowChanges }));
  return importRoster(context, { rows, teamId: 'hawks', ...options });
}

const listRoster = async () => (await getTeamWithRoster(context, 'hawks')).roster.map(formatJerseyAndName);

describe('importing', () => {
  test('new players join the roster in one save', async () => {
    const countSaves = async () => (await context.device.files.listFiles(JOURNAL_DIRECTORY)).length;
    const saveCount = await countSaves();
    await importText('0 Sam Lund\n00 Kai Ito');
    expect(await listRoster()).toEqual(['#00 Kai Ito', '#0 Sam Lund', ...SEEDED_ROSTER]);
    expect(await countSaves()).toBe(saveCount + 1);
  });

  test('without a team, players are only added to the list', async () => {
    await importText('18 Kai Ito', { teamId: null });
    expect(await listPlayers(context)).toHaveLength(3);
    expect(await listRoster()).toEqual(SEEDED_ROSTER);
  });

  test('an excluded row is not saved', async () => {
    await importText('18 Kai Ito', { rowChanges: { isExcluded: true } });
    expect(await listPlayers(context)).toHaveLength(2);
  });

  test('a player repeated for each parent is added once', async () => {
    await importText('Name,Jersey,Parent\nKai Ito,,Mei\nKai Ito,44,Ken\nKAI ITO,44,Jo');
    expect(await listRoster()).toEqual([...SEEDED_ROSTER, '#44 Kai Ito']);
  });

  test('importing any list again adds nobody', async () => {
    const lineArbitrary = fc
      .tuple(
        fc.constantFrom('', '0', '00', '22'),
        fc.constantFrom('', 'Miles', 'Max', 'Kai'),
        fc.constantFrom('Grant', 'Ito'),
      )
      .map((cells) => cells.join());
    await fc.assert(
      fc.asyncProperty(fc.array(lineArbitrary, { minLength: 1 }), async (lines) => {
        const text = ['Jersey,First,Last', ...lines].join('\n');
        await resetContext();
        await importText(text);
        const expected = await listRoster();
        await importText(text);
        expect(await listRoster()).toEqual(expected);
      }),
    );
  });
});

describe('matching', () => {
  test.each(['JOSE REYES', 'Reyes, José', '9 José Reyes', '1 Reyes', '1 Joe Reyes'])(
    '"%s" is the saved José Reyes',
    async (line) => {
      await importText(line);
      expect(await listRoster()).toEqual(SEEDED_ROSTER);
    },
  );

  test('a saved player from outside the team joins it', async () => {
    await removePlayerFromTeam(context, 'hawks', 'grant');
    await importText('Miles Grant');
    expect(await listRoster()).toEqual(SEEDED_ROSTER);
  });

  test.each([
    ['first name', { firstName: 'Emma', jerseyText: '7' }, 'Jersey,First\n12,Emma'],
    ['first name, with no numbers', { firstName: 'Emma' }, 'Jersey,First\n,Emma'],
  ])('another team’s player who shares only the %s is not matched', async (_description, fields, text) => {
    await savePlayer(context, { id: 'outsider', ...fields });
    await importText(text);
    const { team } = await getTeamWithRoster(context, 'hawks');
    expect(team.playerIds).toEqual(['grant', 'reyes', expect.not.stringContaining('outsider')]);
  });

  test('a namesake with another number is a new player', async () => {
    await importText('44 Miles Grant\n22 Miles Grant');
    expect(await listRoster()).toEqual([...SEEDED_ROSTER, '#44 Miles Grant']);
  });

  test('a sibling with the same number is a new player', async () => {
    await importText('22 Owen Grant');
    expect(await listRoster()).toEqual([...SEEDED_ROSTER, '#22 Owen Grant']);
  });

  test('a row marked as a different player is not matched', async () => {
    await importText('44 Miles Grant', { rowChanges: { isDistinct: true } });
    expect(await listRoster()).toEqual([...SEEDED_ROSTER, '#44 Miles Grant']);
  });

  test('a player saved with only a number gets the name', async () => {
    await savePlayer(context, { id: 'unnamed', jerseyText: '44', teamId: 'hawks' });
    await importText('44 Kai Ito');
    expect(await getPlayer(context, 'unnamed')).toMatchObject({ firstName: 'Kai', lastName: 'Ito' });
  });

  test('a deleted player is not matched', async () => {
    await deletePlayer(context, 'grant');
    await importText('22 Miles Grant');
    expect(await listRoster()).toEqual(SEEDED_ROSTER);
  });

  test.each([
    ['by default, only empty details are filled', {}, { jerseyText: '22', position: 'attack' }],
    ['on request, saved details are replaced', { overwritesSaved: true }, { jerseyText: '9', position: 'defense' }],
    [
      'a corrected field is replaced',
      { rowChanges: { correctedFields: ['jerseyText'] } },
      { jerseyText: '9', position: 'attack' },
    ],
  ])('%s', async (_title, options, expected) => {
    await importText('Name,Jersey,Position,Hand\nMiles Grant,9,D,L', options);
    expect(await getPlayer(context, 'grant')).toMatchObject({ ...expected, hand: 'left' });
  });
});

describe('files', () => {
  const TEXT = '\ufeffName,Jersey\nJosé Reyes,00';

  test('UTF-8 with a byte-order mark is read', async () => {
    expect(listPlayerFields(await readRosterBytes(Buffer.from(TEXT)))).toMatchObject([{ firstName: 'José' }]);
  });

  test.each([
    ['Windows-1252', Buffer.from(TEXT.slice(1), 'latin1')],
    ['UTF-16', Buffer.from(TEXT, 'utf16le')],
    ['UTF-16 without a byte-order mark', Buffer.from('18 Kai Ito', 'utf16le')],
    ['a workbook', Buffer.from([0x50, 0x4b, 3, 4, 0x14, 0, 0x92])],
  ])('%s is refused as not UTF-8', async (_title, bytes) => {
    await expect(readRosterBytes(bytes)).rejects.toThrow('not UTF-8');
  });

  test('a file over 1 MB is refused before it is read', async () => {
    const file = { sizeBytes: MAX_ROSTER_SIZE_BYTES + 1, readBytes: jest.fn() };
    context.device.documents = { pickDocument: async () => file };
    await expect(pickRosterFile(context)).rejects.toThrow('over 1 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
