import { createTextSchema } from '@farhail/protocol';
import { and, eq, sql } from 'drizzle-orm';
import {
  conversations,
  joinCodes,
  messages,
  operatorActions,
  sessions,
  slots,
  users,
} from '../db/schema';
import { runInTransaction, type TransactionContext } from '../domain/transaction';
import { updateConversationRow } from '../domain/groups/conversationRows';
import { lockConversation } from '../domain/memberAccess';
import { deleteMessagesWhere } from '../domain/messageDeletion';
import { deleteSessions } from '../domain/sessionDeletion';
import type { Services } from '../services';
import { parseAccount, parseId } from './arguments';
import { CommandError } from './commandError';
import { quoteText } from './terminalText';

const DEFAULT_SUSPENSION_REASON = 'It broke the community rules.';
const SuspensionReason = createTextSchema('The reason', { min: 1, max: 200 });

/** Records `action` for the running servers. The table lock makes ids commit in ascending order. */
async function publishAction(
  { db }: TransactionContext,
  action: typeof operatorActions.$inferInsert,
) {
  await db.execute(sql`lock table ${operatorActions} in exclusive mode`);
  await db.insert(operatorActions).values(action);
}

async function lockGroupById({ db }: TransactionContext, groupId: string) {
  const id = parseId(groupId);
  const isGroup = and(eq(conversations.id, id), eq(conversations.type, 'group'));
  if (!(await db.$count(conversations, isGroup)))
    throw new CommandError(`There is no group ${id}.`);
  return lockConversation(db, id);
}

/** The lock waits for a sign-in in progress, whose session is then visible to this transaction. */
async function lockAccount({ db }: TransactionContext, account: string) {
  const [user] = await db.select().from(users).where(parseAccount(account)).for('update');
  if (!user) throw new CommandError(`There is no account ${quoteText(account)}.`);
  return user;
}

export async function deleteMessageAsOperator(services: Services, messageId: string) {
  const { db } = services;
  const id = parseId(messageId);
  const [message] = await db.select().from(messages).where(eq(messages.id, id));
  if (!message) throw new CommandError(`There is no message ${id}.`);

  const { conversationId } = message;
  const messageSlots = await db.select().from(slots).where(eq(slots.messageId, id));
  const revokedMediaKeys = messageSlots.map(({ key }) => key);
  await deleteMessagesWhere(services, conversationId, eq(messages.id, id));
  await runInTransaction(services, (transaction) =>
    publishAction(transaction, { conversationId, revokedMediaKeys }),
  );
  return [`Message ${id} is deleted for everyone.`];
}

export const makeGroupPrivate = (services: Services, groupId: string) =>
  runInTransaction(services, async (transaction) => {
    const { id } = await lockGroupById(transaction, groupId);
    await updateConversationRow(transaction, id, { isPublic: false, isForcedPrivate: true });
    await publishAction(transaction, { conversationId: id });
    return [`Group ${id} is private, and its owner cannot make it public.`];
  });

export const allowPublicGroup = (services: Services, groupId: string) =>
  runInTransaction(services, async (transaction) => {
    const { id } = await lockGroupById(transaction, groupId);
    await transaction.db
      .update(conversations)
      .set({ isForcedPrivate: false })
      .where(eq(conversations.id, id));
    return [`The owner of group ${id} can make it public.`];
  });

export function suspendAccount(
  services: Services,
  account: string,
  reason = DEFAULT_SUSPENSION_REASON,
) {
  const { data: suspensionReason, error } = SuspensionReason.safeParse(reason);
  if (error) throw new CommandError(error.issues[0]?.message);
  return runInTransaction(services, async (transaction) => {
    const { id } = await lockAccount(transaction, account);
    await transaction.db.update(users).set({ suspensionReason }).where(eq(users.id, id));
    await deleteSessions(transaction, eq(sessions.userId, id));
    // The user could otherwise enter their groups again from a new account.
    await transaction.db.delete(joinCodes).where(eq(joinCodes.createdBy, id));
    await publishAction(transaction, { conversationId: null });
    return [`Account ${id} is suspended and signed out.`];
  });
}

export const restoreAccount = (services: Services, account: string) =>
  runInTransaction(services, async (transaction) => {
    const { id } = await lockAccount(transaction, account);
    await transaction.db.update(users).set({ suspensionReason: null }).where(eq(users.id, id));
    return [`Account ${id} can sign in.`];
  });
