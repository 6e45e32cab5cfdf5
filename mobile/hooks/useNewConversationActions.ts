import type { IconName } from '../components/base';
import { useGoTo } from './useGoTo';

/** Returns the actions that start or join a conversation. */
export function useNewConversationActions(): {
  label: string;
  icon: IconName;
  navigate: () => void;
}[] {
  const goTo = useGoTo();
  return [
    { label: 'Create group', icon: 'group-add', navigate: goTo.newGroup },
    { label: 'Find groups', icon: 'explore', navigate: goTo.findGroups },
    { label: 'Join with a code', icon: 'link', navigate: goTo.joinByCode },
    { label: 'Add contact', icon: 'person-add', navigate: goTo.addContact },
  ];
}
