import type { IconName } from '../components/base';
import { useAppNavigation } from './useAppNavigation';

/** Returns the actions that start or join a conversation. */
export function useNewConversationActions(): {
  label: string;
  icon: IconName;
  navigate: () => void;
}[] {
  const navigateTo = useAppNavigation();
  return [
    { label: 'Create group', icon: 'group-add', navigate: navigateTo.newGroup },
    { label: 'Find groups', icon: 'explore', navigate: navigateTo.findGroups },
    { label: 'Join with a code', icon: 'link', navigate: navigateTo.joinByCode },
    { label: 'Add contact', icon: 'person-add', navigate: navigateTo.addContact },
  ];
}
