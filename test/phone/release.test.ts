import { beforeAll, describe, expect, test } from 'vitest';
import { requireHttpsUrl } from '../../mobile/services/serverUrl';
import { straysIn } from './bundleStrays';
import { expoInRelease } from './expoCli';

describe('the configuration that Expo generates', () => {
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const config = JSON.parse(expoInRelease(['config', '--type', 'introspect', '--json']));
    const { ios, android } = config._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  test('acceptance check 7: iOS lets sound and sharing, and nothing else, go on while locked', () => {
    expect(infoPlist.UIBackgroundModes.toSorted()).toEqual(['audio', 'location']);
  });

  test('acceptance check 7: Android has the media service, and none that records', () => {
    expect(manifest.application[0].service.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'expo.modules.audio.service.AudioControlsService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'mediaPlayback',
      },
    ]);
  });

  test('iOS asks for five things, each in our own words', () => {
    const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    const ours = expect.stringMatching(/^Farhail /);
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: ours,
      NSLocalNetworkUsageDescription: ours,
      NSLocationWhenInUseUsageDescription: ours,
      NSMicrophoneUsageDescription: ours,
      NSPhotoLibraryUsageDescription: ours,
    });
  });

  test('Android is given exactly the permissions that the app uses', () => {
    const names = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(names.toSorted()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });
});

describe('the server address of a release', () => {
  test.each([
    ['https://talk.example.com', 'https://talk.example.com'],
    [' HTTPS://Talk.Example.com:8443/ ', 'https://talk.example.com:8443'],
  ])('"%s" is taken', (setting, url) => {
    expect(requireHttpsUrl(setting)).toBe(url);
  });

  test.each([
    undefined,
    '',
    'talk.example.com',
    'http://talk.example.com',
    'https://',
    'https://example.com/api',
  ])('"%s" is refused, with the name of the setting', (setting) => {
    expect(() => requireHttpsUrl(setting)).toThrow('EXPO_PUBLIC_SERVER_URL must be the HTTPS');
  });

  test('a build for a plain HTTP server stops before it starts', () => {
    expect(() => expoInRelease(['config'], { EXPO_PUBLIC_SERVER_URL: 'http://127.0.0.1' })).toThrow(
      'must be the HTTPS address',
    );
  });
});

test('the bundle check finds development code and test logins, and nothing else', () => {
  const shipped = ['/mobile/index.ts', '/core/src/device/index.ts', '/node_modules/a/dev/b.js'];
  const tooling = ['/dev/echo.ts', '/test/support/x.ts', '/core/src/radio.test.ts'];
  const logins = Buffer.concat([
    Buffer.from('/dev/inbox?'),
    Buffer.from('zoë@farhail.test', 'utf16le'),
  ]);

  expect(straysIn(Buffer.from('name@example.com'), shipped)).toEqual([]);
  expect(straysIn(logins, [...shipped, ...tooling])).toEqual([
    ...tooling,
    '@farhail.test',
    '/dev/inbox',
  ]);
  expect(() => straysIn(logins, ['index.ts', '../dev/echo.ts'])).toThrow('tell nothing');
});
