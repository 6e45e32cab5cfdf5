import type { Conversation, Page } from '@farhail/protocol';
import { viewAll } from '../../domain/conversationView';
import { handler } from '../../middleware/handler';

export const listConversations = handler(
  {},
  async ({ caller }, services): Promise<Page<Conversation>> => ({
    items: await viewAll(services, caller.userId),
    next: null,
  }),
);
