import type { Route } from './route';

export const shareRoutes: Route[] = [];
