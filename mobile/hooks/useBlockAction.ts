import type { PublicProfile } from '@farhail/protocol';
import { useStore } from 'zustand';
import type { IconName } from '../components/base';
import { useClientSession } from '../context/clientSession';
import { isolateBidiText } from '../utils/textFormat';
import { useContactChanges } from './useContacts';

export type ActionTarget = Pick<PublicProfile, 'id' | 'displayName'>;

/** A row on a person's card or a message's sheet. */
export interface SheetAction {
  icon: IconName;
  label: string;
  danger?: boolean;
  /** `run` opens another sheet, which replaces this one. */
  opensSheet?: boolean;
  /** A confirmation to show before `run`. */
  confirmation?: {
    title: string;
    message: string;
    /** Adds a switch, which starts off. `run` receives its value. */
    optionLabel?: string;
    confirmLabel: string;
    /** The toast after success. */
    successMessage: string;
  };
  run: (isOptionOn?: boolean) => unknown;
}

/** Block or Unblock, whichever applies to the person. */
export function useBlockAction(): (person: ActionTarget) => SheetAction {
  const blockedIds = useStore(
    useClientSession().conversationStore.state,
    (state) => state.blockedIds,
  );
  const { block, unblock } = useContactChanges();
  return ({ id, displayName }) => {
    if (blockedIds.includes(id))
      return { icon: 'lock-open', label: 'Unblock', run: () => unblock(id) };
    const name = isolateBidiText(displayName);
    return {
      icon: 'block',
      label: 'Block',
      danger: true,
      confirmation: {
        title: `Block ${name}?`,
        message:
          'You won’t hear or see their messages, even in groups, and they can’t be your contact or invite you. They won’t be told.',
        confirmLabel: 'Block',
        successMessage: `${name} is blocked.`,
      },
      run: () => block(id),
    };
  };
}
