// Libraries that ship a fake use it, as expo-file-system does through jest-expo. Ours are in fakes/.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// These tests tap with no time in between. Those of the tap guard itself call `jest.unmock`.
jest.mock('../../mobile/hooks/useTapGuard', () => ({
  useTapGuard: () => false,
  useRowTapGuard: () => () => false,
}));

// Jest gives every asset the same number, so the fake player could not tell the tones apart.
jest.mock('../../mobile/assets/tones', () => {
  const names = Object.keys(jest.requireActual('../../mobile/assets/tones').TONE_ASSETS);
  return { TONE_ASSETS: Object.fromEntries(names.map((tone) => [tone, { tone }])) };
});

jest.mock('expo-audio', () => require('./fakes/audio'));
jest.mock('expo-crypto', () => require('./fakes/crypto'));
jest.mock('expo-haptics', () => require('./fakes/haptics'));
jest.mock('expo-keep-awake', () => require('./fakes/keepAwake'));
jest.mock('expo-location', () => require('./fakes/location'));
jest.mock('expo-network', () => require('./fakes/network'));
jest.mock('expo-notifications', () => require('./fakes/notifications'));
jest.mock('expo-secure-store', () => require('./fakes/secureStore'));
jest.mock('expo-speech', () => require('./fakes/speech'));
jest.mock('expo-task-manager', () => require('./fakes/taskManager'));

jest.mock('expo-camera', () => require('./fakes/media/camera'));
jest.mock('expo-image-manipulator', () => require('./fakes/media/manipulator'));
jest.mock('expo-image-picker', () => require('./fakes/media/picker'));
jest.mock('expo-video', () => require('./fakes/media/video'));
jest.mock('expo-video-thumbnails', () => require('./fakes/media/thumbnails'));
jest.mock('react-native-compressor', () => require('./fakes/media/compressor'));

// The adapters log expected failures, such as a missing push vendor, at this level.
console.info = () => {};
