import { health } from '../controllers/system/health';
import type { Route } from './route';

export const systemRoutes: Route[] = [['get', '/health', health]];
