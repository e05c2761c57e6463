import { getPayment } from '@railticket/contract';
import {
  byId,
  orderTicket,
  payByCard,
} from '../server/test/support/buy-ticket';
import { decide } from '../server/test/support/provider';
import { test } from './steps/holder.fixture';
import { press } from './steps/locators';
import {
  cards,
  confirmRefund,
  daysLater,
  formatYen,
  openMyTickets,
  showTicket,
  shownText,
} from './steps/ticket.steps';
import { expect } from './support';

test('a refund that is with staff, and a charge that bought no ticket, both say where the money is @en', async ({
  page,
  t,
  server,
  holder: { rider, ticket },
}) => {
  const charge = await rider.call(getPayment, byId(ticket));
  await server.guest.send(
    'PUT',
    `/test-provider/charges/${charge.id}/refunds/by-hand`,
    { amountYen: 450 },
  );
  await showTicket(page, t);
  await press(page, t('ticket.refund.title'));
  await confirmRefund(page, t);
  await expect(shownText(page, t('ticket.refund.accepted'))).toBeVisible();
  await expect(page.getByTestId('refund-lines')).toContainText(
    'Amount due¥1,190',
  );
  await press(page, t('ticket.receipt.title'));
  const withStaff = t('ticket.money.withStaff', { amount: '¥1,190' });
  await expect(page.getByTestId('receipt')).toContainText(
    `Amount returned¥0Note${withStaff}`,
  );

  const late = await orderTicket(rider);
  await decide(
    (await payByCard(rider, late, 'tok_approval')).approvalUrl,
    true,
  );
  // The server's next look at the provider comes after the ticket's last day.
  await server.setClock(daysLater(2));
  await page.reload();
  await openMyTickets(page, t, 'past');
  await expect(cards(page)).toContainText([
    `no ticket was issued. ${formatYen(late.priceYen)} was returned.`,
    withStaff,
  ]);
});
