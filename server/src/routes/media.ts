import { fillSlot } from '../controllers/media/fillSlot';
import { serveFile } from '../controllers/media/serveFile';
import { takeSlot } from '../controllers/media/takeSlot';
import type { Route } from './route';

export const mediaRoutes: Route[] = [
  ['get', '/media/:file', serveFile],
  ['post', '/media', takeSlot],
  ['put', '/media/:key', fillSlot],
];
