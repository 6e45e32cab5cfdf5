import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/webApp.ts',
  fullyParallel: true,
  // The tests spend most of their time waiting for sound, so two fit even on two cores.
  workers: availableParallelism() >= 4 ? 3 : 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  // Generous, because a timeout is only there to end a hang: no test measures speed.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: { launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
