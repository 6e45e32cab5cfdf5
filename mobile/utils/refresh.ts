import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/**
 * Fetches again after a change on the server. Invalidating alone would settle for a first fetch
 * that is still on its way, whose answer may be from before the change.
 */
export async function refresh(queries: QueryClient, filters?: Pick<QueryFilters, 'queryKey'>) {
  await queries.cancelQueries({ ...filters, predicate: ({ state }) => state.data === undefined });
  await queries.invalidateQueries(filters);
}
