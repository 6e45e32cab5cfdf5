import { placeCall } from '../../domain/calls';
import { commit } from '../../domain/change';
import { handler, IdParams } from '../../middleware/handler';
import { pushToUser } from '../../push/pushAlerts';

export const ring = handler(
  { params: IdParams, rate: 'calls' },
  async ({ params: { id }, caller }, services) => {
    const { call, newCalleeId } = await commit(services, (change) =>
      placeCall(change, id, caller.userId),
    );
    if (newCalleeId)
      services.tasks.run(pushToUser(services, newCalleeId, { kind: 'call', conversationId: id }));
    return call;
  },
);
