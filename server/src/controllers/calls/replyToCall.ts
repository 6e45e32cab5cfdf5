import { CallReply } from '@farhail/protocol';
import { applyCallReply } from '../../domain/calls';
import { commit } from '../../domain/change';
import { handler, IdParams } from '../../middleware/handler';

export const replyToCall = handler(
  { params: IdParams, body: CallReply },
  ({ params, body, caller }, services) =>
    commit(services, (change) => applyCallReply(change, params.id, caller.userId, body)),
);
