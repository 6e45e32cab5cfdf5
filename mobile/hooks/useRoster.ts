import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';
import { likeMindedIn, rosterOf } from '../utils/roster';
import { useAccount } from './useAccount';
import { useMembers } from './useMembers';

/** A group's members, each with what they have in common with the user. */
export function useRoster(conversationId: string) {
  const request = useMembers(conversationId);
  const me = useAccount();
  const blockedIds = useStore(
    useClientSession().conversationStore.state,
    (state) => state.blockedIds,
  );
  const everyone = useMemo(
    () => rosterOf(request.data ?? [], me, blockedIds),
    [request.data, me, blockedIds],
  );
  const likeMinded = useMemo(() => likeMindedIn(everyone), [everyone]);
  return { request, everyone, likeMinded };
}
