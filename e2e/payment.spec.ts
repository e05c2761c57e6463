import type { Route } from '@playwright/test';
import { listCards } from '@railticket/contract';
import { ledgerAt } from '../server/test/support/provider';
import { statusesOf } from '../server/test/support/rider-story';
import { fillProfile, signIn } from './steps/account.steps';
import { button, press } from './steps/locators';
import {
  TEST_CARDS,
  payButton,
  payOnCardPage,
  payByCard,
  payBySavedCard,
  typeCard,
} from './steps/payment.steps';
import { goToPayment, runningPrice } from './steps/purchase.steps';
import { test } from './steps/shop.fixture';
import { shownText } from './steps/ticket.steps';
import {
  doubleTap,
  expect,
  expectAccessible,
  expectPresentable,
} from './support';

test('acceptance 5: a one-way ticket is paid by card and shown full screen', async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.openPayment();
  await expect(runningPrice(page)).toHaveText('¥1,410');
  await expect(page.getByLabel(t('payment.cardNumber'))).toBeVisible();
  await expectPresentable(page);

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

test('a visitor with a Latin name signs up, sees what is wrong with a card above the Pay bar, and buys without typing Japanese @en', async ({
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
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByText(t('payment.willSave'))).toBeInViewport();

  await payButton(page, t).click();
  await expect(page.getByRole('alert').first()).toBeInViewport({ ratio: 1 });
  await page.getByLabel(t('payment.cardNumber')).fill('4242 4242 4242 4241');
  await page.getByLabel(t('payment.expiry'), { exact: true }).fill('01/20');
  await expect(page.getByRole('alert')).toHaveText([
    t('fields.cardNumberInvalid'),
    t('fields.cardExpired'),
    t('fields.required'),
  ]);
  await payByCard(page, t, '4111 1111 1111 1111');
  await expect(page.getByRole('alert')).toHaveText(t('fields.cardRefused'));
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });

  await payByCard(page, t);
  await expect(page.getByTestId('ticket-face')).toContainText('Nahari');
});

test('leaving a typed card asks first, buys nothing even after Pay, and does not ask once it is declined @en', async ({
  page,
  t,
  shop,
}) => {
  const rider = await shop.openPayment();
  const number = page.getByLabel(t('payment.cardNumber'));
  await number.fill('4242 42');
  // The second tap falls on the sheet's backdrop, and must not close it.
  await doubleTap(button(page, t('common.back')));
  const question = page.getByRole('heading', {
    name: t('common.discardTitle'),
  });
  await question.hover();
  await page.mouse.down();
  await page.mouse.move(200, 840, { steps: 6 });
  await page.mouse.up();
  await expect(question).toBeHidden();
  await expect(number).toHaveValue('4242 42');

  const tokenCall = new Promise<Route>(hold =>
    page.route('**/test-provider/**', hold, { times: 1 }),
  );
  await payByCard(page, t);
  const slowToken = await tokenCall;
  await shop.back();
  await press(page, t('common.discard'));
  await slowToken.continue();

  await goToPayment(page, t);
  await expect(number).toHaveValue('');
  await payByCard(page, t, TEST_CARDS.decline);
  await expect(button(page, t('common.retry'))).toBeVisible();
  await shop.back();
  await expect(number).toBeHidden();
  expect(await statusesOf(rider)).toEqual(['cancelled']);
  expect((await rider.call(listCards)).cards).toEqual([]);
});

test.describe('with a provider that takes cards on its own page', () => {
  test.use({ settings: { testCardEntry: 'page' } });

  test('a card is entered there and saved, pays again though not on a double tap, and can be removed @ja', async ({
    page,
    t,
    server,
    shop,
  }) => {
    const rider = await shop.openPayment();
    await expect(shownText(page, t('payment.cardPage'))).toBeVisible();
    await expect(page.getByRole('textbox')).toHaveCount(0);
    const opened = page.context().waitForEvent('page');
    await press(page, t('payment.toCardPage'));
    const cardPage = await opened;
    await expect(shownText(page, t('payment.enterCardTitle'))).toBeVisible();
    await expectPresentable(page);
    await payOnCardPage(cardPage);
    await shop.expectBoughtOnce(rider);
    await press(page, t('common.close'));

    await shop.toTickets('高松', '徳島');
    await shop.next();
    await doubleTap(button(page, t('purchase.recipient.toPayment')), 300);
    await expect(page.getByRole('radio', { name: '4242' })).toBeChecked();
    await expect(payButton(page, t)).toBeEnabled();
    expect(await statusesOf(rider)).toEqual(['active']);
    await payBySavedCard(page, t);
    await expect(page.getByTestId('ticket-face')).toContainText('徳島');
    expect(await ledgerAt(`${server.url}/test-provider`)).toHaveLength(2);

    await press(page, t('common.close'));
    await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
    await page.getByRole('button', { name: t('payment.cardsTitle') }).click();
    const remove = page.getByRole('button', { name: '4242' });
    await expect(remove).toBeVisible();
    await expectPresentable(page);
    await remove.click();
    await server.addFault({ path: '/cards/', mode: 'dropReply' });
    await press(page, t('payment.remove'));
    await expect(page.getByText(t('payment.noCards'))).toBeVisible();
    expect((await rider.call(listCards)).cards).toEqual([]);
  });
});
