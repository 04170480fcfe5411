/** Runs `task` after every earlier task has settled, and settles as `task` does. */
export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createTaskQueue(): EnqueueTask {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}
