import type { Contact } from '@farhail/protocol';
import { useMemo } from 'react';
import type { TabProps } from '../../navigation/routes';
import { useSelectedItem } from '../useSelectedItem';
import { getContactRelation, useContacts, type ContactRelation } from '../useContacts';
import { useCodeForm } from './useCodeForm';
import { useContactCard } from './useContactCard';

const SECTIONS: { id: ContactRelation; heading: string }[] = [
  { id: 'incoming', heading: 'Requests' },
  { id: 'outgoing', heading: 'Waiting for an answer' },
  { id: 'contact', heading: 'Your contacts' },
];

const groupIntoSections = (contacts: Contact[]) =>
  SECTIONS.flatMap((section) => {
    const rows = contacts.filter((contact) => getContactRelation(contact) === section.id);
    return rows.length ? [section, ...rows] : [];
  });

export function useContactList({ navigation, route }: TabProps<'Contacts'>) {
  const request = useContacts();
  const { selected, open, close } = useSelectedItem(request.data);
  const isAdding = !!route.params?.adding;
  const setAdding = (adding: boolean) => navigation.setParams({ adding });
  return {
    request,
    rows: useMemo(() => groupIntoSections(request.data ?? []), [request.data]),
    card: useContactCard(selected),
    openCard: open,
    closeCard: close,
    isAdding,
    setAdding,
    // The form outlives its sheet, so a code survives a stray tap beside it.
    codeForm: useCodeForm(isAdding, () => setAdding(false)),
  };
}
