/** Runs `task` after every earlier task with the same key has settled. A task must not await its own key. */
export type EnqueueTask = <Result>(key: string, task: () => Result | Promise<Result>) => Promise<Result>;

export function createTaskQueue(): EnqueueTask {
  const lastTasks = new Map<string, Promise<void>>();
  return (key, task) => {
    const result = (lastTasks.get(key) ?? Promise.resolve()).then(task);
    const settledTask = result.then(removeIfLast, removeIfLast);
    function removeIfLast(): void {
      if (lastTasks.get(key) === settledTask) lastTasks.delete(key);
    }
    lastTasks.set(key, settledTask);
    return result;
  };
}
