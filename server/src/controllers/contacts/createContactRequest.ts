import { ContactRequest } from '@farhail/protocol';
import { theRow } from '../../db/sql';
import { commit } from '../../domain/change';
import { queryContacts } from '../../domain/contacts/contactList';
import { requestContact } from '../../domain/contacts/requests';
import { isContactRowOf } from '../../domain/relations';
import { handler } from '../../middleware/handler';

/** A wrong code counts against the rate too, which is what stops guessing. */
export const createContactRequest = handler(
  { body: ContactRequest, rate: 'contactRequests' },
  ({ body, caller: { userId } }, services) =>
    commit(services, async (change) => {
      const addresseeId = await requestContact(change, userId, body);
      return queryContacts(change, userId, isContactRowOf(userId, addresseeId)).then(theRow);
    }),
);
