import { SOCKET } from '@farhail/protocol';

export type Receipts = ReturnType<typeof createReceipts>;

/** The clips that one socket has been told of and has not confirmed, with the bytes that rode along. */
export function createReceipts() {
  const unconfirmed = new Map<string, number>();
  let bytesOnTheWay = 0;
  let wasLate = false;

  return {
    /** Starts to wait for a receipt. Says whether `clipBytes` fit the window, and counts them if so. */
    expect(messageId: string, clipBytes = Infinity): boolean {
      const fits = bytesOnTheWay + clipBytes <= SOCKET.windowBytes;
      unconfirmed.set(messageId, fits ? clipBytes : 0);
      if (fits) bytesOnTheWay += clipBytes;
      return fits;
    },

    /** Says whether the phone has just woken, after being late. */
    confirm(messageId: string): boolean {
      bytesOnTheWay -= unconfirmed.get(messageId) ?? 0;
      unconfirmed.delete(messageId);
      const hasWoken = wasLate;
      wasLate = false;
      return hasWoken;
    },

    /** At the deadline: says whether the receipt is missing. Attached bytes count until it comes. */
    expire(messageId: string): boolean {
      const bytes = unconfirmed.get(messageId);
      if (bytes === undefined) return false;
      if (bytes === 0) unconfirmed.delete(messageId);
      return (wasLate = true);
    },
  };
}
