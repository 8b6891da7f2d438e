/**
 * Runs overlapping presses in the order in which they began, as a keyboard does: releasing one first runs the earlier
 * ones that are still held. A press is identified by its `runPress` function, which returns false if it is disabled.
 */
export function createPressQueue() {
  let heldPresses = [];
  const earlyPresses = new Set();

  function removePress(runPress) {
    heldPresses = heldPresses.filter((other) => other !== runPress);
    earlyPresses.delete(runPress);
  }

  function beginPress(runPress) {
    removePress(runPress);
    heldPresses.push(runPress);
  }

  function releasePress(runPress) {
    if (earlyPresses.has(runPress)) return;
    const earlierPresses = heldPresses.splice(0, heldPresses.indexOf(runPress) + 1).slice(0, -1);
    for (const runEarlierPress of earlierPresses) {
      earlyPresses.add(runEarlierPress);
      runEarlierPress();
    }
    const hasRun = runPress();
    // An earlier press may enable this control, which takes a render.
    if (!hasRun && earlierPresses.length > 0) setTimeout(runPress);
  }

  return { beginPress, releasePress, removePress };
}
