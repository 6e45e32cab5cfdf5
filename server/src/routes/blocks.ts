import type { Route } from './route';

export const blockRoutes: Route[] = [];
