import { useQuery } from '@tanstack/react-query';
import { useRadio } from '../context/radio';

/** How many contact requests wait for the user's answer. */
export function useRequestBadge(): number {
  const { api, userId } = useRadio();
  const { data = [] } = useQuery({
    queryKey: ['contacts'],
    queryFn: async () => (await api.contacts()).items,
  });
  return data.filter(({ status, addresseeId }) => status === 'pending' && addresseeId === userId)
    .length;
}
