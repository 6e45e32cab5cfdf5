import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line on the release app, offline, and returns what it printed. */
export function expoInRelease(args: string[], settings: Record<string, string> = {}): string {
  const { status, stdout, stderr } = spawnSync(process.execPath, [cli, ...args], {
    cwd: new URL('../../mobile', import.meta.url),
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://talk.example.com',
      ...settings,
    },
  });
  if (status !== 0) throw new Error(`expo ${args[0]} failed.\n${stdout}${stderr}`);
  return stdout;
}
