/** Returns `enqueueTask(task)`, which runs async tasks one at a time. A rejected task does not block later ones. */
export function createSerialQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
