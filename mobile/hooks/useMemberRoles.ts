import type { Conversation, Role } from '@farhail/protocol';
import { useMembers } from './useMembers';

/** Returns a lookup of roles, which gives undefined for anyone who is not a member of the group. */
export function useMemberRoles({ id, type, ownerId }: Conversation) {
  const { data: members } = useMembers(id, { enabled: type === 'group' });
  return function getRole(userId: string | null): Role | undefined {
    // The owner is known even while the member list is unavailable.
    if (userId && userId === ownerId) return 'owner';
    return members?.find((member) => member.userId === userId)?.role;
  };
}
