const defineStat = (key, label, abbreviation, role, discipline = null) => ({
  key,
  label,
  abbreviation,
  role,
  discipline,
});

/**
 * Every counter of a stat line. `role` is the role whose controls show it first, and `discipline` is set where only
 * the boys' or the girls' game has it. Any line can hold any counter.
 */
export const STATS = [
  defineStat('goals', 'Goals', 'G', 'field'),
  defineStat('assists', 'Assists', 'A', 'field'),
  defineStat('shots', 'Shots', 'Sh', 'field'),
  defineStat('shotsSaved', 'Shots saved by their keeper', 'ShS', 'field'),
  defineStat('freePositionShots', 'Free-position shots', 'FPS', 'field', 'girls'),
  defineStat('freePositionGoals', 'Free-position goals', 'FPG', 'field', 'girls'),
  defineStat('groundBalls', 'Ground balls', 'GB', 'field'),
  defineStat('drawControls', 'Draw controls', 'DC', 'field', 'girls'),
  defineStat('drawsLost', 'Draws lost', 'DL', 'field', 'girls'),
  defineStat('causedTurnovers', 'Caused turnovers', 'CT', 'field'),
  defineStat('turnovers', 'Turnovers', 'TO', 'field'),
  defineStat('clears', 'Clears', 'Cl', 'field'),
  defineStat('clearsFailed', 'Failed clears', 'ClF', 'field'),
  defineStat('faceoffsWon', 'Faceoffs won', 'FOW', 'field', 'boys'),
  defineStat('faceoffsLost', 'Faceoffs lost', 'FOL', 'field', 'boys'),
  defineStat('saves', 'Saves', 'Sv', 'goalkeeper'),
  defineStat('shotsFaced', 'Shots faced (on goal)', 'SF', 'goalkeeper'),
  defineStat('goalsAllowed', 'Goals allowed', 'GA', 'goalkeeper'),
  defineStat('minutes', 'Minutes', 'Min', 'goalkeeper'),
  defineStat('seconds', 'Seconds', 'Sec', 'goalkeeper'),
];

export const STAT_KEYS = STATS.map((stat) => stat.key);

export const STATS_BY_KEY = Object.fromEntries(STATS.map((stat) => [stat.key, stat]));

export const ROLE_LABELS = { field: 'Field', goalkeeper: 'Goalkeeper' };

export const ZERO_COUNTERS = Object.freeze(Object.fromEntries(STAT_KEYS.map((key) => [key, 0])));
