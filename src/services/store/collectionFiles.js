import { Collection } from './Collection';
import { readEnvelope } from './readEnvelope';
import { COLLECTION_UNREADABLE, FORMAT_UNSUPPORTED, StorageError } from './StorageError';
import { COLLECTIONS_DIRECTORY, FORMAT_VERSION, isRecordList } from './storageFormat';
import { writeOrDeleteFile } from './writeOrDeleteFile';

const EMPTY_SNAPSHOT = { journalNumber: 0, records: [] };

const getPaths = (name) => ({
  currentPath: `${COLLECTIONS_DIRECTORY}/${name}.json`,
  previousPath: `${COLLECTIONS_DIRECTORY}/${name}.bak`,
  temporaryPath: `${COLLECTIONS_DIRECTORY}/${name}.tmp`,
});

/** Returns null for a missing file and throws a StorageError for an unreadable one. */
async function readSnapshot(files, collectionName, path) {
  try {
    if (!(await files.hasFile(path))) return null;
    const snapshot = await readEnvelope(files, path);
    const isValid =
      snapshot.collection === collectionName &&
      Number.isInteger(snapshot.journalNumber) &&
      isRecordList(snapshot.records);
    if (!isValid) throw new TypeError(`Invalid collection envelope in path=${path}`);
    return snapshot;
  } catch (cause) {
    if (cause.code === FORMAT_UNSUPPORTED) throw cause;
    throw new StorageError(COLLECTION_UNREADABLE, { path, collectionName, cause });
  }
}

/**
 * Reads the collection's snapshot and replays the later journal entries. `currentNumber` and `previousNumber` are
 * the journal numbers that the .json and .bak files are known to cover.
 */
export async function loadCollectionState(files, journal, name) {
  const { currentPath, previousPath } = getPaths(name);
  const current = await readSnapshot(files, name, currentPath);
  const previous = current ? null : await readSnapshot(files, name, previousPath);
  const snapshot = current ?? previous ?? EMPTY_SNAPSHOT;

  const collection = new Collection(snapshot.records);
  for (const entry of journal.listEntriesFor(name)) {
    if (entry.number > snapshot.journalNumber) collection.applyChange(entry.changes[name]);
  }
  journal.reserveNumber(snapshot.journalNumber);
  return { name, collection, currentNumber: current?.journalNumber ?? 0, previousNumber: previous?.journalNumber ?? 0 };
}

/** Rotates the .json file to .bak and writes a new one. `state` tracks each step, in case a later step fails. */
export async function writeSnapshot(files, state, journalNumber) {
  const { currentPath, previousPath, temporaryPath } = getPaths(state.name);
  const records = state.collection.listAll();
  const text = JSON.stringify({ formatVersion: FORMAT_VERSION, collection: state.name, journalNumber, records });

  await writeOrDeleteFile(files, temporaryPath, text);
  if (await files.hasFile(currentPath)) {
    if (await files.hasFile(previousPath)) await files.deleteFile(previousPath);
    state.previousNumber = 0;
    await files.moveFile(currentPath, previousPath);
    state.previousNumber = state.currentNumber;
    state.currentNumber = 0;
  }
  await files.moveFile(temporaryPath, currentPath);
  state.currentNumber = journalNumber;
}

async function quarantineFile(files, path, directory) {
  if (await files.hasFile(path)) await files.moveFile(path, `${directory}/${path.split('/').at(-1)}`);
}

/** Moves the .json file to `directory`, so that the next load reads .bak. Throws first if .bak is unreadable. */
export async function quarantineCurrentFile(files, name, directory) {
  const { currentPath, previousPath, temporaryPath } = getPaths(name);
  const previous = await readSnapshot(files, name, previousPath);
  // A fold that stopped after it deleted .bak has left a complete .tmp file, which is then the only other copy.
  if (!previous && (await readSnapshot(files, name, temporaryPath).catch(() => null))) {
    await files.moveFile(temporaryPath, previousPath);
  }
  await quarantineFile(files, currentPath, directory);
}

export async function quarantineBothFiles(files, name, directory) {
  const { currentPath, previousPath } = getPaths(name);
  // .bak first: left alone by an interruption, it would be loaded and later deleted by a fold.
  await quarantineFile(files, previousPath, directory);
  await quarantineFile(files, currentPath, directory);
}
