import { createServiceContext } from '../../src/services/createServiceContext';
import { COLLECTION_NAMES } from '../../src/services/store/storageFormat';
import { createMemoryDevice } from './createMemoryDevice';

export const createTestContext = (deviceOverrides) => createServiceContext(createMemoryDevice(deviceOverrides));

/** Simulates an app restart: the same device with nothing in memory. */
export const restartContext = (context) => createServiceContext(context.device);

/** Folds until both files of every collection cover the journal. */
export async function foldCompletely({ store }) {
  let isAnotherPassDue = true;
  while (isAnotherPassDue) isAnotherPassDue = await store.foldJournal();
}

export async function listRecords({ store }, collectionName) {
  const collections = await store.readCollections([collectionName]);
  return collections[collectionName].listAll();
}

/** Resolves to `{ [collectionName]: records }`, sorted by id, for comparing two states. */
export async function dumpRecords(context) {
  const dump = {};
  for (const name of COLLECTION_NAMES) {
    dump[name] = (await listRecords(context, name)).sort((left, right) => left.id.localeCompare(right.id));
  }
  return dump;
}

/** Resolves after all queued microtasks, which includes every in-memory file operation. */
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
