import { useQuery } from '@tanstack/react-query';
import { useClientSession } from '../../context/clientSession';
import { getJoinStatusForError, type GroupSearchResult } from './useJoining';

/** Starts from the row's data, and takes in what the server says of the group now. */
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
