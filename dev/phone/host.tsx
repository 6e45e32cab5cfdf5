import { createNativeServices } from '@farhail/mobile/services';
import { startClientWithSplash } from '@farhail/mobile/services/splash';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { TestLoginBar } from '../demo/TestLogins';
import type { OpenHost } from '../host';

export const openHost: OpenHost = async (serverUrl) => {
  const services = createNativeServices(serverUrl);
  void startClientWithSplash(services.client);
  return {
    services,
    DevWrapper: ({ children }) => (
      <View className="flex-1">
        {children}
        <TestLoginBar
          client={services.client}
          serverUrl={serverUrl}
          bottomInset={initialWindowMetrics?.insets.bottom}
        />
      </View>
    ),
  };
};
