import { filterBySearch, normalizeText } from '../utils/text';
import { computeWinLossRecord, hasScore } from './game';
import { formatFullName } from './player';

/** Keeps the games whose opponent, venue or players' names contain every word of `query`. */
export function searchGames(games, playersById, query) {
  if (query.trim() === '') return games;
  const namesById = new Map(
    Object.values(playersById).map((player) => [player.id, normalizeText(formatFullName(player))]),
  );
  return filterBySearch(games, query, (game) =>
    [game.opponent, game.venue, ...game.playerIds.map((playerId) => namesById.get(playerId))].join(' '),
  );
}

const getSubjectId = (game) => (game.mode === 'coach' ? game.teamId : game.playerIds[0]);

/**
 * Summarises the season of the team (coach mode) or player (individual mode) that played most recently, or that
 * plays next. `games` are of one mode, newest first. Returns null if none is saved.
 */
export function summarizeCurrentSeason(games, today) {
  const savedGames = games.filter((game) => game.status === 'saved');
  const currentGame = savedGames.find((game) => game.date <= today) ?? savedGames.at(-1);
  if (!currentGame) return null;

  const subjectId = getSubjectId(currentGame);
  const seasonGames = savedGames.filter(
    (game) => game.season === currentGame.season && getSubjectId(game) === subjectId,
  );
  return {
    subjectId,
    season: currentGame.season,
    gameCount: seasonGames.length,
    record: computeWinLossRecord(seasonGames),
    lastGame: seasonGames.find(hasScore) ?? null,
    nextGame: seasonGames.findLast((game) => game.date > today && !hasScore(game)) ?? null,
  };
}
