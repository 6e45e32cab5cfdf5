import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRadio } from '../../context/radio';
import { useConversation } from '../useConversation';
import { useGoTo } from '../useGoTo';
import { useTimeline } from './useTimeline';
import { useWelcome } from './useWelcome';

export function useChat(conversationId: string) {
  const { reading } = useRadio();
  const conversation = useConversation(conversationId);
  const timeline = useTimeline(conversationId, !!conversation);
  const welcome = useWelcome(conversation, timeline);
  useFocusEffect(useCallback(() => reading.view(conversationId), [reading, conversationId]));
  return { conversation, timeline, welcome, goTo: useGoTo() };
}
