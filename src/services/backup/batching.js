const BATCH_SIZE = 2000;

/** Splits `items` into the batches between which a long task reports its progress. */
export function splitIntoBatches(items) {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Returns `advanceProgress(unitCount)`, which calls `onProgress` with the completed fraction of `totalUnitCount`. */
export function createProgressCounter(totalUnitCount, onProgress) {
  let completedUnitCount = 0;
  return async function advanceProgress(unitCount) {
    completedUnitCount += unitCount;
    await onProgress?.(completedUnitCount / totalUnitCount);
  };
}

export const countRecords = (recordsByCollection) =>
  Object.values(recordsByCollection).reduce((sum, records) => sum + records.length, 0);
