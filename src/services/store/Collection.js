import { groupBy, mapRecordsById } from '../../utils/collections';

function addToIndex(index, key, record) {
  if (index.has(key)) index.get(key).push(record);
  else index.set(key, [record]);
}

/** Replaces `record` in its group by `replacements`, which may be none. */
function replaceInIndex(index, key, record, ...replacements) {
  const records = index.get(key);
  records.splice(records.indexOf(record), 1, ...replacements);
}

/** The in-memory records of one collection. Records are immutable: a change replaces the object. */
export class Collection {
  constructor(records) {
    this.loadedRecords = records;
    this.recordsById = null;
    this.indexesByField = new Map();
  }

  /** Built on first use, like the other indexes, so that charting one game does not index every action by id. */
  getIdIndex() {
    this.recordsById ??= mapRecordsById(this.loadedRecords);
    this.loadedRecords = null;
    return this.recordsById;
  }

  getById(id) {
    return this.getIdIndex().get(id) ?? null;
  }

  listAll() {
    return [...(this.loadedRecords ?? this.recordsById.values())];
  }

  /** Lists the records whose `field` equals `value`. The index is built on first use and then kept current. */
  listBy(field, value) {
    if (!this.indexesByField.has(field)) {
      this.indexesByField.set(
        field,
        groupBy(this.listAll(), (record) => record[field]),
      );
    }
    return [...(this.indexesByField.get(field).get(value) ?? [])];
  }

  /** Applies this collection's part of a journal entry. Only the store calls it. */
  applyChange({ clear = false, remove = [], put = [], patch = [] }) {
    if (clear) {
      this.getIdIndex().clear();
      this.indexesByField.clear();
    }
    for (const id of remove) this.deleteRecord(id);
    for (const record of put) this.setRecord(record);
    for (const fields of patch) {
      const record = this.getById(fields.id);
      if (record) this.setRecord({ ...record, ...fields });
    }
  }

  setRecord(record) {
    const previous = this.getById(record.id);
    this.getIdIndex().set(record.id, record);
    for (const [field, index] of this.indexesByField) {
      if (previous && previous[field] === record[field]) {
        replaceInIndex(index, record[field], previous, record);
      } else {
        if (previous) replaceInIndex(index, previous[field], previous);
        addToIndex(index, record[field], record);
      }
    }
  }

  deleteRecord(id) {
    const record = this.getById(id);
    if (!record) return;
    this.getIdIndex().delete(id);
    for (const [field, index] of this.indexesByField) replaceInIndex(index, record[field], record);
  }
}
