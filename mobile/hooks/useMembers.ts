import { useQuery } from '@tanstack/react-query';
import { useClientSession } from '../context/clientSession';
import { LISTS } from '../utils/queries';

/** Everyone in a conversation: the owner, then admins, then by time of joining. */
export function useMembers(conversationId: string) {
  const { api } = useClientSession();
  return useQuery({
    queryKey: LISTS.members(conversationId),
    queryFn: async () => (await api.members(conversationId)).items,
  });
}
