import { renderAsync, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { AppRegistry } from 'react-native';
// Compiling the screens is slow the first time, so it happens here and not within a test's time.
import '../../mobile/App';
import { createNativeServices } from '../../mobile/services';

// Only Metro can compile the style sheet.
jest.mock('../../mobile/global.css', () => ({}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

globalThis.HermesInternal = { enablePromiseRejectionTracker() {} };

function launch(serverUrl) {
  process.env.EXPO_PUBLIC_SERVER_URL = serverUrl;
  jest.requireActual('../../mobile/index');
}

test('the release does not start with a plain HTTP server', () => {
  expect(() => launch('http://127.0.0.1')).toThrow('must be the HTTPS address');
});

test('a new install goes from the splash to Sign-in, on the real adapters', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  launch('https://127.0.0.1');
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();

  const Root = register.mock.calls.find(([name]) => name === 'main')[1]();
  await renderAsync(<Root />);
  expect(
    await screen.findByRole('button', { name: 'Send code' }, { timeout: 60_000 }),
  ).toBeOnTheScreen();
  expect(hide).toHaveBeenCalledTimes(1);
});

test('acceptance check 12: the settings link opens the system settings', () => {
  createNativeServices('https://127.0.0.1').system.openSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
