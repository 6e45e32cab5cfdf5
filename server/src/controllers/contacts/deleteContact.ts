import { commit } from '../../domain/change';
import {
  setContactStatus,
  deleteContactRow,
  lockContact,
} from '../../domain/contacts/contactRecords';
import { handler, IdParams } from '../../middleware/handler';

export const deleteContact = handler(
  { params: IdParams },
  ({ params, caller: { userId } }, services) =>
    commit(services, async (change) => {
      const contactRecord = await lockContact(change, params.id, userId);
      const isAskingMe = contactRecord.status === 'pending' && contactRecord.addresseeId === userId;
      await (isAskingMe
        ? setContactStatus(change, contactRecord, 'declined')
        : deleteContactRow(change, contactRecord));
    }),
);
