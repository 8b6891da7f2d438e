export const FOLD_IDLE_DELAY_MS = 20_000;

/** Folds the journal whenever `store` has had no change for FOLD_IDLE_DELAY_MS. Returns the cancel function. */
export function scheduleIdleFolds(store) {
  let timer;
  let isCancelled = false;

  async function runFold() {
    // A failed fold loses nothing, and the store's status reports it. The next change schedules another.
    const isAnotherPassDue = await store.foldJournal().catch(() => false);
    if (isAnotherPassDue && !isCancelled) restartTimer();
  }

  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(runFold, FOLD_IDLE_DELAY_MS);
  }

  const unsubscribe = store.subscribeToChanges(restartTimer);
  restartTimer();
  return function cancelIdleFolds() {
    isCancelled = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
