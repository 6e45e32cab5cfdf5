import { memberIdsOf } from '../../domain/audience';
import { announceOwnView, toFacts } from '../../domain/conversationView';
import { admit } from '../../domain/groups';
import { lockConversation, requireMember } from '../../domain/guard';
import { handler, IdParams } from '../../middleware/handler';

export const joinGroup = handler(
  { params: IdParams },
  async ({ params: { id }, caller: { userId } }, services) => {
    const { group, memberIds } = await services.transact(async (tx) => {
      const locked = await lockConversation(tx, id);
      if (!locked.isPublic) await requireMember(tx, id, userId);
      const group = await admit(tx, locked, [userId], { firstSeq: locked.publicFromSeq });
      return { group, memberIds: await memberIdsOf(tx, id) };
    });
    services.notify(memberIds, 'conversation.changed', toFacts(group));
    return announceOwnView(services, id, userId);
  },
);
