import { deleteGroup } from '../controllers/groups/deleteGroup';
import { createGroupConversation } from '../controllers/groups/createGroupConversation';
import { joinGroup } from '../controllers/groups/joinGroup';
import { patchGroup } from '../controllers/groups/patchGroup';
import type { Route } from './route';

export const groupRoutes: Route[] = [
  ['post', '/conversations', createGroupConversation],
  ['patch', '/conversations/:id', patchGroup],
  ['delete', '/conversations/:id', deleteGroup],
  ['post', '/conversations/:id/join', joinGroup],
];
