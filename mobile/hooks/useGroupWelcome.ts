import { useChosen } from './useChosen';
import { useGoTo } from './useGoTo';
import { useRoster } from './useRoster';

const INTRODUCED = 3;

export function useGroupWelcome(conversationId: string) {
  const goTo = useGoTo();
  const { likeMinded } = useRoster(conversationId);
  return {
    closest: likeMinded.slice(0, INTRODUCED),
    likeMindedCount: likeMinded.length,
    card: useChosen(likeMinded),
    seeLikeMinded: () => goTo.members(conversationId, { likeMe: true }),
    invite: () => goTo.invite(conversationId),
  };
}
