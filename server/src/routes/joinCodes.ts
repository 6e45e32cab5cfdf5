import { createJoinCode } from '../controllers/joinCodes/createJoinCode';
import { deleteJoinCode } from '../controllers/joinCodes/deleteJoinCode';
import { joinByCode } from '../controllers/joinCodes/joinByCode';
import { previewJoinCode } from '../controllers/joinCodes/previewJoinCode';
import { showJoinCode } from '../controllers/joinCodes/showJoinCode';
import type { Route } from './route';

// A code travels in the body, because paths are logged.
export const joinCodeRoutes: Route[] = [
  ['get', '/conversations/:id/join-code', showJoinCode],
  ['post', '/conversations/:id/join-code', createJoinCode],
  ['delete', '/conversations/:id/join-code', deleteJoinCode],
  ['post', '/join-codes/preview', previewJoinCode],
  ['post', '/join-codes/join', joinByCode],
];
