import pLimit from "p-limit";

/** Returns a function that runs `task` one at a time. Calls made while a run is waiting to start share that run. */
export function coalesceRuns(task) {
  const runSerially = pLimit(1);
  let queuedRun = null;

  return function requestRun() {
    queuedRun ??= runSerially(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
