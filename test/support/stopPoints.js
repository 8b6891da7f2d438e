const getFirstHalf = (bytes) => bytes.subarray(0, Math.floor(bytes.length / 2));

/**
 * Runs `performOperation()`, and resolves to every state in which a stop could leave `files`: before each file
 * operation, with each written file empty and half written, and after the last. A state is a Map from path to bytes.
 */
export async function recordStopPoints(files, performOperation) {
  const states = [];
  files.beforeMutation = ({ operation, path, bytes }) => {
    states.push(new Map(files.contents));
    if (operation !== 'write') return;
    for (const partialBytes of [Buffer.alloc(0), getFirstHalf(bytes)]) {
      states.push(new Map(files.contents).set(path, partialBytes));
    }
  };
  await performOperation();
  files.beforeMutation = null;
  return [...states, new Map(files.contents)];
}

export async function countWrites(files, performOperation) {
  let writeCount = 0;
  files.beforeMutation = ({ operation }) => {
    if (operation === 'write') writeCount += 1;
  };
  await performOperation();
  return writeCount;
}

/** Lets `allowedWriteCount` writes succeed. Each later one leaves a half-written file and fails. */
export function fillDiskAfter(files, allowedWriteCount) {
  let writeCount = 0;
  files.beforeMutation = ({ operation, path, bytes }) => {
    if (operation !== 'write') return;
    writeCount += 1;
    if (writeCount <= allowedWriteCount) return;
    files.contents.set(path, getFirstHalf(bytes));
    throw new Error('ENOSPC: no space left on device');
  };
  return function restoreDisk() {
    files.beforeMutation = null;
  };
}
