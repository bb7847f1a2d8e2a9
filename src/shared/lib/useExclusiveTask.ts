import { useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Ignores `task` while an earlier one runs, so that a double tap acts once. */
  runExclusiveTask(task: () => Promise<unknown>): Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // The second tap can arrive before the render that updates `isRunning`.
  const isRunningRef = useRef(false);

  async function runExclusiveTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runExclusiveTask };
}
