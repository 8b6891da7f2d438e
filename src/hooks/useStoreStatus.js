import { useSyncExternalStore } from 'react';
import { useServiceContext } from '../context/ServiceContext';

/** Returns `{ saveError, foldError, blockedEntryCount }`. */
export function useStoreStatus() {
  const { store } = useServiceContext();
  return useSyncExternalStore(
    (listener) => store.subscribeToStatus(listener),
    () => store.getStatus(),
  );
}
