import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{server,packages,scripts}/**/*.test.ts'],
    globalSetup: 'server/test/support/global-setup.ts',
    // Tests start real servers and databases, on machines that may be busy.
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
