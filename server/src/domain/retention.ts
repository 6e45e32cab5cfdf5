import {
  DAY,
  HISTORY_RETENTION_MS,
  REPORT_RETENTION_MS,
  UNUSED_SLOT_TTL_MS,
} from '@farhail/protocol';
import { and, eq, inArray, isNull, lt, min, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias, type PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../db/database';
import {
  blocks,
  conversations,
  heardClips,
  pendingDeletions,
  messages,
  operatorActions,
  reports,
  sessions,
  signInCodes,
  slots,
  users,
} from '../db/schema';
import type { Services } from '../services';
import { trimHeardClips } from './heard/trimHeardClips';
import { CLEANUP_BATCH_SIZE, processDeletionBatch } from './pendingDeletions';
import { deleteSlots } from './media/slots';
import { deleteAbandonedTempFiles } from './media/tempFiles';
import { deleteEvidenceFiles } from './reports/evidenceFiles';
import { retryReportMails } from './reports/reportMail';
import type { RetentionClock } from './retentionClock';
import { isSessionExpired, recordSessionUse } from './sessions';

const storedMessages = alias(messages, 'stored_messages');

/** Deletes one batch, and returns whether more may remain. Several servers can run it at once. */
type CleanupStep = (services: Services, now: number) => Promise<boolean>;

const finishDeletions: CleanupStep = async ({ db }) => {
  const [pendingDeletion] = await db.select().from(pendingDeletions).limit(1);
  if (pendingDeletion)
    await processDeletionBatch(db, pendingDeletion.id, pendingDeletion.anonymousId);
  return Boolean(pendingDeletion);
};

/**
 * Deletes messages from the start of a conversation, and advances its `firstSeq`. It stops at the first
 * unexpired one: a later message can have an older date if the database clock was behind.
 */
const expireMessages: CleanupStep = ({ transact }, now) =>
  transact(async (tx) => {
    const cutoff = new Date(now - HISTORY_RETENTION_MS);
    // Not `conversations.firstSeq`, which can lie in the gap that a restore leaves in the seqs.
    const firstStoredSeq = tx
      .select({ seq: min(storedMessages.seq) })
      .from(storedMessages)
      .where(eq(storedMessages.conversationId, messages.conversationId));
    const [conversation] = await tx
      .select({ id: conversations.id, lastSeq: conversations.lastSeq })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .where(and(lt(messages.createdAt, cutoff), eq(messages.seq, firstStoredSeq)))
      .orderBy(messages.createdAt)
      .limit(1)
      .for('no key update', { of: conversations, skipLocked: true });
    if (!conversation) return false;

    const isInConversation = eq(messages.conversationId, conversation.id);
    const oldestMessages = await tx
      .select({ seq: messages.seq, createdAt: messages.createdAt })
      .from(messages)
      .where(isInConversation)
      .orderBy(messages.seq)
      .limit(CLEANUP_BATCH_SIZE + 1);
    const firstRetained =
      oldestMessages.find(({ createdAt }) => createdAt >= cutoff) ??
      oldestMessages[CLEANUP_BATCH_SIZE];
    const firstSeq = firstRetained?.seq ?? conversation.lastSeq + 1;
    await tx.delete(messages).where(and(isInConversation, lt(messages.seq, firstSeq)));
    await tx.update(conversations).set({ firstSeq }).where(eq(conversations.id, conversation.id));
    return true;
  });

/** Abandoned uploads, and files whose message, group or account is gone. */
const deleteUnusedFiles: CleanupStep = async (services, now) => {
  const { db } = services;
  const isAbandoned = or(
    eq(slots.state, 'spent'),
    lt(slots.createdAt, new Date(now - UNUSED_SLOT_TTL_MS)),
  );
  const batch = db
    .select({ key: slots.key })
    .from(slots)
    .where(and(isNull(slots.messageId), isNull(slots.avatarOf), isAbandoned))
    .limit(CLEANUP_BATCH_SIZE)
    .for('update', { skipLocked: true });
  const consumedSlots = await db
    .update(slots)
    .set({ state: 'spent' })
    .where(inArray(slots.key, batch))
    .returning({ key: slots.key });
  await deleteSlots(services, consumedSlots);
  return consumedSlots.length >= CLEANUP_BATCH_SIZE;
};

/** Deletes up to `BATCH` rows that match `condition`, and returns whether more may remain. */
async function deleteBatch(db: Database, table: PgTable, condition: SQL | undefined) {
  const rowId = sql`ctid`;
  const batch = db
    .select({ rowId })
    .from(table)
    .where(condition)
    .limit(CLEANUP_BATCH_SIZE)
    .for('update', { skipLocked: true });
  const { rowCount } = await db.delete(table).where(inArray(rowId, batch));
  return (rowCount ?? 0) >= CLEANUP_BATCH_SIZE;
}

const deleteExpiredSignInCodes: CleanupStep = ({ db }, now) =>
  deleteBatch(db, signInCodes, lt(signInCodes.expiresAt, new Date(now)));

/** Deletes blocks against deleted accounts that have no messages left to hide. */
const deleteUnusedBlocks: CleanupStep = ({ db }) =>
  deleteBatch(
    db,
    blocks,
    and(
      notExists(db.select().from(users).where(eq(users.id, blocks.blockedId))),
      notExists(db.select().from(messages).where(eq(messages.senderId, blocks.blockedId))),
    ),
  );

/** A former member's row counts in public receipts until `trimHeardClips` has emptied it. */
const deleteUnusedHeardClips: CleanupStep = ({ db }) =>
  deleteBatch(
    db,
    heardClips,
    or(
      sql`isempty(${heardClips.seqs})`,
      notExists(db.select().from(users).where(eq(users.id, heardClips.userId))),
      notExists(
        db.select().from(conversations).where(eq(conversations.id, heardClips.conversationId)),
      ),
    ),
  );

/** An open socket counts as use. */
const deleteIdleSessions: CleanupStep = async ({ db, connections }, now) => {
  const connectedIds = connections.getAll().map(({ principal }) => principal.sessionId);
  await recordSessionUse(db, connectedIds);
  return deleteBatch(db, sessions, isSessionExpired(now));
};

const deleteOldOperatorActions: CleanupStep = ({ db }, now) =>
  deleteBatch(db, operatorActions, lt(operatorActions.createdAt, new Date(now - DAY)));

/** Deletes the files first, because only the row knows their keys. */
const deleteExpiredReport: CleanupStep = async ({ db, store }, now) => {
  const cutoff = new Date(now - REPORT_RETENTION_MS);
  const [report] = await db.select().from(reports).where(lt(reports.createdAt, cutoff)).limit(1);
  if (!report) return false;
  await deleteEvidenceFiles(store, report.evidence);
  await db.delete(reports).where(eq(reports.id, report.id));
  return true;
};

export async function runCleanup(services: Services, retentionClock: RetentionClock) {
  const now = await retentionClock.advance();
  const lagDays = Math.floor((Date.now() - now) / DAY);
  if (lagDays > 0) services.log.warn({ lagDays }, 'Retention is behind the system clock');

  services.tasks.run(deleteAbandonedTempFiles(now));
  services.tasks.run(retryReportMails(services));
  for (const runStep of [
    deleteExpiredSignInCodes,
    deleteIdleSessions,
    deleteOldOperatorActions,
    finishDeletions,
    expireMessages,
    deleteUnusedBlocks,
    trimHeardClips,
    deleteUnusedHeardClips,
    deleteUnusedFiles,
    deleteExpiredReport,
  ]) {
    let hasMore = true;
    while (hasMore && !services.tasks.isStopping()) hasMore = await runStep(services, now);
  }
}
