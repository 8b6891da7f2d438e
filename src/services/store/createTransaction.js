/**
 * Stages changes to `collections`. `transaction[name]` reads the state from before the transaction and has the
 * write methods; `changes` accumulates the journal entry.
 */
export function createTransaction(collections, nowMs) {
  const changes = {};

  function createWriter(name, collection) {
    function stageOperation(operation, value) {
      changes[name] ??= {};
      changes[name][operation] ??= [];
      changes[name][operation].push(value);
      return value;
    }
    const getNextTimestamp = (id) => Math.max(nowMs, (collection.getById(id)?.updatedAt ?? 0) + 1);

    return {
      getById: (id) => collection.getById(id),
      listAll: () => collection.listAll(),
      listBy: (field, value) => collection.listBy(field, value),
      /** Inserts or replaces `record`, and returns it with its new `updatedAt`. */
      putRecord: (record) => stageOperation('put', { ...record, updatedAt: getNextTimestamp(record.id) }),
      /** Inserts or replaces `record` and keeps its `updatedAt`, as a backup merge requires. */
      importRecord: (record) => stageOperation('put', record),
      /** Journals only `fields`, for frequent small changes to a large record. */
      patchRecord: (id, fields) => stageOperation('patch', { ...fields, id, updatedAt: getNextTimestamp(id) }),
      removeRecord: (id) => stageOperation('remove', id),
      removeBy: (field, value) =>
        collection.listBy(field, value).forEach((record) => stageOperation('remove', record.id)),
    };
  }

  const writers = Object.entries(collections).map(([name, collection]) => [name, createWriter(name, collection)]);
  return { transaction: Object.fromEntries(writers), changes };
}
