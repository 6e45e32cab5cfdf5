import { randomUUID } from 'node:crypto';
import { ApiError, type ReportTarget } from '@farhail/protocol';
import { and, desc, eq, gte, inArray, isNotNull, ne, or, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import {
  contacts,
  conversations,
  isNotDeleted,
  memberships,
  messages,
  users,
  type Evidence,
} from '../../db/schema';
import { isBlocking } from '../contacts/blocking';
import { isListedFor } from '../contacts/contactList';
import { isMembership, visibleFromSeq } from '../memberAccess';
import { isContactRowOf } from '../relations';

const RECENT_MESSAGE_COUNT = 5;

const createNotVisibleError = () =>
  new ApiError('not_found', 'This is no longer available, so it can’t be reported.');

/** Returns the newest messages that match `condition` in the history of `reporterId`. */
async function listVisibleMessages(db: Database, reporterId: string, condition: SQL | undefined) {
  const { id, conversationId, senderId, kind, body, mediaFile, lat, lng, createdAt } = messages;
  const rows = await db
    .select({ id, conversationId, senderId, kind, body, mediaFile, lat, lng, createdAt })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, conversationId))
    .innerJoin(memberships, isMembership(conversationId, reporterId))
    .where(and(condition, isNotDeleted, gte(messages.seq, visibleFromSeq)))
    .orderBy(desc(createdAt))
    .limit(RECENT_MESSAGE_COUNT);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })).reverse();
}

/** A person is visible as a fellow member, a contact, a blocked user or the sender of a message. */
async function isUserVisible(db: Database, reporterId: string, userId: string) {
  const ownConversationIds = db
    .select({ id: memberships.conversationId })
    .from(memberships)
    .where(eq(memberships.userId, reporterId));
  const isFellowMember = and(
    eq(memberships.userId, userId),
    inArray(memberships.conversationId, ownConversationIds),
  );
  if (await db.$count(memberships, isFellowMember)) return true;
  if (await db.$count(contacts, and(isContactRowOf(reporterId, userId), isListedFor(reporterId))))
    return true;
  if (await isBlocking(db, reporterId, userId)) return true;
  return (await listVisibleMessages(db, reporterId, eq(messages.senderId, userId))).length > 0;
}

async function findUser(db: Database, userId: string) {
  const { id, displayName, avatarFile } = users;
  const [user] = await db.select({ id, displayName, avatarFile }).from(users).where(eq(id, userId));
  return user;
}

async function getVisibleConversation(db: Database, reporterId: string, conversationId: string) {
  const { id, type, name, description, area, isPublic, ownerId } = conversations;
  const [conversation] = await db
    .select({ id, type, name, description, area, isPublic, ownerId })
    .from(conversations)
    .leftJoin(memberships, isMembership(id, reporterId))
    .where(and(eq(id, conversationId), or(isPublic, isNotNull(memberships.userId))));
  if (!conversation) throw createNotVisibleError();
  return conversation;
}

/** Returns the newest visible messages that agree with every id in `target`. */
export function listEvidenceMessages(db: Database, reporterId: string, target: ReportTarget) {
  const { messageId, userId, conversationId } = target;
  const matchesTarget = and(
    // Videos are large, so one is copied only when it is reported itself.
    messageId ? eq(messages.id, messageId) : ne(messages.kind, 'video'),
    userId ? eq(messages.senderId, userId) : undefined,
    conversationId ? eq(messages.conversationId, conversationId) : undefined,
  );
  return listVisibleMessages(db, reporterId, matchesTarget);
}

async function readMessageEvidence(db: Database, reporterId: string, target: ReportTarget) {
  const [message] = await listEvidenceMessages(db, reporterId, target);
  if (!message) throw createNotVisibleError();
  return {
    user: message.senderId ? await findUser(db, message.senderId) : undefined,
    conversation: await getVisibleConversation(db, reporterId, message.conversationId),
    messages: [message],
  };
}

async function readPersonOrGroupEvidence(db: Database, reporterId: string, target: ReportTarget) {
  const { userId, conversationId } = target;
  if (userId && !(await isUserVisible(db, reporterId, userId))) throw createNotVisibleError();
  return {
    user: userId ? await findUser(db, userId) : undefined,
    conversation: conversationId
      ? await getVisibleConversation(db, reporterId, conversationId)
      : undefined,
    messages: await listEvidenceMessages(db, reporterId, target),
  };
}

/** Throws `not_found` unless `reporterId` can see all that `target` names. Copies no file yet. */
export async function collectEvidence(
  db: Database,
  reporterId: string,
  target: ReportTarget,
): Promise<Evidence> {
  const readEvidence = target.messageId ? readMessageEvidence : readPersonOrGroupEvidence;
  const evidence = await readEvidence(db, reporterId, target);
  const files = [evidence.user?.avatarFile, ...evidence.messages.map(({ mediaFile }) => mediaFile)]
    .filter((sourceFile) => typeof sourceFile === 'string')
    .map((sourceFile) => ({ sourceFile, copyKey: randomUUID() }));
  return { ...evidence, files };
}
