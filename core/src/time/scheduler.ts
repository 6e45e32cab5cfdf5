import type { Disposer, Clock } from '../device';

export type Scheduler = ReturnType<typeof createScheduler>;

interface Deadline {
  dueAt: number;
  fire(): void;
  cancel: Disposer;
}

/**
 * Delays that also end on a locked phone. Android freezes JavaScript timers there,
 * so whatever still wakes the app (player status, socket pings, location) calls `tick`.
 */
export function createScheduler(clock: Clock) {
  const deadlines = new Set<Deadline>();
  let serverAheadMs = 0;
  let stopped = false;
  let lastReading = clock.now();
  let setBackMs = 0;

  /** For durations. It never runs backwards, even when the phone's clock is set back. */
  function now() {
    const reading = clock.now();
    setBackMs += Math.max(0, lastReading - reading);
    lastReading = reading;
    return reading + setBackMs;
  }

  function after(delayMs: number, run: () => void): Disposer {
    if (stopped) return () => {};
    const cancel = () => {
      deadlines.delete(deadline);
      cancelTimer();
    };
    const fire = () => {
      if (!deadlines.has(deadline)) return;
      cancel();
      run();
    };
    const deadline: Deadline = { dueAt: now() + delayMs, fire, cancel };
    const cancelTimer = clock.setTimer(delayMs, fire);
    deadlines.add(deadline);
    return cancel;
  }

  return {
    after,
    now,
    /** For ages and expiry, whatever the phone's own clock says. */
    serverNow: () => now() + serverAheadMs,

    setServerTime(serverTime: string) {
      serverAheadMs = Date.parse(serverTime) - now();
    },

    /** One deadline that can be moved: setting it again replaces the last. */
    createTimer(run: () => void) {
      let cancel: Disposer | undefined;
      return {
        clear: () => cancel?.(),
        set(delayMs: number) {
          cancel?.();
          cancel = after(delayMs, run);
        },
      };
    },

    tick() {
      const due = [...deadlines].filter(({ dueAt }) => dueAt <= now());
      due.sort((a, b) => a.dueAt - b.dueAt).forEach((deadline) => deadline.fire());
    },

    stop() {
      stopped = true;
      deadlines.forEach((deadline) => deadline.cancel());
    },
  };
}
