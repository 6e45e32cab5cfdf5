import { ShareRequest } from '@farhail/protocol';
import { commit } from '../../domain/change';
import { openShare } from '../../domain/shares';
import { handler, IdParams } from '../../middleware/handler';

export const startShare = handler(
  { params: IdParams, body: ShareRequest },
  ({ params, body, caller }, services) =>
    commit(services, (change) => openShare(change, caller, params.id, body.minutes)),
);
