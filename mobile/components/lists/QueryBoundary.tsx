import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { InlineError, ErrorState, SkeletonRows } from '../base';

interface Props {
  /** A plural that opens a sentence, such as "Members". */
  what: string;
  request: Pick<UseQueryResult, 'data' | 'error' | 'isRefetchError'> & { refetch: () => unknown };
  children: ReactNode;
}

/** Shows a skeleton or an error until `request` has data, and keeps `children` if a refetch fails. */
export function QueryBoundary({ what, request, children }: Props) {
  const { data, error, isRefetchError, refetch } = request;
  if (!data) {
    if (!error) return <SkeletonRows />;
    return <ErrorState title={`${what} didn’t load`} error={error} onRetry={refetch} />;
  }
  return (
    <>
      {isRefetchError && (
        <InlineError message={`${what} may be out of date.`} onRetry={refetch} className="px-4" />
      )}
      {children}
    </>
  );
}
