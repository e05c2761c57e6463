import { listCards, listTickets } from '@railticket/contract';
import { decide, ledgerAt } from '../server/test/support/provider';
import { fillProfile, signIn } from './steps/account.steps';
import { button } from './steps/locators';
import {
  TEST_CARDS,
  chooseWallet,
  expectBoughtOnce,
  openPayment,
  payButton,
  payByCard,
  payBySavedCard,
  statusesOf,
  typeCard,
} from './steps/payment.steps';
import { startPurchase } from './steps/purchase.steps';
import { expect, expectAccessible, expectTextFits, test } from './support';

test('acceptance 5: a one-way ticket is paid by card and shown full screen', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await openPayment({ page, t, language, server, openApp });
  await expect(
    page.getByTestId('running-price').filter({ visible: true }),
  ).toHaveText('¥1,410');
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

  await expectBoughtOnce(page, server, rider);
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
  language,
  server,
  openApp,
}) => {
  const rider = await openPayment({ page, t, language, server, openApp });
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
  await button(page, t('common.retry')).click();
  await expect(page.getByTestId('ticket-face')).toBeVisible();
  expect(await statusesOf(rider)).toEqual(['active', 'cancelled']);
});

test('a visitor with a Latin name signs up and buys without typing Japanese @en', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  await openApp();
  await signIn(page, t, server, 'visitor@example.com');
  await fillProfile(page, t, {
    name: "Siobhán O'Neill",
    birthDate: '1988-11-02',
  });
  await startPurchase(page, t, language, '高知', '奈半利');
  await payByCard(page, t);
  await expect(page.getByTestId('ticket-face')).toContainText('Nahari');
});

test('the card form says what is wrong beside each field @en', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await openPayment({ page, t, language, server, openApp });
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
  expect(await statusesOf(rider)).toEqual([]);
});

test('a saved card pays the next purchase, and can be removed @ja', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await openPayment({ page, t, language, server, openApp });
  await payByCard(page, t);
  await expect(page.getByTestId('ticket-face')).toBeVisible();
  await button(page, t('common.close')).click();

  await startPurchase(page, t, language, '高松', '徳島');
  await expect(page.getByRole('radio', { name: '4242' })).toBeChecked();
  await payBySavedCard(page, t);
  await expect(page.getByTestId('ticket-face')).toContainText('徳島');
  expect(await statusesOf(rider)).toEqual(['active', 'active']);

  await button(page, t('common.close')).click();
  await page.getByRole('tab', { name: t('common.tabs.Settings') }).click();
  await page.getByRole('button', { name: t('payment.cardsTitle') }).click();
  const remove = page.getByRole('button', { name: '4242' });
  await expect(remove).toBeVisible();
  await expectAccessible(page);
  await expectTextFits(page);
  await remove.click();
  await button(page, t('payment.remove')).click();
  await expect(page.getByText(t('payment.noCards'))).toBeVisible();
  expect((await rider.call(listCards)).cards).toEqual([]);
});

test("the wallet goes out to the provider's page and comes back @ja", async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await openPayment({ page, t, language, server, openApp });
  const approval = await chooseWallet(page, t);
  await expect(page.getByText(t('payment.approveTitle'))).toBeVisible();
  await expectAccessible(page);
  await expectTextFits(page);
  await approval.getByRole('button', { name: 'Approve' }).click();
  await approval.close();
  await expectBoughtOnce(page, server, rider);
});

test('a card that fails 3-D Secure is declined @en', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await openPayment({ page, t, language, server, openApp });
  const opened = page.context().waitForEvent('page');
  await payByCard(page, t, TEST_CARDS.approval);
  await (await opened).getByRole('button', { name: 'Decline' }).click();
  await expect(page.getByRole('alert')).toContainText(
    t('payment.declinedTitle'),
  );
  expect(await statusesOf(rider)).toEqual(['cancelled']);
});

test('an approval that comes after the rider cancelled is returned @en', async ({
  page,
  t,
  language,
  server,
  openApp,
}) => {
  const rider = await openPayment({ page, t, language, server, openApp });
  const approval = await chooseWallet(page, t);
  await button(page, t('payment.cancel')).click();
  await expect(page.getByText(t('payment.cancelledTitle'))).toBeVisible();

  await decide(approval.url(), true);
  await server.setClock(Date.now() + 16 * 60_000);
  expect(await ledgerAt(`${server.url}/test-provider`)).toMatchObject([
    { amountYen: 1410, refundedYen: 1410 },
  ]);
  expect(
    (await rider.call(listTickets, { query: { view: 'active' } })).tickets,
  ).toEqual([]);
});
