import { findGroups } from '../controllers/discovery/findGroups';
import { previewGroup } from '../controllers/discovery/previewGroup';
import type { Route } from './route';

export const discoveryRoutes: Route[] = [
  ['get', '/groups', findGroups],
  ['get', '/groups/:id', previewGroup],
];
