import { getGameFormat, hasScore } from './game';
import { formatPeriod, getPeriodLengthSec } from './gameFormat';

export const EVENT_TYPE_LABELS = { goal: 'Goal', infraction: 'Infraction', timeout: 'Timeout', other: 'Other' };

export const GAME_EVENT_DEFAULTS = {
  period: 1,
  clockSec: 0,
  type: 'goal',
  side: 'us',
  playerId: null,
  assistPlayerId: null,
  durationSec: null,
  detail: '',
};

export const compareByGameTime = (left, right) => left.period - right.period || left.clockSec - right.clockSec;

/** Events are entered as time left but stored as time elapsed, so a new period length shifts their `clockSec`. */
export function convertEventTime(event, previousFormat, format) {
  const offsetSec = getPeriodLengthSec(format, event.period) - getPeriodLengthSec(previousFormat, event.period);
  return { ...event, clockSec: Math.max(0, event.clockSec + offsetSec) };
}

/** Tallies `goals` (each `{ side, period }`) over regulation and every period up to `lastPeriod`. */
export function tallyGoalsByPeriod(format, goals, lastPeriod) {
  const periodCount = Math.max(format.periods, lastPeriod, ...goals.map((goal) => goal.period));
  const labels = Array.from({ length: periodCount }, (_, index) => formatPeriod(format, index + 1));
  const tally = { labels, us: labels.map(() => 0), them: labels.map(() => 0) };
  for (const goal of goals) tally[goal.side][goal.period - 1] += 1;
  return tally;
}

/** Returns `{ labels, us, them }`, or null unless the goal events account for the game's score exactly. */
export function computeScoreByPeriod(game, events) {
  const goals = events.filter((event) => event.type === 'goal');
  const ourGoalCount = goals.filter((goal) => goal.side === 'us').length;
  if (!hasScore(game) || ourGoalCount !== game.ourScore || goals.length - ourGoalCount !== game.theirScore) return null;
  const format = getGameFormat(game);
  return tallyGoalsByPeriod(format, goals, format.periods + (game.overtime ? 1 : 0));
}

/** Maps each goal among the sorted `events` to the score after it. Empty unless they account for the game's score. */
export function computeRunningScores(game, events) {
  const scoresByEventId = new Map();
  if (!computeScoreByPeriod(game, events)) return scoresByEventId;
  const score = { ourScore: 0, theirScore: 0 };
  for (const goal of events.filter((event) => event.type === 'goal')) {
    score[goal.side === 'us' ? 'ourScore' : 'theirScore'] += 1;
    scoresByEventId.set(goal.id, { ...score });
  }
  return scoresByEventId;
}

/** Which optional fields apply to an event of this `type` and `side`. */
export const getApplicableFields = ({ type, side }) => ({
  hasPlayer: side === 'us' && type !== 'timeout',
  hasAssist: side === 'us' && type === 'goal',
  hasDuration: type === 'infraction',
});

export function clearInapplicableFields(event) {
  const { hasPlayer, hasAssist, hasDuration } = getApplicableFields(event);
  return {
    ...event,
    playerId: hasPlayer ? event.playerId : null,
    assistPlayerId: hasAssist && event.assistPlayerId !== event.playerId ? event.assistPlayerId : null,
    durationSec: hasDuration ? event.durationSec : null,
  };
}

export const isOurInfraction = (event) => event.type === 'infraction' && event.side === 'us';

/** Totals our side's infractions among `events`. */
export function sumInfractions(events) {
  const infractions = events.filter(isOurInfraction);
  return {
    penalties: infractions.length,
    penaltySeconds: infractions.reduce((sum, event) => sum + (event.durationSec ?? 0), 0),
  };
}
