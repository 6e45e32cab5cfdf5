import type { Message } from '@farhail/protocol';
import { eq, type SQL } from 'drizzle-orm';
import { messages, users } from '../../db/schema';
import type { QueryContext } from '../../services';
import { toMessage } from '../messageView';
import { personColumns } from '../people';

/** The messages that match `condition`, in play order. */
export async function listMessages(
  { db, links }: QueryContext,
  condition: SQL | undefined,
): Promise<Message[]> {
  const rows = await db
    .select({ message: messages, sender: personColumns })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(condition)
    .orderBy(messages.createdAt, messages.conversationId, messages.seq);
  return rows.map(({ message, sender }) => toMessage(message, sender, links));
}
