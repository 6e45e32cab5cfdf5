import { getConversationView } from '../../domain/conversationView';
import { requireMember } from '../../domain/guard';
import { handler, IdParams } from '../../middleware/handler';

export const showConversation = handler(
  { params: IdParams },
  async ({ params, caller }, services) => {
    await requireMember(services.db, params.id, caller.userId);
    return getConversationView(services, params.id, caller.userId);
  },
);
