function addToIndex(index, key, record) {
  if (!index.has(key)) index.set(key, new Map());
  index.get(key).set(record.id, record);
}

/** The in-memory records of one collection. Records are immutable: a change replaces the object. */
export class Collection {
  constructor(records) {
    this.recordsById = new Map();
    this.indexesByField = new Map();
    for (const record of records) this.recordsById.set(record.id, record);
  }

  getById(id) {
    return this.recordsById.get(id) ?? null;
  }

  listAll() {
    return [...this.recordsById.values()];
  }

  /** Lists the records whose `field` equals `value`. The index is built on first use and then kept current. */
  listBy(field, value) {
    if (!this.indexesByField.has(field)) {
      const index = new Map();
      for (const record of this.recordsById.values()) addToIndex(index, record[field], record);
      this.indexesByField.set(field, index);
    }
    return [...(this.indexesByField.get(field).get(value)?.values() ?? [])];
  }

  /** Applies this collection's part of a journal entry. Only the store calls it. */
  applyChange({ clear = false, remove = [], put = [], patch = [] }) {
    if (clear) {
      this.recordsById.clear();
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
    this.recordsById.set(record.id, record);
    for (const [field, index] of this.indexesByField) {
      if (previous && previous[field] !== record[field]) index.get(previous[field]).delete(record.id);
      addToIndex(index, record[field], record);
    }
  }

  deleteRecord(id) {
    const record = this.getById(id);
    if (!record) return;
    this.recordsById.delete(id);
    for (const [field, index] of this.indexesByField) index.get(record[field]).delete(id);
  }
}
