import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { isNotDeleted, messages, users } from '../../db/schema';
import { profileColumns } from '../profiles';

/** `createdAt`, capped by that of later messages: after a clock correction it does not rise with `seq`. */
export const playOrderTime = sql`min(${messages.createdAt}) over (
  partition by ${messages.conversationId} order by ${messages.seq} desc
)`;

/** Selects the undeleted messages that match `condition`, in play order. */
export function selectMessages(db: Database, condition: SQL | undefined) {
  return db
    .select({ message: messages, sender: profileColumns })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(and(condition, isNotDeleted))
    .orderBy(playOrderTime, messages.conversationId, messages.seq);
}
