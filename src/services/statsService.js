import { findKeptGameIds } from '../models/figures';
import { compareGamesNewestFirst } from '../models/game';
import { comparePlayersByJersey } from '../models/player';
import { findDuplicateGames } from '../models/season/duplicateGames';
import { createGameEntry, mergeDuplicateEntries } from '../models/season/gameEntries';
import { buildPlayerLeaders, buildSeasonLeaders, buildTeamLeaders } from '../models/season/leaders';
import { createTeamLabels } from '../models/season/seasonLabels';
import { computeSeasonTotals } from '../models/season/seasonTotals';
import {
  EMPTY_FILTER,
  filterDuplicates,
  filterEntries,
  getDefaultFilter,
  resolveFilter,
} from '../models/season/statsFilter';
import { keyById } from '../utils/collections';
import { saveGame } from './gameService';
import { requireRecord, resolvePlayers } from './recordLookup';

const LEADER_BUILDERS = { playerId: buildPlayerLeaders, teamId: buildTeamLeaders, season: buildSeasonLeaders };

/** Reads every saved game that has a score or a stat, oldest first, with duplicates that count once merged. */
async function readScorebook({ store }) {
  const { games, statLines, gameEvents, players, teams } = await store.readCollections([
    'games',
    'statLines',
    'gameEvents',
    'players',
    'teams',
  ]);
  const entries = games
    .listBy('status', 'saved')
    .sort((left, right) => compareGamesNewestFirst(right, left))
    .map((game) => createGameEntry(game, statLines.listBy('gameId', game.id), gameEvents.listBy('gameId', game.id)))
    .filter((entry) => entry.isPlayed);
  const duplicates = findDuplicateGames(entries.map((entry) => entry.game));
  return { entries: mergeDuplicateEntries(entries, duplicates), duplicates, players, teams };
}

function selectGames({ entries: allEntries, duplicates, players, teams }, filter) {
  const teamEntries = filterEntries(allEntries, { ...filter, playerId: null });
  // Whether a game kept an optional counter depends on all of its lines, not only on the filtered player's.
  const keptGameIds = findKeptGameIds(teamEntries.flatMap((entry) => entry.lines));
  const entries = filterEntries(teamEntries, filter);
  const playerIds = new Set([filter.playerId]);
  for (const { lines, infractions } of entries) {
    for (const record of [...lines, ...infractions]) playerIds.add(record.playerId);
  }
  const playersById = resolvePlayers(players, [...playerIds]);
  return {
    filter,
    team: teams.getById(filter.teamId),
    player: playersById[filter.playerId] ?? null,
    entries,
    keptGameIds,
    playersById,
    teamsById: keyById(teams.listAll()),
    duplicates: filterDuplicates(duplicates, filter),
  };
}

function selectStats(scorebook, filter) {
  const selection = selectGames(scorebook, filter);
  return { ...selection, totals: computeSeasonTotals(selection.entries, selection.keptGameIds) };
}

/**
 * Resolves to the `stats` that the builders in models/season take: `{ filter, team, player, entries, keptGameIds,
 * totals, playersById, teamsById, duplicates }`. A null or missing field of `filter` matches everything.
 */
export async function getStats(context, filter) {
  return selectStats(await readScorebook(context), { ...EMPTY_FILTER, ...filter });
}

/**
 * Resolves to `{ stats, choices }` for the Stats tab, where `choices` are the values that the filter can take. A null
 * `requestedFilter` selects the default, and a value with no games is cleared.
 */
export async function getStatsOverview(context, requestedFilter) {
  const scorebook = await readScorebook(context);
  const { entries, players } = scorebook;
  const { filter, seasons, teamIds, playerIds } = resolveFilter(entries, requestedFilter ?? getDefaultFilter(entries));
  const stats = selectStats(scorebook, filter);
  const choices = {
    seasons,
    teamLabels: createTeamLabels(teamIds, stats.teamsById),
    players: Object.values(resolvePlayers(players, playerIds)).sort(comparePlayersByJersey),
  };
  return { stats, choices };
}

/** Ranks the values of `rankedField` (playerId, teamId or season) within the other two fields of `filter`. */
export async function getLeaders(context, { filter, rankedField }) {
  const selection = selectGames(await readScorebook(context), { ...EMPTY_FILTER, ...filter, [rankedField]: null });
  return { rankedField, leaderboards: LEADER_BUILDERS[rankedField](selection) };
}

/** Lists every duplicate game, newest first, each with an `id` and `playersById`. */
export async function listDuplicateGames(context) {
  const { duplicates, players } = await readScorebook(context);
  const playersById = resolvePlayers(
    players,
    duplicates.flatMap(({ game, primaryGame }) => [game.playerIds[0], primaryGame.playerIds[0]]),
  );
  return duplicates
    .map((duplicate) => ({ ...duplicate, id: duplicate.game.id, playersById }))
    .sort((left, right) => compareGamesNewestFirst(left.game, right.game));
}

/** Stores whether each of the duplicate `gameIds` counts once with its primary game, or as a game of its own. */
export async function saveDuplicateChoice(context, gameIds, isCountedOnce) {
  const { games } = await context.store.readCollections(['games']);
  for (const gameId of gameIds) {
    await saveGame(context, { id: requireRecord(games, gameId, 'game').id, excludedFromStats: isCountedOnce });
  }
}
