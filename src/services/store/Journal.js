import { isEmptyObject } from '../../utils/collections';
import { readEnvelope } from './readEnvelope';
import { FORMAT_UNSUPPORTED } from './StorageError';
import { COLLECTION_NAMES, FORMAT_VERSION, isRecordList, JOURNAL_DIRECTORY } from './storageFormat';
import { writeOrDeleteFile } from './writeOrDeleteFile';

const ENTRY_FILE_NAME = /^\d{10}\.json$/;

export const PRUNE_BATCH_SIZE = 25;

const getEntryFileName = (number) => `${String(number).padStart(10, '0')}.json`;
const getEntryPath = (number) => `${JOURNAL_DIRECTORY}/${getEntryFileName(number)}`;

function isValidChange([name, { put = [], patch = [], remove = [] }]) {
  return COLLECTION_NAMES.includes(name) && isRecordList(put) && isRecordList(patch) && Array.isArray(remove);
}

async function readEntry(files, number) {
  const { changes } = await readEnvelope(files, getEntryPath(number));
  if (!Object.entries(changes).every(isValidChange)) throw new TypeError(`Invalid changes in entry number=${number}`);
  return { number, changes };
}

/** The write-ahead log: one numbered file per save. */
export class Journal {
  /** Reads the entries in order, up to the first unreadable one. */
  static async open(files) {
    const numbers = (await files.listFiles(JOURNAL_DIRECTORY))
      .filter((fileName) => ENTRY_FILE_NAME.test(fileName))
      .map((fileName) => parseInt(fileName, 10))
      .sort((left, right) => left - right);
    const results = await Promise.allSettled(numbers.map((number) => readEntry(files, number)));

    const unsupported = results.find((result) => result.reason?.code === FORMAT_UNSUPPORTED);
    if (unsupported) throw unsupported.reason;

    const failedIndex = results.findIndex((result) => result.status === 'rejected');
    const readableCount = failedIndex === -1 ? results.length : failedIndex;
    return new Journal(files, {
      entries: results.slice(0, readableCount).map((result) => result.value),
      blockedNumbers: numbers.slice(readableCount),
      lastNumber: numbers.at(-1) ?? 0,
    });
  }

  constructor(files, { entries, blockedNumbers, lastNumber }) {
    this.files = files;
    this.entries = entries;
    this.blockedNumbers = blockedNumbers;
    this.lastNumber = lastNumber;
  }

  /** Keeps new entries above `number`, so they replay even if the journal directory was lost. */
  reserveNumber(number) {
    this.lastNumber = Math.max(this.lastNumber, number);
  }

  async appendEntry(changes) {
    const number = this.lastNumber + 1;
    const temporaryPath = `${JOURNAL_DIRECTORY}/next.tmp`;
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, changes });
    await writeOrDeleteFile(this.files, temporaryPath, text);
    await this.files.moveFile(temporaryPath, getEntryPath(number));
    this.lastNumber = number;
    this.entries.push({ number, changes });
  }

  listEntriesFor(collectionName) {
    return this.entries.filter((entry) => entry.changes[collectionName]);
  }

  hasResetEntry(collectionName) {
    return this.entries.some((entry) => entry.changes[collectionName]?.clear);
  }

  /**
   * Deletes one batch of the entries that satisfy `isObsolete`, and resolves to true if more remain. The newest stays,
   * because it determines the next number.
   */
  async pruneEntries(isObsolete) {
    const newestEntry = this.entries.at(-1);
    // An empty entry takes over that role, or every start would parse the last save, which can be a whole import.
    if (newestEntry && !isEmptyObject(newestEntry.changes) && isObsolete(newestEntry)) await this.appendEntry({});

    const obsoleteEntries = this.entries.slice(0, -1).filter(isObsolete);
    for (const entry of obsoleteEntries.slice(0, PRUNE_BATCH_SIZE)) {
      await this.files.deleteFile(getEntryPath(entry.number));
      this.entries.splice(this.entries.indexOf(entry), 1);
    }
    return obsoleteEntries.length > PRUNE_BATCH_SIZE;
  }

  /** Moves the unreadable entry and all later ones to `directory`. */
  async quarantineBlockedEntries(directory) {
    // The empty entry preserves the highest number and makes the next fold rewrite every collection.
    await this.appendEntry(Object.fromEntries(COLLECTION_NAMES.map((name) => [name, {}])));
    // Newest first: after an interruption the unreadable entry still blocks the remaining ones.
    while (this.blockedNumbers.length > 0) {
      const number = this.blockedNumbers.at(-1);
      await this.files.moveFile(getEntryPath(number), `${directory}/${getEntryFileName(number)}`);
      this.blockedNumbers.pop();
    }
  }
}
