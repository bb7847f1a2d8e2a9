interface SerialQueue {
  /** Runs `task` after every earlier task has settled. A rejection reaches only this caller. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Resolves when every task enqueued so far has settled. */
  waitUntilIdle(): Promise<void>;
}

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();

  return {
    enqueue(task) {
      const result = tail.then(task);
      tail = Promise.allSettled([result]);
      return result;
    },
    async waitUntilIdle() {
      await tail;
    },
  };
}
