import type { HoldState } from '@farhail/core';
import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useRadio } from '../context/radio';

const IDLE: HoldState = { phase: 'idle' };

/** The hold as this screen shows it: a screen that is covered stays still. */
export function useHold(): HoldState {
  const isFocused = useIsFocused();
  return useStore(useRadio().hold.state, (state) => (isFocused ? state : IDLE));
}

/** Whether the holding finger is on the Cancel target. */
export const useOnCancel = (): boolean => useStore(useRadio().hold.aim, (aim) => aim.isOnCancel);

export const useMicrophoneDenied = (): boolean =>
  useStore(useRadio().hold.access, ({ permission }) => permission === 'denied');
