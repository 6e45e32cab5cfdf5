import type { Message } from '@farhail/protocol';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { isNotDeleted, messages, users } from '../../db/schema';
import type { QueryContext } from '../../services';
import { toMessage } from '../messageView';
import { personColumns } from '../people';

/** `createdAt`, capped by that of later messages: after a clock correction it does not rise with `seq`. */
export const playOrderTime = sql`min(${messages.createdAt}) over (
  partition by ${messages.conversationId} order by ${messages.seq} desc
)`;

/** The undeleted messages that match `condition`, in play order. */
export async function listMessages(
  { db, urlSigner }: QueryContext,
  condition: SQL | undefined,
): Promise<Message[]> {
  const rows = await db
    .select({ message: messages, sender: personColumns })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(and(condition, isNotDeleted))
    .orderBy(playOrderTime, messages.conversationId, messages.seq);
  return rows.map(({ message, sender }) => toMessage(message, sender, urlSigner));
}
