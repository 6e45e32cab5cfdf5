import { runInTransaction } from '../../domain/transaction';
import {
  setContactStatus,
  deleteContactRow,
  lockContact,
} from '../../domain/contacts/contactRecords';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const deleteContact = createAuthenticatedHandler(
  { params: IdParams },
  ({ params, principal: { userId } }, services) =>
    runInTransaction(services, async (transaction) => {
      const contactRecord = await lockContact(transaction, params.id, userId);
      const isIncomingRequest =
        contactRecord.status === 'pending' && contactRecord.addresseeId === userId;
      await (isIncomingRequest
        ? setContactStatus(transaction, contactRecord, 'declined')
        : deleteContactRow(transaction, contactRecord));
    }),
);
