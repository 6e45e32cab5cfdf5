import { setTimeout as sleep } from 'node:timers/promises';
import { and, desc, eq, lt, type SQL } from 'drizzle-orm';
import { conversations, isNotDeleted, messages, slots } from '../db/schema';
import { isAnyOf, getOnlyRow } from '../db/sql';
import type { Services } from '../services';
import { runInTransaction, type TransactionContext } from './transaction';
import { lockConversation } from './memberAccess';
import { deleteSlots } from './media/slots';
import { getMemberIds } from './recipients';
import { NEXT_DELETION_REVISION } from './revisions';
import { listDeletions } from './sync/listDeletions';

// Bounds how long the conversation's lock is held, and the size of one `message.deleted` event.
const BATCH_SIZE = 200;
// Leaves the database, the media store and the members' sockets free for clips between batches.
const BATCH_INTERVAL_MS = 500;

const EMPTY_CONTENT = {
  body: null,
  mediaFile: null,
  posterFile: null,
  width: null,
  height: null,
  durationMs: null,
  levels: null,
  lat: null,
  lng: null,
  spokenAt: null,
};

/** Deletes the newest `BATCH_SIZE` matches. Returns their seqs, descending, and their detached slots. */
async function deleteMessageBatch(
  { db, notify }: TransactionContext,
  conversationId: string,
  condition: SQL | undefined,
) {
  const { deletionRevision: afterRevision } = await lockConversation(db, conversationId);
  const batch = await db
    .select({ id: messages.id, seq: messages.seq })
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), isNotDeleted, condition))
    .orderBy(desc(messages.seq))
    .limit(BATCH_SIZE);
  if (!batch.length) return { seqs: [], detachedSlots: [] };

  const messageIds = batch.map(({ id }) => id);
  const { deletionRevision } = await db
    .update(conversations)
    .set(NEXT_DELETION_REVISION)
    .where(eq(conversations.id, conversationId))
    .returning({ deletionRevision: conversations.deletionRevision })
    .then(getOnlyRow);
  await db
    .update(messages)
    .set({ ...EMPTY_CONTENT, deletionRevision })
    .where(isAnyOf(messages.id, messageIds));
  const detachedSlots = await db
    .update(slots)
    .set({ messageId: null })
    .where(isAnyOf(slots.messageId, messageIds))
    .returning({ key: slots.key });

  const deletion = await listDeletions(db, [{ conversationId, afterRevision }]).then(getOnlyRow);
  notify(await getMemberIds(db, conversationId), 'message.deleted', deletion);
  return { seqs: batch.map(({ seq }) => seq), detachedSlots };
}

/** Makes every server reject the signed URLs of `mediaKeys`. */
function revokeMediaKeys({ io, hasPeers, revokedMediaKeys }: Services, mediaKeys: string[]) {
  revokedMediaKeys.addKeys(mediaKeys);
  if (hasPeers && mediaKeys.length) io.serverSideEmit('revokeMediaKeys', mediaKeys);
}

/**
 * Deletes for everyone the conversation's messages that match `condition`. The caller authorises it.
 * Files are erased in the background, or else by the next cleanup.
 */
export async function deleteMessagesWhere(
  services: Services,
  conversationId: string,
  condition: SQL | undefined,
) {
  let batchCondition = condition;
  while (true) {
    const { seqs, detachedSlots } = await runInTransaction(services, (transaction) =>
      deleteMessageBatch(transaction, conversationId, batchCondition),
    );
    revokeMediaKeys(
      services,
      detachedSlots.map(({ key }) => key),
    );
    services.tasks.run(deleteSlots(services, detachedSlots));
    if (seqs.length < BATCH_SIZE) return;
    batchCondition = and(condition, lt(messages.seq, Math.min(...seqs)));
    await sleep(BATCH_INTERVAL_MS);
  }
}
