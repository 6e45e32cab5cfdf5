import { isIos, listen, os } from './os';

export const getNetworkStateAsync = async () => os.network;

export function addNetworkStateListener(listener) {
  // A new path monitor opens with the present state.
  if (isIos) os.time.setTimer(1, () => os.events.emit('network', os.network));
  return listen('network', listener);
}
