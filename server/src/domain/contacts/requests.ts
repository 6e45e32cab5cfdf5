import { DECLINED_REQUEST_COOLDOWN_MS, ApiError, type ContactRequest } from '@farhail/protocol';
import { and, count, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { contacts, conversations, memberships, users, type ContactRecord } from '../../db/schema';
import { lockPeople, type Change } from '../change';
import { isContactRowOf } from '../relations';
import { isBlocking } from './blocking';
import { answerTie } from './ties';

/** One error for a declined request and an unreachable user, so that neither can be identified. */
const notNow = () => new ApiError('forbidden', 'You cannot send this person a request right now.');

async function ownerOfCode(db: Database, userCode = '') {
  const [owner] = await db.select({ id: users.id }).from(users).where(eq(users.userCode, userCode));
  if (!owner) throw new ApiError('unknown_code', 'Nobody has that code. Check it and try again.');
  return owner.id;
}

async function sharePublicGroup(db: Database, userIds: string[]) {
  const shared = await db
    .select({ id: conversations.id })
    .from(memberships)
    .innerJoin(conversations, eq(conversations.id, memberships.conversationId))
    .where(and(inArray(memberships.userId, userIds), eq(conversations.isPublic, true)))
    .groupBy(conversations.id)
    .having(eq(count(), userIds.length));
  return shared.length > 0;
}

const isPausedFor = (userId: string, declined: ContactRecord) =>
  declined.requesterId === userId &&
  Date.now() - Number(declined.answeredAt) < DECLINED_REQUEST_COOLDOWN_MS;

/** Asking again changes nothing, and asking someone who has asked you accepts. Returns who was asked. */
export async function requestContact(
  change: Change,
  requesterId: string,
  { userId, userCode }: ContactRequest,
) {
  const { db } = change;
  const addresseeId = userId ?? (await ownerOfCode(db, userCode));
  if (addresseeId === requesterId)
    throw new ApiError('own_code', 'That is your own code. Enter the other person’s.');
  const existing = await lockPeople(change, requesterId, [addresseeId]);
  if (await isBlocking(db, requesterId, addresseeId))
    throw new ApiError(
      'forbidden',
      'You have blocked this person. Unblock them in Settings first.',
    );
  if (!existing.has(addresseeId)) throw notNow();

  const [tie] = await db.select().from(contacts).where(isContactRowOf(requesterId, addresseeId));
  if (tie && tie.status !== 'declined') {
    if (tie.status === 'pending' && tie.addresseeId === requesterId)
      await answerTie(change, tie, 'accepted');
    return addresseeId;
  }
  if (tie && isPausedFor(requesterId, tie)) throw notNow();
  if (userId && !(await sharePublicGroup(db, [requesterId, userId]))) throw notNow();

  if (tie) await db.delete(contacts).where(eq(contacts.id, tie.id));
  await db.insert(contacts).values({ requesterId, addresseeId });
  const isBlocked = await isBlocking(db, addresseeId, requesterId);
  change.notify(isBlocked ? [requesterId] : [requesterId, addresseeId], 'contacts.changed');
  return addresseeId;
}
