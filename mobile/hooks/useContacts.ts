import type { Contact, ContactRequest, Page } from '@farhail/protocol';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useClientSession } from '../context/clientSession';
import { sortByName } from '../utils/lists';
import { QUERY_KEYS, refreshQueries } from '../utils/queries';

export type ContactRelation = 'contact' | 'incoming' | 'outgoing';

export function getContactRelation({ status, requesterId, person }: Contact): ContactRelation {
  if (status === 'accepted') return 'contact';
  return requesterId === person.id ? 'incoming' : 'outgoing';
}

const sortContactsByName = ({ items }: Page<Contact>) =>
  sortByName(items, ({ person }) => person.displayName);

/** Contacts and open requests, from A to Z. */
export function useContacts() {
  const { api } = useClientSession();
  return useQuery({
    queryKey: QUERY_KEYS.contacts,
    queryFn: () => api.listContacts().then(sortContactsByName),
  });
}

/** How many contact requests wait for the user's answer. */
export const useRequestCount = (): number =>
  useContacts().data?.filter((contact) => getContactRelation(contact) === 'incoming').length ?? 0;

export function useBlocks() {
  const { api } = useClientSession();
  return useQuery({
    queryKey: QUERY_KEYS.blocks,
    queryFn: async () =>
      sortByName((await api.listBlocks()).items, ({ displayName }) => displayName),
  });
}

/** Each change resolves after its lists are refetched, so that no control shows its old state again. */
export function useContactChanges() {
  const { api } = useClientSession();
  const queries = useQueryClient();

  async function refreshAfter<Reply>(request: Promise<Reply>, lists = [QUERY_KEYS.contacts]) {
    const reply = await request;
    await Promise.all(lists.map((list) => refreshQueries(queries, list)));
    return reply;
  }

  return {
    requestContact: (contactRequest: ContactRequest) =>
      refreshAfter(api.createContactRequest(contactRequest)),
    accept: ({ id }: Contact) =>
      refreshAfter(api.respondToContactRequest(id, { status: 'accepted' })),
    decline: ({ id }: Contact) =>
      refreshAfter(api.respondToContactRequest(id, { status: 'declined' })),
    deleteContact: ({ id }: Contact) => refreshAfter(api.deleteContact(id)),
    block: (userId: string) =>
      refreshAfter(api.blockUser(userId), [QUERY_KEYS.contacts, QUERY_KEYS.blocks]),
    unblock: (userId: string) => refreshAfter(api.unblockUser(userId), [QUERY_KEYS.blocks]),
  };
}
