import { ContactAnswer, ApiError } from '@farhail/protocol';
import { commit } from '../../domain/change';
import { answerTie, lockTie } from '../../domain/contacts/ties';
import { handler, IdParams } from '../../middleware/handler';

export const respondToContactRequest = handler(
  { params: IdParams, body: ContactAnswer },
  ({ params, body: { status }, caller: { userId } }, services) =>
    commit(services, async (change) => {
      const tie = await lockTie(change, params.id, userId);
      if (tie.addresseeId !== userId)
        throw new ApiError('forbidden', 'Only the person you asked can answer.');
      if (tie.status === 'pending') await answerTie(change, tie, status);
      else if (tie.status !== status) throw new ApiError('conflict', 'You are already contacts.');
    }),
);
