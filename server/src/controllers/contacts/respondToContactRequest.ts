import { ContactAnswer, ApiError } from '@farhail/protocol';
import { commit } from '../../domain/change';
import { setContactStatus, lockContact } from '../../domain/contacts/contactRecords';
import { handler, IdParams } from '../../middleware/handler';

export const respondToContactRequest = handler(
  { params: IdParams, body: ContactAnswer },
  ({ params, body: { status }, caller: { userId } }, services) =>
    commit(services, async (change) => {
      const contactRecord = await lockContact(change, params.id, userId);
      if (contactRecord.addresseeId !== userId)
        throw new ApiError('forbidden', 'Only the person you asked can answer.');
      if (contactRecord.status === 'pending') await setContactStatus(change, contactRecord, status);
      else if (contactRecord.status !== status)
        throw new ApiError('conflict', 'You are already contacts.');
    }),
);
