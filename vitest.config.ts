import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{protocol,core,server,dev,test}/**/*.test.ts'],
    // Generous, because a timeout is only there to end a hang: no test measures speed.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
