import type { Contact, ContactRequest, Page } from '@farhail/protocol';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRadio } from '../context/radio';
import { alphabetical } from '../utils/lists';
import { refresh } from '../utils/refresh';

const CONTACTS = { queryKey: ['contacts'] };
const BLOCKS = { queryKey: ['blocks'] };

export type Bond = 'contact' | 'incoming' | 'outgoing';

export function bondOf({ status, requesterId, person }: Contact): Bond {
  if (status === 'accepted') return 'contact';
  return requesterId === person.id ? 'incoming' : 'outgoing';
}

const byName = ({ items }: Page<Contact>) =>
  alphabetical(items, ({ person }) => person.displayName);

/** Contacts and open requests, from A to Z. */
export function useContacts() {
  const { api } = useRadio();
  return useQuery({ ...CONTACTS, queryFn: () => api.contacts().then(byName) });
}

export function useBlocks() {
  const { api } = useRadio();
  return useQuery({
    ...BLOCKS,
    queryFn: async () => alphabetical((await api.blocks()).items, ({ displayName }) => displayName),
  });
}

/** Mounted once, so that both lists follow the server whether or not they are on screen. */
export function useContactsRefresh() {
  const { connection } = useRadio();
  const queries = useQueryClient();
  useEffect(() => {
    const stops = [
      connection.on('contacts.changed', () => void refresh(queries, CONTACTS)),
      connection.on('blocks.changed', () => void refresh(queries, BLOCKS)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [connection, queries]);
}

/** Each change settles once the lists show it, so that a control never flicks back to its old state. */
export function useContactChanges() {
  const { api } = useRadio();
  const queries = useQueryClient();

  async function shown<Reply>(request: Promise<Reply>, lists = [CONTACTS]) {
    const reply = await request;
    await Promise.all(lists.map((list) => refresh(queries, list)));
    return reply;
  }

  return {
    ask: (whom: ContactRequest) => shown(api.askContact(whom)),
    accept: ({ id }: Contact) => shown(api.answerContact(id, { status: 'accepted' })),
    decline: ({ id }: Contact) => shown(api.answerContact(id, { status: 'declined' })),
    drop: ({ id }: Contact) => shown(api.dropContact(id)),
    block: (userId: string) => shown(api.block(userId), [CONTACTS, BLOCKS]),
    unblock: (userId: string) => shown(api.unblock(userId), [BLOCKS]),
  };
}
