import { block } from '../controllers/blocks/block';
import { listBlocks } from '../controllers/blocks/listBlocks';
import { unblock } from '../controllers/blocks/unblock';
import type { Route } from './route';

export const blockRoutes: Route[] = [
  ['get', '/blocks', listBlocks],
  ['post', '/blocks', block],
  ['delete', '/blocks/:userId', unblock],
];
