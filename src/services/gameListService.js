import { keyById } from '../utils/collections';
import { listGames } from './gameService';

/** Resolves to `{ games, playersById, teamsById }` for the list of `mode`. Deleted players and teams are included. */
export async function getGameList(context, mode) {
  const games = await listGames(context, mode);
  const { players, teams } = await context.store.readCollections(['players', 'teams']);
  return { games, playersById: keyById(players.listAll()), teamsById: keyById(teams.listAll()) };
}
