import { setTimeout as sleep } from 'node:timers/promises';

interface PeriodicTask {
  /** Resolves once the current run, if any, has ended. */
  stop(): Promise<void>;
}

/** Runs `task` now and then every `intervalMs`. Runs never overlap, and `task` reports its own failures. */
export function startPeriodicTask(task: () => Promise<void>, intervalMs: number): PeriodicTask {
  const controller = new AbortController();
  const { signal } = controller;

  async function repeatTask(): Promise<void> {
    while (!signal.aborted) {
      await Promise.allSettled([task(), sleep(intervalMs, undefined, { signal })]);
    }
  }

  const completion = repeatTask();
  return {
    async stop() {
      controller.abort();
      await completion;
    },
  };
}
