import { groupBy, isEmptyObject, mapRecordsById, pickChangedFields } from '../../utils/collections';

// A merge works on three datasets: `local`, `incoming` and `merged`. Each is `{ [collectionName]: Map }`, from id to
// record. A merged record that is the same object as the local one is unchanged.

export const mapCollections = (collections, transform) =>
  Object.fromEntries(Object.entries(collections).map(([name, value]) => [name, transform(value, name)]));

export const createDataset = (recordsByCollection) => mapCollections(recordsByCollection, mapRecordsById);

/** Returns `listRecords(value)`, which lists the records of `recordsById` whose `field` equals `value`. */
export function createLookup(recordsById, field) {
  const groups = groupBy(recordsById.values(), (record) => record[field]);
  return (value) => groups.get(value) ?? [];
}

/**
 * Sets `fields` on the record `id` if any of them differs. `updatedAt` is kept: a derived change must not outrank an
 * edit that a later import brings.
 */
export function updateFields(recordsById, id, fields) {
  const record = recordsById.get(id);
  if (!isEmptyObject(pickChangedFields(record, fields))) recordsById.set(id, { ...record, ...fields });
}
