import { getLiveTotals } from '../support/getLiveTotals';
import { createLiveDriver } from '../support/liveDriver';

const getTotals = (live) => getLiveTotals(live.context, live.sessionId);

const getCounters = async (live, lineKey) => (await getTotals(live)).countersByLine[lineKey];

describe('counters', () => {
  test.each([
    ['goal', false, { goals: 1, shots: 1 }],
    ['goal', true, { goals: 1, shots: 1, freePositionShots: 1, freePositionGoals: 1 }],
    ['shotMissed', false, { shots: 1 }],
    ['shotMissed', true, { shots: 1, freePositionShots: 1 }],
    ['shotSaved', false, { shots: 1, shotsSaved: 1 }],
    ['shotSaved', true, { shots: 1, shotsSaved: 1, freePositionShots: 1 }],
    ['assist', false, { assists: 1 }],
    ['drawLost', false, { drawsLost: 1 }],
    ['clearFailed', false, { clearsFailed: 1 }],
  ])('%s with freePosition=%s raises %j', async (action, freePosition, expected) => {
    const live = await createLiveDriver();
    await live.recordAction(action, 'grant', { freePosition });
    expect(await getCounters(live, 'grant')).toEqual(expected);
  });

  test('our goal with no player raises only the score', async () => {
    const live = await createLiveDriver();
    await live.recordAction('goal');
    const { score, countersByLine } = await getTotals(live);
    expect([score, countersByLine]).toEqual([{ ourScore: 1, theirScore: 0 }, {}]);
  });

  test('saves and goals against go to the goalkeeper in goal', async () => {
    const live = await createLiveDriver();
    await live.recordAction('save');
    await live.recordAction('inGoal', 'shaw');
    await live.recordAction('theirGoal');
    expect(await getCounters(live, 'reyes')).toEqual({ saves: 1, shotsFaced: 1 });
    expect(await getCounters(live, 'shaw')).toEqual({ goalsAllowed: 1, shotsFaced: 1 });
  });

  test('a goal into an empty net is charged to no line', async () => {
    const live = await createLiveDriver();
    await live.recordAction('inGoal', null);
    await live.recordAction('theirGoal');
    expect((await getTotals(live)).countersByLine).toEqual({});
  });

  test('an action for an untracked player is refused', async () => {
    const live = await createLiveDriver({ setup: { trackedPlayerIds: ['grant', 'reyes'] } });
    await expect(live.recordAction('goal', 'patel')).rejects.toThrow('not tracked');
  });
});

describe('history', () => {
  test('undo, delete, undo and redo give the same scores across restarts', async () => {
    const live = await createLiveDriver();
    const firstGoal = await live.recordAction('goal', 'grant');
    await live.recordAction('goal', 'patel');
    await live.recordAction('goal', 'silva');

    const scores = [];
    for (const runStep of [
      live.undoAction,
      () => live.deleteAction(firstGoal.id),
      live.redoAction,
      live.undoAction,
      live.redoAction,
    ]) {
      await runStep();
      live.restartApp();
      scores.push(await live.getOurScore());
    }
    expect(scores).toEqual([2, 1, 1, 0, 1]);
  });

  test('a new action drops what could be redone', async () => {
    const live = await createLiveDriver();
    await live.recordAction('goal', 'grant');
    await live.undoAction();
    await live.recordAction('groundBall', 'grant');
    expect(await live.redoAction()).toBeNull();
  });

  test('seq is not reused after an undo', async () => {
    const live = await createLiveDriver();
    await live.recordAction('goal', 'grant');
    await live.undoAction();
    expect((await live.recordAction('groundBall', 'grant')).seq).toBe(2);
  });

  test('cursor is the newest active seq', async () => {
    const live = await createLiveDriver();
    await live.recordAction('goal', 'grant');
    await live.recordAction('goal', 'grant');
    await live.undoAction();
    expect((await live.getLiveState()).session.cursor).toBe(1);
  });

  test('taps that are not awaited keep their order', async () => {
    const live = await createLiveDriver();
    live.restartApp();
    const actionKeys = ['groundBall', 'clear', 'shotMissed', 'goal'];
    await Promise.all(actionKeys.map((actionKey) => live.recordAction(actionKey, 'grant')));
    expect((await live.getLiveState()).activeActions.map(({ action }) => action)).toEqual(actionKeys);
  });

  test('a tap writes under 2 kB with 36 tracked players', async () => {
    const live = await createLiveDriver({ team: { playerCount: 36 } });
    let byteCount = 0;
    live.context.device.files.beforeMutation = ({ bytes }) => (byteCount += bytes?.length ?? 0);
    await live.recordAction('goal', 'grant', { assistPlayerId: 'patel' });
    expect(byteCount).toBeLessThan(2048);
  });
});

describe('edits', () => {
  test('naming a scorer for our goal credits that player', async () => {
    const live = await createLiveDriver();
    const { id } = await live.recordAction('ourGoal');
    await live.editAction({ id, playerId: 'patel' });
    expect(await getCounters(live, 'patel')).toEqual({ goals: 1, shots: 1 });
  });

  test('a scorer cannot assist their own goal', async () => {
    const live = await createLiveDriver();
    const { id } = await live.recordAction('goal', 'grant');
    await expect(live.editAction({ id, assistPlayerId: 'grant' })).rejects.toThrow('teammate');
  });

  test('moving a goalkeeper change earlier reassigns the saves after it', async () => {
    const live = await createLiveDriver();
    await live.recordAction('save', null, { clockSec: 100 });
    await live.recordAction('save', null, { clockSec: 300 });
    const { id } = await live.recordAction('inGoal', 'shaw', { clockSec: 400 });
    await live.editAction({ id, clockSec: 200 });
    expect([(await getCounters(live, 'reyes')).saves, (await getCounters(live, 'shaw')).saves]).toEqual([1, 1]);
  });
});
