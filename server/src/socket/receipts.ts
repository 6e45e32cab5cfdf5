import { SECOND, SOCKET } from '@farhail/protocol';

const { startBytes, minBytes, maxBytes } = SOCKET.listenerWindow;

/** A fast receipt waives those of the next clips, for up to one full window. */
const WAIVER = { bytes: maxBytes, ttlMs: 30 * SECOND };

export type Receipts = ReturnType<typeof createReceipts>;

/**
 * The clips that one socket was sent and has not confirmed. Their inline bytes stay within a window:
 * the last measured throughput times `receiptTimeoutMs`.
 */
export function createReceipts() {
  const unconfirmed = new Map<string, { bytes: number; sentAt: number }>();
  let windowBytes = startBytes;
  let inFlightBytes = 0;
  let hasTimedOut = false;
  let waiver = { bytes: 0, expiresAt: 0 };
  let lastPacketAt = 0;

  function recordTimeout() {
    windowBytes = minBytes;
    hasTimedOut = true;
  }

  return {
    /** Starts to wait for a receipt. Returns whether `clipBytes` fit the window, and counts them if so. */
    expect(messageId: string, now: number, clipBytes = Infinity): boolean {
      const fits = inFlightBytes + clipBytes <= windowBytes;
      const bytes = fits ? clipBytes : 0;
      unconfirmed.set(messageId, { bytes, sentAt: now });
      inFlightBytes += bytes;
      return fits;
    },

    /** Returns whether the waiver covers `clipBytes`, and deducts them if so. */
    consumeWaiver(now: number, clipBytes = Infinity): boolean {
      const isLinkFast = windowBytes === maxBytes && unconfirmed.size === 0;
      if (!isLinkFast || now >= waiver.expiresAt || clipBytes > waiver.bytes) return false;
      waiver.bytes -= clipBytes;
      return true;
    },

    /** Returns whether this is the first receipt after a timeout. */
    confirm(messageId: string, now: number): boolean {
      const clip = unconfirmed.get(messageId);
      unconfirmed.delete(messageId);
      if (clip?.bytes) {
        inFlightBytes -= clip.bytes;
        const capacityBytes = (clip.bytes * SOCKET.receiptTimeoutMs) / (now - clip.sentAt);
        windowBytes = Math.min(Math.max(capacityBytes, minBytes), maxBytes);
        waiver = { bytes: WAIVER.bytes, expiresAt: now + WAIVER.ttlMs };
      }
      const followsTimeout = hasTimedOut;
      hasTimedOut = false;
      return followsTimeout;
    },

    /** At the timeout: returns whether the receipt is missing. Inline bytes count until it arrives. */
    expire(messageId: string): boolean {
      const clip = unconfirmed.get(messageId);
      if (!clip) return false;
      if (!clip.bytes) unconfirmed.delete(messageId);
      recordTimeout();
      return true;
    },

    recordPacket(now: number) {
      lastPacketAt = now;
    },

    /** At the timeout of a waived receipt: returns whether no packet has arrived since `sentAt`. */
    expireIfIdle(sentAt: number): boolean {
      if (lastPacketAt > sentAt) return false;
      recordTimeout();
      return true;
    },
  };
}
