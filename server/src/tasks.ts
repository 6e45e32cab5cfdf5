import { ApiError } from '@farhail/protocol';
import type { Logger } from 'pino';
import { toErrorBody } from './errors';

export type Tasks = ReturnType<typeof createTasks>;

/** Runs background tasks. Their failures are logged, and shutdown waits for them. */
export function createTasks(log: Logger) {
  const running = new Set<Promise<unknown>>();
  const timers = new Set<NodeJS.Timeout>();
  let isStopping = false;

  function run(work: Promise<unknown>) {
    const task = work.catch((error) => toErrorBody(error, log)).finally(() => running.delete(task));
    running.add(task);
  }

  /** Runs `work` after `delayMs`, unless the server closes first. */
  function runAfter(delayMs: number, work: () => Promise<unknown>) {
    if (isStopping) return;
    const timer = setTimeout(() => {
      timers.delete(timer);
      run(work());
    }, delayMs);
    timers.add(timer);
  }

  /** Runs `work` now, and again `intervalMs` after each run ends. */
  function repeat(intervalMs: number, work: () => Promise<unknown>) {
    const runAndReschedule = (): Promise<unknown> =>
      work().finally(() => runAfter(intervalMs, runAndReschedule));
    run(runAndReschedule());
  }

  return {
    run,
    runAfter,
    repeat,
    isStopping: () => isStopping,

    throwIfStopping() {
      if (isStopping) throw new ApiError('unavailable', 'The server is restarting.');
    },

    async drain() {
      isStopping = true;
      timers.forEach(clearTimeout);
      while (running.size) await Promise.all(running);
    },
  };
}
