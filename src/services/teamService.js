import { createContactLink } from '../models/contactLink';
import { ValidationError } from '../models/errors';
import { compareGamesNewestFirst } from '../models/game';
import { comparePlayersByJersey } from '../models/player';
import { teamInputSchema, teamSchema } from '../models/schemas/teamSchema';
import { compareTeams, TEAM_DEFAULTS } from '../models/team';
import { parseInput, parseStoredRecord } from '../models/validation';
import { saveWithImages } from './imageService';
import { requireRecord, resolvePlayers } from './recordLookup';

const listRosterPlayers = (players, team) =>
  Object.values(resolvePlayers(players, team.playerIds)).filter((player) => !player.deleted);

export async function listTeams({ store }) {
  const { teams } = await store.readCollections(['teams']);
  return teams
    .listAll()
    .filter((team) => !team.deleted)
    .sort(compareTeams);
}

/** Lists the teams, each with its `roster` of players. */
export async function listTeamsWithRosters(context) {
  const { players } = await context.store.readCollections(['players']);
  return (await listTeams(context)).map((team) => ({ ...team, roster: listRosterPlayers(players, team) }));
}

/** Resolves to `{ team, roster }` with the roster in jersey order, or to null. */
export async function getTeamWithRoster({ store }, teamId) {
  const { teams, players } = await store.readCollections(['teams', 'players']);
  const team = parseStoredRecord(teamSchema, teams.getById(teamId));
  return team && { team, roster: listRosterPlayers(players, team).sort(comparePlayersByJersey) };
}

/** Resolves to `{ team, roster, games }` with the newest game first, or to null. */
export async function getTeamProfile(context, teamId) {
  const teamWithRoster = await getTeamWithRoster(context, teamId);
  const { games } = await context.store.readCollections(['games']);
  return teamWithRoster && { ...teamWithRoster, games: games.listBy('teamId', teamId).sort(compareGamesNewestFirst) };
}

function stageTeam(teams, team) {
  const input = parseInput(teamInputSchema, team);
  return teams.putRecord({ ...input, id: team.id, deleted: team.deleted, playerIds: [...new Set(input.playerIds)] });
}

/** Creates the team `id`, or merges `changes` into the stored one. */
export function saveTeam(context, { id = context.device.createId(), ...changes }) {
  return saveWithImages(context, { collectionName: 'teams', id, changes }, () =>
    context.store.runTransaction(['teams'], ({ teams }) => {
      const stored = teams.getById(id) ?? { ...TEAM_DEFAULTS, id, deleted: false };
      return stageTeam(teams, { ...stored, ...changes });
    }),
  );
}

/** Creates the team `id` from `sourceTeamId` and `changes`, with the source's contacts and none of its games. */
export function copyTeam(context, sourceTeamId, { id = context.device.createId(), ...changes }) {
  return saveWithImages(context, { collectionName: 'teams', id, changes }, () =>
    context.store.runTransaction(['teams', 'contactLinks'], ({ teams, contactLinks }) => {
      for (const link of contactLinks.listBy('ownerId', sourceTeamId)) {
        contactLinks.putRecord(createContactLink({ ...link, ownerId: id }));
      }
      return stageTeam(teams, { ...requireRecord(teams, sourceTeamId, 'team'), ...changes, id, deleted: false });
    }),
  );
}

export function stageRosterAdditions(teams, teamId, playerIds) {
  const team = requireRecord(teams, teamId, 'team');
  if (team.deleted) throw new ValidationError('This team was deleted, so its roster cannot change.');
  stageTeam(teams, { ...team, playerIds: [...team.playerIds, ...playerIds] });
}

export function stageRosterRemoval(teams, teamId, playerId) {
  const team = requireRecord(teams, teamId, 'team');
  teams.putRecord({ ...team, playerIds: team.playerIds.filter((id) => id !== playerId) });
}

export function addPlayersToTeam({ store }, teamId, playerIds) {
  return store.runTransaction(['teams'], ({ teams }) => stageRosterAdditions(teams, teamId, playerIds));
}

export function removePlayerFromTeam({ store }, teamId, playerId) {
  return store.runTransaction(['teams'], ({ teams }) => stageRosterRemoval(teams, teamId, playerId));
}

/** Removes the logo, roster and contact links. The record stays, so that history shows the name. */
export function deleteTeam(context, teamId) {
  return saveWithImages(context, { collectionName: 'teams', id: teamId }, () =>
    context.store.runTransaction(['teams', 'contactLinks'], ({ teams, contactLinks }) => {
      teams.putRecord({ ...requireRecord(teams, teamId, 'team'), logoUri: null, playerIds: [], deleted: true });
      contactLinks.removeBy('ownerId', teamId);
    }),
  );
}
