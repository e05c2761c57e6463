import { listCards } from '@railticket/contract';
import { decide, ledgerAt } from '../server/test/support/provider';
import { fillProfile, signIn } from './steps/account.steps';
import { button, press, shownById } from './steps/locators';
import {
  TEST_CARDS,
  chooseWallet,
  payButton,
  payByCard,
  payBySavedCard,
  statusesOf,
  typeCard,
} from './steps/payment.steps';
import {
  addTravellers,
  goToPayment,
  runningPrice,
} from './steps/purchase.steps';
import { test } from './steps/shop.fixture';
import { band, shownText } from './steps/ticket.steps';
import { expect, expectAccessible, expectTextFits } from './support';

test('acceptance 5: a one-way ticket is paid by card and shown full screen', async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.openPayment();
  await expect(runningPrice(page)).toHaveText('¥1,410');
  await expect(page.getByLabel(t('payment.cardNumber'))).toBeVisible();
  await expectAccessible(page);
  await expectTextFits(page);

  const seenByOurServer: (string | null)[] = [];
  page.on('request', request => {
    if (!request.url().includes('/test-provider/')) {
      seenByOurServer.push(request.url(), request.postData());
    }
  });
  await payByCard(page, t, '４２４２　４２４２ 4242-4242');

  await shop.expectBoughtOnce(rider);
  await expect(page.getByTestId('ticket-face')).toContainText('奈半利');
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect(seenByOurServer.join()).toContain('cardToken');
  expect(
    seenByOurServer.join() +
      (await page.evaluate(() => JSON.stringify(localStorage))),
  ).not.toContain('4242424242424242');
});

test('acceptance 6: a decline cancels the ticket, and trying again makes a new one', async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.openPayment();
  await payByCard(page, t, TEST_CARDS.decline);

  await expect(page.getByRole('alert')).toContainText(
    t('payment.declinedTitle'),
  );
  expect(await statusesOf(rider)).toEqual(['cancelled']);
  expect((await rider.call(listCards)).cards).toEqual([]);
  await expect(page.getByLabel(t('payment.cardNumber'))).toHaveValue(
    TEST_CARDS.decline,
  );
  await expectAccessible(page);

  await typeCard(page, t, TEST_CARDS.ok);
  await press(page, t('common.retry'));
  await expect(page.getByTestId('ticket-face')).toBeVisible();
  expect(await statusesOf(rider)).toEqual(['active', 'cancelled']);
});

test('leaving a half-typed card asks first, and leaving a declined one does not @en', async ({
  page,
  t,
  shop,
}) => {
  await shop.openPayment();
  const number = page.getByLabel(t('payment.cardNumber'));
  await number.fill('4242 42');
  await shop.back();
  await press(page, t('common.cancel'));
  await expect(number).toHaveValue('4242 42');
  await shop.back();
  await press(page, t('common.discard'));

  await goToPayment(page, t);
  await expect(number).toHaveValue('');
  await payByCard(page, t, TEST_CARDS.decline);
  await expect(button(page, t('common.retry'))).toBeVisible();
  await shop.back();
  await expect(number).toBeHidden();
});

test('a visitor with a Latin name signs up, is told what is wrong with a card, and buys without typing Japanese @en', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  await openApp();
  await signIn(page, t, server, 'visitor@example.com');
  await fillProfile(page, t, {
    name: "Siobhán O'Neill",
    birthDate: '1988-11-02',
  });
  await shop.toPayment('高知', '奈半利');

  await page.getByLabel(t('payment.cardNumber')).fill('4242 4242 4242 4241');
  await page.getByLabel(t('payment.expiry'), { exact: true }).fill('01/20');
  await payButton(page, t).click();
  await expect(page.getByRole('alert')).toHaveText([
    t('fields.cardNumberInvalid'),
    t('fields.cardExpired'),
    t('fields.required'),
  ]);
  await payByCard(page, t, '4111 1111 1111 1111');
  await expect(page.getByRole('alert')).toHaveText(t('fields.cardRefused'));

  await payByCard(page, t);
  await expect(page.getByTestId('ticket-face')).toContainText('Nahari');
});

test('a saved card pays the next purchase, though not on a double tap, and can be removed @ja', async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.openPayment();
  await payByCard(page, t);
  await expect(page.getByTestId('ticket-face')).toBeVisible();
  await press(page, t('common.close'));

  await shop.toTickets('高松', '徳島');
  await shop.next();
  const toPayment = button(page, t('purchase.recipient.toPayment'));
  await expect(toPayment).toBeEnabled();
  await toPayment.evaluate(async (first: HTMLElement, pay) => {
    const lastTapAt = performance.now() + 450;
    first.click();
    while (performance.now() < lastTapAt) {
      [...document.querySelectorAll('button')]
        .find(({ textContent }) => textContent.endsWith(pay))
        ?.click();
      await new Promise(requestAnimationFrame);
    }
  }, t('payment.pay'));
  await expect(payButton(page, t)).toBeEnabled();
  expect(await statusesOf(rider)).toEqual(['active']);
  await expect(page.getByRole('radio', { name: '4242' })).toBeChecked();
  await payBySavedCard(page, t);
  await expect(page.getByTestId('ticket-face')).toContainText('徳島');
  expect(await statusesOf(rider)).toEqual(['active', 'active']);

  await press(page, t('common.close'));
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await page.getByRole('button', { name: t('payment.cardsTitle') }).click();
  const remove = page.getByRole('button', { name: '4242' });
  await expect(remove).toBeVisible();
  await expectAccessible(page);
  await expectTextFits(page);
  await remove.click();
  await press(page, t('payment.remove'));
  await expect(page.getByText(t('payment.noCards'))).toBeVisible();
  expect((await rider.call(listCards)).cards).toEqual([]);
});

test("the wallet goes out to the provider's page and comes back, after a first try was cancelled @ja", async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.openPayment();
  await chooseWallet(page, t);
  await press(page, t('payment.cancel'));
  await expect(shownText(page, t('payment.cancelledTitle'))).toBeVisible();

  const approval = await chooseWallet(page, t);
  await expect(page.getByText(t('payment.approveTitle'))).toBeVisible();
  await expectAccessible(page);
  await expectTextFits(page);
  await approval.getByRole('button', { name: 'Approve' }).click();
  await approval.close();
  await expect(band(page)).toBeVisible();
  expect(await statusesOf(rider)).toEqual(['active', 'cancelled']);
});

test('failed 3-D Secure is a decline, a purchase left pending comes before the next, and its late approval is returned @en', async ({
  page,
  t,
  server,
  shop,
}) => {
  const rider = await shop.openPayment();
  const opened = page.context().waitForEvent('page');
  await payByCard(page, t, TEST_CARDS.approval);
  await (await opened).getByRole('button', { name: 'Decline' }).click();
  await expect(page.getByRole('alert')).toContainText(
    t('payment.declinedTitle'),
  );

  await shop.back();
  await goToPayment(page, t);
  const approval = await chooseWallet(page, t);
  await expect(shownText(page, t('payment.approveTitle'))).toBeVisible();
  await expect(shownText(page, t('payment.earlierTitle'))).toBeHidden();
  await shop.back();
  await shop.back();
  await addTravellers(page, t, { adults: 1 });
  await shop.next();
  await goToPayment(page, t);
  await expect(shownText(page, t('payment.earlierTitle'))).toBeVisible();
  await expect(shownById(page, 'order')).toContainText('¥1,410');
  await press(page, t('payment.cancel'));
  await expect(shownText(page, t('payment.earlierEndedTitle'))).toBeVisible();
  await expect(shownById(page, 'order')).toContainText('¥2,820');

  await decide(approval.url(), true);
  await server.setClock(Date.now() + 16 * 60_000);
  expect(await ledgerAt(`${server.url}/test-provider`)).toMatchObject([
    { amountYen: 1410, refundedYen: 1410 },
  ]);
  expect(await statusesOf(rider)).toEqual(['cancelled', 'cancelled']);
});
