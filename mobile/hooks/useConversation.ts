import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';

/** One fact about a conversation. Unlike the whole of it, a fact stays the same as messages come. */
export function useConversationSelector<Fact>(
  conversationId: string | null | undefined,
  pick: (conversation: Conversation) => Fact,
): Fact | undefined {
  return useStore(useClientSession().conversationStore.state, ({ conversations }) => {
    const conversation = conversations.find(({ id }) => id === conversationId);
    return conversation && pick(conversation);
  });
}

/** Undefined once the user is no longer in it. */
export const useConversation = (conversationId: string | null | undefined) =>
  useConversationSelector(conversationId, (conversation) => conversation);

export const useConversationTitle = (conversationId: string | null | undefined) =>
  useConversationSelector(conversationId, getConversationTitle);
