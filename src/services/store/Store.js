import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { loadCollectionState, quarantineBothFiles, quarantineCurrentFile, writeSnapshot } from './collectionFiles';
import { createTaskQueue } from './createTaskQueue';
import { createTransaction } from './createTransaction';
import { Journal } from './Journal';
import { COLLECTION_UNREADABLE, StorageError } from './StorageError';
import { COLLECTION_NAMES, QUARANTINE_DIRECTORY } from './storageFormat';

/** The gateway to stored records. docs/architecture.md describes the journal, folding and recovery. */
export class Store {
  constructor(device) {
    this.device = device;
    this.journal = null;
    this.statesByName = new Map();
    this.pendingSaves = [];
    this.lastSaveWritten = Promise.resolve();
    this.journalWaiters = [];
    this.foldLocks = new Set();
    this.status = { saveError: null, foldError: null, blockedEntryCount: 0 };
    this.changeListeners = new Set();
    this.statusListeners = new Set();
    this.enqueueFileTask = createTaskQueue();
    // Keeps transactions in call order when an earlier one has to wait for a collection to load.
    this.enqueueTransaction = createTaskQueue();
  }

  /** Resolves to `{ [name]: Collection }`, loading each collection on first use. */
  async readCollections(names) {
    const loadedStates = names.map((name) => this.statesByName.get(name));
    const states = loadedStates.every(Boolean)
      ? loadedStates
      : await this.enqueueFileTask(() => this.loadStates(names));
    return Object.fromEntries(states.map(({ name, collection }) => [name, collection]));
  }

  /**
   * Runs the synchronous `stageChanges(transaction)` over the collections in `names` as one atomic save. Readers see
   * the changes at once. Resolves to the callback's result when the save is on disk; after a failed write it stays
   * pending until `retrySaves` succeeds. If the callback throws, nothing changes.
   */
  async runTransaction(names, stageChanges) {
    const { result, written } = await this.enqueueTransaction(async () => {
      await this.waitForWritableJournal();
      const collections = await this.readCollections(names);
      const { transaction, getChanges } = createTransaction(collections, this.device.getTime());
      return { result: stageChanges(transaction), written: this.commitChanges(collections, getChanges()) };
    });
    await written;
    return result;
  }

  retrySaves() {
    return this.enqueueFileTask(() => this.flushSaves());
  }

  /** Calls `listener(collectionNames)` after each change. Returns the unsubscribe function. */
  subscribeToChanges(listener) {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  subscribeToStatus(listener) {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  }

  getStatus() {
    return this.status;
  }

  /** Prevents folding until the returned function is called. */
  acquireFoldLock() {
    const lock = Symbol('foldLock');
    this.foldLocks.add(lock);
    return () => {
      this.foldLocks.delete(lock);
    };
  }

  /**
   * Rewrites each outdated collection file once and prunes the journal. Resolves to true if another pass is due. File
   * operations are synchronous on a phone, so it yields between steps, outside the file queue, for taps and saves.
   */
  async foldJournal() {
    await this.enqueueFileTask(() => this.openJournal());
    let isAnotherPassDue = false;
    try {
      for (const name of COLLECTION_NAMES) {
        if (!this.isOutdated(name)) continue;
        if (await this.enqueueFileTask(() => this.foldCollection(name))) isAnotherPassDue = true;
        await yieldToEventLoop();
      }
      while (await this.enqueueFileTask(() => this.pruneJournal())) await yieldToEventLoop();
    } catch (error) {
      this.updateStatus('foldError', error);
      throw error;
    }
    if (!isAnotherPassDue) this.clearFoldError();
    return isAnotherPassDue;
  }

  clearFoldError() {
    this.updateStatus('foldError', null);
  }

  /** Recovers an unreadable collection from its .bak file and the journal. */
  restorePreviousCopy(name) {
    return this.recoverCollection(name, () =>
      quarantineCurrentFile(this.device.files, name, this.createQuarantinePath()),
    );
  }

  /** Recovers an unreadable collection by emptying it. */
  resetCollection(name) {
    return this.recoverCollection(name, async () => {
      await this.journal.appendEntry({ [name]: { clear: true } });
      await this.loadState(name);
    });
  }

  /** Reads a blocked journal again, in case the read error was transient. */
  reopenJournal() {
    return this.recoverJournal(async () => {
      this.journal = await Journal.open(this.device.files);
      this.statesByName.clear();
    });
  }

  quarantineBlockedEntries() {
    return this.recoverJournal(() => this.journal.quarantineBlockedEntries(this.createQuarantinePath()));
  }

  // The methods below are internal. Those that touch files run inside the file queue.

  async openJournal() {
    if (!this.journal) {
      this.journal = await Journal.open(this.device.files);
      this.updateStatus('blockedEntryCount', this.journal.blockedNumbers.length);
    }
    return this.journal;
  }

  async loadStates(names) {
    await this.openJournal();
    // Every load must finish inside the file queue, so a failure is thrown only after the others have settled.
    const results = await Promise.allSettled(names.map((name) => this.loadState(name)));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    return results.map((result) => result.value);
  }

  async loadState(name) {
    if (!COLLECTION_NAMES.includes(name)) throw new RangeError(`Unknown collection name=${name}`);
    if (!this.statesByName.has(name)) this.statesByName.set(name, await this.readState(name));
    return this.statesByName.get(name);
  }

  async readState(name) {
    const journal = await this.openJournal();
    try {
      return await loadCollectionState(this.device.files, journal, name);
    } catch (error) {
      // A reset is committed by its journal entry. The files are moved here, so an interrupted reset also completes.
      if (error.code !== COLLECTION_UNREADABLE || !journal.hasResetEntry(name)) throw error;
      await quarantineBothFiles(this.device.files, name, this.createQuarantinePath());
      return loadCollectionState(this.device.files, journal, name);
    }
  }

  async waitForWritableJournal() {
    if (!this.journal) await this.enqueueFileTask(() => this.openJournal());
    while (this.status.blockedEntryCount > 0) await new Promise((resolve) => this.journalWaiters.push(resolve));
  }

  commitChanges(collections, changes) {
    const changedNames = Object.keys(changes);
    // A repeated save changes nothing, but must not be acknowledged before the save that it repeats.
    if (changedNames.length === 0) return this.lastSaveWritten;
    for (const name of changedNames) collections[name].applyChange(changes[name]);
    this.lastSaveWritten = new Promise((resolve) => this.pendingSaves.push({ changes, resolve }));
    this.retrySaves();
    this.emitChange(changedNames);
    return this.lastSaveWritten;
  }

  async flushSaves() {
    try {
      while (this.pendingSaves.length > 0) {
        await this.journal.appendEntry(this.pendingSaves[0].changes);
        this.pendingSaves.shift().resolve();
      }
      this.updateStatus('saveError', null);
    } catch (error) {
      this.updateStatus('saveError', error);
    }
  }

  // A snapshot must not contain a pending save: its other collections might never reach the disk.
  canFold() {
    return this.foldLocks.size === 0 && this.pendingSaves.length === 0 && this.status.blockedEntryCount === 0;
  }

  isOutdated(name) {
    const lastEntryNumber = this.journal.listEntriesFor(name).at(-1)?.number ?? 0;
    // A collection that was loaded from .bak needs a new .json file even if no entry touches it.
    const requiredNumber = Math.max(lastEntryNumber, this.statesByName.get(name)?.previousNumber ?? 0);
    return requiredNumber > 0 && !this.isCoveredByBothFiles(name, requiredNumber);
  }

  async foldCollection(name) {
    if (!this.canFold()) return true;
    try {
      const state = await this.loadState(name);
      if (this.canFold()) await writeSnapshot(this.device.files, state, this.journal.lastNumber);
    } catch (error) {
      if (error instanceof StorageError) return false;
      throw error;
    }
    return this.isOutdated(name);
  }

  isCoveredByBothFiles(name, number) {
    const state = this.statesByName.get(name);
    return Boolean(state) && Math.min(state.currentNumber, state.previousNumber) >= number;
  }

  async pruneJournal() {
    if (!this.canFold()) return false;
    return this.journal.pruneEntries(({ number, changes }) =>
      Object.keys(changes).every((name) => this.isCoveredByBothFiles(name, number)),
    );
  }

  async recoverCollection(name, repairFiles) {
    await this.waitForWritableJournal();
    await this.enqueueFileTask(async () => {
      try {
        await this.loadState(name);
      } catch (error) {
        // Readable data and data in a newer format are never quarantined.
        if (error.code !== COLLECTION_UNREADABLE) throw error;
        await repairFiles();
      }
    });
    this.emitChange([name]);
  }

  async recoverJournal(repairJournal) {
    await this.enqueueFileTask(async () => {
      if (this.status.blockedEntryCount === 0) return;
      await repairJournal();
      this.updateStatus('blockedEntryCount', this.journal.blockedNumbers.length);
    });
    for (const resolve of this.journalWaiters.splice(0)) resolve();
    this.emitChange(COLLECTION_NAMES);
  }

  createQuarantinePath() {
    return `${QUARANTINE_DIRECTORY}/${this.device.getTime()}-${this.device.createId()}`;
  }

  updateStatus(field, value) {
    if (this.status[field] === value) return;
    this.status = { ...this.status, [field]: value };
    for (const listener of this.statusListeners) listener();
  }

  emitChange(names) {
    for (const listener of this.changeListeners) listener(names);
  }
}
