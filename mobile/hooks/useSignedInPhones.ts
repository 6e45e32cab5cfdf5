import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useClientSession } from '../context/clientSession';
import { showToast } from '../utils/toasts';
import { useServerNow } from './useServerNow';

export function useSignedInPhones() {
  const { api } = useClientSession();
  const [isConfirming, setConfirming] = useState(false);
  const request = useQuery({
    queryKey: ['sessions'],
    queryFn: async () => (await api.listSessions()).items,
    staleTime: 0,
  });

  async function signOutOthers() {
    await api.deleteOtherSessions();
    await request.refetch();
    showToast('Your other phones are signed out.');
  }

  return {
    request,
    phones: request.data ?? [],
    now: useServerNow(),
    isConfirming,
    setConfirming,
    signOutOthers,
  };
}
