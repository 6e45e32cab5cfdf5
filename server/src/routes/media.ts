import { uploadMedia } from '../controllers/media/uploadMedia';
import { serveFile } from '../controllers/media/serveFile';
import { createUploadSlot } from '../controllers/media/createUploadSlot';
import type { Route } from './route';

export const mediaRoutes: Route[] = [
  ['get', '/media/:file', serveFile],
  ['post', '/media', createUploadSlot],
  ['put', '/media/:key', uploadMedia],
];
