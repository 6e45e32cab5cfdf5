import type { Cancel, Clock } from '../device';

export type Scheduler = ReturnType<typeof createScheduler>;

interface Deadline {
  dueAt: number;
  fire(): void;
  cancel: Cancel;
}

/**
 * Every delay in the radio goes through here. Android freezes JavaScript timers on a locked phone,
 * so whatever still wakes the app (player status, socket pings, location) calls `tick`.
 */
export function createScheduler(clock: Clock) {
  const deadlines = new Set<Deadline>();
  let serverAheadMs = 0;
  let stopped = false;

  function after(delayMs: number, run: () => void): Cancel {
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
    const deadline: Deadline = { dueAt: clock.now() + delayMs, fire, cancel };
    const cancelTimer = clock.setTimer(delayMs, fire);
    deadlines.add(deadline);
    return cancel;
  }

  return {
    after,
    now: () => clock.now(),
    /** For ages and expiry, whatever the phone's own clock says. */
    serverNow: () => clock.now() + serverAheadMs,

    setServerTime(serverTime: string) {
      serverAheadMs = Date.parse(serverTime) - clock.now();
    },

    /** One deadline that can be moved: setting it again replaces the last. */
    alarm(run: () => void) {
      let cancel: Cancel | undefined;
      return {
        clear: () => cancel?.(),
        set(delayMs: number) {
          cancel?.();
          cancel = after(delayMs, run);
        },
      };
    },

    tick() {
      const due = [...deadlines].filter(({ dueAt }) => dueAt <= clock.now());
      due.sort((a, b) => a.dueAt - b.dueAt).forEach((deadline) => deadline.fire());
    },

    stop() {
      stopped = true;
      deadlines.forEach((deadline) => deadline.cancel());
    },
  };
}
