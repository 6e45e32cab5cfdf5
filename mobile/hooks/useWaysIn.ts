import type { IconName } from '../components/base';
import { useGoTo } from './useGoTo';

/** The three ways into a new conversation. */
export function useWaysIn(): { label: string; icon: IconName; go: () => void }[] {
  const goTo = useGoTo();
  return [
    { label: 'Create group', icon: 'group-add', go: goTo.newGroup },
    { label: 'Find groups', icon: 'explore', go: goTo.findGroups },
    { label: 'Add contact', icon: 'person-add', go: goTo.addContact },
  ];
}
