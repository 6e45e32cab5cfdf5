import { LocationFix } from '@farhail/protocol';
import { recordFix } from '../../domain/shares';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const updateSharedLocation = createAuthenticatedHandler(
  { params: IdParams, body: LocationFix },
  ({ params, body, caller }, services) =>
    recordFix(services, caller, { ...body, conversationId: params.id }),
);
