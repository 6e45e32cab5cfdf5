import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRadio } from '../context/radio';
import { refresh } from '../utils/refresh';

export const membersKey = (conversationId: string) => ['members', conversationId];

/** Everyone in a conversation: the owner, then admins, then by time of joining. */
export function useMembers(conversationId: string) {
  const { api } = useRadio();
  return useQuery({
    queryKey: membersKey(conversationId),
    queryFn: async () => (await api.members(conversationId)).items,
  });
}

/** Mounted once, so that a list that is cached but not on screen also learns of a change. */
export function useMembersRefresh() {
  const { connection } = useRadio();
  const queries = useQueryClient();
  useEffect(
    () =>
      connection.on(
        'conversation.changed',
        ({ id }) => void refresh(queries, { queryKey: membersKey(id) }),
      ),
    [connection, queries],
  );
}
