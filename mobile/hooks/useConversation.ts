import { getConversationTitle } from '@farhail/core';
import type { Conversation } from '@farhail/protocol';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';

/** Returns the result of `selector`, and re-renders only when that result changes. */
export function useConversationSelector<Value>(
  conversationId: string | null | undefined,
  selector: (conversation: Conversation) => Value,
): Value | undefined {
  return useStore(useClientSession().conversationStore.state, ({ conversations }) => {
    const conversation = conversations.find(({ id }) => id === conversationId);
    return conversation && selector(conversation);
  });
}

/** Undefined once the user is no longer in it. */
export const useConversation = (conversationId: string | null | undefined) =>
  useConversationSelector(conversationId, (conversation) => conversation);

export const useConversationTitle = (conversationId: string | null | undefined) =>
  useConversationSelector(conversationId, getConversationTitle);
