import { getConversationView } from '../../domain/conversationView';
import { requireMember } from '../../domain/memberAccess';
import { createAuthenticatedHandler, IdParams } from '../../middleware/handler';

export const showConversation = createAuthenticatedHandler(
  { params: IdParams },
  async ({ params, principal }, services) => {
    await requireMember(services.db, params.id, principal.userId);
    return getConversationView(services, params.id, principal.userId);
  },
);
