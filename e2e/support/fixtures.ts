import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { language, type Language } from '@railticket/contract';
import type { Settings } from '../../server/src/core/settings';
import {
  cacheOnlyOnRequest,
  storeSession,
  watchForFaults,
  type Account,
} from './device';
import { serveAppHere, type AppServer } from './server';
import { textsIn, type Translate } from './texts';

interface Fixtures {
  /** A stand-in server for this test alone, so its clock and faults reach no other. */
  server: AppServer;
  /** That server's settings, set with `test.use`. */
  settings: Partial<Settings>;
  language: Language;
  t: Translate;
  /** Uncaught page errors and CSP violations so far. Any left at the end fail the test. */
  pageFaults: string[];
  /** The service worker caches the app at once, as it does for a rider, and not only for `goOffline`. */
  cachesAtOnce: boolean;
  /** Opens the app, signed in if given an account. A new device has storage of its own. */
  openApp: (
    account?: Account,
    options?: { newDevice?: boolean },
  ) => Promise<Page>;
}

/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from this pattern. */
export const test = base.extend<Fixtures>({
  settings: [{}, { option: true }],
  server: async ({ settings }, use) => {
    const server = await serveAppHere(settings);
    await use(server);
    await server.kill();
  },
  baseURL: ({ server }, use) => use(server.url),
  language: ({}, use, { project }) => use(language.parse(project.name)),
  t: ({ language: chosen }, use) => use(textsIn(chosen)),
  pageFaults: [
    async ({ context }, use) => {
      const faults: string[] = [];
      await watchForFaults(context, faults);
      await use(faults);
      expect(faults, 'uncaught errors and CSP violations').toEqual([]);
    },
    { auto: true },
  ],
  cachesAtOnce: [false, { option: true }],
  openApp: async ({ browser, page, pageFaults, cachesAtOnce }, use) => {
    const devices: BrowserContext[] = [];
    async function addDevice() {
      const device = await browser.newContext();
      devices.push(device);
      await watchForFaults(device, pageFaults);
      return device.newPage();
    }
    await use(async (account, { newDevice } = {}) => {
      const target = newDevice ? await addDevice() : page;
      if (!cachesAtOnce) {
        await cacheOnlyOnRequest(target.context());
      }
      if (account) {
        await storeSession(target, account);
      }
      await target.goto('/');
      return target;
    });
    await Promise.all(devices.map(device => device.close()));
  },
});
