import type { Contact, Page } from '@farhail/protocol';
import { queryContacts } from '../../domain/contacts/contactList';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const listContacts = createAuthenticatedHandler(
  {},
  async ({ principal }, services): Promise<Page<Contact>> => ({
    items: await queryContacts(services, principal.userId),
    next: null,
  }),
);
