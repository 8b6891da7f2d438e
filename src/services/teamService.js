import { comparePlayersByJersey } from '../models/player';
import { teamInputSchema, teamSchema } from '../models/schemas/teamSchema';
import { TEAM_DEFAULTS } from '../models/team';
import { parseInput, parseStoredRecord } from '../models/validation';
import { compareText } from '../utils/text';
import { resolvePlayers } from './recordLookup';

export async function listTeams({ store }) {
  const { teams } = await store.readCollections(['teams']);
  return teams
    .listAll()
    .filter((team) => !team.deleted)
    .sort((left, right) => compareText(left.name, right.name) || compareText(right.season, left.season));
}

/** Resolves to `{ team, roster }` with the roster in jersey order, or to null. */
export async function getTeamWithRoster({ store }, teamId) {
  const { teams, players } = await store.readCollections(['teams', 'players']);
  const team = parseStoredRecord(teamSchema, teams.getById(teamId));
  if (!team) return null;
  const roster = Object.values(resolvePlayers(players, team.playerIds)).filter((player) => !player.deleted);
  return { team, roster: roster.sort(comparePlayersByJersey) };
}

/** Creates the team `id`, or merges `changes` into the stored one. */
export function saveTeam({ store, device }, { id = device.createId(), ...changes }) {
  return store.runTransaction(['teams'], ({ teams }) => {
    const stored = teams.getById(id) ?? { ...TEAM_DEFAULTS, id, deleted: false };
    const input = parseInput(teamInputSchema, { ...stored, ...changes });
    return teams.putRecord({ ...stored, ...input, playerIds: [...new Set(input.playerIds)] });
  });
}
