import { useRef, useState } from 'react';
import { useDialogs } from '../context/DialogContext';
import { getErrorMessage } from '../services/getErrorMessage';

/** Returns `[runAction, isPending]`. A call made while one is pending is ignored, and an error is shown in a dialog. */
export function useAsyncAction(performAction) {
  const { showAlert } = useDialogs();
  const [isPending, setIsPending] = useState(false);
  // State alone would admit two taps that arrive before the next render.
  const isPendingRef = useRef(false);

  async function runAction(...args) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await performAction(...args);
    } catch (error) {
      showAlert({ title: 'That did not work', message: getErrorMessage(error) });
    }
    isPendingRef.current = false;
    setIsPending(false);
  }

  return [runAction, isPending];
}
