import { computeGameRevisions, REVISION_COLLECTION_NAMES } from '../../models/backup/gameRevisions';
import { mapCollections } from '../../models/backup/recordMaps';
import { formatCount } from '../../utils/text';
import { COLLECTION_LABELS } from '../store/storageFormat';

export async function getGameRevisions({ store }) {
  const collections = await store.readCollections(REVISION_COLLECTION_NAMES);
  return computeGameRevisions(mapCollections(collections, (collection) => collection.listAll()));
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
