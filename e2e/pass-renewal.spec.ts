import { refundTicket } from '@railticket/contract';
import {
  PASS,
  buySavingCard,
  daysLater,
  riderInApril,
  ticketsOf,
} from '../server/test/support/rider-story';
import { button, press, shownById } from './steps/locators';
import { passCards, term } from './steps/pass.steps';
import { payBySavedCard } from './steps/payment.steps';
import { runningPrice } from './steps/purchase.steps';
import { test } from './steps/shop.fixture';
import { comeToFront, shownText } from './steps/ticket.steps';
import { buyTicket, expect, expectPresentable } from './support';

test('Renew appears once the next pass is on sale, and takes two taps with a saved card @ja', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await riderInApril(server);
  await buySavingCard(rider, PASS);
  await server.setClock(daysLater(60));
  await openApp(rider);
  const renew = button(page, t('pass.renewal.renew'));
  await expect(passCards(page)).toContainText(
    t('pass.daysLeft', { count: 30 }),
  );
  await page.waitForLoadState('networkidle');
  await expect(renew).toHaveCount(0);

  await server.setClock(daysLater(61));
  await comeToFront(page);
  await expect(button(page, t('pass.renewal.change'))).toBeVisible();
  await expectPresentable(page);
  await renew.click();
  await payBySavedCard(page, t);

  await expect(shownById(page, 'bought')).toBeVisible();
  const tickets = await ticketsOf(rider);
  expect(tickets[0]).toMatchObject({
    status: 'active',
    validFrom: '2030-07-01',
    priceYen: 46_840,
  });
  await press(page, t('payment.finish'));
  await expect(passCards(page)).toHaveCount(1);
  await expect(passCards(page)).toContainText('2030年9月30日');
  await expect(renew).toHaveCount(0);
});

test('when the renewals cannot be loaded, Renew opens a screen that tries again @ja', async ({
  page,
  t,
  server,
  openApp,
  shop,
}) => {
  const rider = await riderInApril(server);
  const { id } = await buyTicket(rider, PASS);
  await server.setClock(daysLater(80));
  await page.route('**/renewals', route => route.abort());
  await openApp(rider);
  await press(page, t('pass.renewal.renew'));
  await expect(shownText(page, t('common.loadFailed'))).toBeVisible();
  await page.unroute('**/renewals');
  await press(page, t('common.retry'));

  await expect(runningPrice(page)).toHaveText('¥46,840');
  await expectPresentable(page);
  await press(page, t('pass.renewal.change'));
  await term(page, 6).click();
  await shop.next();
  await expect(shownById(page, 'order')).toContainText(
    '7月1日(月)〜12月31日(火)',
  );

  await shop.back();
  await shop.back();
  await rider.call(refundTicket, { params: { id } });
  await server.setClock(daysLater(81));
  await comeToFront(page);
  await expect(shownText(page, t('pass.renewal.nothing'))).toBeVisible();
});
