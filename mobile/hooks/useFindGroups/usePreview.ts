import { useQuery } from '@tanstack/react-query';
import { useClientSession } from '../../context/clientSession';
import { standingAfter, type FoundGroup } from './useJoining';

/** Starts from the row's data, and takes in what the server says of the group now. */
export function usePreview(listed: FoundGroup) {
  const { api } = useClientSession();
  const { data, error, isPending } = useQuery({
    queryKey: ['preview', listed.id],
    queryFn: () => api.previewGroup(listed.id),
    gcTime: 0,
  });
  // A join, refused or not, is newer than the preview, which was fetched when the sheet opened.
  const hasTried = listed.standing === 'member' || !!listed.failure;
  const standing = hasTried
    ? listed.standing
    : (standingAfter(error) ?? data?.standing ?? listed.standing);
  return {
    group: { ...listed, ...data, standing },
    likeMindedCount: data?.likeMindedCount,
    isPending,
  };
}
