import { foundGroup } from '../controllers/groups/foundGroup';
import { joinGroup } from '../controllers/groups/joinGroup';
import type { Route } from './route';

export const groupRoutes: Route[] = [
  ['post', '/conversations', foundGroup],
  ['post', '/conversations/:id/join', joinGroup],
];
