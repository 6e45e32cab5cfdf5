import { useQuery } from '@tanstack/react-query';
import appConfig from '../app.json';
import { useClientSession } from '../context/clientSession';
import { useServices } from '../context/services';
import { showToast } from '../utils/toasts';

export function useAbout() {
  const { api } = useClientSession();
  const { system } = useServices();
  return {
    version: appConfig.expo.version,
    serverInfo: useQuery({ queryKey: ['serverInfo'], queryFn: api.getServerInfo }),
    async copyAddress(address: string) {
      await system.copyText(address);
      showToast('Address copied');
    },
  };
}
