import { formatCount } from '../../utils/text';
import { COLLECTION_LABELS } from '../store/storageFormat';

const GAME_PART_COLLECTION_NAMES = ['statLines', 'gameEvents', 'liveSessions'];

/**
 * Resolves to `{ gameCount, changedGameCount }`: the saved games, and those whose details, lines, events or live
 * history changed after `lastBackupAt`. With a null `lastBackupAt` every game counts as changed.
 */
export async function getBackupStatus({ store }, lastBackupAt) {
  const collections = await store.readCollections(['games', ...GAME_PART_COLLECTION_NAMES]);
  const hasChanged = (record) => lastBackupAt === null || record.updatedAt > lastBackupAt;
  const changedParts = GAME_PART_COLLECTION_NAMES.flatMap((name) => collections[name].listAll().filter(hasChanged));
  const changedPartGameIds = new Set(changedParts.map((record) => record.gameId));
  const games = collections.games.listBy('status', 'saved');
  const changedGames = games.filter((game) => hasChanged(game) || changedPartGameIds.has(game.id));
  return { gameCount: games.length, changedGameCount: changedGames.length };
}

/** Words createBackup's `omissions` for the user, such as "stat lines, 2 images". Empty for a complete backup. */
export function describeOmissions({ unreadableCollections, blockedEntryCount, damagedRecordCount, missingImageCount }) {
  const phrases = [
    ...unreadableCollections.map((name) => COLLECTION_LABELS[name]),
    blockedEntryCount > 0 && formatCount(blockedEntryCount, 'recent save'),
    damagedRecordCount > 0 && formatCount(damagedRecordCount, 'damaged record'),
    missingImageCount > 0 && formatCount(missingImageCount, 'image'),
  ];
  return phrases.filter(Boolean).join(', ');
}
