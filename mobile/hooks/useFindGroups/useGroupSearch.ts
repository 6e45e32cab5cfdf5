import { GroupQuery, type GroupPage, type InterestTag } from '@farhail/protocol';
import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useClientSession } from '../../context/clientSession';

const TYPING_PAUSE_MS = 180;

function joinPages({ pages }: InfiniteData<GroupPage & { q: string; tags: InterestTag[] }>) {
  // A group that slips down the ranking between two pages is on both.
  const groups = new Map(pages.flatMap(({ items }) => items).map((group) => [group.id, group]));
  const { basis = 'search', q = '', tags = [] } = pages[0] ?? {};
  return { basis, q, tags, groups: [...groups.values()] };
}

/** Groups, with the search that they answer, which may be older than what is typed. */
export type Answer = ReturnType<typeof joinPages>;

/** Each search has its own cache entry, so an old answer has no way to replace a newer one. */
export function useGroupSearch(text: string, tags: InterestTag[], interests: InterestTag[]) {
  const { api } = useClientSession();
  const typed = GroupQuery.shape.q.safeParse(text);
  const [q] = useDebounce(typed.data, TYPING_PAUSE_MS);

  const request = useInfiniteQuery({
    // The server ranks by the user's interests, so new ones make a new question.
    queryKey: ['groups', { q, tags, interests }],
    queryFn: async ({ pageParam: cursor, signal }) => ({
      ...(await api.findGroups({ q, tags, cursor }, signal)),
      q: q ?? '',
      tags,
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
    refusal: typed.error?.issues[0]?.message,
    isOutdated: request.isPlaceholderData || q !== typed.data,
    loadMore() {
      if (request.hasNextPage && !request.isFetching && !request.isError)
        void request.fetchNextPage();
    },
  };
}
