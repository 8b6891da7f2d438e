/** Returns `enqueueTask(task)`, which runs async tasks one at a time. A rejected task does not stop the queue. */
export function createTaskQueue() {
  let tail = Promise.resolve();
  return function enqueueTask(task) {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
