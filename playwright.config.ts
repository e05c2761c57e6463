import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { BUILD_DIR } from './e2e/support/build.setup';
import { HEADLESS_SHELL, chromiumOptions } from './scripts/chromium.mjs';

const chromium = chromiumOptions([HEADLESS_SHELL]);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: process.env.BUILD_DIR
    ? join(BUILD_DIR, 'results')
    : 'test-results/browser',
  globalSetup: './e2e/support/build.setup.ts',
  fullyParallel: true,
  workers: availableParallelism(),
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: {
      ...chromium,
      // A page lives for seconds, so V8's optimisers cost more than they give back.
      args: [...chromium.args, '--js-flags=--no-opt --no-maglev'],
    },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  // A test runs in both languages, unless its title is tagged @ja or @en.
  projects: [
    {
      name: 'ja',
      grepInvert: /@en\b/,
      use: { locale: 'ja-JP', timezoneId: 'Asia/Tokyo' },
    },
    // A visitor whose phone is still on home time, a calendar day behind the railway.
    {
      name: 'en',
      grepInvert: /@ja\b/,
      use: { locale: 'en-US', timezoneId: 'America/Los_Angeles' },
    },
  ],
});
