import { formatDuration } from './gameFormat';
import { getSecondsInGoal, isShutout, sumCounters } from './statLine';
import { STATS } from './stats';

export const NO_VALUE = '—';
const GAA_PERIOD_SEC = 60 * 60;

/** Counters that not every scorer keeps, each with the counters that its figures also need. */
const OPTIONAL_COUNTERS = {
  shotsSaved: ['goals', 'shotsSaved'],
  clearsFailed: ['clears', 'clearsFailed'],
  drawsLost: ['drawControls', 'drawsLost'],
};

/** Maps each optional counter to the ids of the games that kept it. Pass every line of those games. */
export function findKeptGameIds(lines) {
  const findGameIds = (key) => new Set(lines.filter((line) => line[key] > 0).map((line) => line.gameId));
  return Object.fromEntries(Object.keys(OPTIONAL_COUNTERS).map((key) => [key, findGameIds(key)]));
}

function sumKeptCounters(lines, gameIds, keys) {
  const keptLines = lines.filter((line) => gameIds.has(line.gameId));
  if (keptLines.length === 0) return null;
  return Object.fromEntries(keys.map((key) => [key, keptLines.reduce((sum, line) => sum + line[key], 0)]));
}

/**
 * Sums `lines` into the `totals` that every figure reads. `totals.kept[counter]` holds sums over only the games that
 * kept that optional counter, or null if none did.
 */
export function computeTotals(lines, keptGameIds = findKeptGameIds(lines)) {
  const kept = {};
  for (const [key, keys] of Object.entries(OPTIONAL_COUNTERS))
    kept[key] = sumKeptCounters(lines, keptGameIds[key], keys);
  return Object.assign(sumCounters(lines), { shutouts: lines.filter(isShutout).length, kept });
}

// Scaling before the division keeps an exact half exact: (23 / 40) * 100 is 57.49999999999999.
const roundToHundredths = (numerator, denominator) => Math.round((numerator * 100) / denominator);

export function formatPercent(numerator, denominator) {
  return denominator === 0 ? NO_VALUE : `${roundToHundredths(numerator, denominator)}%`;
}

/** Formats `numerator / denominator` with `decimalCount` decimals, rounding half up. */
export function formatQuotient(numerator, denominator, decimalCount) {
  if (denominator === 0) return NO_VALUE;
  const scale = 10 ** decimalCount;
  return (Math.round((numerator * scale) / denominator) / scale).toFixed(decimalCount);
}

export function defineCount(key, label, abbreviation, getValue, formatCount = String) {
  const formatValue = (totals) => (getValue(totals) === null ? NO_VALUE : formatCount(getValue(totals)));
  return { key, label, abbreviation, getValue, formatValue };
}

/** `getFraction(totals)` returns `[numerator, denominator]`. */
function defineRatio(key, label, abbreviation, getFraction, formatFraction = formatPercent) {
  function getValue(totals) {
    const [numerator, denominator] = getFraction(totals);
    return denominator === 0 ? null : numerator / denominator;
  }
  return {
    key,
    label,
    abbreviation,
    getFraction,
    getValue,
    formatValue: (totals) => formatFraction(...getFraction(totals)),
  };
}

const getSuccessFraction = (successCount = 0, failureCount = 0) => [successCount, successCount + failureCount];

const DERIVED_FIGURES = [
  defineCount('points', 'Points', 'Pts', (totals) => totals.goals + totals.assists),
  defineCount(
    'shotsOnGoal',
    'Shots on goal',
    'SOG',
    ({ kept }) => kept.shotsSaved && kept.shotsSaved.goals + kept.shotsSaved.shotsSaved,
  ),
  defineCount(
    'possessions',
    'Possessions won',
    'Poss',
    (totals) => totals.drawControls + totals.groundBalls + totals.faceoffsWon,
  ),
  defineCount('timeInGoal', 'Time in goal', 'Time', getSecondsInGoal, formatDuration),
  defineCount('shutouts', 'Shutouts', 'SO', (totals) => totals.shutouts),
  defineRatio('shootingPct', 'Shooting %', 'Sh%', (totals) => [totals.goals, totals.shots]),
  defineRatio('faceoffPct', 'Faceoff %', 'FO%', (totals) =>
    getSuccessFraction(totals.faceoffsWon, totals.faceoffsLost),
  ),
  defineRatio('drawPct', 'Draw %', 'DC%', ({ kept }) =>
    getSuccessFraction(kept.drawsLost?.drawControls, kept.drawsLost?.drawsLost),
  ),
  defineRatio('clearPct', 'Clear %', 'Cl%', ({ kept }) =>
    getSuccessFraction(kept.clearsFailed?.clears, kept.clearsFailed?.clearsFailed),
  ),
  defineRatio('savePct', 'Save %', 'Sv%', (totals) => [totals.saves, totals.shotsFaced]),
  defineRatio(
    'gaa',
    'GAA per 60 minutes',
    'GAA',
    (totals) => [totals.goalsAllowed * GAA_PERIOD_SEC, getSecondsInGoal(totals)],
    (numerator, denominator) => formatQuotient(numerator, denominator, 2),
  ),
];

const COUNTER_FIGURES = STATS.map(({ key, label, abbreviation }) =>
  defineCount(key, label, abbreviation, (totals) => totals[key]),
);

/**
 * Every counter and derived figure by key. `getValue(totals)` is a number, or null where it is undefined or was not
 * kept; `formatValue(totals)` is the text for screens and reports.
 */
export const FIGURES = Object.fromEntries(
  [...COUNTER_FIGURES, ...DERIVED_FIGURES].map((figure) => [figure.key, figure]),
);
