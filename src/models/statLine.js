import { STAT_KEYS, ZERO_COUNTERS } from './stats';

export const MAX_MINUTES = 120;

/** Substitutes for the Team line's null `playerId` in ids and maps. */
export const TEAM_LINE_KEY = 'team';

export const getLineKey = (playerId) => playerId ?? TEAM_LINE_KEY;

/** The id is derived so that a backup merge cannot duplicate a line. */
export const getStatLineId = (gameId, playerId) => `${gameId}:${getLineKey(playerId)}`;

export function createStatLine({ gameId, playerId, role = 'field' }) {
  return {
    id: getStatLineId(gameId, playerId),
    gameId,
    playerId,
    role,
    ...ZERO_COUNTERS,
    didNotPlay: false,
    notes: '',
  };
}

export const hasAnyCounter = (counters) => STAT_KEYS.some((key) => counters[key] > 0);

export const getSecondsInGoal = (counters) => counters.minutes * 60 + counters.seconds;

export const splitSeconds = (totalSeconds) => ({ minutes: Math.floor(totalSeconds / 60), seconds: totalSeconds % 60 });

export const hasGoalkeeperCounters = (counters) => counters.shotsFaced > 0 || getSecondsInGoal(counters) > 0;

export const isShutout = (line) => getSecondsInGoal(line) > 0 && line.goalsAllowed === 0;

/** Sums every counter of `lines`, carrying seconds into minutes. */
export function sumCounters(lines) {
  const totals = { ...ZERO_COUNTERS };
  for (const line of lines) {
    // Most counters are zero, and the comparison is cheaper than the addition.
    for (const key of STAT_KEYS) if (line[key] !== 0) totals[key] += line[key];
  }
  return Object.assign(totals, splitSeconds(getSecondsInGoal(totals)));
}

/** Returns `{ [field]: message }` for values that are suspect but do not block a save. */
export function getStatLineHints(line) {
  const hints = {};
  if (line.shotsFaced > line.saves + line.goalsAllowed) {
    hints.shotsFaced = 'More than saves plus goals allowed. Count only shots on goal.';
  }
  if (line.goalsAllowed > 0 && getSecondsInGoal(line) === 0) {
    hints.minutes = 'Add the time in goal, or the season’s GAA will be too high.';
  }
  if (line.freePositionGoals > line.goals) hints.freePositionGoals = 'Count these under Goals too.';
  if (line.didNotPlay && hasAnyCounter(line))
    hints.didNotPlay = 'This line has stats, but will not count as a game played.';
  return hints;
}
