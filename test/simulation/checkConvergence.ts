import { deepStrictEqual } from 'node:assert';
import type { Conversation } from '@farhail/protocol';
import type { Actor, Stage } from './stage';

const summarizeConversations = (conversations: Conversation[]) =>
  Object.fromEntries(
    conversations.map(({ id, muted, memberCount, lastSeq }) => [
      id,
      { muted, memberCount, lastSeq },
    ]),
  );

/** Once the faults have ended, a phone has the same conversations and blocks as the server. */
export function checkConvergence({ server }: Stage, { phone }: Actor) {
  const { conversations, blockedIds } = phone.session.conversationStore.state.getState();
  deepStrictEqual(
    summarizeConversations(conversations),
    summarizeConversations(server.listViews(phone.id)),
  );
  deepStrictEqual(blockedIds, server.blockedBy(phone.id));
}
