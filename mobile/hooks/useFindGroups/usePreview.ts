import { useQuery } from '@tanstack/react-query';
import { useClientSession } from '../../context/clientSession';
import { getJoinStatusForError, type GroupSearchResult } from './useJoining';

/** Returns `listing`, merged with the group's current preview once that has loaded. */
export function usePreview(listing: GroupSearchResult) {
  const { api } = useClientSession();
  const { data, error, isPending } = useQuery({
    queryKey: ['preview', listing.id],
    queryFn: () => api.previewGroup(listing.id),
    gcTime: 0,
  });
  // A join, refused or not, is newer than the preview, which was fetched when the sheet opened.
  const hasTried = listing.standing === 'member' || !!listing.failure;
  const standing = hasTried
    ? listing.standing
    : (getJoinStatusForError(error) ?? data?.standing ?? listing.standing);
  return {
    group: { ...listing, ...data, standing },
    likeMindedCount: data?.likeMindedCount,
    isPending,
  };
}
