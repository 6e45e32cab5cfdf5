import { ApiError, type ContactAnswer } from '@farhail/protocol';
import { and, eq } from 'drizzle-orm';
import { contacts, type ContactRecord } from '../../db/schema';
import { lockPeople, type Change } from '../change';
import { isListedFor } from './contactList';
import { closeDirectChat, openDirectChat, type Pair } from './directChats';

const getUserPair = ({ requesterId, addresseeId }: ContactRecord): Pair => [
  requesterId,
  addresseeId,
];

/** Locks the two people of one of the caller's contacts or requests. */
export async function lockContact(change: Change, id: string, userId: string) {
  async function readRecord() {
    const [contactRecord] = await change.db
      .select()
      .from(contacts)
      .where(and(eq(contacts.id, id), isListedFor(userId)));
    if (!contactRecord)
      throw new ApiError('not_found', 'This contact or request is no longer there.');
    return contactRecord;
  }
  await lockPeople(change, userId, getUserPair(await readRecord()));
  // It may have changed during the wait.
  return readRecord();
}

export async function setContactStatus(
  change: Change,
  contactRecord: ContactRecord,
  status: ContactAnswer['status'],
) {
  await change.db
    .update(contacts)
    .set({ status, answeredAt: new Date() })
    .where(eq(contacts.id, contactRecord.id));
  if (status === 'accepted') await openDirectChat(change, getUserPair(contactRecord));
  change.notify(getUserPair(contactRecord), 'contacts.changed');
}

/** Removing and blocking both end here, so that the other person sees the same after either. */
export async function deleteContactRow(change: Change, contactRecord: ContactRecord) {
  await change.db.delete(contacts).where(eq(contacts.id, contactRecord.id));
  if (contactRecord.status === 'accepted')
    await closeDirectChat(change, getUserPair(contactRecord));
  change.notify(getUserPair(contactRecord), 'contacts.changed');
}
