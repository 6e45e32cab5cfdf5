import { replyToCall } from '../controllers/calls/replyToCall';
import { ring } from '../controllers/calls/ring';
import type { Route } from './route';

export const callRoutes: Route[] = [
  ['post', '/conversations/:id/call', ring],
  ['patch', '/conversations/:id/call', replyToCall],
];
