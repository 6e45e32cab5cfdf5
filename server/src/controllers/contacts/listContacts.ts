import type { Contact, Page } from '@farhail/protocol';
import { contactsOf } from '../../domain/contacts/contactList';
import { handler } from '../../middleware/handler';

export const listContacts = handler({}, async ({ caller }, services): Promise<Page<Contact>> => ({
  items: await contactsOf(services, caller.userId),
  next: null,
}));
