import type { HistoryEntry } from '@farhail/protocol';
import type { Disposer } from '../device';
import type { Scheduler } from '../time/scheduler';

// The server's emit order is not its commit order, so most gaps close by themselves.
const GAP_TIMEOUT_MS = 300;

interface Dependencies {
  scheduler: Scheduler;
  /** Undefined for an unknown conversation. */
  getCursor: (conversationId: string) => number | undefined;
  /** Must advance the cursor to `entry.seq`. */
  onEntry: (entry: HistoryEntry) => void;
  onGapTimeout: () => void;
}

/** Passes each live message to `onEntry` once, and only when it directly follows its cursor. */
export function createSequencer({ scheduler, getCursor, onEntry, onGapTimeout }: Dependencies) {
  let outOfOrderEntries: HistoryEntry[] = [];
  let cancelGapTimer: Disposer | null = null;

  function clearGapTimer() {
    cancelGapTimer?.();
    cancelGapTimer = null;
  }

  /** Call whenever a cursor was moved or added by something other than `onEntry`. */
  function releaseEntries() {
    const entries = outOfOrderEntries.sort((a, b) => a.seq - b.seq);
    outOfOrderEntries = [];
    for (const entry of entries) {
      const cursor = getCursor(entry.conversationId);
      if (cursor === undefined || entry.seq > cursor + 1) outOfOrderEntries.push(entry);
      else if (entry.seq === cursor + 1) onEntry(entry);
    }

    if (!outOfOrderEntries.length) return clearGapTimer();
    cancelGapTimer ??= scheduler.runAfter(GAP_TIMEOUT_MS, () => {
      clearGapTimer();
      onGapTimeout();
    });
  }

  return {
    releaseEntries,

    addEntry: (entry: HistoryEntry) => {
      outOfOrderEntries.push(entry);
      releaseEntries();
    },

    discardEntries() {
      outOfOrderEntries = [];
    },
  };
}
