import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { conversations, memberships } from '../db/schema';

const nextRevision = sql`${conversations.lastRevision} + 1`;

/** Add these values to every update of a conversation's metadata. */
export const NEXT_METADATA_REVISION = { lastRevision: nextRevision, revision: nextRevision };

export const NEXT_DELETION_REVISION = {
  lastRevision: nextRevision,
  deletionRevision: nextRevision,
};

/** Gives each membership that matches `condition` its conversation's next revision. */
export async function incrementMembershipRevisions(db: Database, condition: SQL | undefined) {
  const matchingIds = db
    .select({ id: memberships.conversationId })
    .from(memberships)
    .where(condition);
  // A profile change holds no conversation lock yet. Locking in id order avoids deadlocks.
  const lockedIds = db
    .select({ id: conversations.id })
    .from(conversations)
    .where(sql`${conversations.id} = any(array(${matchingIds}))`)
    .orderBy(conversations.id)
    .for('no key update');
  const counters = db.$with('counters').as(
    db
      .update(conversations)
      .set({ lastRevision: nextRevision })
      .where(sql`${conversations.id} = any(array(${lockedIds}))`)
      .returning({ id: conversations.id, lastRevision: conversations.lastRevision }),
  );
  await db
    .with(counters)
    .update(memberships)
    .set({ revision: sql`${counters.lastRevision}` })
    .from(counters)
    .where(and(eq(memberships.conversationId, counters.id), condition));
}
