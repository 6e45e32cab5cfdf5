import { ApiError, SECOND, type Message, type SendRequest } from '@farhail/protocol';
import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { prepareQuery } from '../db/prepareQuery';
import { conversations, messages, users } from '../db/schema';
import { getOnlyRow } from '../db/sql';
import { isDependencyError } from '../errors';
import type { QueryContext, Services } from '../services';
import { getRecipients, listRecipientIds, type Recipients } from './recipients';
import { lockConversation, requireSender } from './memberAccess';
import { lockStoredSlot, markSlotsConsumed } from './media/slots';
import { toMessage } from './messageView';
import { profileColumns } from './profiles';
import { createUnauthorizedError } from './sessions';

const LOCK_RETRY_DELAY_MS = SECOND;

export interface StoreMessageResult {
  message: Message;
  /** Null for a duplicate, which must not be delivered again. */
  recipients: Recipients | null;
}

const selectDuplicateMessage = prepareQuery((db, senderId, clientId) =>
  db
    .select({ sender: profileColumns, message: messages })
    .from(users)
    .leftJoin(messages, and(eq(messages.senderId, users.id), eq(messages.clientId, clientId)))
    .where(eq(users.id, senderId)),
);

/** Returns the sender, and their stored message with this `clientId`, if any. */
export async function findDuplicateMessage(
  { db, urlSigner }: QueryContext,
  senderId: string,
  clientId: string,
) {
  const [row] = await selectDuplicateMessage(db, senderId, clientId);
  if (!row) throw createUnauthorizedError();
  return {
    sender: row.sender,
    duplicate: row.message && toMessage(row.message, row.sender, urlSigner),
  };
}

/** Returns the content columns. Media metadata comes from the slot, never from `request`. */
async function getMessageContent(tx: Database, senderId: string, request: SendRequest) {
  if (request.kind === 'text') return { slotKeys: [], body: request.body };
  if (request.kind === 'location') return { slotKeys: [], lat: request.lat, lng: request.lng };
  const media = await lockStoredSlot(tx, request.mediaKey, senderId, request.kind);
  const posterKey = request.kind === 'video' ? request.posterKey : undefined;
  const poster = posterKey ? await lockStoredSlot(tx, posterKey, senderId, 'photo') : undefined;
  return {
    slotKeys: poster ? [media.key, poster.key] : [media.key],
    mediaFile: media.file,
    posterFile: poster?.file,
    width: (poster ?? media).width,
    height: (poster ?? media).height,
    durationMs: media.durationMs,
    levels: request.kind === 'voice' ? request.levels : undefined,
  };
}

function computeSpokenAt(request: SendRequest, createdAt: Date): Date | null {
  if (request.kind !== 'voice' || !request.ageMs) return null;
  return new Date(createdAt.getTime() - request.ageMs);
}

// Stays after the last message's time through a small clock correction. After a larger one it follows
// the clock, or this conversation's clips would sort behind all others until the clock caught up.
const nextMessageTime = sql`case
  when ${conversations.lastMessageAt} > clock_timestamp() + interval '1 minute' then clock_timestamp()
  else greatest(clock_timestamp(), ${conversations.lastMessageAt} + interval '1 millisecond')
end`;

/** Returns the next message's `seq` and `createdAt`. */
const allocateSeq = prepareQuery((tx, conversationId) =>
  tx
    .update(conversations)
    .set({
      lastSeq: sql`${conversations.lastSeq} + 1`,
      lastMessageAt: nextMessageTime,
    })
    .where(eq(conversations.id, conversationId))
    .returning({
      seq: conversations.lastSeq,
      createdAt: sql`${conversations.lastMessageAt}`.mapWith(messages.createdAt),
    }),
);

/**
 * Waits until all `queries` have settled, so that none outlives the transaction. An outage is thrown
 * first: it aborts the transaction, and the queries behind it fail with a misleading error.
 */
async function waitForQueries(queries: Promise<unknown>[]) {
  for (const result of await Promise.allSettled(queries))
    if (result.status === 'rejected' && isDependencyError(result.reason)) throw result.reason;
}

async function insertMessage(
  { db: tx, urlSigner }: QueryContext,
  senderId: string,
  request: SendRequest,
): Promise<StoreMessageResult> {
  const { conversationId, clientId, kind } = request;
  await lockConversation(tx, conversationId);
  const duplicateQuery = findDuplicateMessage({ db: tx, urlSigner }, senderId, clientId);
  const permissionQuery = requireSender(tx, conversationId, senderId);
  const contentQuery = getMessageContent(tx, senderId, request);
  const recipientsQuery = getRecipients(tx, conversationId, senderId);
  await waitForQueries([duplicateQuery, permissionQuery, contentQuery, recipientsQuery]);

  const { sender, duplicate } = await duplicateQuery;
  if (duplicate) return { message: duplicate, recipients: null };
  await permissionQuery;
  const { slotKeys, ...content } = await contentQuery;
  const recipients = await recipientsQuery;

  const { seq, createdAt } = getOnlyRow(await allocateSeq(tx, conversationId));
  const spokenAt = computeSpokenAt(request, createdAt);
  const [row] = await tx
    .insert(messages)
    .values({ conversationId, senderId, clientId, kind, seq, createdAt, spokenAt, ...content })
    .onConflictDoNothing({ target: [messages.senderId, messages.clientId] })
    .returning();
  if (!row) throw new ApiError('conflict', 'This message was sent to another conversation.');
  await markSlotsConsumed(tx, slotKeys, { messageId: row.id });
  return { message: toMessage(row, sender, urlSigner), recipients };
}

/**
 * A transaction whose COMMIT got no reply can still succeed, however late. It holds the conversation's
 * lock until it ends, so `resync` is sent only once that lock has been acquired.
 */
async function resyncAfterPendingCommit(
  services: Services,
  conversationId: string,
  userIds: string[],
) {
  try {
    await services.transact((tx) => lockConversation(tx, conversationId));
    services.notify(userIds, 'resync');
  } catch (error) {
    if (!isDependencyError(error)) throw error;
    services.tasks.runAfter(LOCK_RETRY_DELAY_MS, () =>
      resyncAfterPendingCommit(services, conversationId, userIds),
    );
  }
}

/** Commits a message, idempotently by `clientId`. Returns it with its recipients at the commit. */
export async function storeMessage(
  services: Services,
  senderId: string,
  request: SendRequest,
): Promise<StoreMessageResult> {
  const { transact, urlSigner, tasks } = services;
  let insertResult: StoreMessageResult | undefined;
  try {
    return await transact(
      async (tx) => (insertResult = await insertMessage({ db: tx, urlSigner }, senderId, request)),
    );
  } catch (error) {
    const recipients = insertResult?.recipients;
    if (recipients)
      tasks.run(
        resyncAfterPendingCommit(services, request.conversationId, listRecipientIds(recipients)),
      );
    throw error;
  }
}
