import { useNavigation } from '@react-navigation/native';
import type { StackNavigation } from '../navigation/routes';
import { useChosen } from './useChosen';
import { useRoster } from './useRoster';

const INTRODUCED = 3;

export function useGroupWelcome(conversationId: string) {
  const navigation = useNavigation<StackNavigation>();
  const { likeMinded } = useRoster(conversationId);
  return {
    closest: likeMinded.slice(0, INTRODUCED),
    likeMindedCount: likeMinded.length,
    card: useChosen(likeMinded),
    seeLikeMinded: () => navigation.navigate('Members', { conversationId, likeMe: true }),
    invite: () => navigation.navigate('InvitePicker', { conversationId }),
  };
}
