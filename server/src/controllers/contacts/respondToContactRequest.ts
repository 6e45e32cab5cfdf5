import { ContactAnswer, ApiError } from '@farhail/protocol';
import { runInTransaction } from '../../domain/transaction';
import { setContactStatus, lockContact } from '../../domain/contacts/contactRecords';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const respondToContactRequest = createAuthenticatedHandler(
  { params: IdParams, body: ContactAnswer },
  ({ params, body: { status }, principal: { userId } }, services) =>
    runInTransaction(services, async (transaction) => {
      const contactRecord = await lockContact(transaction, params.id, userId);
      if (contactRecord.addresseeId !== userId)
        throw new ApiError('forbidden', 'Only the person you asked can answer.');
      if (contactRecord.status === 'pending')
        await setContactStatus(transaction, contactRecord, status);
      else if (contactRecord.status !== status)
        throw new ApiError('conflict', 'You are already contacts.');
    }),
);
