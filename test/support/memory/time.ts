import { setImmediate } from 'node:timers';

// Captured at import, so that a test runner's fake timers do not replace it.
const realSetImmediate = setImmediate;
const flushPromises = () => new Promise((resolve) => realSetImmediate(resolve));

/** A `Clock` that advances only through `advanceTime`. */
export function createFakeTime(start = Date.parse('2030-06-01T08:00:00Z')) {
  // The next one due is last.
  const timers: { dueAt: number; run(): void }[] = [];
  let now = start;

  return {
    now: () => now,

    setTimer(delayMs: number, run: () => void) {
      const timer = { dueAt: now + Math.max(0, Math.ceil(delayMs) || 0), run };
      timers.splice(timers.findLastIndex(({ dueAt }) => dueAt > timer.dueAt) + 1, 0, timer);
      return () => {
        const index = timers.indexOf(timer);
        if (index >= 0) timers.splice(index, 1);
      };
    },

    /** Runs each timer that falls due, and lets its promises settle before the next. */
    async advanceTime(ms: number) {
      const end = now + ms;
      await flushPromises();
      for (let timer; (timer = timers.at(-1)) && timer.dueAt <= end;) {
        timers.pop();
        now = timer.dueAt;
        timer.run();
        await flushPromises();
      }
      now = end;
    },
  };
}
