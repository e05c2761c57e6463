import type { Page, Route } from '@playwright/test';
import { decide } from '../server/test/support/provider';
import { statusesOf } from '../server/test/support/rider-story';
import { signIn } from './steps/account.steps';
import { button, press } from './steps/locators';
import {
  TEST_CARDS,
  chooseWallet,
  payButton,
  payByCard,
  typeCard,
} from './steps/payment.steps';
import { test } from './steps/shop.fixture';
import { band, shownText } from './steps/ticket.steps';
import { expect, expectPresentable, fakeTimeouts } from './support';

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

test('repeated taps, the provider’s lost reply and 20 silent seconds end in one ticket and one charge @en', async ({
  page,
  t,
  shop,
}) => {
  const timeOut = await fakeTimeouts(page);
  const rider = await shop.openPayment();
  let posts = 0;
  await interceptPosts(page, PAYMENT, async route => {
    await route.fetch();
    posts++;
  });
  await typeCard(page, t, TEST_CARDS.lostReply);
  await expect(payButton(page, t)).toBeEnabled();
  await payButton(page, t).evaluate((pay: HTMLElement) =>
    [1, 2, 3, 4].forEach(() => pay.click()),
  );
  await expect.poll(() => posts).toBe(1);
  await expect(page.getByText(t('payment.processing'))).toBeVisible();
  await timeOut();
  await shop.expectBoughtOnce(rider);
  expect(posts).toBe(1);
});

test('closed or with its session lapsed while payment is pending, the app comes back to it and then to the ticket @ja', async ({
  page,
  t,
  server,
  shop,
}) => {
  const rider = await shop.openPayment();
  const approval = await chooseWallet(page, t);
  await page.reload();
  await expect(page.getByText(t('payment.approveTitle'))).toBeVisible();

  await page.evaluate(() => localStorage.setItem('keychain:session', 'lapsed'));
  await page.reload();
  await press(page, t('auth.signInAgain'));
  await signIn(page, t, server, rider.user.email);
  await expect(shownText(page, t('payment.approveTitle'))).toBeVisible();

  await shop.back();
  await expect(page.getByText(t('payment.unfinished'))).toBeVisible();

  await page.goto('about:blank');
  await decide(approval.url(), true);
  await page.goto('/');
  // Before the ticket is active, another sign-in would take the display.
  await expect(band(page)).toBeVisible();
  await shop.expectBoughtOnce(await server.signIn(rider.user.email));
});

test('with the provider, the storage and then the server out of reach, the app says so in view and still buys once @en', async ({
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

  const makeRoom = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return () => Object.assign(Storage.prototype, { setItem });
  });
  await payButton(page, t).click();
  await expect(shownText(page, t('errors.storage'))).toBeInViewport();
  expect(await statusesOf(rider)).toEqual([]);

  await makeRoom.evaluate(restore => void restore());
  await interceptPosts(page, '**/tickets', () => {});
  await payButton(page, t).click();
  await expect(page.getByText(t('payment.processing'))).toBeVisible();
  await page.reload();

  await expect(page.getByText(t('payment.unsentTitle'))).toBeVisible();
  await expectPresentable(page);

  // While the result is unknown, nothing offers another try.
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().route(PAYMENT, route => route.abort());
  await press(page, t('common.retry'));
  await expect(page.getByText(t('payment.checkingSlow'))).toBeVisible();
  await expect(button(page, t('common.retry'))).toBeHidden();
  await page.context().unroute(PAYMENT);
  await press(page, t('common.retry'));
  await shop.expectBoughtOnce(rider);
});
