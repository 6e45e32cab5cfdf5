import { placeCall } from '../../domain/calls';
import { commit } from '../../domain/change';
import { handler, IdParams } from '../../middleware/handler';
import { pushToPerson } from '../../push/tones';

export const ring = handler(
  { params: IdParams, rate: 'calls' },
  async ({ params: { id }, caller }, services) => {
    const { call, rungId } = await commit(services, (change) =>
      placeCall(change, id, caller.userId),
    );
    if (rungId)
      services.tasks.run(pushToPerson(services, rungId, { kind: 'call', conversationId: id }));
    return call;
  },
);
