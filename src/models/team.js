import { compareText, joinParts } from '../utils/text';

export const DISCIPLINE_LABELS = { boys: 'Boys’ game', girls: 'Girls’ game' };

export const SHORT_NAME_MAX_LENGTH = 6;

export const TEAM_DEFAULTS = {
  name: '',
  shortName: '',
  logoUri: null,
  homeField: '',
  season: '',
  discipline: 'boys',
  playerIds: [],
};

/** The name for scoreboards. `team` is null for a game with no team. */
export const getTeamLabel = (team) => team?.shortName || team?.name || 'Us';

export const formatSeasonAndDiscipline = (team) => joinParts(team.season, DISCIPLINE_LABELS[team.discipline]);

export const getTeamSearchText = (team) => `${team.name} ${team.shortName} ${formatSeasonAndDiscipline(team)}`;

// A year, optionally followed by the last two digits of the next, as in "2026–27".
const SEASON_YEAR = /(\d{4})(?:([-–/])(\d{2})\b)?/g;

const getSeasonYear = (season) => parseInt(season.match(SEASON_YEAR)?.[0] ?? '0', 10);

/** Orders by name, then with the latest season first. */
export const compareTeams = (left, right) =>
  compareText(left.name, right.name) ||
  getSeasonYear(right.season) - getSeasonYear(left.season) ||
  compareText(left.season, right.season);

/** Advances each year in `season`: "Spring 2027" gives "Spring 2028". Returns '' if `season` has no year. */
export function getNextSeason(season) {
  const nextSeason = season.replace(SEASON_YEAR, (_match, year, separator, endYear) => {
    const suffix = separator ? separator + String((Number(endYear) + 1) % 100).padStart(2, '0') : '';
    return `${Number(year) + 1}${suffix}`;
  });
  return nextSeason === season ? '' : nextSeason;
}
