import { Button, Row, Text } from '@farhail/mobile/components/base';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

const PERMISSIONS = [
  { name: 'microphone', title: 'Microphone', icon: 'mic' },
  { name: 'camera', title: 'Camera', icon: 'photo-camera' },
  { name: 'geolocation', title: 'Location', icon: 'place' },
] as const;

const PERMISSION_LABELS = { granted: 'Allowed', denied: 'Not allowed', prompt: 'Asks first' };

function PermissionRow({ name, title, icon }: (typeof PERMISSIONS)[number]) {
  const [state, setState] = useState<PermissionState>();
  useEffect(() => {
    const watch = new AbortController();
    void navigator.permissions.query({ name }).then((status) => {
      setState(status.state);
      status.addEventListener('change', () => setState(status.state), { signal: watch.signal });
    });
    return () => watch.abort();
  }, [name]);
  return <Row icon={icon} title={title} detail={state && PERMISSION_LABELS[state]} />;
}

/** Stands in for the app's page in a phone's settings. Only the browser can change what it shows. */
export function SystemSettings({ onLeave }: { onLeave: () => void }) {
  return (
    <View
      role="dialog"
      aria-label="System settings"
      className="absolute inset-0 bg-surfaceBase py-6"
    >
      <Text role="heading" variant="header" className="px-4 pb-3">
        System settings
      </Text>
      {PERMISSIONS.map((permission) => (
        <PermissionRow key={permission.name} {...permission} />
      ))}
      <Text variant="second" tone="foregroundMuted" className="flex-1 p-4">
        A phone would show its switches here. In a browser, use the icon at the left of the address
        bar.
      </Text>
      <Button label="Back to Farhail" onPress={onLeave} className="mx-4" />
    </View>
  );
}
