import { getReceipt, getTicket } from '@railticket/contract';
import { daysLater, formatYen } from '../server/test/support/rider-story';
import { test } from './steps/holder.fixture';
import { press } from './steps/locators';
import {
  cards,
  confirmRefund,
  openDetail,
  openMyTickets,
  showTicket,
  shownText,
} from './steps/ticket.steps';
import { buyTicket, expect, expectPresentable } from './support';

test('acceptance 9: a refunded ticket reads as refunded, and its receipt shows the amount returned', async ({
  page,
  t,
  holder: { rider, ticket },
}) => {
  const { id, priceYen } = ticket;
  const returned = t('ticket.refund.returned') + formatYen(priceYen - 220);
  await showTicket(page, t);
  await press(page, t('ticket.refund.title'));
  await expect(page.getByTestId('refund-lines')).toContainText(
    `${t('ticket.refund.fee')}−¥220${returned}`,
  );
  await expectPresentable(page);
  await confirmRefund(page, t);
  await press(page, t('ticket.refund.finish'));
  await expect(page.getByTestId('ticket-void')).toContainText('払い戻し済み');

  await press(page, t('common.close'));
  await expect(shownText(page, t('ticket.home.empty'))).toBeVisible();
  await openMyTickets(page, t, 'past');
  await expect(cards(page)).toContainText(t('ticket.state.refunded'));
  await press(page, t('ticket.receipt.title'));
  await expect(page.getByTestId('receipt')).toContainText(
    t('ticket.receipt.status') +
      t('ticket.state.refunded') +
      `${t('ticket.refund.fee')}−¥220${returned}`,
  );
  await expectPresentable(page);
  expect(await rider.call(getReceipt, { params: { id } })).toMatchObject({
    refunded: true,
    returnedYen: priceYen - 220,
  });
});

test('a pass refund shows its sum, asks again when a month starts, and warns when nothing comes back @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const { id, priceYen } = await buyTicket(rider, {
    kind: 'commuter',
    termMonths: 3,
    purpose: 'work',
  });
  await server.setClock(daysLater(60));
  await openApp(rider);
  await openMyTickets(page, t);
  await openDetail(page);
  await expectPresentable(page);
  await press(page, t('ticket.refund.title'));
  const lines = page.getByTestId('refund-lines');
  await expect(lines).toContainText(`${formatYen(priceYen)}Used: 2 months × `);

  await server.setClock(daysLater(61));
  await confirmRefund(page, t);
  await expect(shownText(page, t('ticket.refund.changed'))).toBeVisible();
  await expect(lines).toContainText(/Used: 3 months.*Amount returned¥0/);
  await expect(shownText(page, t('ticket.refund.nothingBack'))).toBeVisible();
  expect((await rider.call(getTicket, { params: { id } })).status).toBe(
    'active',
  );
});
