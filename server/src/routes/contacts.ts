import type { Route } from './route';

export const contactRoutes: Route[] = [];
