import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { filterBySharedInterests, buildMemberList } from '../utils/roster';
import { useAccount } from './useAccount';
import { useConversationSelector } from './useConversation';
import { useMembers } from './useMembers';

/** Returns the members, each with the interests shared with the user. Fetches only for a group. */
export function useRoster(conversationId: string) {
  const type = useConversationSelector(conversationId, (conversation) => conversation.type);
  const request = useMembers(conversationId, { enabled: type === 'group' });
  const me = useAccount();
  const blockedIds = useStore(
    useClientSession().conversationStore.state,
    (state) => state.blockedIds,
  );
  const allMembers = useMemo(
    () => buildMemberList(request.data ?? [], me, blockedIds),
    [request.data, me, blockedIds],
  );
  const matchingMembers = useMemo(() => filterBySharedInterests(allMembers), [allMembers]);
  return { request, allMembers, matchingMembers };
}
