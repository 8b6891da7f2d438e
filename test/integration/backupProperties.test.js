import fc from 'fast-check';
import { ValidationError } from '../../src/models/errors';
import { getResult } from '../../src/models/game';
import { createBackup } from '../../src/services/backup/backupService';
import { describeOmissions } from '../../src/services/backup/backupStatus';
import { linkContact, promoteContact } from '../../src/services/contactLinkService';
import { deleteContact } from '../../src/services/contactService';
import { deleteGame, saveGame } from '../../src/services/gameService';
import { recordAction, redoAction, undoAction } from '../../src/services/live/liveActionService';
import { applySession } from '../../src/services/live/liveApplyService';
import { getLiveState, listOpenSessions } from '../../src/services/live/liveQueryService';
import { discardSession } from '../../src/services/live/liveSessionService';
import { deletePlayer, savePlayer } from '../../src/services/playerService';
import { COLLECTION_NAMES } from '../../src/services/store/storageFormat';
import { deleteTeam } from '../../src/services/teamService';
import { groupBy } from '../../src/utils/collections';
import { cloneContext, exportBackupText, importBackupText } from '../support/backupTransfer';
import { loadEveryScreen } from '../support/screenLoaders';
import { seedEveryCollection, startDefaultSession } from '../support/seedEveryCollection';
import { createTestContext, dumpRecords, foldCompletely, restartContext } from '../support/testContext';

const RUN_COUNT = 30;
const PLAYER_IDS = ['grant', 'reyes', 'patel'];

let baseContext;

beforeAll(async () => {
  baseContext = createTestContext();
  await seedEveryCollection(baseContext);
  await foldCompletely(baseContext);
});

/** Wraps a live service so that it runs on the most recently used open session, if there is one. */
const createSessionEdit = (callService) => async (context, edit) => {
  const [openSession] = await listOpenSessions(context);
  if (openSession) await callService(context, openSession.session.id, edit);
};

const getLinkRef = ({ playerId, contactId }) => ({ ownerType: 'player', ownerId: playerId, contactId });

const EDIT_FUNCTIONS = {
  editScore: (context, { gameId, playerId, count }) =>
    saveGame(context, { id: gameId, ourScore: count * 4, lines: [{ playerId }] }),
  editLine: (context, { gameId, playerId, count }) =>
    saveGame(context, { id: gameId, lines: [{ playerId, goals: count, shots: 2 }] }),
  replacePlayers: (context, { gameId, playerId }) =>
    saveGame(context, { id: gameId, status: 'saved', removedPlayerIds: PLAYER_IDS, lines: [{ playerId }] }),
  deleteGame: (context, { gameId }) => deleteGame(context, gameId),
  editPlayer: (context, { playerId, count }) => savePlayer(context, { id: playerId, jerseyText: String(count) }),
  deletePlayer: (context, { playerId }) => deletePlayer(context, playerId),
  deleteTeam: (context) => deleteTeam(context, 'hawks'),
  linkContact: (context, edit) => linkContact(context, getLinkRef(edit)),
  promoteContact: (context, edit) => promoteContact(context, getLinkRef(edit)),
  deleteContact: (context, { contactId }) => deleteContact(context, contactId),
  startSession: (context, { gameId }) => startDefaultSession(context, gameId),
  recordGoal: createSessionEdit((context, id, { playerId }) => recordAction(context, id, { action: 'goal', playerId })),
  recordTheirGoal: createSessionEdit((context, id) => recordAction(context, id, { action: 'theirGoal' })),
  undoAction: createSessionEdit((context, id) => undoAction(context, id)),
  redoAction: createSessionEdit((context, id) => redoAction(context, id)),
  applySession: createSessionEdit((context, id) => applySession(context, id)),
  discardSession: createSessionEdit((context, id) => discardSession(context, id)),
};

const editsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(EDIT_FUNCTIONS)),
    gameId: fc.constantFrom('applied', 'open', 'individual', 'draft', 'new'),
    playerId: fc.constantFrom(...PLAYER_IDS),
    contactId: fc.constantFrom('dana', 'lee'),
    count: fc.nat(3),
    delayMs: fc.constantFrom(0, 1000, 60_000),
  }),
  { maxLength: 14, size: 'max' },
);

async function createEditedContext(edits) {
  const context = cloneContext(baseContext);
  for (const edit of edits) {
    context.device.advanceTime(edit.delayMs);
    await EDIT_FUNCTIONS[edit.name](context, edit).catch((error) => {
      if (!(error instanceof ValidationError)) throw error;
    });
  }
  return context;
}

/** Calls `checkMerge` after one device, with generated edits, has imported another's backup. */
function assertForAnyMerge(checkMerge) {
  return fc.assert(
    fc.asyncProperty(editsArbitrary, editsArbitrary, async (localEdits, remoteEdits) => {
      const context = await createEditedContext(localEdits);
      const remoteContext = await createEditedContext(remoteEdits);
      const [local, remote] = [await dumpRecords(context), await dumpRecords(remoteContext)];
      const text = await exportBackupText(remoteContext);
      await importBackupText(context, text);
      await checkMerge({ context, text, local, remote, merged: await dumpRecords(context) });
    }),
    { numRuns: RUN_COUNT },
  );
}

const listIds = (records) => records.map((record) => record.id);

describe('Durability: after any two devices’ edits are merged', () => {
  test('a second import changes nothing', () =>
    assertForAnyMerge(async ({ context, text }) => {
      context.device.files.beforeMutation = jest.fn();
      const { totals } = await importBackupText(restartContext(context), text);
      expect(totals).toMatchObject({ addedCount: 0, updatedCount: 0 });
      expect(context.device.files.beforeMutation).not.toHaveBeenCalled();
    }));

  test('no record is removed, and no player or team is deleted', () =>
    assertForAnyMerge(({ local, remote, merged }) => {
      for (const name of COLLECTION_NAMES) {
        expect(listIds(merged[name])).toEqual(expect.arrayContaining(listIds(local[name])));
      }
      const listActiveIds = ({ players, teams }) => listIds([...players, ...teams].filter((record) => !record.deleted));
      expect(new Set(listActiveIds(merged))).toEqual(new Set([local, remote].flatMap(listActiveIds)));
    }));

  test('each owner has exactly one primary contact', () =>
    assertForAnyMerge(({ merged }) => {
      for (const links of groupBy(merged.contactLinks, (link) => link.ownerId).values()) {
        expect(links.filter((link) => link.priority === 0)).toHaveLength(1);
      }
    }));

  test('each game’s result, players and lock agree with its data', () =>
    assertForAnyMerge(({ merged }) => {
      for (const game of merged.games) {
        const lines = merged.statLines.filter((line) => line.gameId === game.id);
        expect(game.result).toBe(getResult(game));
        expect(new Set(game.playerIds)).toEqual(new Set(lines.map((line) => line.playerId)));
        expect(game.trackedLocked).toBe(merged.liveSessions.some((session) => session.gameId === game.id));
      }
    }));

  test('a session applied on either side stays applied', () =>
    assertForAnyMerge(({ local, remote, merged }) => {
      const listAppliedIds = ({ liveSessions }) => listIds(liveSessions.filter(({ state }) => state === 'applied'));
      expect(new Set(listAppliedIds(merged))).toEqual(new Set([local, remote].flatMap(listAppliedIds)));
    }));

  test('each session’s seq values are unique, and its cursor and score agree with its actions', () =>
    assertForAnyMerge(async ({ context, merged }) => {
      const seqKeys = merged.liveActions.map((action) => `${action.sessionId}:${action.seq}`);
      expect(new Set(seqKeys).size).toBe(seqKeys.length);
      for (const session of merged.liveSessions) {
        const { score, undoTarget } = await getLiveState(context, session.id);
        expect(session).toMatchObject({ ...score, cursor: undoTarget?.seq ?? 0 });
      }
    }));

  test('the next backup is complete', () =>
    assertForAnyMerge(async ({ context }) => {
      expect(describeOmissions((await createBackup(context)).omissions)).toBe('');
    }));

  test('every screen opens', () =>
    assertForAnyMerge(({ context }) => expect(loadEveryScreen(context)).resolves.toBeUndefined()));
});
