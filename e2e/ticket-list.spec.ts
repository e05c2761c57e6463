import { test } from './steps/holder.fixture';
import { press } from './steps/locators';
import {
  cards,
  daysLater,
  openDetail,
  openMyTickets,
  SYNC_MS,
  showTicket,
  shownText,
} from './steps/ticket.steps';
import { buyTicket, expect, expectPresentable } from './support';

test('My tickets sorts tickets into Active, Upcoming and Past, and pages the past @ja', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  await buyTicket(rider, { kind: 'express', from: '高松', to: '坂出' });
  await Promise.all(Array.from({ length: 20 }, () => buyTicket(rider)));
  await server.setClock(daysLater(1));
  await buyTicket(rider, { from: '松山', to: '内子' });
  await buyTicket(rider, { from: '徳島', to: '鳴門', validFrom: '2030-04-05' });
  await openApp(rider);

  await openMyTickets(page, t);
  await expect(cards(page)).toHaveText([/松山 → 内子.*使用前/]);
  await expectPresentable(page);
  await openMyTickets(page, t, 'upcoming');
  await expect(cards(page)).toHaveText([/徳島 → 鳴門.*有効期間前/]);
  await openMyTickets(page, t, 'past');
  await expect(cards(page).first()).toContainText('使用済み');
  await expect(async () => {
    await cards(page).last().scrollIntoViewIfNeeded();
    await expect(cards(page).last()).toContainText(/自由席特急券.*期限切れ/, {
      timeout: 500,
    });
  }).toPass();
});

test('a ticket bought for someone else reaches their open Home, and the payer cannot show it @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const payer = await server.signUp();
  const rider = await server.signUp({
    nameKanji: '山田 太郎',
    nameKana: 'ヤマダ タロウ',
  });
  await server.link(payer, rider);
  await page.clock.install();
  await openApp(rider);
  await expect(shownText(page, t('ticket.home.empty'))).toBeVisible();
  await buyTicket(payer, { ownerUserId: rider.user.id });
  await page.clock.fastForward(SYNC_MS);
  await expect(page.getByText(t('ticket.received'))).toBeVisible();
  await expect(cards(page)).toContainText(t('ticket.gift'));
  await showTicket(page, t);

  const payerPage = await openApp(payer, { newDevice: true });
  await openMyTickets(payerPage, t);
  await expect(cards(payerPage)).toContainText('For 山田 太郎');
  const show = payerPage.getByRole('button', { name: t('ticket.show') });
  await expect(show).toBeHidden();
  await openDetail(payerPage);
  await expect(shownText(payerPage, t('ticket.detail.rider'))).toBeVisible();
  await expect(show).toBeHidden();
  await expect(
    payerPage.getByRole('button', { name: t('ticket.refund.title') }),
  ).toBeHidden();
  await expect(
    payerPage.getByRole('button', { name: t('ticket.display.addExpress') }),
  ).toBeVisible();
  await press(payerPage, t('ticket.receipt.title'));
  await expect(payerPage.getByTestId('receipt')).toBeVisible();
});
