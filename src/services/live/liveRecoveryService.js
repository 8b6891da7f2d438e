import { COLLECTION_UNREADABLE } from '../store/StorageError';

const LIVE_COLLECTIONS = ['liveSessions', 'liveActions'];

/**
 * Makes the live collections writable again, so that a new session can start. An unreadable one is restored from its
 * previous copy, which loses nothing; failing that it is emptied, if `confirmReset()` resolves to true. Resolves to
 * whether both are writable.
 */
export async function repairLiveCollections({ store }, confirmReset) {
  for (const name of LIVE_COLLECTIONS) {
    try {
      await store.restorePreviousCopy(name);
    } catch (error) {
      if (error.code !== COLLECTION_UNREADABLE) throw error;
      if (!(await confirmReset())) return false;
      await store.resetCollection(name);
    }
  }
  return true;
}

export async function findSessionGameId({ store }, sessionId) {
  const { liveSessions } = await store.readCollections(['liveSessions']);
  return liveSessions.getById(sessionId)?.gameId ?? null;
}
