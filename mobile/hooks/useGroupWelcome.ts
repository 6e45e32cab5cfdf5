import { useAppNavigation } from './useAppNavigation';
import { useMemberCard } from './useMemberCard';
import { useRoster } from './useRoster';

const MAX_INTRODUCED_MEMBERS = 3;

export function useGroupWelcome(conversationId: string) {
  const navigateTo = useAppNavigation();
  const { matchingMembers } = useRoster(conversationId);
  return {
    introducedMembers: matchingMembers.slice(0, MAX_INTRODUCED_MEMBERS),
    matchingMemberCount: matchingMembers.length,
    card: useMemberCard(),
    openMatchingMembers: () => navigateTo.members(conversationId, { likeMe: true }),
    invite: () => navigateTo.invite(conversationId),
  };
}
