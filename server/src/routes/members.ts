import { patchMember } from '../controllers/members/patchMember';
import type { Route } from './route';

export const memberRoutes: Route[] = [['patch', '/conversations/:id/members/:userId', patchMember]];
