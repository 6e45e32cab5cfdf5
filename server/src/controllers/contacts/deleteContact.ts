import { commit } from '../../domain/change';
import { answerTie, cutTie, lockTie } from '../../domain/contacts/ties';
import { handler, IdParams } from '../../middleware/handler';

export const deleteContact = handler(
  { params: IdParams },
  ({ params, caller: { userId } }, services) =>
    commit(services, async (change) => {
      const tie = await lockTie(change, params.id, userId);
      const isAskingMe = tie.status === 'pending' && tie.addresseeId === userId;
      await (isAskingMe ? answerTie(change, tie, 'declined') : cutTie(change, tie));
    }),
);
