import { defineConfig } from 'vitest/config';

const TIMEOUTS = { testTimeout: 120_000, hookTimeout: 120_000, expect: { poll: { timeout: 15_000 } } };

export default defineConfig({
  test: {
    // Each worker opens a connection pool, and each browser worker also runs Chromium.
    maxWorkers: 2,
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.ts'], ...TIMEOUTS } },
      {
        test: { name: 'server', include: ['server/test/**/*.test.ts', 'dev/test/**/*.test.ts'], ...TIMEOUTS },
      },
      // These need the output of `npm run build`.
      { test: { name: 'browser', include: ['test/**/*.test.ts'], ...TIMEOUTS } },
    ],
  },
});
