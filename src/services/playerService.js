import { compareGamesNewestFirst } from '../models/game';
import { comparePlayersByName, createPlayer, mergePlayerInput } from '../models/player';
import { playerInputSchema, playerSchema } from '../models/schemas/playerSchema';
import { compareTeams } from '../models/team';
import { parseInput, parseStoredRecord } from '../models/validation';
import { saveWithImages } from './imageService';
import { requireRecord } from './recordLookup';
import { stageRosterAdditions, stageRosterRemoval } from './teamService';

const listPlayerTeams = (teams, playerId) => teams.listAll().filter((team) => team.playerIds.includes(playerId));

export async function listPlayers({ store }) {
  const { players } = await store.readCollections(['players']);
  return players
    .listAll()
    .filter((player) => !player.deleted)
    .sort(comparePlayersByName);
}

export async function getPlayer({ store }, playerId) {
  const { players } = await store.readCollections(['players']);
  return parseStoredRecord(playerSchema, players.getById(playerId));
}

/** Resolves to `{ player, teams, games }` with the newest game first, or to null. */
export async function getPlayerProfile(context, playerId) {
  const player = await getPlayer(context, playerId);
  if (!player) return null;
  const { teams, games } = await context.store.readCollections(['teams', 'games']);
  const playerGames = games.listAll().filter((game) => game.playerIds.includes(playerId));
  return {
    player,
    teams: listPlayerTeams(teams, playerId).sort(compareTeams),
    games: playerGames.sort(compareGamesNewestFirst),
  };
}

/** Stages the new player `id`, created at `nowMs`, or `changes` to the stored one. Returns the resulting record. */
export function stagePlayer(players, { id, ...changes }, nowMs) {
  const stored = players.getById(id) ?? createPlayer(id, nowMs);
  return players.putRecord(mergePlayerInput(stored, parseInput(playerInputSchema, { ...stored, ...changes })));
}

/** Creates the player `id`, or merges `changes` into the stored one. With `teamId`, the player joins that roster. */
export function savePlayer(context, { id = context.device.createId(), teamId = null, ...changes }) {
  return saveWithImages(context, { collectionName: 'players', id, changes }, () =>
    context.store.runTransaction(teamId ? ['players', 'teams'] : ['players'], ({ players, teams }) => {
      if (teamId) stageRosterAdditions(teams, teamId, [id]);
      return stagePlayer(players, { ...changes, id }, context.device.getTime());
    }),
  );
}

/** Removes the photo, notes, roster entries and contact links. The record stays, so that history shows the name. */
export function deletePlayer(context, playerId) {
  return saveWithImages(context, { collectionName: 'players', id: playerId }, () =>
    context.store.runTransaction(['players', 'teams', 'contactLinks'], ({ players, teams, contactLinks }) => {
      players.putRecord({ ...requireRecord(players, playerId, 'player'), photoUri: null, notes: '', deleted: true });
      for (const team of listPlayerTeams(teams, playerId)) stageRosterRemoval(teams, team.id, playerId);
      contactLinks.removeBy('ownerId', playerId);
    }),
  );
}
