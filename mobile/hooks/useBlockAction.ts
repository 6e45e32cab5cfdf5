import type { PublicProfile } from '@farhail/protocol';
import { useStore } from 'zustand';
import type { IconName } from '../components/base';
import { useClientSession } from '../context/clientSession';
import { isolated } from '../utils/words';
import { useContactChanges } from './useContacts';

/** A row on a person's card. */
export interface PersonAction {
  icon: IconName;
  label: string;
  danger?: boolean;
  /** Asked first. `done` is toasted afterwards, since the card is closed by then. */
  question?: { title: string; message: string; confirmLabel: string; done: string };
  run: () => unknown;
}

/** Block or Unblock, whichever applies to the person. */
export function useBlockAction(): (person: PublicProfile) => PersonAction {
  const blockedIds = useStore(
    useClientSession().conversationStore.state,
    (state) => state.blockedIds,
  );
  const { block, unblock } = useContactChanges();
  return ({ id, displayName }) => {
    if (blockedIds.includes(id))
      return { icon: 'lock-open', label: 'Unblock', run: () => unblock(id) };
    const name = isolated(displayName);
    return {
      icon: 'block',
      label: 'Block',
      danger: true,
      question: {
        title: `Block ${name}?`,
        message:
          'You won’t hear or see their messages, even in groups, and they can’t be your contact or invite you. They won’t be told.',
        confirmLabel: 'Block',
        done: `${name} is blocked.`,
      },
      run: () => block(id),
    };
  };
}
