import { ApiError, JOIN_CODE, type ActiveJoinCode } from '@farhail/protocol';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/database';
import {
  conversationColumns,
  conversations,
  joinCodes,
  type ConversationRow,
} from '../../db/schema';
import type { Services } from '../../services';
import { generateCode } from '../generateCode';

const isUnexpired = () => gt(joinCodes.expiresAt, new Date());
const isCodeOfGroup = (groupId: string) => eq(joinCodes.conversationId, groupId);

export async function findActiveJoinCode(
  db: Database,
  groupId: string,
): Promise<ActiveJoinCode | undefined> {
  const [row] = await db
    .select()
    .from(joinCodes)
    .where(and(isCodeOfGroup(groupId), isUnexpired()));
  return row && { joinCode: row.code, expiresAt: row.expiresAt.toISOString() };
}

/** Gives a locked group a new code, which replaces any earlier one. */
export async function replaceJoinCode(
  db: Database,
  groupId: string,
  createdBy: string,
): Promise<ActiveJoinCode> {
  const code = generateCode(JOIN_CODE.length);
  const expiresAt = new Date(Date.now() + JOIN_CODE.ttlMs);
  await revokeJoinCode(db, groupId);
  await db.insert(joinCodes).values({ conversationId: groupId, code, createdBy, expiresAt });
  return { joinCode: code, expiresAt: expiresAt.toISOString() };
}

export async function revokeJoinCode(db: Database, groupId: string) {
  await db.delete(joinCodes).where(isCodeOfGroup(groupId));
}

export async function revokeJoinCodeCreatedBy(db: Database, groupId: string, userId: string) {
  await db.delete(joinCodes).where(and(isCodeOfGroup(groupId), eq(joinCodes.createdBy, userId)));
}

/** Throws the same error for a wrong, a revoked and an expired `joinCode`. */
export async function getGroupByJoinCode(db: Database, joinCode: string): Promise<ConversationRow> {
  const [group] = await db
    .select(conversationColumns)
    .from(joinCodes)
    .innerJoin(conversations, eq(conversations.id, joinCodes.conversationId))
    .where(and(eq(joinCodes.code, joinCode), isUnexpired()));
  if (!group)
    throw new ApiError('unknown_code', 'That code doesn’t work. Check it, or ask for a new one.');
  return group;
}

/** Like `getGroupByJoinCode`, and each failure counts against the rate limit of `userId`. */
export async function verifyJoinCode({ db, limiter }: Services, joinCode: string, userId: string) {
  // Counted before the lookup, so that concurrent guesses cannot exceed the limit.
  await limiter.consumeQuota('wrongJoinCodes', userId);
  const group = await getGroupByJoinCode(db, joinCode);
  await limiter.refund('wrongJoinCodes', userId);
  return group;
}
