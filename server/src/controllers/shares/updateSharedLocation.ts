import { LocationFix } from '@farhail/protocol';
import { recordFix } from '../../domain/shares';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const updateSharedLocation = createAuthenticatedHandler(
  { params: IdParams, body: LocationFix },
  ({ params, body, principal }, services) =>
    recordFix(services, principal, { ...body, conversationId: params.id }),
);
