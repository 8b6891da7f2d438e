export const PERIOD_COUNT_RANGE = { min: 1, max: 8 };
export const PERIOD_LENGTH_RANGE_MIN = { min: 1, max: 30 };

export const FORMAT_PRESETS = [
  { label: 'High school', periods: 4, periodLengthMin: 12 },
  { label: 'College, international', periods: 4, periodLengthMin: 15 },
  { label: 'Youth', periods: 4, periodLengthMin: 10 },
  { label: 'Sixes', periods: 4, periodLengthMin: 8 },
  { label: 'Tournament', periods: 2, periodLengthMin: 25 },
];

/** `overtimeLengthsMin[index]` is the length of that overtime period; later ones repeat the last length. */
export const DEFAULT_FORMAT = { periods: 4, periodLengthMin: 12, overtimeLengthsMin: [4] };

export const pickFormat = ({ periods, periodLengthMin, overtimeLengthsMin }) => ({
  periods,
  periodLengthMin,
  overtimeLengthsMin,
});

export const isOvertimePeriod = (format, period) => period > format.periods;

export function getPeriodLengthSec(format, period) {
  if (!isOvertimePeriod(format, period)) return format.periodLengthMin * 60;
  return (format.overtimeLengthsMin[period - format.periods - 1] ?? format.overtimeLengthsMin.at(-1)) * 60;
}

/** Seconds since the start of the game, counting every earlier period in full. */
export function getGameTimeSec(format, period, clockSec) {
  let gameTimeSec = clockSec;
  for (let earlierPeriod = 1; earlierPeriod < period; earlierPeriod += 1)
    gameTimeSec += getPeriodLengthSec(format, earlierPeriod);
  return gameTimeSec;
}

const PERIOD_PREFIXES = { 2: 'H', 4: 'Q' };

/** "Q3", "H1", "P2", "OT", "2OT". */
export function formatPeriod(format, period) {
  if (!isOvertimePeriod(format, period)) return `${PERIOD_PREFIXES[format.periods] ?? 'P'}${period}`;
  const overtimeNumber = period - format.periods;
  return overtimeNumber === 1 ? 'OT' : `${overtimeNumber}OT`;
}

export const formatDuration = (totalSeconds) =>
  `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;

/** The time left that the game clock showed after `clockSec` seconds of `period`. */
export const formatTimeLeft = (format, period, clockSec) =>
  formatDuration(Math.max(0, getPeriodLengthSec(format, period) - clockSec));

/** "Q3 7:42", with the time left. */
export const formatGameTime = (format, { period, clockSec }) =>
  `${formatPeriod(format, period)} ${formatTimeLeft(format, period, clockSec)}`;
