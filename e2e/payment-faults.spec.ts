import type { Page, Route } from '@playwright/test';
import { decide } from '../server/test/support/provider';
import { button } from './steps/locators';
import {
  TEST_CARDS,
  chooseWallet,
  expectBoughtOnce,
  openPayment,
  payButton,
  payByCard,
  statusesOf,
  typeCard,
} from './steps/payment.steps';
import { expect, test } from './support';
import { restartable } from './support/restartable';

const PAYMENT = '**/tickets/*/payment';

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

test("the provider's lost reply ends in one ticket and one charge @ja", async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await openPayment({ page, t, language, server, openApp });
  await payByCard(page, t, TEST_CARDS.lostReply);
  await expectBoughtOnce(page, server, rider);
});

test('after 20 silent seconds the app asks for the result, and offers no retry @en', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await openPayment({ page, t, language, server, openApp });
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
  await expectBoughtOnce(page, server, rider);
  expect(posts).toBe(1);
});

test('a payment that never arrived is retried on the same ticket, once the server says so @en', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await openPayment({ page, t, language, server, openApp });
  await page.context().route(PAYMENT, route => route.abort());
  await payByCard(page, t);
  await expect(page.getByText(t('payment.checkingSlow'))).toBeVisible();
  await expect(button(page, t('common.retry'))).toBeHidden();

  await page.context().unroute(PAYMENT);
  await button(page, t('common.retry')).click();
  await expectBoughtOnce(page, server, rider);
});

test('closed while payment is pending, the app comes back to it and then to the ticket @ja', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await openPayment({ page, t, language, server, openApp });
  const approval = await chooseWallet(page, t);
  await page.reload();
  await expect(page.getByText(t('payment.approveTitle'))).toBeVisible();

  await button(page, t('common.back')).click();
  await expect(page.getByText(t('payment.unfinished'))).toBeVisible();

  await page.goto('about:blank');
  await decide(approval.url(), true);
  await page.goto('/');
  await expectBoughtOnce(page, server, rider);
});

test('closed before the server heard anything, the app offers the same purchase again @en', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await openPayment({ page, t, language, server, openApp });
  await interceptPosts(page, '**/tickets', () => {});
  await payByCard(page, t);
  await expect(page.getByText(t('payment.processing'))).toBeVisible();
  await page.reload();

  await expect(page.getByText(t('payment.unsentTitle'))).toBeVisible();
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await button(page, t('common.retry')).click();
  await expectBoughtOnce(page, server, rider);
});

test('repeated taps buy one ticket @ja', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await openPayment({ page, t, language, server, openApp });
  await typeCard(page, t);
  await payButton(page, t).evaluate((pay: HTMLElement) =>
    [1, 2, 3, 4].forEach(() => pay.click()),
  );
  await expectBoughtOnce(page, server, rider);
});

test('nothing is sent while the device cannot store the purchase @en', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await openPayment({ page, t, language, server, openApp });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await payByCard(page, t);
  await expect(page.getByRole('alert')).toContainText(t('errors.storage'));
  expect(await statusesOf(rider)).toEqual([]);
});

restartable(
  'a price that changed is shown and confirmed again @ja',
  async ({ page, t, language, server, service, openApp }) => {
    const rider = await openPayment({ page, t, language, server, openApp });
    await typeCard(page, t);
    await service.stop();
    service.editPack('fares.csv', text =>
      text.replace('gomen-nahari,43,1080', 'gomen-nahari,43,1180'),
    );
    await service.start();
    await payButton(page, t).click();

    await expect(
      page.getByText(t('errors.priceChanged', { price: '¥1,510' })),
    ).toBeVisible();
    await expect(
      page.getByTestId('running-price').filter({ visible: true }),
    ).toHaveText('¥1,510');
    expect(await statusesOf(rider)).toEqual([]);
    await payButton(page, t).click();
    await expectBoughtOnce(page, server, rider, 1510);
  },
);
