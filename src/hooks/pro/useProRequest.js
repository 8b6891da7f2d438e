import { useRef, useState } from 'react';
import { useServiceContext } from '../../context/ServiceContext';
import { PRO_STATUS } from '../../models/proStatus';
import { PURCHASE_TIMEOUT_MS, requestProStatus } from '../../services/proService';
import { useProSetting } from './useIsPro';

/**
 * Returns `[request, sendRequest]`. `sendRequest` takes 'purchase' or 'restore'. `request` is null, or the latest
 * `{ methodName, status }`, whose `status` is null while it runs. A request that timed out still reports its result.
 */
export function useProRequest() {
  const context = useServiceContext();
  const { saveValue } = useProSetting();
  const [request, setRequest] = useState(null);
  const latestIdRef = useRef(0);
  // State alone would admit two taps that arrive before the next render.
  const isRunningRef = useRef(false);

  async function sendRequest(methodName) {
    if (isRunningRef.current) return;
    latestIdRef.current += 1;
    const id = latestIdRef.current;

    function setStatus(status) {
      if (id !== latestIdRef.current) return;
      isRunningRef.current = status === null;
      setRequest({ methodName, status });
    }

    setStatus(null);
    const timeoutId = setTimeout(() => setStatus(PRO_STATUS.timedOut), PURCHASE_TIMEOUT_MS);
    setStatus(await requestProStatus(context, methodName, saveValue));
    clearTimeout(timeoutId);
  }

  return [request, sendRequest];
}
