import type { Clock, SocketHandle, Transport } from '@farhail/core';

export type AppProcess = ReturnType<typeof createAppProcess>;

/** One run of the app, and what a phone can do to it: freeze its timers, suspend it or kill it. */
export function createAppProcess(clock: Clock) {
  const lines = new Set<SocketHandle>();
  const timerCancellers = new Set<() => void>();
  let state: 'running' | 'timersFrozen' | 'suspended' | 'dead' = 'running';
  let held: { work(): void; isTimer: boolean }[] = [];

  function run(work: () => void, isTimer = false) {
    if (state === 'running' || (state === 'timersFrozen' && !isTimer)) work();
    else if (state !== 'dead') held.push({ work, isTimer });
  }

  /** The same result, as soon as the app is able to take it. */
  const receive = <Value>(promise: Promise<Value>) =>
    new Promise<Value>((resolve, reject) => {
      promise.then(
        (value) => run(() => resolve(value)),
        (error) => run(() => reject(error)),
      );
    });

  return {
    run,
    receive,
    isDead: () => state === 'dead',

    become(next: typeof state) {
      if (state === 'dead') return;
      state = next;
      if (next === 'dead') {
        lines.forEach((line) => line.disconnect());
        timerCancellers.forEach((cancel) => cancel());
      }
      const waiting = held;
      held = [];
      waiting.forEach(({ work, isTimer }) => run(work, isTimer));
    },

    setTimer(delayMs: number, work: () => void) {
      let cancelled = false;
      const cancel = clock.setTimer(delayMs, () => {
        timerCancellers.delete(cancel);
        run(() => cancelled || work(), true);
      });
      timerCancellers.add(cancel);
      return () => {
        cancelled = true;
        timerCancellers.delete(cancel);
        cancel();
      };
    },

    connect: (transport: Transport): Transport => ({
      resolve: transport.resolve,
      request: (request) =>
        state === 'dead' ? new Promise(() => {}) : receive(transport.request(request)),
      openSocket(token, handlers) {
        const whileOpen = (work: () => void) => run(() => lines.has(line) && work());
        const line = transport.openSocket(token, {
          onEvent: (name, ...args) => whileOpen(() => handlers.onEvent(name, ...args)),
          onPing: () => whileOpen(handlers.onPing),
          onClose: (reason) => whileOpen(() => handlers.onClose(reason)),
        });
        lines.add(line);
        return {
          emit: line.emit,
          disconnect() {
            lines.delete(line);
            line.disconnect();
          },
        };
      },
    }),
  };
}
