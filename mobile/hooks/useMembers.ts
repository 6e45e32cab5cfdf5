import { useQuery } from '@tanstack/react-query';
import { useClientSession } from '../context/clientSession';
import { createMembersQuery } from '../utils/queries';

/** Everyone in a conversation: the owner, then admins, then by time of joining. */
export function useMembers(conversationId: string, { enabled = true } = {}) {
  return useQuery({ ...createMembersQuery(useClientSession(), conversationId), enabled });
}
