import { blockUser } from '../controllers/blocks/blockUser';
import { listBlocks } from '../controllers/blocks/listBlocks';
import { unblockUser } from '../controllers/blocks/unblockUser';
import type { Route } from './route';

export const blockRoutes: Route[] = [
  ['get', '/blocks', listBlocks],
  ['post', '/blocks', blockUser],
  ['delete', '/blocks/:userId', unblockUser],
];
