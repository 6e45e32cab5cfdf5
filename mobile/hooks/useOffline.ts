import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';

export const useOffline = (): boolean =>
  useStore(useClientSession().connection.state, ({ status }) => status === 'offline');
