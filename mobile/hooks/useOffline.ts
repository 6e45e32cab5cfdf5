import { useStore } from 'zustand';
import { useRadio } from '../context/radio';

export const useOffline = (): boolean =>
  useStore(useRadio().connection.state, ({ link }) => link === 'offline');
