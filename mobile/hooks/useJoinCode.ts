import { useQuery } from '@tanstack/react-query';
import { useClientSession } from '../context/clientSession';
import { useServices } from '../context/services';
import { formatInvitation } from '../utils/joinCodeLabels';
import { useConversationTitle } from './useConversation';

/** Fetches the code on each mount, because no event reports that it has ended. */
export function useJoinCodeQuery(groupId: string) {
  const { api } = useClientSession();
  return useQuery({
    queryKey: ['joinCode', groupId],
    queryFn: () => api.getJoinCode(groupId),
    gcTime: 0,
  });
}

export function useJoinCodeActions(groupId: string) {
  const { api } = useClientSession();
  const { system } = useServices();
  const groupName = useConversationTitle(groupId) ?? '';
  return {
    /** Opens the share sheet with the active code, or with a new one if there is none. */
    shareCode: async () => {
      const activeCode = await api.createJoinCode(groupId);
      await system.shareText(formatInvitation(groupName, activeCode));
    },
    endCode: () => api.deleteJoinCode(groupId),
  };
}
