import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{server,packages,scripts}/**/*.test.ts'],
    globalSetup: ['scripts/fonts.mjs', 'server/test/support/global-setup.ts'],
    // Servers start a calendar day away from the railway, unless a test names a zone.
    env: { TZ: 'America/Los_Angeles' },
    // Most tests wait on a server, so the default of one spare core is wasted.
    maxWorkers: '100%',
    // Loading the server anew for each file would take a third of the run.
    isolate: false,
    // Tests start real servers and databases, on machines that may be busy.
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
