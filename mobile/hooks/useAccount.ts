import type { Account } from '@farhail/protocol';
import { useStore } from 'zustand';
import { useRadio } from '../context/radio';

export const useAccount = (): Account => useStore(useRadio().profile.state);
