import { TEXT_LIMITS } from '@farhail/protocol';
import { Platform } from 'react-native';

/** Returns the phone's model, such as "Google Pixel 8". Never the name that its owner gave it. */
export function getDeviceName(): string {
  if (Platform.OS !== 'android') return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
  const { Manufacturer, Model } = Platform.constants;
  const name = `${Manufacturer} ${Model}`.slice(0, TEXT_LIMITS.deviceName.max);
  return name.charAt(0).toUpperCase() + name.slice(1);
}
