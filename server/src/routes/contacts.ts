import { respondToContactRequest } from '../controllers/contacts/respondToContactRequest';
import { createContactRequest } from '../controllers/contacts/createContactRequest';
import { deleteContact } from '../controllers/contacts/deleteContact';
import { listContacts } from '../controllers/contacts/listContacts';
import type { Route } from './route';

export const contactRoutes: Route[] = [
  ['get', '/contacts', listContacts],
  ['post', '/contacts', createContactRequest],
  ['patch', '/contacts/:id', respondToContactRequest],
  ['delete', '/contacts/:id', deleteContact],
];
