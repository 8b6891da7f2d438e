// A journal entry is replayed as removals, then puts, then patches. Each write therefore cancels the staged
// operations on the same id that would otherwise be replayed after it.
function createWriter(collection, { remove, put, patch }, nowMs) {
  const getNextTimestamp = (id) => Math.max(nowMs, (collection.getById(id)?.updatedAt ?? 0) + 1);

  function importRecord(record) {
    patch.delete(record.id);
    put.set(record.id, record);
    return record;
  }

  function patchRecord(id, fields) {
    patch.set(id, { ...patch.get(id), ...fields, id, updatedAt: getNextTimestamp(id) });
    return patch.get(id);
  }

  function removeRecord(id) {
    put.delete(id);
    patch.delete(id);
    remove.add(id);
    return id;
  }

  return {
    getById: (id) => collection.getById(id),
    listAll: () => collection.listAll(),
    listBy: (field, value) => collection.listBy(field, value),
    /** Inserts or replaces `record`, and returns it with its new `updatedAt`. */
    putRecord: (record) => importRecord({ ...record, updatedAt: getNextTimestamp(record.id) }),
    /** Inserts or replaces `record` and keeps its `updatedAt`, as a backup merge requires. */
    importRecord,
    /** Journals only `fields`, for frequent small changes to a large record. */
    patchRecord,
    removeRecord,
    removeBy: (field, value) => collection.listBy(field, value).forEach((record) => removeRecord(record.id)),
  };
}

/**
 * Stages changes to `collections`. `transaction[name]` reads the state from before the transaction and has the
 * write methods; `getChanges()` returns the content of the journal entry.
 */
export function createTransaction(collections, nowMs) {
  const transaction = {};
  const stagedByName = {};
  for (const [name, collection] of Object.entries(collections)) {
    stagedByName[name] = { remove: new Set(), put: new Map(), patch: new Map() };
    transaction[name] = createWriter(collection, stagedByName[name], nowMs);
  }

  function getChanges() {
    const changes = {};
    for (const [name, staged] of Object.entries(stagedByName)) {
      for (const [operation, operands] of Object.entries(staged)) {
        if (operands.size > 0) changes[name] = { ...changes[name], [operation]: [...operands.values()] };
      }
    }
    return changes;
  }

  return { transaction, getChanges };
}
