type FairQueue = <Result>(ownerId: string, task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in round-robin order of their owners. */
export function createFairQueue(): FairQueue {
  const tasksByOwner = new Map<string, (() => Promise<void>)[]>();

  async function runTasks(): Promise<void> {
    // A Map iterates in insertion order, and also visits the entries inserted during the loop.
    for (const [ownerId, tasks] of tasksByOwner) {
      await tasks.shift()?.();
      tasksByOwner.delete(ownerId);
      if (tasks.length > 0) tasksByOwner.set(ownerId, tasks);
    }
  }

  return (ownerId, task) =>
    new Promise((resolve, reject) => {
      const isIdle = tasksByOwner.size === 0;
      const tasks = tasksByOwner.get(ownerId) ?? [];
      tasks.push(() => task().then(resolve, reject));
      tasksByOwner.set(ownerId, tasks);
      if (isIdle) void runTasks();
    });
}
