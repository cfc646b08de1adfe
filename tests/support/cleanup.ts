function createCleanupStack() {
  const tasks: (() => unknown)[] = [];
  return {
    addTask: (task: () => unknown) => {
      tasks.push(task);
    },
    runTasks: async () => {
      for (const task of tasks.splice(0).reverse()) {
        await task();
      }
    },
  };
}

/** Tasks that run after the current test, latest first. */
export const testCleanup = createCleanupStack();

/** Tasks that run after the current file, for resources that `beforeAll` may have created. */
export const fileCleanup = createCleanupStack();
