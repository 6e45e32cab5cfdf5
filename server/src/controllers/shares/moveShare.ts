import { Fix } from '@farhail/protocol';
import { recordFix } from '../../domain/shares';
import { handler, IdParams } from '../../middleware/handler';

export const moveShare = handler(
  { params: IdParams, body: Fix },
  ({ params, body, caller }, services) =>
    recordFix(services, caller, { ...body, conversationId: params.id }),
);
