import { MINUTE, ApiError } from '@farhail/protocol';
import type { Device } from '../device';
import { logUnexpectedError } from '../logging/unexpectedErrors';
import type { Connection } from '../net/connection';
import { isPermanentApiError } from '../net/responses';
import { computeBackoffMs } from '../time/backoff';
import type { Scheduler } from '../time/scheduler';
import type { Outgoing } from './outgoing';

const SEND_TIMEOUT_MS = 10 * MINUTE;
const SEND_TIMEOUT_REASON = 'It was held back because it is over 10 minutes old.';

export interface SendQueueDependencies {
  device: Device;
  scheduler: Scheduler;
  connection: Connection;
}

interface SendQueueHandlers {
  /** Returns the items that have not failed, oldest first. */
  getPendingItems(): Outgoing[];
  sendItem(item: Outgoing): Promise<void>;
  failItem(item: Outgoing, reason: string): void;
}

/** Sends messages one at a time, in order, with backoff. The returned function flushes the queue. */
export function createSendQueue(
  { device, scheduler, connection }: SendQueueDependencies,
  handlers: SendQueueHandlers,
): () => void {
  const retryTimer = scheduler.createTimer(flushQueue);
  let isDraining = false;
  let failureCount = 0;
  let lastResponseTime = -Infinity;

  // Messages time out only in a stalled queue: each server response restarts the timeout.
  function scheduleRetryOrFail(delayMs: number) {
    const getRemainingMs = (item: Outgoing) =>
      Math.max(item.tryingSince, lastResponseTime) + SEND_TIMEOUT_MS - scheduler.now();
    for (const item of handlers.getPendingItems())
      if (getRemainingMs(item) <= 0) handlers.failItem(item, SEND_TIMEOUT_REASON);
    if (handlers.getPendingItems().length)
      retryTimer.set(Math.min(delayMs, ...handlers.getPendingItems().map(getRemainingMs)));
    else failureCount = 0;
  }

  async function drainQueue() {
    isDraining = true;
    try {
      for (let item; (item = handlers.getPendingItems()[0]);) {
        if (!connection.isOnline()) return scheduleRetryOrFail(Infinity);
        const connectionSignal = connection.getAbortSignal();
        try {
          await handlers.sendItem(item);
          lastResponseTime = scheduler.now();
          failureCount = 0;
        } catch (error) {
          logUnexpectedError(device.logger, 'Message could not be sent', error);
          if (error instanceof ApiError && error.code === 'rate_limited') {
            lastResponseTime = scheduler.now();
            return retryTimer.set(error.retryAfterMs ?? computeBackoffMs(1, device.random()));
          }
          if (isPermanentApiError(error)) handlers.failItem(item, error.message);
          // A lost socket has its own backoff, and may be back already.
          else if (!connectionSignal.aborted && handlers.getPendingItems()[0] === item)
            return scheduleRetryOrFail(computeBackoffMs(++failureCount, device.random()));
        }
      }
    } finally {
      isDraining = false;
    }
  }

  function flushQueue() {
    if (isDraining) return;
    retryTimer.clear();
    void drainQueue();
  }

  return flushQueue;
}
