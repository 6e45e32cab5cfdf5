import { ApiError, type ContactAnswer } from '@farhail/protocol';
import { and, eq } from 'drizzle-orm';
import { contacts, type ContactRecord } from '../../db/schema';
import { lockUsers, type TransactionContext } from '../transaction';
import { isListedFor } from './contactList';
import { closeDirectChat, openDirectChat, type Pair } from './directChats';

const getUserPair = ({ requesterId, addresseeId }: ContactRecord): Pair => [
  requesterId,
  addresseeId,
];

/** Locks both users of the contact or request `id`, which must be listed for `userId`. */
export async function lockContact(transaction: TransactionContext, id: string, userId: string) {
  async function readRecord() {
    const [contactRecord] = await transaction.db
      .select()
      .from(contacts)
      .where(and(eq(contacts.id, id), isListedFor(userId)));
    if (!contactRecord)
      throw new ApiError('not_found', 'This contact or request is no longer there.');
    return contactRecord;
  }
  await lockUsers(transaction, userId, getUserPair(await readRecord()));
  // It may have changed during the wait.
  return readRecord();
}

export async function setContactStatus(
  transaction: TransactionContext,
  contactRecord: ContactRecord,
  status: ContactAnswer['status'],
) {
  await transaction.db
    .update(contacts)
    .set({ status, answeredAt: new Date() })
    .where(eq(contacts.id, contactRecord.id));
  if (status === 'accepted') await openDirectChat(transaction, getUserPair(contactRecord));
  transaction.notify(getUserPair(contactRecord), 'contacts.changed');
}

/** Removing and blocking both end here, so that the other person sees the same after either. */
export async function deleteContactRow(
  transaction: TransactionContext,
  contactRecord: ContactRecord,
) {
  await transaction.db.delete(contacts).where(eq(contacts.id, contactRecord.id));
  if (contactRecord.status === 'accepted')
    await closeDirectChat(transaction, getUserPair(contactRecord));
  transaction.notify(getUserPair(contactRecord), 'contacts.changed');
}
