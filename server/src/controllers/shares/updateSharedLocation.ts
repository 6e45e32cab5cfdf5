import { LocationFix } from '@farhail/protocol';
import { recordFix } from '../../domain/shares';
import { handler, IdParams } from '../../middleware/handler';

export const updateSharedLocation = handler(
  { params: IdParams, body: LocationFix },
  ({ params, body, caller }, services) =>
    recordFix(services, caller, { ...body, conversationId: params.id }),
);
