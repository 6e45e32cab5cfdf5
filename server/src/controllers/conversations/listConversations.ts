import type { Conversation, Page } from '@farhail/protocol';
import { listConversationViews } from '../../domain/conversationView';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const listConversations = createAuthenticatedHandler(
  {},
  async ({ principal }, services): Promise<Page<Conversation>> => ({
    items: await listConversationViews(services, principal.userId),
    next: null,
  }),
);
