import { decide, ledgerAt } from '../server/test/support/provider';
import { statusesOf } from '../server/test/support/rider-story';
import { press, shownById } from './steps/locators';
import {
  TEST_CARDS,
  answerProvider,
  chooseWallet,
  payByCard,
} from './steps/payment.steps';
import { addTravellers, goToPayment } from './steps/purchase.steps';
import { test } from './steps/shop.fixture';
import { band, shownText } from './steps/ticket.steps';
import { expect, expectPresentable, goOffline } from './support';

test('the wallet pays though the cards did not load, after a first try was cancelled in a tunnel @ja', async ({
  page,
  t,
  shop,
}) => {
  await page.route('**/cards', route => route.abort());
  const rider = await shop.openPayment();
  await expect(shownText(page, t('payment.cardsNotLoaded'))).toBeVisible();
  await chooseWallet(page, t);
  await goOffline(page);
  await press(page, t('payment.cancel'));
  await expect(shownText(page, t('payment.cancelWaitsTitle'))).toBeVisible();
  await page.context().setOffline(false);
  await expect(shownText(page, t('payment.cancelledTitle'))).toBeVisible();

  const approval = await chooseWallet(page, t);
  await expect(page.getByText(t('payment.approveTitle'))).toBeVisible();
  await expectPresentable(page);
  await answerProvider(approval, 'Approve');
  await expect(band(page)).toBeVisible();
  expect(await statusesOf(rider)).toEqual(['active', 'cancelled']);
});

test('a purchase that was left comes before the next, and its end is a note above the next one’s form @en', async ({
  page,
  t,
  server,
  shop,
}) => {
  async function payForOneMore() {
    await shop.back();
    await shop.back();
    await addTravellers(page, t, { adults: 1 });
    await shop.next();
    await goToPayment(page, t);
    await expect(shownText(page, t('payment.earlierTitle'))).toBeVisible();
  }
  const order = shownById(page, 'order');
  const rider = await shop.openPayment();
  const opened = page.context().waitForEvent('page');
  await payByCard(page, t, TEST_CARDS.approval);
  await (await opened).getByRole('button', { name: 'Decline' }).click();
  await expect(page.getByRole('alert')).toContainText(
    t('payment.declinedTitle'),
  );

  await shop.back();
  await goToPayment(page, t);
  await chooseWallet(page, t);
  await expect(shownText(page, t('payment.approveTitle'))).toBeVisible();
  await expect(shownText(page, t('payment.earlierTitle'))).toBeHidden();
  await payForOneMore();
  await expect(order).toContainText('¥1,410');
  await press(page, t('payment.cancel'));
  await expect(shownText(page, t('payment.earlierEndedTitle'))).toBeVisible();
  await expect(order).toContainText('¥2,820');

  const approval = await chooseWallet(page, t);
  await payForOneMore();
  await decide(approval.url(), true);
  await expect(shownText(page, t('payment.earlierPaidTitle'))).toBeVisible();
  await expect(order).toContainText('¥4,230');
  await payByCard(page, t);
  await expect(band(page)).toBeVisible();
  expect(await statusesOf(rider)).toEqual([
    'active',
    'active',
    'cancelled',
    'cancelled',
  ]);
  const charges = await ledgerAt(`${server.url}/test-provider`);
  expect(charges.map(charge => charge.amountYen).sort()).toEqual([2820, 4230]);
});
