import fc from 'fast-check';
import { buildBoxScore } from '../../src/models/boxScore';
import { ValidationError } from '../../src/models/errors';
import { deriveGameFields } from '../../src/models/game';
import { createBackup } from '../../src/services/backup/backupService';
import { saveGame } from '../../src/services/gameService';
import { listGameSessions } from '../../src/services/live/liveQueryService';
import { addTrackedPlayer, continueSession, discardSession } from '../../src/services/live/liveSessionService';
import { deletePlayer } from '../../src/services/playerService';
import { getStats } from '../../src/services/statsService';
import { deleteTeam } from '../../src/services/teamService';
import { exportBackupText, importBackupText } from '../support/backupTransfer';
import { createLiveDriver } from '../support/liveDriver';
import { loadEveryScreen } from '../support/screenLoaders';

const editGame = (live, changes) => saveGame(live.context, { ...changes, id: live.gameId });

/** Each takes a live driver and a player's id. */
const OPERATIONS = {
  recordGoal: (live, playerId) => live.recordAction('goal', playerId),
  recordSavedShot: (live, playerId) => live.recordAction('shotSaved', playerId),
  recordTheirGoal: (live) => live.recordAction('theirGoal'),
  recordTeamTurnover: (live) => live.recordAction('turnover'),
  recordBenchPenalty: (live) => live.recordAction('penalty', null, { side: 'us', durationSec: 30 }),
  recordPenalty: (live, playerId) => live.recordAction('penalty', playerId, { side: 'us', durationSec: 60 }),
  changeGoalkeeper: (live, playerId) => live.recordAction('inGoal', playerId),
  advancePeriod: (live) => live.advancePeriod(),
  addLateArrival: (live, playerId) => addTrackedPlayer(live.context, live.sessionId, playerId),
  async applyAndContinue(live, playerId) {
    await live.applySession({ didNotPlayIds: [playerId] });
    live.sessionId = (await continueSession(live.context, live.sessionId)).id;
  },
  discardSession: (live) => discardSession(live.context, live.sessionId),
  correctScore: (live) => editGame(live, { ourScore: 4, theirScore: 1 }),
  correctLine: (live, playerId) => editGame(live, { lines: [{ playerId, assists: 2 }] }),
  markAbsent: (live, playerId) => editGame(live, { lines: [{ playerId, didNotPlay: true }] }),
  removeLine: (live, playerId) => editGame(live, { removedPlayerIds: [playerId] }),
  deletePlayer: (live, playerId) => deletePlayer(live.context, playerId),
  deleteTeam: (live) => deleteTeam(live.context, 'hawks'),
  async exportBackup(live) {
    live.backupText = await exportBackupText(live.context);
  },
  importBackup: async (live) => live.backupText && importBackupText(live.context, live.backupText),
};

const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(OPERATIONS)), fc.constantFrom('grant', 'reyes', 'patel', 'shaw')),
  { maxLength: 25, size: 'max' },
);

function ignoreRefusal(error) {
  if (!(error instanceof ValidationError)) throw error;
}

function assertAfterAnySteps(checkScorebook) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const live = await createLiveDriver({ setup: { trackedPlayerIds: ['grant', 'reyes', 'shaw'] } });
    for (const [name, playerId] of steps) await OPERATIONS[name](live, playerId).catch(ignoreRefusal);
    await live.applySession().catch(ignoreRefusal);
    await checkScorebook(live);
  });
  return fc.assert(property, { numRuns: 20 });
}

describe('after any mix of live scoring, corrections, deletions and imports', () => {
  test('the box score’s totals equal those of Stats', () =>
    assertAfterAnySteps(async (live) => {
      const { field, goalkeepers } = buildBoxScore(await live.getGameDetail());
      const { totals } = await getStats(live.context, {});
      for (const { columns, rows } of [field, goalkeepers].filter((table) => table?.rows.at(-1).isTotal)) {
        expect(rows.at(-1).cells).toEqual(columns.map((column) => column.formatValue(totals)));
      }
    }));

  test('the game’s derived fields are current', () =>
    assertAfterAnySteps(async (live) => {
      const { game, lines } = await live.getGameDetail();
      const expected = deriveGameFields(game, lines, await listGameSessions(live.context, game.id));
      expect({ ...game, playerIds: new Set(game.playerIds) }).toMatchObject({
        ...expected,
        playerIds: new Set(expected.playerIds),
      });
    }));

  test('every screen loads', () =>
    assertAfterAnySteps((live) => expect(loadEveryScreen(live.context)).resolves.toBeUndefined()));

  test('a backup omits no record', () =>
    assertAfterAnySteps(async (live) => {
      expect((await createBackup(live.context)).omissions.damagedRecordCount).toBe(0);
    }));
});
