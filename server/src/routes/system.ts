import { health } from '../controllers/system/health';
import { showServerInfo } from '../controllers/system/showServerInfo';
import type { Route } from './route';

export const systemRoutes: Route[] = [
  ['get', '/health', health],
  ['get', '/about', showServerInfo],
];
