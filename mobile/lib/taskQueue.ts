/** Returns a function that runs each task once the earlier ones have settled. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}
