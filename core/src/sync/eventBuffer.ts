import { SECOND } from '@farhail/protocol';
import type { Scheduler } from '../time/scheduler';

/** The longest that a live event waits for a sync response. */
const BUFFER_TIMEOUT_MS = 5 * SECOND;

/** Defers event handlers from `start` until `flush`, `discard` or the timeout. */
export function createEventBuffer(scheduler: Scheduler) {
  const flushTimer = scheduler.createTimer(flush);
  let deferredCalls: (() => void)[] | null = null;

  function discard() {
    deferredCalls = null;
  }

  function flush() {
    const calls = deferredCalls ?? [];
    discard();
    for (const call of calls) call();
  }

  return {
    flush,
    discard,

    start() {
      deferredCalls = [];
      flushTimer.set(BUFFER_TIMEOUT_MS);
    },

    wrapHandler<Payload>(handler: (payload: Payload) => void) {
      return (payload: Payload) => {
        if (deferredCalls) deferredCalls.push(() => handler(payload));
        else handler(payload);
      };
    },
  };
}
