import { deleteMembership } from '../controllers/members/deleteMembership';
import { inviteMembers } from '../controllers/members/inviteMembers';
import { listMembers } from '../controllers/members/listMembers';
import { patchMember } from '../controllers/members/patchMember';
import type { Route } from './route';

export const memberRoutes: Route[] = [
  ['get', '/conversations/:id/members', listMembers],
  ['post', '/conversations/:id/members', inviteMembers],
  ['patch', '/conversations/:id/members/:userId', patchMember],
  ['delete', '/conversations/:id/members/:userId', deleteMembership],
];
