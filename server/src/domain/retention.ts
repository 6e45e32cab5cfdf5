import { HISTORY_RETENTION_MS, UNUSED_SLOT_TTL_MS } from '@farhail/protocol';
import { and, eq, inArray, isNull, lt, lte, max, notExists, or, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import {
  blocks,
  conversations,
  leftovers,
  messages,
  shownPages,
  signInCodes,
  slots,
  users,
} from '../db/schema';
import { ago } from '../db/sql';
import type { Services } from '../services';
import { BATCH, clearLeftovers } from './leftovers';
import { eraseSlots } from './media/slots';

/** Removes one batch, and says whether there may be more. Several servers can run it at once. */
type SweepStep = (services: Services) => Promise<boolean>;

const finishDeletions: SweepStep = async ({ db }) => {
  const [due] = await db.select().from(leftovers).limit(1);
  if (due) await clearLeftovers(db, due.id, due.anonymousId);
  return Boolean(due);
};

/** Messages go from the start of a conversation, together with the move of its `firstSeq`. */
const expireMessages: SweepStep = ({ transact }) =>
  transact(async (tx) => {
    const isExpired = lt(messages.createdAt, ago(HISTORY_RETENTION_MS));
    const [due] = await tx
      .select({ id: conversations.id, firstSeq: conversations.firstSeq, oldestSeq: messages.seq })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .where(isExpired)
      .orderBy(messages.createdAt)
      .limit(1)
      .for('no key update', { of: conversations, skipLocked: true });
    if (!due) return false;

    const isHere = eq(messages.conversationId, due.id);
    const [batch] = await tx
      .select({ lastSeq: max(messages.seq) })
      .from(messages)
      .where(and(isHere, isExpired, lt(messages.seq, due.firstSeq + BATCH)));
    const upTo = Math.max(batch?.lastSeq ?? due.oldestSeq, due.firstSeq - 1);
    await tx.delete(messages).where(and(isHere, lte(messages.seq, upTo)));
    await tx
      .update(conversations)
      .set({ firstSeq: upTo + 1 })
      .where(eq(conversations.id, due.id));
    return true;
  });

/** Abandoned uploads, and files whose message, group or account is gone. */
const eraseUnusedFiles: SweepStep = async (services) => {
  const { db } = services;
  const isGivenUp = or(eq(slots.state, 'spent'), lt(slots.createdAt, ago(UNUSED_SLOT_TTL_MS)));
  const batch = db
    .select({ key: slots.key })
    .from(slots)
    .where(and(isNull(slots.messageId), isNull(slots.avatarOf), isGivenUp))
    .limit(BATCH)
    .for('update', { skipLocked: true });
  const spent = await db
    .update(slots)
    .set({ state: 'spent' })
    .where(inArray(slots.key, batch))
    .returning({ key: slots.key });
  await eraseSlots(services, spent);
  return spent.length >= BATCH;
};

/** Deletes up to `BATCH` rows that match `condition`, and returns whether more may remain. */
async function deleteBatch(db: Database, table: PgTable, condition: SQL | undefined) {
  const rowId = sql`ctid`;
  const batch = db
    .select({ rowId })
    .from(table)
    .where(condition)
    .limit(BATCH)
    .for('update', { skipLocked: true });
  const { rowCount } = await db.delete(table).where(inArray(rowId, batch));
  return (rowCount ?? 0) >= BATCH;
}

const deleteExpired =
  (table: typeof signInCodes | typeof shownPages): SweepStep =>
  ({ db }) =>
    deleteBatch(db, table, lt(table.expiresAt, new Date()));

/** Deletes blocks against deleted accounts that have no messages left to hide. */
const deleteUnusedBlocks: SweepStep = ({ db }) =>
  deleteBatch(
    db,
    blocks,
    and(
      notExists(db.select().from(users).where(eq(users.id, blocks.blockedId))),
      notExists(db.select().from(messages).where(eq(messages.senderId, blocks.blockedId))),
    ),
  );

export async function runCleanup(services: Services) {
  for (const runStep of [
    deleteExpired(signInCodes),
    deleteExpired(shownPages),
    finishDeletions,
    expireMessages,
    deleteUnusedBlocks,
    eraseUnusedFiles,
  ]) {
    let hasMore = true;
    while (hasMore && !services.tasks.isStopping()) hasMore = await runStep(services);
  }
}
