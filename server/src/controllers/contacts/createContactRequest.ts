import { ContactRequest } from '@farhail/protocol';
import { getOnlyRow } from '../../db/sql';
import { runInTransaction } from '../../domain/transaction';
import { queryContacts } from '../../domain/contacts/contactList';
import { requestContact } from '../../domain/contacts/requests';
import { isContactRowOf } from '../../domain/relations';
import { createAuthenticatedHandler } from '../../middleware/handler';

/** A wrong code counts against the rate too, which is what stops guessing. */
export const createContactRequest = createAuthenticatedHandler(
  { body: ContactRequest, rate: 'contactRequests' },
  ({ body, principal: { userId } }, services) =>
    runInTransaction(services, async (transaction) => {
      const addresseeId = await requestContact(transaction, userId, body);
      return queryContacts(transaction, userId, isContactRowOf(userId, addresseeId)).then(
        getOnlyRow,
      );
    }),
);
