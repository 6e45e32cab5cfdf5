import { GroupQuery, type GroupPage, type InterestTag } from '@farhail/protocol';
import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useClientSession } from '../../context/clientSession';

const DEBOUNCE_MS = 180;

type SearchOptions = Pick<GroupQuery, 'tags' | 'language' | 'area'>;

function joinPages({ pages }: InfiniteData<GroupPage & GroupQuery>) {
  const { basis = 'search', q = '', tags = [], language, area } = pages[0] ?? {};
  return { basis, q, tags, language, area, groups: pages.flatMap(({ items }) => items) };
}

/** Groups with the query that returned them, which may be older than the typed text. */
export type GroupSearchResponse = ReturnType<typeof joinPages>;

/** Each query has its own cache entry, so a late response cannot replace a newer one. */
export function useGroupSearch(text: string, options: SearchOptions, interests: InterestTag[]) {
  const { api } = useClientSession();
  const parsedText = GroupQuery.shape.q.safeParse(text);
  const [q] = useDebounce(parsedText.data, DEBOUNCE_MS);

  const request = useInfiniteQuery({
    // The server ranks by the user's interests, so they are a part of the key.
    queryKey: ['groups', { q, ...options, interests }],
    queryFn: async ({ pageParam: cursor, signal }) => ({
      ...(await api.findGroups({ q, ...options, cursor }, signal)),
      ...options,
      q: q ?? '',
    }),
    enabled: q !== undefined,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: joinPages,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return {
    request,
    validationError: parsedText.error?.issues[0]?.message,
    isOutdated: request.isPlaceholderData || q !== parsedText.data,
    loadMore() {
      if (request.hasNextPage && !request.isFetching && !request.isError)
        void request.fetchNextPage();
    },
  };
}
