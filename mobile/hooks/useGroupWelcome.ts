import { useGoTo } from './useGoTo';
import { useMemberCard } from './useMemberCard';
import { useRoster } from './useRoster';

const MAX_INTRODUCED_MEMBERS = 3;

export function useGroupWelcome(conversationId: string) {
  const goTo = useGoTo();
  const { likeMinded } = useRoster(conversationId);
  return {
    closest: likeMinded.slice(0, MAX_INTRODUCED_MEMBERS),
    likeMindedCount: likeMinded.length,
    card: useMemberCard(),
    seeLikeMinded: () => goTo.members(conversationId, { likeMe: true }),
    invite: () => goTo.invite(conversationId),
  };
}
