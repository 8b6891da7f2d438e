import { compareGamesNewestFirst } from '../models/game';
import { PACKET_DEFAULTS } from '../models/play/packet';
import { packetInputSchema, packetSchema } from '../models/schemas/packetSchema';
import { parseInput, parseStoredRecord } from '../models/validation';
import { requireRecord } from './recordLookup';

const PACKET_COLLECTION_NAMES = ['packets', 'plays', 'games'];

/** Adds `game` (or null) and `plays`. An imported packet may refer to records that are missing; those are skipped. */
function resolvePacket({ plays, games }, packet) {
  return {
    ...packet,
    game: games.getById(packet.gameId),
    plays: packet.playIds.map((id) => plays.getById(id)).filter(Boolean),
  };
}

/** Lists the packets, newest first, each with its `game` and `plays`. */
export async function listPackets({ store }) {
  const collections = await store.readCollections(PACKET_COLLECTION_NAMES);
  return collections.packets
    .listAll()
    .map((packet) => resolvePacket(collections, packet))
    .sort((left, right) => right.createdAt - left.createdAt);
}

/** Resolves to the packet with its `game` and `plays`, or to null. */
export async function getPacket({ store }, packetId) {
  const collections = await store.readCollections(PACKET_COLLECTION_NAMES);
  const packet = parseStoredRecord(packetSchema, collections.packets.getById(packetId));
  return packet && resolvePacket(collections, packet);
}

/** Resolves to `{ packet, games }`: the packet (null for a new one) and the games it can be linked to, newest first. */
export async function getPacketFormData(context, packetId) {
  const packet = await getPacket(context, packetId);
  const { games } = await context.store.readCollections(['games']);
  const isSelectable = (game) => game.status === 'saved' || game.id === packet?.gameId;
  return { packet, games: games.listAll().filter(isSelectable).sort(compareGamesNewestFirst) };
}

/** Creates the packet `id`, or merges `changes` into the stored one. */
export function savePacket({ store, device }, { id = device.createId(), ...changes }) {
  return store.runTransaction(['packets'], ({ packets }) => {
    const stored = packets.getById(id) ?? { ...PACKET_DEFAULTS, id, createdAt: device.getTime() };
    return packets.putRecord({ ...stored, ...parseInput(packetInputSchema, { ...stored, ...changes }) });
  });
}

function updatePlayIds({ store }, packetId, getPlayIds) {
  return store.runTransaction(['packets', 'plays'], ({ packets, plays }) => {
    const packet = requireRecord(packets, packetId, 'packet');
    const existingIds = packet.playIds.filter((id) => plays.getById(id));
    return packets.putRecord({ ...packet, playIds: getPlayIds(existingIds) });
  });
}

/** Appends those of `playIds` that the packet does not hold yet. */
export const addPlaysToPacket = (context, packetId, playIds) =>
  updatePlayIds(context, packetId, (ids) => [...new Set([...ids, ...playIds])]);

export const removePlayFromPacket = (context, packetId, playId) =>
  updatePlayIds(context, packetId, (ids) => ids.filter((id) => id !== playId));

export function movePlayInPacket(context, packetId, playId, targetIndex) {
  return updatePlayIds(context, packetId, (ids) => {
    const otherIds = ids.filter((id) => id !== playId);
    return [...otherIds.slice(0, targetIndex), playId, ...otherIds.slice(targetIndex)];
  });
}

export const deletePacket = ({ store }, packetId) =>
  store.runTransaction(['packets'], ({ packets }) => packets.removeRecord(packetId));
