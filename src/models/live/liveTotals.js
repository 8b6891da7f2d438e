import { getGameTimeSec } from '../gameFormat';
import { getLineKey } from '../statLine';
import { findUndoTarget } from './actionHistory';
import { LIVE_ACTIONS } from './liveActionTypes';

// `activeActions` is always the result of listActiveActions.

export function computeLiveScore(session, activeActions) {
  const score = { ourScore: session.startOur, theirScore: session.startTheir };
  for (const action of activeActions) {
    const { scoringSide } = LIVE_ACTIONS[action.action];
    if (scoringSide) score[scoringSide === 'us' ? 'ourScore' : 'theirScore'] += 1;
  }
  return score;
}

/** The score and cursor that a session record caches. They do not depend on the order of `activeActions`. */
export function deriveScoreAndCursor(session, activeActions) {
  return { ...computeLiveScore(session, activeActions), cursor: findUndoTarget(activeActions)?.seq ?? 0 };
}

export function findCurrentGoalkeeperId(session, activeActions) {
  const lastChange = activeActions.findLast((action) => action.action === 'inGoal');
  return lastChange ? lastChange.playerId : session.startGoalkeeperId;
}

/** Sets `playerId` on each save and goal against that names no player, to the goalkeeper then in goal. */
export function resolveGoalkeepers(session, activeActions) {
  let goalkeeperId = session.startGoalkeeperId;
  return activeActions.map((action) => {
    if (action.action === 'inGoal') goalkeeperId = action.playerId;
    const needsGoalkeeper = LIVE_ACTIONS[action.action].creditsGoalkeeper && !action.playerId;
    return needsGoalkeeper ? { ...action, playerId: goalkeeperId } : action;
  });
}

/** Returns `{ [lineKey]: counters }`, without time in goal. Zero counters and empty lines are absent. */
export function computeLiveCounters(session, activeActions) {
  const countersByLine = {};
  function incrementCounters(playerId, keys) {
    const lineKey = getLineKey(playerId);
    for (const key of keys) {
      countersByLine[lineKey] ??= {};
      countersByLine[lineKey][key] = (countersByLine[lineKey][key] ?? 0) + 1;
    }
  }

  for (const action of resolveGoalkeepers(session, activeActions)) {
    const { counters, freePositionCounters = [], creditsGoalkeeper } = LIVE_ACTIONS[action.action];
    if (creditsGoalkeeper && !action.playerId) continue;
    incrementCounters(action.playerId, counters);
    if (action.freePosition) incrementCounters(action.playerId, freePositionCounters);
    if (action.assistPlayerId) incrementCounters(action.assistPlayerId, ['assists']);
  }
  return countersByLine;
}

/** Returns `{ [playerId]: seconds }` from the session's start to its stored clock. */
export function computeSecondsInGoal(session, activeActions) {
  const sessionStartSec = getGameTimeSec(session, session.startPeriod, session.startElapsedSec);
  const substitutions = activeActions
    .filter((action) => action.action === 'inGoal')
    .map((action) => ({
      playerId: action.playerId,
      startSec: getGameTimeSec(session, action.period, action.clockSec),
    }));
  const intervals = [{ playerId: session.startGoalkeeperId, startSec: sessionStartSec }, ...substitutions];

  // Iterating backwards clamps each interval to the next, so a clock that was set back cannot count time twice.
  const secondsByPlayer = {};
  let endSec = getGameTimeSec(session, session.currentPeriod, session.elapsedSec);
  for (const { playerId, startSec } of intervals.reverse()) {
    const clampedStartSec = Math.min(Math.max(startSec, sessionStartSec), endSec);
    if (playerId) secondsByPlayer[playerId] = (secondsByPlayer[playerId] ?? 0) + endSec - clampedStartSec;
    endSec = clampedStartSec;
  }
  return secondsByPlayer;
}
