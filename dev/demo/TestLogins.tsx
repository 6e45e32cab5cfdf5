import type { Client } from '@farhail/core';
import { Button, Text } from '@farhail/mobile/components/base';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { getFirstName, TEST_LOGINS } from './people';
import { signInAs } from './signIn';

interface Props {
  client: Client;
  serverUrl: string;
}

export function TestLogins({ client, serverUrl }: Props) {
  return (
    <View className="flex-row gap-2">
      {TEST_LOGINS.map((login) => (
        <Button
          key={login}
          kind="second"
          size="row"
          label={getFirstName(login)}
          aria-label={`Test login ${getFirstName(login)}`}
          onPress={() => signInAs(login, client, serverUrl)}
        />
      ))}
    </View>
  );
}

/** For a screen with no room beside the app. It lies below the app, and only while signed out. */
export function TestLoginBar({ bottomInset = 0, ...props }: Props & { bottomInset?: number }) {
  const isSignedOut = useStore(props.client.state, ({ phase }) => phase === 'signedOut');
  if (!isSignedOut) return null;
  return (
    <View
      role="complementary"
      aria-label="Development tools"
      className="flex-row items-center justify-between border-t border-divider bg-surfaceRaised px-3 pt-1"
      style={{ paddingBottom: bottomInset + 4 }}
    >
      <Text variant="tag" tone="foregroundMuted" tight>
        Test logins
      </Text>
      <TestLogins {...props} />
    </View>
  );
}
