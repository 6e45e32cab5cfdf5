import { MIB, SyncRequest } from '@farhail/protocol';
import { buildSyncResponse } from '../../domain/sync/snapshot';
import { createAuthenticatedHandler } from '../../middleware/handler';

// The default limit would fit only 2,300 cursors, and direct conversations have no cap.
const MAX_SYNC_BODY_BYTES = MIB;

export const syncConversations = createAuthenticatedHandler(
  { body: SyncRequest, maxBodyBytes: MAX_SYNC_BODY_BYTES },
  ({ body, principal }, { transact, urlSigner }) =>
    transact((db) => buildSyncResponse({ db, urlSigner }, principal.userId, body), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    }),
);
