import { useCallback, useMemo, useState } from 'react';
import type { StackProps } from '../navigation/routes';
import { filterByName } from '../utils/lists';
import type { RosterEntry } from '../utils/roster';
import { useConversation } from './useConversation';
import { useAppNavigation } from './useAppNavigation';
import { useMemberCard } from './useMemberCard';
import { useRoster } from './useRoster';

export type MemberListing = ReturnType<typeof useMemberList>;

export type Exit = 'leave' | 'delete';

export function useMemberList({ navigation, route }: StackProps<'Members'>) {
  const { conversationId } = route.params;
  const navigateTo = useAppNavigation();
  const { request, allMembers, matchingMembers } = useRoster(conversationId);
  const [query, setQuery] = useState('');
  const [likeMe, setLikeMe] = useState(!!route.params.likeMe);
  const [exit, setExit] = useState<Exit | null>(null);
  const { openCard, cardProps } = useMemberCard();
  const candidates = likeMe ? matchingMembers : allMembers;
  return {
    group: useConversation(conversationId),
    request,
    rows: useMemo(
      () => filterByName(candidates, ({ displayName }) => displayName, query),
      [candidates, query],
    ),
    query,
    setQuery,
    likeMe,
    setLikeMe,
    // Search results need the space above the keyboard.
    showsSummary: !query,
    cardProps,
    openCard: useCallback(
      (member: RosterEntry) => openCard(conversationId, member),
      [openCard, conversationId],
    ),
    exit,
    setExit,
    invite: () => navigateTo.invite(conversationId),
    edit: () => navigation.navigate('GroupForm', { conversationId }),
    pickInterests: () => navigation.navigate('Profile'),
  };
}
