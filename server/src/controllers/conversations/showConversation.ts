import { getConversationView } from '../../domain/conversationView';
import { requireMember } from '../../domain/guard';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const showConversation = createAuthenticatedHandler(
  { params: IdParams },
  async ({ params, caller }, services) => {
    await requireMember(services.db, params.id, caller.userId);
    return getConversationView(services, params.id, caller.userId);
  },
);
