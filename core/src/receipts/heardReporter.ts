import { Id, RECEIPTS, SECOND, Seq } from '@farhail/protocol';
import { z } from 'zod';
import type { ConversationStore } from '../conversations/conversationStore';
import type { Device } from '../device';
import { logUnexpectedError } from '../logging/unexpectedErrors';
import type { Connection } from '../net/connection';
import { isPermanentApiError } from '../net/responses';
import type { SessionEventEmitter } from '../sessionEvents';
import type { RecordStore } from '../storage/records';
import type { Scheduler } from '../time/scheduler';

/** A token bucket: occasional receipts leave at once, and those of steady talk in batches. */
export const HEARD_RATE = { burstCount: 5, intervalMs: 30 * SECOND };

const PendingReceipt = z.object({ id: Id, conversationId: Id, seq: Seq });
type PendingReceipt = z.infer<typeof PendingReceipt>;

interface Dependencies {
  device: Device;
  userId: string;
  recordStore: RecordStore;
  scheduler: Scheduler;
  sessionEvents: SessionEventEmitter;
  connection: Connection;
  conversationStore: ConversationStore;
}

/** Takes heard clips out of the unread counts, and stores each receipt until the server has it. */
export async function openHeardReporter(dependencies: Dependencies) {
  const { device, userId, scheduler, sessionEvents, connection, conversationStore } = dependencies;
  const records = dependencies.recordStore.openCache('heard', PendingReceipt);
  let pendingReceipts = await records.load();
  let isSendScheduled = false;
  let bucketFullTime = 0;

  function setPendingReceipts(receipts: PendingReceipt[]) {
    pendingReceipts = receipts;
    records.scheduleSave(() => pendingReceipts);
  }

  const markHeard = ({ conversationId, seq }: PendingReceipt) =>
    conversationStore.markHeard({ conversationId, seqs: [seq] });

  /** Returns the delay in ms until the token is available. */
  function reserveToken(): number {
    const { burstCount, intervalMs } = HEARD_RATE;
    const now = scheduler.now();
    bucketFullTime = Math.max(bucketFullTime, now) + intervalMs;
    return bucketFullTime - burstCount * intervalMs - now;
  }

  function scheduleSend() {
    if (isSendScheduled || !pendingReceipts.length || !connection.isOnline()) return;
    isSendScheduled = true;
    const delayMs = reserveToken();
    // Without a timer if possible, since a locked phone may be suspended once its queue has ended.
    if (delayMs <= 0) void sendReceipts();
    else scheduler.after(delayMs, () => void sendReceipts());
  }

  async function sendReceipts() {
    const batch = pendingReceipts.slice(0, RECEIPTS.maxMessageIds);
    const removeBatch = () => setPendingReceipts(pendingReceipts.slice(batch.length));
    try {
      await connection.ask('heard', { messageIds: batch.map(({ id }) => id) });
      removeBatch();
    } catch (error) {
      logUnexpectedError(device.logger, 'Receipts could not be sent', error);
      if (isPermanentApiError(error)) removeBatch();
    }
    isSendScheduled = false;
    scheduleSend();
  }

  pendingReceipts.forEach(markHeard);
  sessionEvents.on('clipHeard', ({ id, conversationId, seq, senderId }) => {
    if (senderId === userId || pendingReceipts.some((receipt) => receipt.id === id)) return;
    const receipt = { id, conversationId, seq };
    setPendingReceipts([...pendingReceipts, receipt]);
    markHeard(receipt);
    scheduleSend();
  });
  connection.on('heard', conversationStore.markHeard);
  connection.on('welcome', scheduleSend);

  return { getPendingReceipts: () => pendingReceipts };
}
