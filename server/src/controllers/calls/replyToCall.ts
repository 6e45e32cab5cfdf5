import { CallReply } from '@farhail/protocol';
import { settleCall } from '../../domain/calls';
import { commit } from '../../domain/change';
import { handler, IdParams } from '../../middleware/handler';

export const replyToCall = handler(
  { params: IdParams, body: CallReply },
  ({ params, body, caller }, services) =>
    commit(services, (change) => settleCall(change, params.id, caller.userId, body)),
);
