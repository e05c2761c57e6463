import type { Page, Request } from '@playwright/test';
import { setMyStations } from '@railticket/contract';
import { WORK_PASS } from '../server/test/support/buy-ticket';
import { buySavingCard } from '../server/test/support/rider-story';
import { payBySavedCard } from './steps/payment.steps';
import { startPurchase } from './steps/purchase.steps';
import { expect, test } from './support';

const KB = 1000;

/** Headers and bodies, both ways and as sent, less the `sec-` headers that only a browser adds. */
async function bytesOf(request: Request) {
  const browsersOwn = (await request.headersArray())
    .filter(({ name }) => /^sec-/i.test(name))
    .map(({ name, value }) => `${name}: ${value}\r\n`);
  const sizes = Object.values(await request.sizes());
  return sizes.reduce((a, b) => a + b) - browsersOwn.join('').length;
}

/** Opens the app afresh. The result counts its calls so far. */
async function openCounting(page: Page) {
  const requests: Request[] = [];
  await page.goto('about:blank');
  page.on('request', request => {
    if (['xhr', 'fetch'].includes(request.resourceType())) {
      requests.push(request);
    }
  });
  await Promise.all([
    ...['**/me', '**/tickets?*', '**/renewals', '**/my-stations/boards'].map(
      url => page.waitForResponse(url),
    ),
    page.goto('/'),
  ]);
  await page.waitForLoadState('networkidle');

  return async (name: string) => {
    const calls = await Promise.all(
      requests.map(async request => ({
        path: new URL(request.url()).pathname,
        status: (await request.response())?.status(),
        bytes: await bytesOf(request),
      })),
    );
    const bytes = calls.reduce((sum, call) => sum + call.bytes, 0);
    const list = calls.map(call => Object.values(call).join(' ')).join('\n');
    process.stdout.write(`${name}: ${calls.length} calls, ${bytes} bytes\n`);
    return { calls, bytes, list };
  };
}

test("a commuter's first open of the day, and a purchase, stay within their calls and bytes @ja", async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const setClocks = (now: string) =>
    Promise.all([server.setClock(now), page.clock.setSystemTime(now)]);
  await setClocks('2030-04-02T07:40:00+09:00');
  const rider = await server.signUp();
  await buySavingCard(rider, { ...WORK_PASS, from: '高松', to: '坂出' });
  await rider.call(setMyStations, {
    body: { stationIds: ['takamatsu', 'sakaide', 'marugame'] },
  });
  await openApp(rider);
  await expect
    .poll(() =>
      page.evaluate(
        () =>
          localStorage['persist:stationCache']?.match(/departures/g)?.length,
      ),
    )
    .toBe(3);
  await page.waitForLoadState('networkidle');

  await setClocks('2030-04-03T07:40:00+09:00');
  const count = await openCounting(page);
  const open = await count('An everyday open');
  expect.soft(open.calls.length, open.list).toBeLessThanOrEqual(5);
  expect.soft(open.bytes, open.list).toBeLessThanOrEqual(8 * KB);

  await startPurchase(page, t, language, '高知', '奈半利');
  await payBySavedCard(page, t);
  await expect(page.getByTestId('ticket-face')).toContainText('奈半利');
  const paid = await count('Open to paid ticket');
  expect(paid.bytes, paid.list).toBeLessThanOrEqual(40 * KB);
});
