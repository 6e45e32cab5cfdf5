import type { ClientSession } from '@farhail/core';
import { SECOND } from '@farhail/protocol';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

/** The keys of the lists that the server announces changes to. */
export const LISTS = {
  contacts: ['contacts'],
  blocks: ['blocks'],
  members: (conversationId: string) => ['members', conversationId],
};

// The radio's socket knows best whether the server is there, so its `welcome` is the only retry.
export const createQueries = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        staleTime: 30 * SECOND,
      },
    },
  });

/**
 * Fetches again after a change on the server. Invalidating alone would settle for a first fetch
 * that is still on its way, whose answer may be from before the change.
 */
export async function refresh(queries: QueryClient, queryKey?: QueryKey) {
  await queries.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
  await queries.invalidateQueries({ queryKey });
}

/** Keeps what was fetched current, whether or not it is on screen, until the result is called. */
export function followServer(queries: QueryClient, connection: ClientSession['connection']) {
  const stops = [
    connection.on('welcome', () => void refresh(queries)),
    connection.on('resync', () => void refresh(queries)),
    connection.on('contacts.changed', () => void refresh(queries, LISTS.contacts)),
    connection.on('user.deleted', () => void refresh(queries, LISTS.blocks)),
    connection.on('blocks.changed', () => void refresh(queries, LISTS.blocks)),
    connection.on('conversation.changed', ({ id }) => void refresh(queries, LISTS.members(id))),
  ];
  return () => stops.forEach((stop) => stop());
}
