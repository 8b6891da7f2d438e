import { ValidationError } from '../models/errors';
import { planRosterImport } from '../models/roster/importPlan';
import { NOT_UTF8_MESSAGE, parseRoster } from '../models/roster/parseRoster';
import { assertRosterSize } from '../models/roster/rosterLimits';
import { isEmptyObject } from '../utils/collections';
import { consumeDocument } from './consumeDocument';
import { stagePlayer } from './playerService';
import { stageRosterAdditions } from './teamService';

function decodeUtf8(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ValidationError(NOT_UTF8_MESSAGE);
  }
}

/** Lets the user pick a roster file. Resolves to the result of parseRoster, or to null if cancelled. */
export async function pickRosterFile({ device }) {
  const file = await device.documents.pickDocument();
  if (!file) return null;
  return consumeDocument(file, async () => {
    assertRosterSize(file.sizeBytes);
    return parseRoster(decodeUtf8(await file.readBytes()));
  });
}

/** Resolves to the `{ players, team }` that planRosterImport matches rows against. */
export async function getImportTarget({ store }, teamId) {
  const { players, teams } = await store.readCollections(['players', 'teams']);
  return { players: players.listAll(), team: teams.getById(teamId) };
}

/** Saves the reviewed `rows` as planRosterImport decides, in one save. With `teamId`, the players join that roster. */
export function importRoster({ store, device }, { rows, teamId = null, overwritesSaved }) {
  return store.runTransaction(['players', 'teams'], ({ players, teams }) => {
    const plan = planRosterImport({ rows, players: players.listAll(), team: teams.getById(teamId), overwritesSaved });
    const playerIds = [];
    for (const { status, player, changes } of plan) {
      if (!player && status !== 'new') continue;
      const id = player?.id ?? device.createId();
      if (!isEmptyObject(changes)) stagePlayer(players, { ...changes, id }, device.getTime());
      playerIds.push(id);
    }
    if (teamId) stageRosterAdditions(teams, teamId, playerIds);
  });
}
