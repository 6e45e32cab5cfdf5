import { replyToCall } from '../controllers/calls/replyToCall';
import { startQuickCall } from '../controllers/calls/startQuickCall';
import type { Route } from './route';

export const callRoutes: Route[] = [
  ['post', '/conversations/:id/call', startQuickCall],
  ['patch', '/conversations/:id/call', replyToCall],
];
