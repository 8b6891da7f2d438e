import { useEffect } from 'react';
import { useServiceContext } from '../../context/ServiceContext';
import { useProSetting } from '../../hooks/pro/useIsPro';
import { useStableCallback } from '../../hooks/useStableCallback';
import { requestProStatus } from '../../services/proService';

/**
 * Unlocks a purchase that completed outside the Pro screen. It also runs when Pro is already owned, because getStatus
 * retries a failed acknowledgement. Nothing waits for it, and it reports no failure.
 */
export function ProStatusSync() {
  const context = useServiceContext();
  const { saveValue } = useProSetting();
  const syncStatus = useStableCallback(() => requestProStatus(context, 'getStatus', saveValue));

  useEffect(() => {
    syncStatus();
    return context.device.proStore.subscribeToChanges(syncStatus);
  }, [context, syncStatus]);

  return null;
}
