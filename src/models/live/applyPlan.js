import { hasScore } from '../game';
import { statLineInputSchema } from '../schemas/statLineSchema';
import { createStatLine, getLineKey, hasAnyCounter, splitSeconds, sumCounters, TEAM_LINE_KEY } from '../statLine';
import { ZERO_COUNTERS } from '../stats';
import { getFieldErrors } from '../validation';
import { getActionSide, LIVE_ACTIONS } from './liveActionTypes';
import { computeLiveCounters, computeLiveScore, computeSecondsInGoal } from './liveTotals';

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

function planLines({ session, savedLines, activeActions }, { secondsInGoal = {}, didNotPlayIds = [] }) {
  const countersByLine = computeLiveCounters(session, activeActions);
  const clockSecondsInGoal = computeSecondsInGoal(session, activeActions);
  const playerIds = countersByLine[TEAM_LINE_KEY] ? [...session.trackedPlayerIds, null] : session.trackedPlayerIds;

  return playerIds.map((playerId) => {
    const saved =
      savedLines.find((line) => line.playerId === playerId) ??
      createStatLine({ gameId: session.gameId, playerId, role: session.roles[playerId] });
    const live = {
      ...(countersByLine[getLineKey(playerId)] ?? ZERO_COUNTERS),
      ...splitSeconds(secondsInGoal[playerId] ?? clockSecondsInGoal[playerId] ?? 0),
    };
    const counters = sumCounters([saved, live]);
    const isEmpty = !hasAnyCounter(counters);
    const result = {
      ...saved,
      ...counters,
      didNotPlay: isEmpty && (saved.didNotPlay || didNotPlayIds.includes(playerId)),
    };
    const wasInGoal = playerId in clockSecondsInGoal || live.shotsFaced > 0;
    const errors = Object.values(getFieldErrors(statLineInputSchema, result));
    return { playerId, saved, live, result, isEmpty, wasInGoal, errors };
  });
}

/**
 * Computes what Apply writes, for both the preview and the save. `source` is `{ game, session, savedLines,
 * activeActions }`. `choices` may hold `replaceScore`, `secondsInGoal` by player id, and `didNotPlayIds`.
 */
export function buildApplyPlan(source, choices = {}) {
  const { game, session, activeActions } = source;
  const isStartingScore = game.ourScore === session.startOur && game.theirScore === session.startTheir;
  return {
    lines: planLines(source, choices),
    liveScore: computeLiveScore(session, activeActions),
    replaceScore: choices.replaceScore ?? (!hasScore(game) || isStartingScore),
    events: activeActions
      .filter((action) => LIVE_ACTIONS[action.action].eventType)
      .map((action) => createEvent(game.id, action)),
  };
}
