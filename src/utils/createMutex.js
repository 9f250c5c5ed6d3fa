/** Returns a function that runs async tasks one at a time, in the order of the calls. */
export function createMutex() {
  let lastTask = Promise.resolve();

  return function runExclusively(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
