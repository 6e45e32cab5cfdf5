import { Id, MINUTE, RECEIPTS, SECOND, Seq } from '@farhail/protocol';
import { z } from 'zod';
import type { ConversationStore } from '../conversations/conversationStore';
import type { Device } from '../device';
import { logUnexpectedError } from '../logging/unexpectedErrors';
import type { Connection } from '../net/connection';
import { isPermanentApiError } from '../net/responses';
import type { SessionEventEmitter } from '../sessionEvents';
import type { RecordStore } from '../storage/records';
import type { Scheduler } from '../time/scheduler';

/**
 * One token bucket per conversation. Its refill interval grows with the member count, so that steady
 * talk costs the server about the same in any group, and a small group's receipts leave at once.
 */
export const HEARD_RATE = {
  burstCount: 5,
  intervalPerMemberMs: 300,
  minIntervalMs: 3 * SECOND,
  maxIntervalMs: MINUTE,
};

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
  let isSending = false;
  const bucketFullTimes = new Map<string, number>();
  const sendTimer = scheduler.createTimer(scheduleSend);

  function setPendingReceipts(receipts: PendingReceipt[]) {
    pendingReceipts = receipts;
    records.scheduleSave(() => pendingReceipts);
  }

  const markHeard = ({ conversationId, seq }: PendingReceipt) =>
    conversationStore.markHeard({ conversationId, seqs: [seq] });

  function getRefillIntervalMs(conversationId: string): number {
    const { intervalPerMemberMs, minIntervalMs, maxIntervalMs } = HEARD_RATE;
    const memberCount = conversationStore.find(conversationId)?.memberCount ?? 0;
    return Math.min(Math.max(memberCount * intervalPerMemberMs, minIntervalMs), maxIntervalMs);
  }

  /** Returns 0 or less if a token is available. */
  function getTokenDelayMs(conversationId: string): number {
    const timeUntilFullMs = (bucketFullTimes.get(conversationId) ?? 0) - scheduler.now();
    return timeUntilFullMs - (HEARD_RATE.burstCount - 1) * getRefillIntervalMs(conversationId);
  }

  function consumeToken(conversationId: string) {
    const fullTime = Math.max(bucketFullTimes.get(conversationId) ?? 0, scheduler.now());
    bucketFullTimes.set(conversationId, fullTime + getRefillIntervalMs(conversationId));
  }

  /** Sends all pending receipts as soon as one of their conversations has a token. */
  function scheduleSend() {
    if (isSending || !pendingReceipts.length || !connection.isOnline()) return;
    const conversationIds = [...new Set(pendingReceipts.map((receipt) => receipt.conversationId))];
    const readyId = conversationIds.find((id) => getTokenDelayMs(id) <= 0);
    if (!readyId) return sendTimer.set(Math.min(...conversationIds.map(getTokenDelayMs)));
    // Without a timer, since a locked phone may be suspended once its queue has ended.
    consumeToken(readyId);
    void sendReceipts();
  }

  async function sendReceipts() {
    isSending = true;
    const batch = pendingReceipts.slice(0, RECEIPTS.maxMessageIds);
    const removeBatch = () => setPendingReceipts(pendingReceipts.slice(batch.length));
    try {
      await connection.emitWithAck('heard', { messageIds: batch.map(({ id }) => id) });
      removeBatch();
    } catch (error) {
      logUnexpectedError(device.logger, 'Receipts could not be sent', error);
      if (isPermanentApiError(error)) removeBatch();
    }
    isSending = false;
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
