import { listDistinct } from '../../utils/collections';
import { splitEntryByPlayer } from './gameEntries';
import { computeSeasonTotals } from './seasonTotals';

/** A null field of a filter matches everything. */
export const EMPTY_FILTER = Object.freeze({ season: null, teamId: null, playerId: null });

const matchesSeasonAndTeam = (game, { season, teamId }) =>
  (!season || game.season === season) && (!teamId || game.teamId === teamId);

/** Keeps the `duplicates` that concern the filtered player and have either game in the filtered season and team. */
export function filterDuplicates(duplicates, filter) {
  return duplicates.filter(
    ({ game, primaryGame }) =>
      (matchesSeasonAndTeam(game, filter) || matchesSeasonAndTeam(primaryGame, filter)) &&
      (!filter.playerId || game.playerIds.includes(filter.playerId)),
  );
}

/** Selects from team `entries`. With `filter.playerId` the result is that player's entries. */
export function filterEntries(entries, filter) {
  const teamEntries = entries.filter((entry) => matchesSeasonAndTeam(entry.game, filter));
  if (!filter.playerId) return teamEntries;
  const isOwnRecord = (record) => record.playerId === filter.playerId;
  return teamEntries
    .filter((entry) => entry.lines.some(isOwnRecord) || entry.infractions.some(isOwnRecord))
    .map((entry) => splitEntryByPlayer(entry).find(isOwnRecord));
}

/** Narrows `stats` that cover all seasons to one `season`. */
export function selectSeason(stats, season) {
  const entries = filterEntries(stats.entries, { season });
  return {
    ...stats,
    filter: { ...stats.filter, season },
    entries,
    totals: computeSeasonTotals(entries, stats.keptGameIds),
  };
}

/** Lists the seasons of `entries`, starting with that of the latest game. */
export const listSeasons = (entries) => listDistinct(entries.map((entry) => entry.game.season).reverse());

const listPlayerIds = (entries) => listDistinct(entries.flatMap((entry) => entry.lines.map((line) => line.playerId)));

/** The season and team of the latest of `entries`, and the player too if those are all one athlete's individual games. */
export function getDefaultFilter(entries) {
  if (entries.length === 0) return EMPTY_FILTER;
  const { season, teamId } = entries.at(-1).game;
  const teamEntries = filterEntries(entries, { season, teamId });
  const playerIds = listPlayerIds(teamEntries);
  const isOneAthlete = playerIds.length === 1 && teamEntries.every((entry) => entry.game.mode === 'individual');
  return { season, teamId, playerId: isOneAthlete ? playerIds[0] : null };
}

/**
 * Lists the values that each field of a filter can take: the seasons (latest first), the teams of the chosen season,
 * and their players. The returned `filter` is `requestedFilter` with each value that is not among them set to null.
 */
export function resolveFilter(entries, requestedFilter) {
  const keepIfListed = (value, values) => (values.includes(value) ? value : null);
  const seasons = listSeasons(entries);
  const season = keepIfListed(requestedFilter.season, seasons);
  const teamIds = listDistinct(filterEntries(entries, { season }).map((entry) => entry.game.teamId));
  const teamId = keepIfListed(requestedFilter.teamId, teamIds);
  const playerIds = listPlayerIds(filterEntries(entries, { season, teamId }));
  const playerId = keepIfListed(requestedFilter.playerId, playerIds);
  return { filter: { season, teamId, playerId }, seasons, teamIds, playerIds };
}
