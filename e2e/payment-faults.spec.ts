import type { Page, Route } from '@playwright/test';
import { signOut } from '@railticket/contract';
import { decide } from '../server/test/support/provider';
import { signIn } from './steps/account.steps';
import { button, press } from './steps/locators';
import {
  TEST_CARDS,
  chooseWallet,
  payButton,
  payByCard,
  statusesOf,
  typeCard,
} from './steps/payment.steps';
import { runningPrice } from './steps/purchase.steps';
import { restartable, test } from './steps/shop.fixture';
import { shownText } from './steps/ticket.steps';
import { cacheApp, expect, expectAccessible, expectTextFits } from './support';

const PAYMENT = '**/tickets/*/payment';
const PROVIDER = '**/test-provider/**';

/** Hands each POST to `onPost`, and lets every other request through. */
const interceptPosts = (
  page: Page,
  url: string,
  onPost: (route: Route) => unknown,
) =>
  page
    .context()
    .route(url, route =>
      route.request().method() === 'POST' ? onPost(route) : route.continue(),
    );

test("repeated taps and the provider's lost reply end in one ticket and one charge @ja", async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.openPayment();
  await typeCard(page, t, TEST_CARDS.lostReply);
  await expect(payButton(page, t)).toBeEnabled();
  await payButton(page, t).evaluate((pay: HTMLElement) =>
    [1, 2, 3, 4].forEach(() => pay.click()),
  );
  await shop.expectBoughtOnce(rider);
});

test('after 20 silent seconds the app asks for the result, and offers no retry @en', async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.openPayment();
  let posts = 0;
  await interceptPosts(page, PAYMENT, route => {
    posts++;
    return route.fetch();
  });
  await payByCard(page, t);
  await expect(page.getByText(t('payment.processing'))).toBeVisible();
  await expect(page.getByTestId('ticket-face')).toBeVisible({
    timeout: 35_000,
  });
  await shop.expectBoughtOnce(rider);
  expect(posts).toBe(1);
});

test('a payment that never arrived is retried on the same ticket, once the server says so @en', async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.openPayment();
  await page.context().route(PAYMENT, route => route.abort());
  await payByCard(page, t);
  await expect(page.getByText(t('payment.checkingSlow'))).toBeVisible();
  await expect(button(page, t('common.retry'))).toBeHidden();

  // The words stay while the next look-up is on its way.
  await page.reload();
  await expect(page.getByText(t('payment.checkingSlow'))).toBeVisible();
  const lookUp = await new Promise<Route>(hold =>
    page.route(PAYMENT, hold, { times: 1 }),
  );
  await expect(page.getByText(t('payment.checkingSlow'))).toBeVisible();
  await lookUp.abort();

  await page.context().unroute(PAYMENT);
  await press(page, t('common.retry'));
  await shop.expectBoughtOnce(rider);
});

test('closed or signed out while payment is pending, the app comes back to it and then to the ticket @ja', async ({
  page,
  t,
  server,
  shop,
}) => {
  const rider = await shop.openPayment();
  const approval = await chooseWallet(page, t);
  await page.reload();
  await expect(page.getByText(t('payment.approveTitle'))).toBeVisible();

  await rider.call(signOut);
  await press(page, t('auth.signInAgain'));
  await signIn(page, t, server, rider.user.email);
  await expect(shownText(page, t('payment.approveTitle'))).toBeVisible();

  await shop.back();
  await expect(page.getByText(t('payment.unfinished'))).toBeVisible();

  await page.goto('about:blank');
  await decide(approval.url(), true);
  await page.goto('/');
  await shop.expectBoughtOnce(await server.signIn(rider.user.email));
});

test('closed before the server heard anything, the app offers the same purchase again @en', async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.openPayment();
  await interceptPosts(page, '**/tickets', () => {});
  await payByCard(page, t);
  await expect(page.getByText(t('payment.processing'))).toBeVisible();
  await page.reload();

  await expect(page.getByText(t('payment.unsentTitle'))).toBeVisible();
  await expectAccessible(page);
  await expectTextFits(page);
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await press(page, t('common.retry'));
  await shop.expectBoughtOnce(rider);
});

test('a card or a purchase that cannot be handed over says so in view, and nothing is sent @en', async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.openPayment();
  await page.setViewportSize({ width: 320, height: 568 });
  await page.context().route(PROVIDER, route => route.abort());
  await payByCard(page, t);
  await expect(shownText(page, t('errors.unreachable'))).toBeInViewport();
  await page.context().unroute(PROVIDER);

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await payButton(page, t).click();
  await expect(shownText(page, t('errors.storage'))).toBeInViewport();
  expect(await statusesOf(rider)).toEqual([]);
});

restartable(
  'a price that changed is shown and confirmed again @ja',
  async ({ page, t, service, shop }) => {
    const rider = await shop.openPayment();
    await typeCard(page, t);
    await cacheApp(page);
    await service.stop();
    service.editPack('fares.csv', text =>
      text.replace('gomen-nahari,43,1080', 'gomen-nahari,43,1180'),
    );
    await service.start();
    await payButton(page, t).click();

    await expect(
      page.getByText(t('errors.priceChanged', { price: '¥1,510' })),
    ).toBeVisible();
    await expect(runningPrice(page)).toHaveText('¥1,510');
    expect(await statusesOf(rider)).toEqual([]);

    // The steps beneath have the new price too.
    await expect(page.getByTestId('running-price')).toHaveText(
      Array(4).fill('¥1,510'),
    );
    await payButton(page, t).click();
    await shop.expectBoughtOnce(rider, 1510);
  },
);
