import { STATS, STATS_BY_KEY } from '../stats';

// A counter that can show an error follows the counters that it is checked against, so that the message never moves
// a stepper that is being tapped.
const LEADING_KEYS = [
  'shots',
  'goals',
  'assists',
  'groundBalls',
  'causedTurnovers',
  'turnovers',
  'saves',
  'goalsAllowed',
];
const OPTIONAL_KEYS = ['shotsSaved', 'clearsFailed', 'drawsLost'];

const ORDERED_STATS = [
  ...LEADING_KEYS.map((key) => STATS_BY_KEY[key]),
  ...STATS.filter((stat) => !LEADING_KEYS.includes(stat.key)),
];

/** Splits every counter into those shown first for `role` and the rest. A game with no team has no `discipline`. */
export function partitionStats(role, discipline) {
  const roleStats = ORDERED_STATS.filter((stat) => stat.role === role);
  const isPrimary = (stat) =>
    !OPTIONAL_KEYS.includes(stat.key) && (!discipline || !stat.discipline || stat.discipline === discipline);
  return {
    primaryStats: roleStats.filter(isPrimary),
    secondaryStats: [
      ...roleStats.filter((stat) => !isPrimary(stat)),
      ...ORDERED_STATS.filter((stat) => stat.role !== role),
    ],
  };
}

/** "2 G · 1 A · 5 Sh", or an empty string for a line with no counters. */
export const formatLineCounters = (line) =>
  STATS.filter((stat) => line[stat.key] > 0)
    .map((stat) => `${line[stat.key]}\u00a0${stat.abbreviation}`)
    .join(' · ');
