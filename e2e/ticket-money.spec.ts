import { getTicket } from '@railticket/contract';
import { orderTicket, payByCard } from '../server/test/support/buy-ticket';
import { clerkAt } from '../server/test/support/clerk';
import { decide } from '../server/test/support/provider';
import { test } from './steps/holder.fixture';
import { press, shownById } from './steps/locators';
import {
  cards,
  comeToFront,
  confirmRefund,
  daysLater,
  formatYen,
  openMyTickets,
  showTicket,
  shownText,
  stampShownTicket,
} from './steps/ticket.steps';
import { expect, expectPresentable } from './support';

test.use({ serveOptions: { args: ['--desk-port', '0'] } });

test('a disruption shows on Home, and its ticket refunds in full after it has ended @ja', async ({
  page,
  t,
  server,
  holder: { ticket },
}) => {
  await (
    await clerkAt(server)
  ).confirm('/disruptions/new', {
    lineIds: ticket.item.lineIds!,
    firstDate: '2030-04-01',
    lastDate: '2030-04-01',
    notice: '台風のため終日運休します',
  });
  await page.reload();
  await expect(page.getByText('台風のため終日運休します')).toBeVisible();
  await expect(cards(page)).toContainText('手数料なしで払い戻せます');
  await expectPresentable(page);

  await server.setClock(daysLater(3));
  await page.reload();
  await openMyTickets(page, t, 'past');
  await cards(page)
    .getByRole('button', { name: t('ticket.refund.title'), exact: true })
    .click();
  await expect(page.getByTestId('refund-lines')).toContainText(
    t('ticket.refund.returned') + formatYen(ticket.priceYen),
  );
  await confirmRefund(page, t);
  await press(page, t('ticket.refund.finish'));
  await expect(cards(page)).toContainText(t('ticket.money.reason.disruption'));
});

test('the open ticket shows a stamp that staff undid, and then their refund @en', async ({
  page,
  t,
  server,
  holder: { rider, ticket },
}) => {
  const { id, priceYen } = ticket;
  const clerk = await clerkAt(server);
  await showTicket(page, t);
  await stampShownTicket(page, t);
  await expect
    .poll(async () => (await rider.call(getTicket, { params: { id } })).usedAt)
    .not.toBeNull();
  await clerk.confirm(`/tickets/${id}/undo-stamp`);
  await comeToFront(page);
  await expect(shownById(page, 'ticket-stamp')).toContainText('使用前');

  await clerk.confirm(`/tickets/${id}/refund`, { way: 'full' });
  await comeToFront(page);
  await expect(shownById(page, 'ticket-void')).toContainText('Refunded');
  await press(page, t('ticket.detail.title'));
  await expect(
    shownText(
      page,
      `Refunded by railway staff. ${formatYen(priceYen)} was returned.`,
    ),
  ).toBeVisible();
});

test('a charge that bought no ticket is listed with the money that went back @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  const rider = await server.signUp();
  const ticket = await orderTicket(rider);
  const { approvalUrl } = await payByCard(rider, ticket, 'tok_approval');
  // The server's next look at the provider comes after the ticket's last day.
  await decide(approvalUrl, true);
  await server.setClock(daysLater(2));
  await openApp(rider);
  await openMyTickets(page, t, 'past');
  await expect(cards(page)).toContainText(
    `no ticket was issued. ${formatYen(ticket.priceYen)} was returned.`,
  );
});
