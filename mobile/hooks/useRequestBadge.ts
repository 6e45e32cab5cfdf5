import { bondOf, useContacts, useContactsRefresh } from './useContacts';

/** How many contact requests wait for the user's answer. */
export function useRequestBadge(): number {
  useContactsRefresh();
  const { data = [] } = useContacts();
  return data.filter((contact) => bondOf(contact) === 'incoming').length;
}
