import { listAccountShares } from '../controllers/shares/listAccountShares';
import { listShares } from '../controllers/shares/listShares';
import { updateSharedLocation } from '../controllers/shares/updateSharedLocation';
import { startShare } from '../controllers/shares/startShare';
import { stopShare } from '../controllers/shares/stopShare';
import type { Route } from './route';

export const shareRoutes: Route[] = [
  ['get', '/me/shares', listAccountShares],
  ['get', '/conversations/:id/shares', listShares],
  ['post', '/conversations/:id/shares', startShare],
  ['patch', '/conversations/:id/shares', updateSharedLocation],
  ['delete', '/conversations/:id/shares', stopShare],
];
