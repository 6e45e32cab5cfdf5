import { deleteAccount } from '../controllers/account/deleteAccount';
import { deleteOtherSessions } from '../controllers/account/deleteOtherSessions';
import { listSessions } from '../controllers/account/listSessions';
import { patchAccount } from '../controllers/account/patchAccount';
import { showAccount } from '../controllers/account/showAccount';
import type { Route } from './route';

export const accountRoutes: Route[] = [
  ['get', '/me', showAccount],
  ['patch', '/me', patchAccount],
  ['delete', '/me', deleteAccount],
  ['get', '/me/sessions', listSessions],
  ['delete', '/me/other-sessions', deleteOtherSessions],
];
