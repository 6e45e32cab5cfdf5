import { useMemo, useState } from 'react';
import type { StackProps } from '../navigation/routes';
import { named } from '../utils/lists';
import { useChosen } from './useChosen';
import { useConversation } from './useConversation';
import { useGoTo } from './useGoTo';
import { useRoster } from './useRoster';

export type MemberListing = ReturnType<typeof useMemberList>;

export type Exit = 'leave' | 'delete';

export function useMemberList({ navigation, route }: StackProps<'Members'>) {
  const { conversationId } = route.params;
  const goTo = useGoTo();
  const { request, everyone, likeMinded } = useRoster(conversationId);
  const [query, setQuery] = useState('');
  const [likeMe, setLikeMe] = useState(!!route.params.likeMe);
  const [exit, setExit] = useState<Exit | null>(null);
  const pool = likeMe ? likeMinded : everyone;
  return {
    group: useConversation(conversationId),
    request,
    rows: useMemo(() => named(pool, ({ displayName }) => displayName, query), [pool, query]),
    query,
    setQuery,
    likeMe,
    setLikeMe,
    // Someone who came for the people, or is searching them, needs the room.
    showsSummary: !query && !route.params.likeMe,
    card: useChosen(everyone),
    exit,
    setExit,
    invite: () => goTo.invite(conversationId),
    edit: () => navigation.navigate('GroupForm', { conversationId }),
    pickInterests: () => navigation.navigate('Profile'),
  };
}
