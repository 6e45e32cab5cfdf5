import { MINUTE, ApiError } from '@farhail/protocol';
import type { Device } from '../device';
import type { Connection } from '../net/connection';
import { isPermanentApiError } from '../net/responses';
import { computeBackoffMs } from '../time/backoff';
import type { Scheduler } from '../time/scheduler';
import type { Outgoing } from './outgoing';

const GIVE_UP_AFTER_MS = 10 * MINUTE;
const GAVE_UP = 'It was held back because it is over 10 minutes old.';

export interface SendQueueDependencies {
  device: Device;
  scheduler: Scheduler;
  connection: Connection;
}

interface Work {
  /** What is still sending, oldest first. */
  waiting(): Outgoing[];
  send(item: Outgoing): Promise<void>;
  fail(item: Outgoing, reason: string): void;
}

/** Sends messages one at a time, in order, with backoff. The returned function says "try now". */
export function createSendQueue(
  { device, scheduler, connection }: SendQueueDependencies,
  work: Work,
): () => void {
  const retryPendingWork = scheduler.createTimer(flushQueue);
  let busy = false;
  let failures = 0;
  let answeredAt = -Infinity;

  // Only a stuck lane gives messages up: one that is draining, however slowly, fails none.
  function restStuck(restMs: number) {
    const timeLeft = (item: Outgoing) =>
      Math.max(item.tryingSince, answeredAt) + GIVE_UP_AFTER_MS - scheduler.now();
    for (const item of work.waiting()) if (timeLeft(item) <= 0) work.fail(item, GAVE_UP);
    if (work.waiting().length)
      retryPendingWork.set(Math.min(restMs, ...work.waiting().map(timeLeft)));
    else failures = 0;
  }

  async function drain() {
    busy = true;
    try {
      for (let item; (item = work.waiting()[0]);) {
        if (!connection.isOnline()) return restStuck(Infinity);
        const link = connection.signal();
        try {
          await work.send(item);
          answeredAt = scheduler.now();
          failures = 0;
        } catch (error) {
          if (error instanceof ApiError && error.code === 'rate_limited') {
            answeredAt = scheduler.now();
            return retryPendingWork.set(error.retryAfterMs ?? computeBackoffMs(1, device.random()));
          }
          if (isPermanentApiError(error)) work.fail(item, error.message);
          // A lost socket has its own backoff, and may be back already.
          else if (!link.aborted && work.waiting()[0] === item)
            return restStuck(computeBackoffMs(++failures, device.random()));
        }
      }
    } finally {
      busy = false;
    }
  }

  function flushQueue() {
    if (busy) return;
    retryPendingWork.clear();
    void drain();
  }

  return flushQueue;
}
