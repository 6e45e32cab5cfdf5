import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

// Without the headless flag, Expo downloads a debugger even when it is told to stay offline.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs Expo on the dev project, off the network. Its warnings and errors show; its chatter does not. */
export function runExpo(args: string[], env: Record<string, string> = {}) {
  const expo = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: new URL('..', import.meta.url),
    env: { ...process.env, ...OFFLINE, BROWSER: 'none', ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.once('exit', () => expo.kill());
  const succeeded = once(expo, 'exit').then(([code]) => code === 0);

  return {
    /** Settles when Expo exits. */
    succeeded,
    async stop() {
      expo.kill();
      await succeeded;
    },
  };
}
