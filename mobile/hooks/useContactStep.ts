import type { PublicProfile } from '@farhail/protocol';
import type { ButtonProps } from '../components/base';
import { joinAccessibilityLabel } from '../utils/textFormat';
import { getContactRelation, useContactChanges, useContacts } from './useContacts';
import { useAppNavigation } from './useAppNavigation';

interface ContactStep extends ButtonProps {
  /** Text above the button, for when its label is not enough. */
  note?: string;
}

/** Returns the button props of the next contact action for `person`, or null if there is none. */
export function useContactStep(
  person: PublicProfile,
  canRequestContact: boolean,
): ContactStep | null {
  const contacts = useContacts();
  const { requestContact, accept } = useContactChanges();
  const navigateTo = useAppNavigation();
  const contact = contacts.data?.find((known) => known.person.id === person.id);
  const addAccessibilityLabel = (step: ContactStep) => ({
    ...step,
    'aria-label': joinAccessibilityLabel(step.label, person.displayName),
  });

  if (!contact) {
    if (!canRequestContact || contacts.isPending) return null;
    return addAccessibilityLabel({
      label: 'Add contact',
      icon: 'person-add',
      onPress: () => requestContact({ userId: person.id }),
    });
  }
  switch (getContactRelation(contact)) {
    case 'outgoing':
      return addAccessibilityLabel({ label: 'Requested', icon: 'schedule', disabled: true });
    case 'incoming':
      return addAccessibilityLabel({
        label: 'Accept',
        icon: 'check',
        note: 'Wants to be your contact',
        onPress: () => accept(contact),
      });
    case 'contact':
      return addAccessibilityLabel({
        label: 'Talk',
        icon: 'mic',
        onPress: () => contact.conversationId && navigateTo.talk(contact.conversationId),
      });
  }
}
