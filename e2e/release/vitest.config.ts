import { defineConfig } from 'vitest/config';

// Runs what `node scripts/bundle-phone.mjs` has built.
export default defineConfig({
  test: {
    include: ['e2e/release/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 10 } },
  },
});
