import type { Lifecycle } from '@farhail/core';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

const formatNetworkState = ({ type, isInternetReachable }: NetworkState) =>
  `${type} ${isInternetReachable}`;

export const lifecycle: Lifecycle = {
  // iOS says `inactive` under Control Centre or a permission prompt, where listening goes on.
  isVisible: () => AppState.currentState !== 'background',

  onVisibleChange(handler) {
    let visible = lifecycle.isVisible();
    const subscription = AppState.addEventListener('change', (state) => {
      if (visible === (state !== 'background')) return;
      visible = !visible;
      handler(visible);
    });
    return () => subscription.remove();
  },

  onNetworkChange(handler) {
    let lastState: string | undefined;
    // iOS opens with an event for the present state, but Android's first one may be a change.
    void getNetworkStateAsync().then((state) => (lastState ??= formatNetworkState(state)));
    const subscription = addNetworkStateListener((state) => {
      const previousState = lastState;
      lastState = formatNetworkState(state);
      if (previousState && previousState !== lastState) handler();
    });
    return () => subscription.remove();
  },
};
