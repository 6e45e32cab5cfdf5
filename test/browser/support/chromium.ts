import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ||
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');

export const launchOptions: LaunchOptions = {
  executablePath,
  // Fake devices, so that a run neither hears the room nor sounds in it.
  args: ['--use-fake-device-for-media-stream', '--disable-audio-output', '--disable-gpu'],
};
