import { SOCKET } from '@farhail/protocol';

const { startBytes, minBytes, maxBytes } = SOCKET.listenerWindow;

export type Receipts = ReturnType<typeof createReceipts>;

/**
 * The clips that one socket has been told of and has not confirmed. The bytes sent inline with
 * them stay within a window: what this link was last seen to carry in the time a receipt may take.
 */
export function createReceipts() {
  const unconfirmed = new Map<string, { bytes: number; sentAt: number }>();
  let windowBytes = startBytes;
  let inFlightBytes = 0;
  let wasLate = false;

  return {
    /** Starts to wait for a receipt. Says whether `clipBytes` fit the window, and counts them if so. */
    expect(messageId: string, now: number, clipBytes = Infinity): boolean {
      const fits = inFlightBytes + clipBytes <= windowBytes;
      const bytes = fits ? clipBytes : 0;
      unconfirmed.set(messageId, { bytes, sentAt: now });
      inFlightBytes += bytes;
      return fits;
    },

    /** Says whether the phone has just woken, after being late. */
    confirm(messageId: string, now: number): boolean {
      const clip = unconfirmed.get(messageId);
      unconfirmed.delete(messageId);
      if (clip?.bytes) {
        inFlightBytes -= clip.bytes;
        const carried = (clip.bytes * SOCKET.receiptTimeoutMs) / (now - clip.sentAt);
        windowBytes = Math.min(Math.max(carried, minBytes), maxBytes);
      }
      const hasWoken = wasLate;
      wasLate = false;
      return hasWoken;
    },

    /** At the deadline: says whether the receipt is missing. Attached bytes count until it comes. */
    expire(messageId: string): boolean {
      const clip = unconfirmed.get(messageId);
      if (!clip) return false;
      if (!clip.bytes) unconfirmed.delete(messageId);
      windowBytes = minBytes;
      wasLate = true;
      return true;
    },
  };
}
