import {defineConfig} from 'vitest/config';

// Everything but the phone app, whose tests Jest runs.
export default defineConfig({
  test: {
    include: ['{core,backend,web,dev}/**/*.test.{ts,tsx}'],
    exclude: ['**/node_modules/**', 'dev/phone/**'],
    testTimeout: 60_000,
    hookTimeout: 180_000,
    expect: {poll: {timeout: 30_000, interval: 20}},
  },
});
