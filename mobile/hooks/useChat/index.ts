import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useClientSession } from '../../context/clientSession';
import type { StackRoutes } from '../../navigation/routes';
import { useConversation } from '../useConversation';
import { useAppNavigation } from '../useAppNavigation';
import { useJoinRows } from './useJoinRows';
import { useTimeline } from './useTimeline';
import { useWelcome } from './useWelcome';

export function useChat(params: StackRoutes['Chat']) {
  const { conversationId } = params;
  const { readTracker } = useClientSession();
  const conversation = useConversation(conversationId);
  const isMember = conversation !== undefined;
  const messageTimeline = useTimeline(params, isMember);
  const timeline = useJoinRows(conversationId, messageTimeline);
  const welcome = useWelcome(conversation, messageTimeline);
  useFocusEffect(
    useCallback(
      () => (isMember ? readTracker.viewConversation(conversationId) : undefined),
      [readTracker, conversationId, isMember],
    ),
  );
  return { conversation, timeline, welcome, navigateTo: useAppNavigation() };
}
