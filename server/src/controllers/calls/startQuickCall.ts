import { placeCall } from '../../domain/calls';
import { runInTransaction } from '../../domain/transaction';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';
import { pushToUser } from '../../push/pushAlerts';

export const startQuickCall = createAuthenticatedHandler(
  { params: IdParams, rate: 'calls' },
  async ({ params: { id }, principal }, services) => {
    const { call, newCalleeId } = await runInTransaction(services, (transaction) =>
      placeCall(transaction, id, principal.userId),
    );
    if (newCalleeId)
      services.tasks.run(pushToUser(services, newCalleeId, { kind: 'call', conversationId: id }));
    return call;
  },
);
