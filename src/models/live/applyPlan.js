import { FIGURES } from '../figures';
import { hasScore } from '../game';
import { isOurInfraction } from '../gameEvent';
import { statLineInputSchema } from '../schemas/statLineSchema';
import { createStatLine, hasAnyCounter, hasGoalkeeperCounters, splitSeconds, sumCounters } from '../statLine';
import { STAT_KEYS } from '../stats';
import { getFieldErrors } from '../validation';
import { listLiveEvents, listLiveLines } from './liveRecords';
import { computeLiveScore } from './liveTotals';

function planLine(liveLine, { savedLines, infractions }, { secondsInGoal = {}, didNotPlayIds = [] }) {
  const { playerId } = liveLine;
  const saved = savedLines.find((line) => line.playerId === playerId) ?? createStatLine(liveLine);
  const live = playerId in secondsInGoal ? { ...liveLine, ...splitSeconds(secondsInGoal[playerId]) } : liveLine;
  const counters = sumCounters([saved, live]);
  const isEmpty = !hasAnyCounter(counters) && !infractions.some((event) => event.playerId === playerId);
  const result = {
    ...saved,
    ...counters,
    didNotPlay: isEmpty && (saved.didNotPlay || didNotPlayIds.includes(playerId)),
  };
  return {
    playerId,
    saved,
    live,
    result,
    isEmpty,
    isGoalkeeper: saved.role === 'goalkeeper' || hasGoalkeeperCounters(liveLine),
    errors: Object.values(getFieldErrors(statLineInputSchema, result)),
  };
}

/**
 * Computes what Apply writes, for both the preview and the save. `source` is `{ game, session, savedLines,
 * savedEvents, activeActions }`. `choices` may hold `replaceScore`, `secondsInGoal` by player id, and `didNotPlayIds`.
 * `untrackedLines` are the empty lines of the game's other players, which can only be marked as did not play.
 */
export function buildApplyPlan({ game, session, savedLines, savedEvents, activeActions }, choices = {}) {
  const isStartingScore = game.ourScore === session.startOur && game.theirScore === session.startTheir;
  const isUntrackedAndEmpty = (line) =>
    line.playerId !== null && !session.trackedPlayerIds.includes(line.playerId) && !hasAnyCounter(line);
  const events = listLiveEvents(session, activeActions);
  const records = { savedLines, infractions: [...savedEvents, ...events].filter(isOurInfraction) };
  return {
    lines: listLiveLines(session, activeActions).map((liveLine) => planLine(liveLine, records, choices)),
    untrackedLines: savedLines
      .filter(isUntrackedAndEmpty)
      .map((line) => planLine(createStatLine(line), records, choices)),
    liveScore: computeLiveScore(session, activeActions),
    replaceScore: choices.replaceScore ?? (!hasScore(game) || isStartingScore),
    events,
  };
}

const SUMMED_FIGURE_KEYS = [...STAT_KEYS.filter((key) => key !== 'minutes' && key !== 'seconds'), 'timeInGoal'];

/** Formats each figure that the planned line raises, for the preview. */
export function listChangedFigures({ saved, live, result }) {
  return SUMMED_FIGURE_KEYS.map((key) => FIGURES[key])
    .filter(({ getValue }) => getValue(live) > 0)
    .map(({ label, getValue, formatValue }) => ({
      label,
      saved: formatValue(saved),
      live: formatValue(live),
      result: formatValue(result),
      hasSavedValue: getValue(saved) > 0,
    }));
}
