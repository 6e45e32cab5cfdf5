import type { Account } from '@farhail/protocol';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';

export const useAccount = (): Account => useStore(useClientSession().profile.state);
