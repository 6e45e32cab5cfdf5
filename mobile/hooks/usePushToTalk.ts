import type { PushToTalkState } from '@farhail/core';
import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';

const IDLE: PushToTalkState = { phase: 'idle' };

/** Returns `idle` on an unfocused screen, so that it does not re-render. */
export function usePushToTalkState(): PushToTalkState {
  const isFocused = useIsFocused();
  return useStore(useClientSession().pushToTalk.state, (state) => (isFocused ? state : IDLE));
}

/** Whether the pointer is on the Cancel target. */
export const useIsOnCancel = (): boolean =>
  useStore(useClientSession().pushToTalk.cancelTargetState, ({ isOnCancel }) => isOnCancel);

export const useMicrophoneDenied = (): boolean =>
  useStore(useClientSession().pushToTalk.access, ({ permission }) => permission === 'denied');
