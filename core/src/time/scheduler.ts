import type { Disposer, Clock } from '../device';

export type Scheduler = ReturnType<typeof createScheduler>;

interface Deadline {
  dueAt: number;
  fire(): void;
  cancel: Disposer;
}

/**
 * Timers that also fire on a locked phone. Android freezes JavaScript timers there,
 * so whatever still wakes the app (player status, socket pings, location) calls `tick`.
 */
export function createScheduler(clock: Clock) {
  const deadlines = new Set<Deadline>();
  let serverOffsetMs = 0;
  let isStopped = false;
  let lastReading = clock.now();
  let monotonicOffsetMs = 0;

  /** For durations. Monotonic, even if the phone's clock is set back. */
  function now() {
    const reading = clock.now();
    monotonicOffsetMs += Math.max(0, lastReading - reading);
    lastReading = reading;
    return reading + monotonicOffsetMs;
  }

  function runAfter(delayMs: number, callback: () => void): Disposer {
    if (isStopped) return () => {};
    const cancel = () => {
      deadlines.delete(deadline);
      cancelTimer();
    };
    const fire = () => {
      if (!deadlines.has(deadline)) return;
      cancel();
      callback();
    };
    const deadline: Deadline = { dueAt: now() + delayMs, fire, cancel };
    const cancelTimer = clock.setTimer(delayMs, fire);
    deadlines.add(deadline);
    return cancel;
  }

  return {
    runAfter,
    now,
    /** The server's time, for ages and expiry. */
    serverNow: () => now() + serverOffsetMs,

    setServerTime(serverTime: string) {
      serverOffsetMs = Date.parse(serverTime) - now();
    },

    /** Returns a resettable timer: `set` replaces its pending deadline. */
    createTimer(callback: () => void) {
      let cancel: Disposer | undefined;
      return {
        clear: () => cancel?.(),
        set(delayMs: number) {
          cancel?.();
          cancel = runAfter(delayMs, callback);
        },
      };
    },

    tick() {
      const dueDeadlines = [...deadlines].filter(({ dueAt }) => dueAt <= now());
      dueDeadlines.sort((a, b) => a.dueAt - b.dueAt).forEach((deadline) => deadline.fire());
    },

    stop() {
      isStopped = true;
      deadlines.forEach((deadline) => deadline.cancel());
    },
  };
}
