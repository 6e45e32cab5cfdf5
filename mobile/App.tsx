import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BareScreen, ToastHost } from './components/base';
import { PendingJoinLinkContext } from './context/joinLink';
import { ServicesContext } from './context/services';
import { usePendingJoinLink } from './hooks/useJoinLink';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { SessionGate } from './navigation/SessionGate';
import type { Services } from './services/types';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...MaterialIcons.font };

export function App({ services }: { services: Services }) {
  const [hasFonts, fontFailure] = useFonts(FONTS);
  const pendingJoinLink = usePendingJoinLink(services.system);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StatusBar style="auto" />
            <ErrorBoundary logger={services.client.logger}>
              {hasFonts || fontFailure ? (
                <PendingJoinLinkContext value={pendingJoinLink}>
                  <SessionGate />
                </PendingJoinLinkContext>
              ) : (
                <BareScreen />
              )}
            </ErrorBoundary>
            <ToastHost />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
