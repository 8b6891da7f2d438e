import { saveGame } from '../../src/services/gameService';
import { getLiveSetup } from '../../src/services/live/liveQueryService';
import { addTrackedPlayer, continueSession, discardSession } from '../../src/services/live/liveSessionService';
import { savePlayer } from '../../src/services/playerService';
import { seedGame } from '../support/factories';
import { createLiveDriver } from '../support/liveDriver';
import { dumpRecords } from '../support/testContext';

async function createSessionWithTwoGoals(game) {
  const live = await createLiveDriver({ game });
  await live.recordAction('goal', 'grant');
  await live.recordAction('goal', 'grant');
  return live;
}

describe('Apply', () => {
  test('adds once, after a double tap and after a restart', async () => {
    const live = await createSessionWithTwoGoals({ lines: [{ playerId: 'grant', goals: 1, shots: 2 }] });
    await Promise.all([live.applySession(), live.applySession()]);
    live.restartApp();
    await live.applySession();
    expect(await live.getSavedLine('grant')).toMatchObject({ goals: 3, shots: 4 });
  });

  test('keeps a saved score by default', async () => {
    const live = await createSessionWithTwoGoals({ ourScore: 10, theirScore: 5 });
    await live.applySession();
    expect((await live.getGameDetail()).game).toMatchObject({ ourScore: 10, theirScore: 5 });
  });

  test('replaces a saved score on request', async () => {
    const live = await createSessionWithTwoGoals({ ourScore: 1, theirScore: 5 });
    await live.applySession({ replaceScore: true });
    expect((await live.getGameDetail()).game).toMatchObject({ ourScore: 2, theirScore: 0, result: 'win' });
  });

  test('adds goals, infractions and timeouts as events', async () => {
    const live = await createLiveDriver();
    await live.recordAction('goal', 'grant', { assistPlayerId: 'patel' });
    await live.recordAction('groundBall', 'grant');
    await live.recordAction('penalty', null, { side: 'them', durationSec: 30 });
    await live.recordAction('timeout', null, { side: 'us' });
    await live.applySession();
    expect((await live.getGameDetail()).events).toMatchObject([
      { type: 'goal', side: 'us', playerId: 'grant', assistPlayerId: 'patel' },
      { type: 'infraction', side: 'them', durationSec: 30 },
      { type: 'timeout', side: 'us' },
    ]);
  });

  test('writes nothing when a resulting line is invalid', async () => {
    const live = await createSessionWithTwoGoals();
    const recordsBefore = await dumpRecords(live.context);
    await expect(live.applySession({ secondsInGoal: { reyes: 121 * 60 } })).rejects.toThrow('120 minutes');
    expect(await dumpRecords(live.context)).toEqual(recordsBefore);
  });

  test('marks only empty lines as did not play', async () => {
    const live = await createSessionWithTwoGoals();
    await live.applySession({ didNotPlayIds: ['grant', 'shaw'] });
    const { lines } = await live.getGameDetail();
    expect(lines.filter((line) => line.didNotPlay).map((line) => line.playerId)).toEqual(['shaw']);
  });

  test('does not mark a player with only a penalty as did not play', async () => {
    const live = await createLiveDriver();
    await live.recordAction('penalty', 'patel');
    await live.applySession({ didNotPlayIds: ['patel'] });
    expect((await live.getSavedLine('patel')).didNotPlay).toBe(false);
  });

  test('does not mark a player with a penalty from an earlier session as did not play', async () => {
    const live = await createLiveDriver();
    await live.recordAction('penalty', 'patel');
    await live.applySession();
    live.sessionId = (await continueSession(live.context, live.sessionId)).id;
    await live.applySession({ didNotPlayIds: ['patel'] });
    expect((await live.getSavedLine('patel')).didNotPlay).toBe(false);
  });

  test('makes the session read-only', async () => {
    const live = await createSessionWithTwoGoals();
    await live.applySession();
    await expect(live.undoAction()).rejects.toThrow('cannot be changed');
  });
});

describe('Continue', () => {
  async function createContinuedSession() {
    const live = await createSessionWithTwoGoals();
    await live.setClock({ period: 2, elapsedSec: 60 });
    await live.recordAction('inGoal', 'shaw');
    await live.applySession();
    live.sessionId = (await continueSession(live.context, live.sessionId)).id;
    return live;
  }

  test('starts from the applied score, period, clock and goalkeeper', async () => {
    const live = await createContinuedSession();
    expect(await live.getLiveState()).toMatchObject({
      score: { ourScore: 2, theirScore: 0 },
      session: { currentPeriod: 2, elapsedSec: 60 },
      goalkeeperId: 'shaw',
      activeActions: [],
    });
  });

  test('counts time in goal from its own start', async () => {
    const live = await createContinuedSession();
    await live.endGame();
    await live.applySession();
    expect([(await live.getSavedLine('reyes')).minutes, (await live.getSavedLine('shaw')).minutes]).toEqual([13, 35]);
  });
});

describe('the lock', () => {
  test.each([
    ['removing a tracked player', { removedPlayerIds: ['grant'] }],
    ['changing a tracked role', { lines: [{ playerId: 'grant', role: 'goalkeeper' }] }],
  ])('refuses %s', async (_name, changes) => {
    const live = await createLiveDriver();
    await expect(saveGame(live.context, { id: live.gameId, ...changes })).rejects.toThrow('live history');
  });

  test('covers a late arrival', async () => {
    const live = await createLiveDriver();
    await savePlayer(live.context, { id: 'late', lastName: 'Yoon' });
    await addTrackedPlayer(live.context, live.sessionId, 'late');
    await expect(saveGame(live.context, { id: live.gameId, removedPlayerIds: ['late'] })).rejects.toThrow(
      'live history',
    );
  });

  test('is released when the only session is discarded', async () => {
    const live = await createSessionWithTwoGoals();
    await discardSession(live.context, live.sessionId);
    expect(await dumpRecords(live.context)).toMatchObject({
      games: [{ trackedLocked: false }],
      liveSessions: [],
      liveActions: [],
    });
  });
});

test('setup repeats the team’s last format and starting goalkeeper', async () => {
  const setup = { periods: 2, periodLengthMin: 25, startGoalkeeperId: 'shaw' };
  const live = await createLiveDriver({ setup });
  const nextGame = await seedGame(live.context, (await live.getGameDetail()).team);
  expect((await getLiveSetup(live.context, nextGame.id)).defaults).toMatchObject(setup);
});
