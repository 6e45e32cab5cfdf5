import { deepStrictEqual } from 'node:assert';
import type { Conversation } from '@farhail/protocol';
import type { SimulatedClient, Scenario } from './scenario';

const summarizeConversations = (conversations: Conversation[]) =>
  Object.fromEntries(
    conversations.map(({ id, muted, memberCount, lastSeq }) => [
      id,
      { muted, memberCount, lastSeq },
    ]),
  );

/** Once the faults have ended, a phone has the same conversations and blocks as the server. */
export function checkConvergence({ server }: Scenario, { phone }: SimulatedClient) {
  const { conversations, blockedIds } = phone.session.conversationStore.state.getState();
  deepStrictEqual(
    summarizeConversations(conversations),
    summarizeConversations(server.listViews(phone.id)),
  );
  deepStrictEqual(blockedIds, server.getBlockedIds(phone.id));
}
