import { comparePlayersByName, PLAYER_DEFAULTS } from '../models/player';
import { playerInputSchema, playerSchema } from '../models/schemas/playerSchema';
import { parseInput, parseStoredRecord } from '../models/validation';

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

/** Creates the player `id`, or merges `changes` into the stored one. */
export function savePlayer({ store, device }, { id = device.createId(), ...changes }) {
  return store.runTransaction(['players'], ({ players }) => {
    const stored = players.getById(id) ?? { ...PLAYER_DEFAULTS, id, createdAt: device.getTime(), deleted: false };
    const input = parseInput(playerInputSchema, { ...stored, ...changes });
    return players.putRecord({
      ...stored,
      ...input,
      jersey: input.jerseyText === '' ? null : Number(input.jerseyText),
    });
  });
}
