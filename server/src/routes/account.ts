import { deleteAccount } from '../controllers/account/deleteAccount';
import { patchAccount } from '../controllers/account/patchAccount';
import { showAccount } from '../controllers/account/showAccount';
import type { Route } from './route';

export const accountRoutes: Route[] = [
  ['get', '/me', showAccount],
  ['patch', '/me', patchAccount],
  ['delete', '/me', deleteAccount],
];
