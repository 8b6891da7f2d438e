import { createStatLine, getLineKey, splitSeconds, TEAM_LINE_KEY } from '../statLine';
import { getActionSide, LIVE_ACTIONS } from './liveActionTypes';
import { computeLiveCounters, computeSecondsInGoal } from './liveTotals';

/** The session's totals as stat lines: one per tracked player, and the Team line if it has any count. */
export function listLiveLines(session, activeActions) {
  const countersByLine = computeLiveCounters(session, activeActions);
  const secondsInGoal = computeSecondsInGoal(session, activeActions);
  const playerIds = countersByLine[TEAM_LINE_KEY] ? [...session.trackedPlayerIds, null] : session.trackedPlayerIds;
  return playerIds.map((playerId) => ({
    ...createStatLine({ gameId: session.gameId, playerId, role: session.roles[playerId] }),
    ...countersByLine[getLineKey(playerId)],
    ...splitSeconds(secondsInGoal[playerId] ?? 0),
  }));
}

function createEvent(gameId, action) {
  const side = getActionSide(action);
  return {
    id: `live:${action.id}`,
    gameId,
    period: action.period,
    clockSec: action.clockSec,
    type: LIVE_ACTIONS[action.action].eventType,
    side,
    playerId: side === 'us' ? action.playerId : null,
    assistPlayerId: action.assistPlayerId ?? null,
    durationSec: action.durationSec ?? null,
    detail: action.freePosition ? 'Free position' : (action.detail ?? ''),
  };
}

/** The session's goals, infractions and timeouts as game events. */
export function listLiveEvents(session, activeActions) {
  return activeActions
    .filter((action) => LIVE_ACTIONS[action.action].eventType)
    .map((action) => createEvent(session.gameId, action));
}
