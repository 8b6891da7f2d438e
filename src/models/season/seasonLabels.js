import { format } from 'date-fns/format';
import { groupBy } from '../../utils/collections';
import { joinParts } from '../../utils/text';
import { NO_VALUE } from '../figures';
import { formatScore, getResult, hasScore, RESULT_LABELS } from '../game';
import { getYear, parseLocalDate } from '../localDate';
import { formatFullName } from '../player';

export const ALL_SEASONS_LABEL = 'All seasons';
export const ALL_TEAMS_LABEL = 'All teams';

/** Returns the `{ title, subtitle }` that name what `stats` cover. */
export function describeStats({ filter, team, player }) {
  const seasonLabel = filter.season ?? ALL_SEASONS_LABEL;
  if (player) return { title: formatFullName(player), subtitle: joinParts(seasonLabel, team?.name) };
  return { title: team?.name ?? ALL_TEAMS_LABEL, subtitle: seasonLabel };
}

/** "W 9–8", "L 7–8 OT", or a dash for a game with no score. */
export function formatShortResult(game) {
  if (!hasScore(game)) return NO_VALUE;
  return `${RESULT_LABELS[getResult(game)][0]} ${formatScore(game)}${game.overtime ? ' OT' : ''}`;
}

/** Returns a function that formats a date as "Apr 10", or as "Apr 10 ’27" if `entries` span seasons and years. */
export function createDateFormatter(entries) {
  const hasDistinctValues = (getValue) => entries.some(({ game }) => getValue(game) !== getValue(entries[0].game));
  const needsYear = hasDistinctValues((game) => game.season) && hasDistinctValues((game) => getYear(game.date));
  return (localDate) => format(parseLocalDate(localDate), needsYear ? 'MMM d ’yy' : 'MMM d');
}

/** Returns `{ [teamId]: label }`. Teams that share a name are told apart by their season. */
export function createTeamLabels(teamIds, teamsById) {
  const teams = teamIds.map((id) => teamsById[id] ?? { id, name: 'Unknown team' });
  const teamsByName = groupBy(teams, (team) => team.name);
  const getLabel = ({ name, season }) => (teamsByName.get(name).length > 1 ? joinParts(name, season) : name);
  return Object.fromEntries(teams.map((team) => [team.id, getLabel(team)]));
}
