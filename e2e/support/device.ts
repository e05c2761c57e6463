import type { BrowserContext, Locator, Page } from '@playwright/test';
import type { User } from '@railticket/contract';

export interface Account {
  token: string;
  user: User;
}

/** Collects uncaught errors and content security policy violations from every page. */
export async function watchForFaults(
  context: BrowserContext,
  faults: string[],
) {
  context.on('weberror', fault =>
    faults.push(fault.error().stack ?? String(fault.error())),
  );
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', violation =>
      reportError(
        new Error(
          `CSP ${violation.effectiveDirective} blocked ${violation.blockedURI} in ${violation.sourceFile}`,
        ),
      ),
    ),
  );
}

/** Leaves in the browser's storage what a sign-in would have left. */
export async function storeSession(page: Page, { token, user }: Account) {
  const session = {
    user: JSON.stringify(user),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  };
  await page.goto('/health');
  await page.evaluate(
    entries => {
      localStorage.clear();
      Object.assign(localStorage, entries);
    },
    { 'keychain:session': token, 'persist:session': JSON.stringify(session) },
  );
}

/** Holds the service worker back until `cacheApp`, since filling its cache is a good part of a short test. */
export const cacheOnlyOnRequest = (context: BrowserContext) =>
  context.addInitScript(() => {
    const workers = navigator.serviceWorker as
      ServiceWorkerContainer | undefined;
    if (workers) {
      const register = workers.register.bind(workers);
      const asked = new Promise(resolve =>
        addEventListener('cacheapp', resolve),
      );
      workers.register = (...args) => asked.then(() => register(...args));
    }
  });

/** Waits until the service worker has cached the app, so that it opens without the server. */
export async function cacheApp(page: Page) {
  await page.evaluate(() => dispatchEvent(new Event('cacheapp')));
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
  );
}

/** Airplane mode. */
export async function goOffline(page: Page) {
  await cacheApp(page);
  await page.context().setOffline(true);
}

/** Two taps on one spot, as a hasty thumb makes them: the second lands on whatever is there by then. */
export async function doubleTap(target: Locator, pauseMs = 150) {
  const page = target.page();
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.touchscreen.tap(x, y);
  await page.waitForTimeout(pauseMs);
  await page.touchscreen.tap(x + 4, y + 4);
}

/**
 * Call it before the app opens. The function that it gives back makes every call
 * under way reach its 20 s limit at once.
 */
export async function fakeTimeouts(page: Page) {
  await page.clock.install();
  return () => page.clock.fastForward(20_000);
}
