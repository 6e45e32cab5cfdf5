import { useAppNavigation } from './useAppNavigation';
import { useMemberCard } from './useMemberCard';
import { useRoster } from './useRoster';

const MAX_INTRODUCED_MEMBERS = 3;

export function useGroupWelcome(conversationId: string) {
  const navigateTo = useAppNavigation();
  const { likeMinded } = useRoster(conversationId);
  return {
    closest: likeMinded.slice(0, MAX_INTRODUCED_MEMBERS),
    likeMindedCount: likeMinded.length,
    card: useMemberCard(),
    seeLikeMinded: () => navigateTo.members(conversationId, { likeMe: true }),
    invite: () => navigateTo.invite(conversationId),
  };
}
