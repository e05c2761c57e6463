import { getReceipt, getTicket } from '@railticket/contract';
import { test } from './steps/holder.fixture';
import { press, shownById } from './steps/locators';
import {
  band,
  cards,
  confirmRefund,
  daysLater,
  formatYen,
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

test('a refund without an answer voids the ticket across a restart, and ends by itself @ja', async ({
  page,
  t,
  server,
  holder: { rider, ticket },
}) => {
  const { id } = ticket;
  const path = `/tickets/${id}/refund`;
  await showTicket(page, t);
  await press(page, t('ticket.refund.title'));
  await expect(page.getByTestId('refund-lines')).toBeVisible();
  await server.addFault({ path, mode: 'fail', times: 1000 });
  await confirmRefund(page, t);
  await expect(shownText(page, t('ticket.refund.waiting'))).toBeVisible();

  await page.reload();
  await openMyTickets(page, t);
  await openDetail(page);
  await press(page, t('ticket.show'));
  await expect(shownById(page, 'ticket-void')).toContainText(
    '払い戻し手続き中',
  );
  await expect(band(page)).toBeHidden();

  await server.addFault({ path, mode: 'fail', times: 0 });
  await expect(shownById(page, 'ticket-void')).toContainText('払い戻し済み');
  expect((await rider.call(getTicket, { params: { id } })).status).toBe(
    'refunded',
  );
});

test('a refund that is refused later leaves the ticket valid, and a notice that outlasts a restart @en', async ({
  page,
  t,
  server,
  holder: { ticket },
}) => {
  const path = `/tickets/${ticket.id}/refund`;
  await showTicket(page, t);
  await press(page, t('ticket.refund.title'));
  await expect(page.getByTestId('refund-lines')).toBeVisible();
  await page.route(`**${path}`, route => route.abort());
  await confirmRefund(page, t);
  await expect(shownText(page, t('ticket.refund.waiting'))).toBeVisible();
  await press(page, t('common.close'));

  await server.addFault({ path, mode: 'refuse', times: 1000 });
  await page.unrouteAll();
  await page.reload();
  await expect(shownText(page, t('errors.refused'))).toBeVisible();
  await expect(cards(page)).toHaveCount(1);
  await page.reload();
  await press(page, t('ticket.refused.dismiss'));
  await expect(shownText(page, t('errors.refused'))).toBeHidden();
  await showTicket(page, t);
});

test('“Refund complete” stays when every later read fails, and the receipt says nothing stale @en', async ({
  page,
  t,
  holder: { ticket },
}) => {
  await openDetail(page);
  await press(page, t('ticket.receipt.title'));
  await expect(shownText(page, t('ticket.receipt.notRefunded'))).toBeVisible();
  await press(page, t('common.back'));
  await press(page, t('ticket.refund.title'));
  await expect(page.getByTestId('refund-lines')).toBeVisible();
  await page.route(/\/tickets/, route =>
    route.request().method() === 'GET' ? route.abort() : route.continue(),
  );
  await confirmRefund(page, t);
  await expect(shownText(page, t('ticket.refund.done'))).toBeVisible();
  await expect(page.getByTestId('refund-lines')).toContainText(
    formatYen(ticket.priceYen - 220),
  );

  await press(page, t('ticket.receipt.title'));
  await expect(shownText(page, t('common.loadFailed'))).toBeVisible();
  await expect(page.getByTestId('receipt')).toBeHidden();
  await press(page, t('common.back'));
  await expect(shownText(page, t('ticket.refund.done'))).toBeVisible();
});
