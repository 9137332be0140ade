import {defineConfig} from 'vitest/config';

// Everything but the phone app, whose tests Jest runs.
export default defineConfig({
  test: {
    exclude: ['**/node_modules/**', 'dev/phone/**'],
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: {poll: {timeout: 30_000, interval: 20}},
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: ['{core,backend,web,dev}/**/*.test.{ts,tsx}'],
          exclude: ['dev/web/**'],
        },
      },
      // The panel is built once, and only when one of its tests runs.
      {
        extends: true,
        test: {
          name: 'panel',
          include: ['dev/web/**/*.test.ts'],
          globalSetup: 'dev/web/harness/globalSetup.ts',
        },
      },
    ],
  },
});
