import { readBackup } from '../../src/services/backup/backupReader';
import { importBackup, previewImport } from '../../src/services/backup/importService';
import { linkContact } from '../../src/services/contactLinkService';
import { deleteGame, saveGame } from '../../src/services/gameService';
import { recordAction } from '../../src/services/live/liveActionService';
import { applySession } from '../../src/services/live/liveApplyService';
import { startClock } from '../../src/services/live/liveClockService';
import { getLiveState } from '../../src/services/live/liveQueryService';
import { addTrackedPlayer } from '../../src/services/live/liveSessionService';
import { deletePlayer, savePlayer } from '../../src/services/playerService';
import { deleteTeam } from '../../src/services/teamService';
import {
  cloneContext,
  createTextDocument,
  exportBackupText,
  readDirectory,
  transferBackup,
} from '../support/backupTransfer';
import { IMAGES_BY_NAME, seedEveryCollection, startDefaultSession } from '../support/seedEveryCollection';
import { createTestContext, dumpRecords, listRecords } from '../support/testContext';

let baseContext;
let sessionId;
let local;
let remote;

beforeAll(async () => {
  baseContext = createTestContext();
  sessionId = await seedEveryCollection(baseContext);
  baseContext.device.advanceTime(60_000);
});

beforeEach(() => {
  local = cloneContext(baseContext);
  remote = cloneContext(baseContext);
});

/** Returns `context` with its time advanced, so that its next edits are newer than the other device's. */
function advanceClock(context) {
  context.device.advanceTime(60_000);
  return context;
}

const importRemote = () => transferBackup(remote, local);

const getRecord = async (name, id) => (await listRecords(local, name)).find((record) => record.id === id);

const patchRecord = ({ store }, name, { id, ...fields }) =>
  store.runTransaction([name], (transaction) => transaction[name].patchRecord(id, fields));

const listReviews = ({ gamesToReview }) => gamesToReview.map(({ game, reason }) => [game.id, reason]);

async function replacePhoto(context) {
  await context.device.files.writeBase64('images/new.png', IMAGES_BY_NAME['logo.png']);
  await savePlayer(context, { id: 'grant', photoUri: 'new.png' });
}

describe('choosing a record', () => {
  test('a newer incoming record wins', async () => {
    await savePlayer(local, { id: 'patel', notes: 'local' });
    await savePlayer(advanceClock(remote), { id: 'patel', notes: 'remote' });
    expect((await importRemote()).counts.players).toEqual({ addedCount: 0, updatedCount: 1, skippedCount: 3 });
    expect((await getRecord('players', 'patel')).notes).toBe('remote');
  });

  test('a tie keeps the local record', async () => {
    await savePlayer(local, { id: 'patel', notes: 'local' });
    await savePlayer(remote, { id: 'patel', notes: 'remote' });
    await importRemote();
    expect((await getRecord('players', 'patel')).notes).toBe('local');
  });

  test('a deleted game is restored with its lines, events and live history', async () => {
    await deleteGame(local, 'applied');
    await importRemote();
    const { packets, ...expectedRecords } = await dumpRecords(remote);
    expect(await dumpRecords(local)).toMatchObject(expectedRecords);
  });

  test.each(['local', 'remote'])('a player deleted on the %s device keeps photo, roster and contacts', async (side) => {
    await deletePlayer({ local, remote }[side], 'grant');
    await importRemote();
    expect(await getRecord('players', 'grant')).toMatchObject({ deleted: false, photoUri: 'photo.png' });
    expect(readDirectory(local, 'images')).toEqual(readDirectory(baseContext, 'images'));
    expect((await getRecord('teams', 'hawks')).playerIds).toContain('grant');
    expect(await listRecords(local, 'contactLinks')).toHaveLength(2);
  });

  test.each(['local', 'remote'])('a team deleted on the %s device is not deleted after the merge', async (side) => {
    await deleteTeam({ local, remote }[side], 'hawks');
    await importRemote();
    expect(await listRecords(local, 'teams')).toEqual(await listRecords(baseContext, 'teams'));
  });

  test('an updated contact keeps its local sourceDeviceId', async () => {
    await patchRecord(local, 'contacts', { id: 'dana', sourceDeviceId: 'local-7' });
    await patchRecord(advanceClock(remote), 'contacts', { id: 'dana', phone: '555-0199', sourceDeviceId: 'remote-3' });
    await importRemote();
    expect(await getRecord('contacts', 'dana')).toMatchObject({ phone: '555-0199', sourceDeviceId: 'local-7' });
  });

  test('of two primary contacts the newer stays primary', async () => {
    await linkContact(local, { ownerType: 'team', ownerId: 'hawks', contactId: 'dana' });
    await linkContact(advanceClock(remote), { ownerType: 'team', ownerId: 'hawks', contactId: 'lee' });
    await importRemote();
    expect((await getRecord('contactLinks', 'team:hawks:lee')).priority).toBe(0);
    expect((await getRecord('contactLinks', 'team:hawks:dana')).priority).toBe(1);
  });
});

describe('images', () => {
  test.each(['local', 'remote'])('a photo replaced on the %s device leaves only the new file', async (side) => {
    await replacePhoto({ local, remote }[side]);
    await importRemote();
    expect((await local.device.files.listFiles('images')).sort()).toEqual(['logo.png', 'new.png', 'trophy.png']);
  });

  test('a missing file is restored although its record is skipped', async () => {
    await local.device.files.deleteFile('images/logo.png');
    expect((await importRemote()).totals).toMatchObject({ addedCount: 1, updatedCount: 0 });
    expect(readDirectory(local, 'images')).toEqual(readDirectory(remote, 'images'));
  });

  test('a half-written file is replaced', async () => {
    await local.device.files.writeText('images/logo.png', '');
    await importRemote();
    expect(readDirectory(local, 'images')).toEqual(readDirectory(remote, 'images'));
  });
});

describe('games', () => {
  const PLAYER_CHANGE = { id: 'individual', removedPlayerIds: ['grant'], lines: [{ playerId: 'patel' }] };

  test('an imported session locks a game whose local record is newer', async () => {
    await startDefaultSession(remote, 'individual');
    await saveGame(advanceClock(local), { id: 'individual', venue: 'Away' });
    await importRemote();
    expect(await getRecord('games', 'individual')).toMatchObject({ venue: 'Away', trackedLocked: true });
  });

  test('a wrong result is derived again and keeps its updatedAt', async () => {
    const { updatedAt } = await patchRecord(remote, 'games', { id: 'individual', result: 'win' });
    await transferBackup(remote, advanceClock(local));
    expect(await getRecord('games', 'individual')).toMatchObject({ result: 'loss', updatedAt });
  });

  test('an older backup does not add a replaced player to an individual game', async () => {
    await saveGame(local, PLAYER_CHANGE);
    expect((await importRemote()).totals).toMatchObject({ addedCount: 0, updatedCount: 0 });
  });

  test('an individual game that gains a second player becomes a coach game', async () => {
    await saveGame(remote, PLAYER_CHANGE);
    expect(listReviews(await importRemote())).toEqual([['individual', 'becameCoachGame']]);
    expect(await getRecord('games', 'individual')).toMatchObject({ mode: 'coach', playerIds: ['grant', 'patel'] });
  });

  test('an individual draft that already has two players gains every incoming line', async () => {
    await saveGame(local, { id: 'draft', lines: [{ playerId: 'reyes' }] });
    await saveGame(remote, { id: 'draft', lines: [{ playerId: 'patel' }] });
    await importRemote();
    expect((await getRecord('games', 'draft')).playerIds).toEqual(['grant', 'reyes', 'patel']);
  });

  test('a saved game that gains an invalid draft line becomes a draft', async () => {
    await saveGame(local, { id: 'draft', status: 'saved', lines: [{ playerId: 'grant', shots: 4 }] });
    await saveGame(advanceClock(remote), { id: 'draft', lines: [{ playerId: 'grant', goals: 5 }] });
    expect(listReviews(await importRemote())).toEqual([['draft', 'becameDraft']]);
    expect((await getRecord('games', 'draft')).status).toBe('draft');
  });
});

describe('live sessions', () => {
  test.each([
    ['local', 'remote'],
    ['remote', 'local'],
  ])('a session applied on the %s device stays applied after a newer change on the %s one', async (first, second) => {
    await applySession({ local, remote }[first], sessionId);
    await startClock(advanceClock({ local, remote }[second]), sessionId);
    expect(listReviews(await importRemote())).toEqual([]);
    expect((await getRecord('liveSessions', sessionId)).state).toBe('applied');
  });

  test('a session applied on both devices counts once', async () => {
    await applySession(local, sessionId);
    await applySession(advanceClock(remote), sessionId);
    expect(listReviews(await importRemote())).toEqual([]);
    expect((await getRecord('statLines', 'open:grant')).goals).toBe(1);
  });

  test('actions with the same seq are renumbered, and the cached cursor and score follow', async () => {
    await recordAction(local, sessionId, { action: 'goal', playerId: 'patel' });
    await recordAction(remote, sessionId, { action: 'theirGoal' });
    await importRemote();
    const { session, activeActions } = await getLiveState(local, sessionId);
    expect(activeActions.map((action) => action.seq)).toEqual([1, 3, 4]);
    expect(session).toMatchObject({ cursor: 4, ourScore: 2, theirScore: 1 });
  });

  test('a late arrival stays tracked when the other version of the session is newer', async () => {
    await savePlayer(local, { id: 'late', lastName: 'Late', position: 'goalkeeper' });
    await addTrackedPlayer(local, sessionId, 'late');
    await startClock(advanceClock(remote), sessionId);
    await importRemote();
    const { trackedPlayerIds, roles } = await getRecord('liveSessions', sessionId);
    expect([trackedPlayerIds.at(-1), roles.late]).toEqual(['late', 'goalkeeper']);
  });
});

describe('the result names a game', () => {
  test.each([
    ['local', 'remote'],
    ['remote', 'local'],
  ])('applied on the %s device whose line is newer on the %s one', async (first, second) => {
    await applySession({ local, remote }[first], sessionId);
    const lines = [{ playerId: 'grant', goals: 5, shots: 9 }];
    await saveGame(advanceClock({ local, remote }[second]), { id: 'open', lines });
    expect(listReviews(await importRemote())).toEqual([['open', 'lacksLiveTotals']]);
  });

  test('whose applied score is overwritten by a newer edit', async () => {
    await applySession(remote, sessionId);
    await saveGame(advanceClock(local), { id: 'open', venue: 'Away' });
    expect(listReviews(await importRemote())).toEqual([['open', 'lacksLiveTotals']]);
  });

  test('whose applied session gains an action', async () => {
    await applySession(local, sessionId);
    await recordAction(remote, sessionId, { action: 'turnover' });
    expect(listReviews(await importRemote())).toEqual([['open', 'lacksLiveTotals']]);
  });

  test('only for a conflict, not for a correction made after Apply', async () => {
    await applySession(remote, sessionId);
    await saveGame(remote, { id: 'open', lines: [{ playerId: 'grant', goals: 0 }] });
    expect(listReviews(await importRemote())).toEqual([]);
  });
});

describe('the preview', () => {
  async function readChangedBackup() {
    await applySession(remote, sessionId);
    await replacePhoto(remote);
    return readBackup(createTextDocument(await exportBackupText(remote)));
  }

  test('writes nothing', async () => {
    local.device.files.beforeMutation = jest.fn();
    await previewImport(local, await readChangedBackup());
    expect(local.device.files.beforeMutation).not.toHaveBeenCalled();
    expect(await dumpRecords(local)).toEqual(await dumpRecords(baseContext));
  });

  test('equals the result', async () => {
    const backup = await readChangedBackup();
    expect(await previewImport(local, backup)).toEqual(await importBackup(local, backup));
  });

  test('an edit that is saved after it is not overwritten by the import', async () => {
    await savePlayer(remote, { id: 'grant', notes: 'From the backup' });
    const backup = await readBackup(createTextDocument(await exportBackupText(remote)));
    await previewImport(local, backup);
    await savePlayer(advanceClock(local), { id: 'grant', notes: 'After the preview' });
    await importBackup(local, backup);
    expect((await getRecord('players', 'grant')).notes).toBe('After the preview');
  });
});
