import type { PushToTalkState } from '@farhail/core';
import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useClientSession } from '../context/clientSession';

const IDLE: PushToTalkState = { phase: 'idle' };

/** The hold as this screen shows it: a screen that is covered stays still. */
export function useHold(): PushToTalkState {
  const isFocused = useIsFocused();
  return useStore(useClientSession().pushToTalk.state, (state) => (isFocused ? state : IDLE));
}

/** Whether the holding finger is on the Cancel target. */
export const useOnCancel = (): boolean =>
  useStore(useClientSession().pushToTalk.cancelTargetState, ({ isOnCancel }) => isOnCancel);

export const useMicrophoneDenied = (): boolean =>
  useStore(useClientSession().pushToTalk.access, ({ permission }) => permission === 'denied');
