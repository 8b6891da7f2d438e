import { useState } from 'react';

const MIN_PROGRESS_STEP = 0.04;

// Awaiting a promise alone would not let React render or the platform paint.
const waitForPaint = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));

/**
 * Returns `[fraction, trackProgress]`. `trackProgress(runTask)` resolves to the result of `runTask(onProgress)`.
 * `fraction` is the task's progress, or null while none runs.
 */
export function useProgress() {
  const [fraction, setFraction] = useState(null);

  async function trackProgress(runTask) {
    let paintedFraction = 0;
    async function onProgress(nextFraction) {
      if (nextFraction - paintedFraction < MIN_PROGRESS_STEP) return;
      paintedFraction = nextFraction;
      setFraction(nextFraction);
      await waitForPaint();
    }

    setFraction(0);
    await waitForPaint();
    return runTask(onProgress).finally(() => setFraction(null));
  }

  return [fraction, trackProgress];
}
