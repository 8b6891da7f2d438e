import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { listAwards } from '../../src/services/awardService';
import { createBackup } from '../../src/services/backup/backupService';
import { describeOmissions } from '../../src/services/backup/backupStatus';
import { getOwnerContacts } from '../../src/services/contactLinkService';
import { getGameDetail } from '../../src/services/gameService';
import { listOpenSessions } from '../../src/services/live/liveQueryService';
import { getPacket } from '../../src/services/packetService';
import { restorePreviousCopy } from '../../src/services/recoveryService';
import { createContextFromFiles, importBackupText, readDirectory } from '../support/backupTransfer';
import { loadEveryScreen } from '../support/screenLoaders';
import { getLiveTotals } from '../support/getLiveTotals';
import { createTestContext, dumpRecords } from '../support/testContext';

// The fixtures are what version 1 wrote. They are never regenerated: a failure here calls for a migration.
const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/version1');

const EXPECTED_RECORD_COUNTS = {
  players: 4,
  teams: 2,
  games: 4,
  statLines: 8,
  gameEvents: 1,
  liveSessions: 2,
  liveActions: 9,
  plays: 1,
  packets: 1,
  contacts: 2,
  contactLinks: 2,
  awards: 1,
};

function openDataDirectory() {
  const dataDirectory = path.join(FIXTURE_DIRECTORY, 'data');
  const entries = readdirSync(dataDirectory, { recursive: true })
    .filter((relativePath) => statSync(path.join(dataDirectory, relativePath)).isFile())
    .map((relativePath) => [
      relativePath.replaceAll(path.sep, '/'),
      readFileSync(path.join(dataDirectory, relativePath)),
    ]);
  return createContextFromFiles(entries);
}

async function restorePreviousCopies() {
  const context = openDataDirectory();
  for (const name of Object.keys(EXPECTED_RECORD_COUNTS)) {
    await context.device.files.writeText(`collections/${name}.json`, '');
    await restorePreviousCopy(context, name);
  }
  return context;
}

async function importBackupFile() {
  const context = createTestContext();
  await importBackupText(context, readFileSync(path.join(FIXTURE_DIRECTORY, 'backup.json'), 'utf8'));
  return context;
}

describe.each([
  ['data directory', openDataDirectory],
  ['data directory, restored from its .bak files,', restorePreviousCopies],
  ['backup', importBackupFile],
])('Durability: the version 1 %s', (_, openFixture) => {
  let context;

  beforeAll(async () => {
    context = await openFixture();
  });

  test('holds every kind of record', async () => {
    const counts = Object.entries(await dumpRecords(context)).map(([name, records]) => [name, records.length]);
    expect(Object.fromEntries(counts)).toMatchObject(EXPECTED_RECORD_COUNTS);
  });

  test('matches the current schemas', async () => {
    expect(describeOmissions((await createBackup(context)).omissions)).toBe('');
  });

  test('opens on every screen', () => expect(loadEveryScreen(context)).resolves.toBeUndefined());

  test('keeps its images', () => {
    expect(Object.keys(readDirectory(context, 'images'))).toHaveLength(3);
    expect(readDirectory(context, 'images')).toEqual(readDirectory(openDataDirectory(), 'images'));
  });

  test('keeps an edited game', async () => {
    expect(await getGameDetail(context, 'individual')).toMatchObject({
      game: { date: '2027-03-20', venue: 'Memorial Park', result: 'loss' },
      lines: [{ goals: 3, assists: 2, shots: 6 }],
    });
  });

  test('keeps the session in progress', async () => {
    const [{ session }] = await listOpenSessions(context);
    const liveState = await getLiveTotals(context, session.id);
    expect(liveState.countersByLine.patel).not.toHaveProperty('turnovers');
    expect(liveState).toMatchObject({
      session: { state: 'paused', elapsedSec: 90, cursor: 7, ourScore: 2 },
      score: { ourScore: 2, theirScore: 0 },
      countersByLine: { patel: { goals: 1, freePositionGoals: 1, groundBalls: 1 } },
    });
  });

  test('keeps the order of contacts', async () => {
    const { contacts } = await getOwnerContacts(context, { ownerType: 'player', ownerId: 'grant' });
    expect(contacts.map((contact) => contact.name)).toEqual(['Lee Grant', 'Dana Grant']);
  });

  test('keeps a packet with its game and play', async () => {
    expect(await getPacket(context, 'packet')).toMatchObject({
      game: { opponent: 'Northgate' },
      plays: [{ name: 'Alley dodge', steps: [{ note: 'Dodge the alley.' }] }],
    });
  });

  test('keeps an award', async () => {
    expect(await listAwards(context)).toMatchObject([{ title: 'Most valuable player', imageUris: ['trophy.png'] }]);
  });
});
