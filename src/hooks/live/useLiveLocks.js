import { useEffect, useId } from 'react';
import { useServiceContext } from '../../context/ServiceContext';

/** Keeps the screen awake, and the store from folding, while the calling component is mounted. */
export function useLiveLocks() {
  const { store, device } = useServiceContext();
  const tag = useId();

  useEffect(() => {
    const releaseFoldLock = store.acquireFoldLock();
    device.wakeLock.acquireLock(tag);
    return () => {
      releaseFoldLock();
      device.wakeLock.releaseLock(tag);
    };
  }, [store, device, tag]);
}
