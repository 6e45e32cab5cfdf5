import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { filterBySharedInterests, buildMemberList } from '../utils/roster';
import { useAccount } from './useAccount';
import { useConversationSelector } from './useConversation';
import { useMembers } from './useMembers';

/** A group's members, each with what they have in common with the user. Empty for a direct chat. */
export function useRoster(conversationId: string) {
  const type = useConversationSelector(conversationId, (conversation) => conversation.type);
  const request = useMembers(conversationId, { enabled: type === 'group' });
  const me = useAccount();
  const blockedIds = useStore(
    useClientSession().conversationStore.state,
    (state) => state.blockedIds,
  );
  const everyone = useMemo(
    () => buildMemberList(request.data ?? [], me, blockedIds),
    [request.data, me, blockedIds],
  );
  const likeMinded = useMemo(() => filterBySharedInterests(everyone), [everyone]);
  return { request, everyone, likeMinded };
}
