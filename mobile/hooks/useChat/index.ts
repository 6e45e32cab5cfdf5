import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useClientSession } from '../../context/clientSession';
import type { StackRoutes } from '../../navigation/routes';
import { useConversation } from '../useConversation';
import { useGoTo } from '../useGoTo';
import { useJoinRows } from './useJoinRows';
import { useTimeline } from './useTimeline';
import { useWelcome } from './useWelcome';

export function useChat(params: StackRoutes['Chat']) {
  const { conversationId } = params;
  const { reading } = useClientSession();
  const conversation = useConversation(conversationId);
  const isMember = conversation !== undefined;
  const messageTimeline = useTimeline(params, isMember);
  const timeline = useJoinRows(conversationId, messageTimeline);
  const welcome = useWelcome(conversation, messageTimeline);
  useFocusEffect(
    useCallback(
      () => (isMember ? reading.view(conversationId) : undefined),
      [reading, conversationId, isMember],
    ),
  );
  return { conversation, timeline, welcome, goTo: useGoTo() };
}
