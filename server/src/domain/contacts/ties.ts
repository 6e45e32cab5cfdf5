import { ApiError, type ContactAnswer } from '@farhail/protocol';
import { and, eq } from 'drizzle-orm';
import { contacts, type ContactRecord } from '../../db/schema';
import { lockPeople, type Change } from '../change';
import { isListedFor } from './contactList';
import { closeDirectChat, openDirectChat, type Pair } from './directChats';

const pairOf = ({ requesterId, addresseeId }: ContactRecord): Pair => [requesterId, addresseeId];

/** Locks the two people of one of the caller's contacts or requests. */
export async function lockTie(change: Change, id: string, userId: string) {
  async function read() {
    const [tie] = await change.db
      .select()
      .from(contacts)
      .where(and(eq(contacts.id, id), isListedFor(userId)));
    if (!tie) throw new ApiError('not_found', 'This contact or request is no longer there.');
    return tie;
  }
  await lockPeople(change, userId, pairOf(await read()));
  // It may have changed during the wait.
  return read();
}

export async function answerTie(
  change: Change,
  tie: ContactRecord,
  status: ContactAnswer['status'],
) {
  await change.db
    .update(contacts)
    .set({ status, answeredAt: new Date() })
    .where(eq(contacts.id, tie.id));
  if (status === 'accepted') await openDirectChat(change, pairOf(tie));
  change.notify(pairOf(tie), 'contacts.changed');
}

/** Removing and blocking both end here, so that the other person sees the same after either. */
export async function cutTie(change: Change, tie: ContactRecord) {
  await change.db.delete(contacts).where(eq(contacts.id, tie.id));
  if (tie.status === 'accepted') await closeDirectChat(change, pairOf(tie));
  change.notify(pairOf(tie), 'contacts.changed');
}
