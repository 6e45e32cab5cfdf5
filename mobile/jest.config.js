// These ship only as ES modules or as untranspiled source.
const NEEDS_BABEL = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@gorhom',
  '@backpackapp-io',
  'nanoevents',
  'supercluster',
  'kdbush',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  roots: ['<rootDir>', '<rootDir>/../test/phone'],
  // Vitest takes the files that end in .test.ts.
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/../test/phone/jest.setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${NEEDS_BABEL.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // Generous, because a timeout is only there to end a hang.
  testTimeout: 120_000,
};
