import { viewOne } from '../../domain/conversationView';
import { requireMember } from '../../domain/guard';
import { handler, IdParams } from '../../middleware/handler';

export const showConversation = handler(
  { params: IdParams },
  async ({ params, caller }, services) => {
    await requireMember(services.db, params.id, caller.userId);
    return viewOne(services, params.id, caller.userId);
  },
);
