import type { ClientSession } from '@farhail/core';
import { SECOND, SIGNED_URL_TTL_MS, type Member } from '@farhail/protocol';
import { QueryCache, QueryClient, queryOptions, type QueryKey } from '@tanstack/react-query';
import { applyMemberListPatch, applyProfileChange, type MemberListUpdate } from './memberList';

const MEMBERS_KEY_PREFIX = ['members'];

/** The keys of the queries that server events patch or invalidate. */
export const QUERY_KEYS = {
  contacts: ['contacts'],
  blocks: ['blocks'],
  members: (conversationId: string) => [...MEMBERS_KEY_PREFIX, conversationId],
};

// The socket detects when the server is reachable, so its `welcome` event is the only retry.
export const createQueryClient = (onError?: (error: Error) => void) =>
  new QueryClient({
    queryCache: new QueryCache({ onError }),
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
 * Fetches again after a change on the server. Invalidating alone would reuse an initial fetch
 * that is in flight, whose response may predate the change.
 */
export async function refreshQueries(queryClient: QueryClient, queryKey?: QueryKey) {
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
}

/** The query for a member list, which server events keep current once it has loaded. */
export const createMembersQuery = ({ api, connection }: ClientSession, conversationId: string) =>
  queryOptions({
    queryKey: QUERY_KEYS.members(conversationId),
    // Only the avatars' signed URLs go stale.
    staleTime: SIGNED_URL_TTL_MS / 2,
    async queryFn() {
      // The reply may predate the events that arrive during the request.
      const updates: MemberListUpdate[] = [];
      const subscriptions = [
        connection.on('user.changed', (profile) =>
          updates.push((members) => applyProfileChange(members, profile)),
        ),
        connection.on('members.changed', ({ conversationId: changedId, patch }) => {
          if (patch && changedId === conversationId)
            updates.push((members) => applyMemberListPatch(members, patch));
        }),
      ];
      try {
        const { items } = await api.listMembers(conversationId);
        return updates.reduce((members, applyUpdate) => applyUpdate(members), items);
      } finally {
        subscriptions.forEach((unsubscribe) => unsubscribe());
      }
    },
  });

/** Updates the cached member lists under `queryKey`, without marking a stale one as fresh. */
function updateMemberLists(
  queryClient: QueryClient,
  queryKey: QueryKey,
  applyUpdate: MemberListUpdate,
) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    if (query.state.isInvalidated) continue;
    queryClient.setQueryData<Member[]>(
      query.queryKey,
      (members) => members && applyUpdate(members),
      {
        updatedAt: query.state.dataUpdatedAt,
      },
    );
  }
}

/** Patches or invalidates cached queries on server events. Returns a function that unsubscribes. */
export function subscribeToInvalidations(
  queryClient: QueryClient,
  connection: ClientSession['connection'],
) {
  const subscriptions = [
    connection.on('welcome', () => void refreshQueries(queryClient)),
    connection.on('resync', () => void refreshQueries(queryClient)),
    connection.on('contacts.changed', () => void refreshQueries(queryClient, QUERY_KEYS.contacts)),
    connection.on('blocks.changed', () => void refreshQueries(queryClient, QUERY_KEYS.blocks)),
    connection.on('members.changed', ({ conversationId, patch }) => {
      const queryKey = QUERY_KEYS.members(conversationId);
      if (patch)
        updateMemberLists(queryClient, queryKey, (members) => applyMemberListPatch(members, patch));
      else void refreshQueries(queryClient, queryKey);
    }),
    connection.on('user.changed', (profile) =>
      updateMemberLists(queryClient, MEMBERS_KEY_PREFIX, (members) =>
        applyProfileChange(members, profile),
      ),
    ),
    connection.on('user.deleted', () => {
      void refreshQueries(queryClient, QUERY_KEYS.blocks);
      void refreshQueries(queryClient, MEMBERS_KEY_PREFIX);
    }),
    // A former member gets no patches, so the list must be fetched again after rejoining.
    connection.on('conversation.gone', ({ conversationId }) => {
      void queryClient.invalidateQueries({
        queryKey: QUERY_KEYS.members(conversationId),
        refetchType: 'none',
      });
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
