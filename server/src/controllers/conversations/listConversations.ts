import type { Conversation, Page } from '@farhail/protocol';
import { listConversationViews } from '../../domain/conversationView';
import { createAuthenticatedHandler } from '../../middleware/handler';

export const listConversations = createAuthenticatedHandler(
  {},
  async ({ caller }, services): Promise<Page<Conversation>> => ({
    items: await listConversationViews(services, caller.userId),
    next: null,
  }),
);
