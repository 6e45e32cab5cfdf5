import type { PublicProfile } from '@farhail/protocol';
import type { ButtonProps } from '../components/base';
import { spoken } from '../utils/words';
import { getContactRelation, useContactChanges, useContacts } from './useContacts';
import { useAppNavigation } from './useAppNavigation';

interface ContactStep extends ButtonProps {
  /** What the pill answers, where its label does not say. */
  note?: string;
}

/** The one next step towards talking with a person, as a pill. Null if there is none. */
export function useContactStep(person: PublicProfile, mayAsk: boolean): ContactStep | null {
  const contacts = useContacts();
  const { ask, accept } = useContactChanges();
  const navigateTo = useAppNavigation();
  const contact = contacts.data?.find((known) => known.person.id === person.id);
  const step = (pill: ContactStep) => ({
    ...pill,
    'aria-label': spoken(pill.label, person.displayName),
  });

  if (!contact) {
    if (!mayAsk || contacts.isPending) return null;
    return step({
      label: 'Add contact',
      icon: 'person-add',
      onPress: () => ask({ userId: person.id }),
    });
  }
  switch (getContactRelation(contact)) {
    case 'outgoing':
      return step({ label: 'Requested', icon: 'schedule', disabled: true });
    case 'incoming':
      return step({
        label: 'Accept',
        icon: 'check',
        note: 'Wants to be your contact',
        onPress: () => accept(contact),
      });
    case 'contact':
      return step({
        label: 'Talk',
        icon: 'mic',
        onPress: () => contact.conversationId && navigateTo.talk(contact.conversationId),
      });
  }
}
