import type { IconName } from '../components/base';
import { useGoTo } from './useGoTo';

/** Returns the actions that start or join a conversation. */
export function useWaysIn(): { label: string; icon: IconName; go: () => void }[] {
  const goTo = useGoTo();
  return [
    { label: 'Create group', icon: 'group-add', go: goTo.newGroup },
    { label: 'Find groups', icon: 'explore', go: goTo.findGroups },
    { label: 'Join with a code', icon: 'link', go: goTo.joinByCode },
    { label: 'Add contact', icon: 'person-add', go: goTo.addContact },
  ];
}
