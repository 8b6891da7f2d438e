import { renumberContactLinks } from '../contactLink';
import { compareGamesNewestFirst } from '../game';
import { isApplied } from '../live/liveSession';
import { listGamesLackingLiveTotals } from './appliedTotals';
import { reconcileGames } from './reconcileGames';
import { reconcileSessions } from './reconcileSessions';
import { createDataset, mapCollections, updateFields } from './recordMaps';

const isNotDeleted = (record) => !record.deleted;

/** A record that satisfies its collection's predicate beats one that does not, whichever is newer. */
const PRECEDENCE_PREDICATES = { players: isNotDeleted, teams: isNotDeleted, liveSessions: isApplied };

function shouldReplace(collectionName, localRecord, incomingRecord) {
  const hasPrecedence = PRECEDENCE_PREDICATES[collectionName];
  if (hasPrecedence && hasPrecedence(localRecord) !== hasPrecedence(incomingRecord)) {
    return hasPrecedence(incomingRecord);
  }
  return incomingRecord.updatedAt > localRecord.updatedAt;
}

function mergeCollection(name, localRecords, incomingRecords) {
  const mergedRecords = new Map(localRecords);
  for (const record of incomingRecords.values()) {
    const localRecord = localRecords.get(record.id);
    if (!localRecord || shouldReplace(name, localRecord, record)) mergedRecords.set(record.id, record);
  }
  return mergedRecords;
}

/** Deleting a player also edits the rosters, so a deletion that loses the merge is undone there too. */
function reconcileRosters({ local, incoming, merged }) {
  const listRestoredIds = (teamId, side, otherSide) =>
    (side.teams.get(teamId)?.playerIds ?? []).filter(
      (playerId) => otherSide.players.get(playerId)?.deleted && !merged.players.get(playerId).deleted,
    );

  for (const { id, playerIds } of [...merged.teams.values()].filter(isNotDeleted)) {
    const restoredIds = [...listRestoredIds(id, local, incoming), ...listRestoredIds(id, incoming, local)];
    updateFields(merged.teams, id, { playerIds: [...new Set([...playerIds, ...restoredIds])] });
  }
}

function reconcileContacts({ local, incoming, merged }) {
  for (const id of incoming.contacts.keys()) {
    updateFields(merged.contacts, id, { sourceDeviceId: local.contacts.get(id)?.sourceDeviceId ?? null });
  }
  for (const link of renumberContactLinks([...merged.contactLinks.values()])) merged.contactLinks.set(link.id, link);
}

function countOutcomes(changedRecords, localRecords, incomingRecords) {
  const addedCount = changedRecords.filter((record) => !localRecords.has(record.id)).length;
  const acceptedCount = changedRecords.filter((record) => incomingRecords.has(record.id)).length;
  return {
    addedCount,
    updatedCount: changedRecords.length - addedCount,
    skippedCount: incomingRecords.size - acceptedCount,
  };
}

/**
 * Computes what an import writes, for both the preview and the save. Both arguments are `{ [collectionName]: records }`.
 * Returns `changedRecords` and `counts` by collection name, and `gamesToReview`, a list of `{ game, reason }`.
 */
export function buildMergePlan(localRecords, incomingRecords) {
  const local = createDataset(localRecords);
  const incoming = createDataset(incomingRecords);
  const merged = mapCollections(local, (records, name) => mergeCollection(name, records, incoming[name]));
  const datasets = { local, incoming, merged };

  reconcileRosters(datasets);
  reconcileContacts(datasets);
  reconcileSessions(datasets);
  const conflicts = [
    ...reconcileGames(datasets),
    ...listGamesLackingLiveTotals(datasets).map((game) => ({ gameId: game.id, reason: 'lacksLiveTotals' })),
  ];

  const changedRecords = mapCollections(merged, (records, name) =>
    [...records.values()].filter((record) => record !== local[name].get(record.id)),
  );
  return {
    changedRecords,
    counts: mapCollections(changedRecords, (records, name) => countOutcomes(records, local[name], incoming[name])),
    gamesToReview: conflicts
      .map(({ gameId, reason }) => ({ game: merged.games.get(gameId), reason }))
      .sort((left, right) => compareGamesNewestFirst(left.game, right.game)),
  };
}

/** Lists the records of the collection `name` after a merge, without the derived changes of buildMergePlan. */
export function listMergedRecords(name, localRecords, incomingRecords) {
  const { local, incoming } = createDataset({ local: localRecords, incoming: incomingRecords });
  return [...mergeCollection(name, local, incoming).values()];
}
