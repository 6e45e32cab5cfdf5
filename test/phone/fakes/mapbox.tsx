import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** What the native side was told. */
export const native = { token: null, hasTelemetry: true, cameraStops: [] };

export const StyleURL = { Street: 'street', Dark: 'dark' };

function requireToken() {
  if (!native.token) throw new Error('Using MapView requires providing a valid access token');
}

export async function setAccessToken(token: string) {
  await Promise.resolve();
  native.token = token;
}

/** On Android this makes a map of its own. */
export function setTelemetryEnabled(isEnabled: boolean) {
  requireToken();
  native.hasTelemetry = isEnabled;
}

export function MapView(props) {
  requireToken();
  return <View testID="mapbox" {...props} />;
}

export function Camera({ ref }) {
  useImperativeHandle(ref, () => ({ setCamera: (stop) => native.cameraStops.push(stop) }));
  return null;
}

export const MarkerView = (props) => <View testID="mapbox-marker" {...props} />;
