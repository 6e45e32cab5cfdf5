import { answerContact } from '../controllers/contacts/answerContact';
import { askContact } from '../controllers/contacts/askContact';
import { dropContact } from '../controllers/contacts/dropContact';
import { listContacts } from '../controllers/contacts/listContacts';
import type { Route } from './route';

export const contactRoutes: Route[] = [
  ['get', '/contacts', listContacts],
  ['post', '/contacts', askContact],
  ['patch', '/contacts/:id', answerContact],
  ['delete', '/contacts/:id', dropContact],
];
