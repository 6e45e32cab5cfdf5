import type { Clock, SocketHandle, Transport } from '@farhail/core';

export type AppProcess = ReturnType<typeof createAppProcess>;

/** Simulates one app process, which can have its timers frozen, be suspended or be killed. */
export function createAppProcess(clock: Clock) {
  const sockets = new Set<SocketHandle>();
  const timerCancellers = new Set<() => void>();
  let state: 'running' | 'timersFrozen' | 'suspended' | 'dead' = 'running';
  let deferredCallbacks: { callback(): void; isTimer: boolean }[] = [];

  function run(callback: () => void, isTimer = false) {
    if (state === 'running' || (state === 'timersFrozen' && !isTimer)) callback();
    else if (state !== 'dead') deferredCallbacks.push({ callback, isTimer });
  }

  /** Settles like `promise`, but only while the process can run. */
  const deferUntilRunning = <Value>(promise: Promise<Value>) =>
    new Promise<Value>((resolve, reject) => {
      promise.then(
        (value) => run(() => resolve(value)),
        (error) => run(() => reject(error)),
      );
    });

  return {
    run,
    deferUntilRunning,
    isDead: () => state === 'dead',

    setState(nextState: typeof state) {
      if (state === 'dead') return;
      state = nextState;
      if (nextState === 'dead') {
        sockets.forEach((socket) => socket.disconnect());
        timerCancellers.forEach((cancel) => cancel());
      }
      const pendingCallbacks = deferredCallbacks;
      deferredCallbacks = [];
      pendingCallbacks.forEach(({ callback, isTimer }) => run(callback, isTimer));
    },

    setTimer(delayMs: number, callback: () => void) {
      let isCancelled = false;
      const cancel = clock.setTimer(delayMs, () => {
        timerCancellers.delete(cancel);
        run(() => isCancelled || callback(), true);
      });
      timerCancellers.add(cancel);
      return () => {
        isCancelled = true;
        timerCancellers.delete(cancel);
        cancel();
      };
    },

    connect: (transport: Transport): Transport => ({
      resolveUrl: transport.resolveUrl,
      request: (request) =>
        state === 'dead' ? new Promise(() => {}) : deferUntilRunning(transport.request(request)),
      openSocket(token, handlers) {
        const runIfOpen = (callback: () => void) => run(() => sockets.has(socket) && callback());
        const socket = transport.openSocket(token, {
          onEvent: (name, ...args) => runIfOpen(() => handlers.onEvent(name, ...args)),
          onPing: () => runIfOpen(handlers.onPing),
          onClose: (reason) => runIfOpen(() => handlers.onClose(reason)),
        });
        sockets.add(socket);
        return {
          emit: socket.emit,
          disconnect() {
            sockets.delete(socket);
            socket.disconnect();
          },
        };
      },
    }),
  };
}
