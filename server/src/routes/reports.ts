import { createReport } from '../controllers/reports/createReport';
import type { Route } from './route';

export const reportRoutes: Route[] = [['post', '/reports', createReport]];
