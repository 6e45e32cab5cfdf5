import { DECLINED_REQUEST_COOLDOWN_MS, ApiError, type ContactRequest } from '@farhail/protocol';
import { and, count, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { contacts, conversations, memberships, users, type ContactRecord } from '../../db/schema';
import { lockUsers, type TransactionContext } from '../transaction';
import { isContactRowOf } from '../relations';
import { isBlocking } from './blocking';
import { setContactStatus } from './contactRecords';

/** One error for a declined request and an unreachable user, so that neither can be identified. */
const createRequestDeniedError = () =>
  new ApiError('forbidden', 'You cannot send this person a request right now.');

async function getUserIdByCode(db: Database, userCode = '') {
  const [owner] = await db.select({ id: users.id }).from(users).where(eq(users.userCode, userCode));
  if (!owner) throw new ApiError('unknown_code', 'Nobody has that code. Check it and try again.');
  return owner.id;
}

async function hasCommonPublicGroup(db: Database, userIds: string[]) {
  const shared = await db
    .select({ id: conversations.id })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .where(and(inArray(memberships.userId, userIds), eq(conversations.isPublic, true)))
    .groupBy(conversations.id)
    .having(eq(count(), userIds.length));
  return shared.length > 0;
}

const isInCooldown = (userId: string, declined: ContactRecord) =>
  declined.requesterId === userId &&
  Date.now() - Number(declined.answeredAt) < DECLINED_REQUEST_COOLDOWN_MS;

/** Idempotent. Accepts a pending request in the other direction. Returns the addressee's id. */
export async function requestContact(
  transaction: TransactionContext,
  requesterId: string,
  { userId, userCode }: ContactRequest,
) {
  const { db } = transaction;
  const addresseeId = userId ?? (await getUserIdByCode(db, userCode));
  if (addresseeId === requesterId)
    throw new ApiError('own_code', 'That is your own code. Enter the other person’s.');
  const existingIds = await lockUsers(transaction, requesterId, [addresseeId]);
  if (await isBlocking(db, requesterId, addresseeId))
    throw new ApiError(
      'forbidden',
      'You have blocked this person. Unblock them in Settings first.',
    );
  if (!existingIds.has(addresseeId)) throw createRequestDeniedError();

  const [contactRecord] = await db
    .select()
    .from(contacts)
    .where(isContactRowOf(requesterId, addresseeId));
  if (contactRecord && contactRecord.status !== 'declined') {
    if (contactRecord.status === 'pending' && contactRecord.addresseeId === requesterId)
      await setContactStatus(transaction, contactRecord, 'accepted');
    return addresseeId;
  }
  if (contactRecord && isInCooldown(requesterId, contactRecord)) throw createRequestDeniedError();
  if (userId && !(await hasCommonPublicGroup(db, [requesterId, userId])))
    throw createRequestDeniedError();

  if (contactRecord) await db.delete(contacts).where(eq(contacts.id, contactRecord.id));
  await db.insert(contacts).values({ requesterId, addresseeId });
  const isBlocked = await isBlocking(db, addresseeId, requesterId);
  transaction.notify(isBlocked ? [requesterId] : [requesterId, addresseeId], 'contacts.changed');
  return addresseeId;
}
