/**
 * Returns a function that runs `task` after the run in progress, if any. Calls made before that
 * next run starts share it and its result.
 */
export function serializeRuns(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<void> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    queuedRun = null;
    return task();
  }

  return () => {
    queuedRun ??= lastRun.then(startRun, startRun);
    lastRun = queuedRun;
    return queuedRun;
  };
}
