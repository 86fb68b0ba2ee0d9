export type SerialExecutor = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createSerialExecutor(): SerialExecutor {
  let previousTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    // The previous task's caller receives its rejection; this task runs either way.
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
