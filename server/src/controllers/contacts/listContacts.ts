import type { Contact, Page } from '@farhail/protocol';
import { queryContacts } from '../../domain/contacts/contactList';
import { handler } from '../../middleware/handler';

export const listContacts = handler({}, async ({ caller }, services): Promise<Page<Contact>> => ({
  items: await queryContacts(services, caller.userId),
  next: null,
}));
