import { getPayment, termMonths, type Ticket } from '@railticket/contract';
import { addDays } from '@railticket/rules';
import {
  buyTicket,
  orderTicket,
  payByCard,
} from '../../server/test/support/buy-ticket';
import type { Rider } from '../../server/test/support/client';
import { decide } from '../../server/test/support/provider';
import {
  PASS,
  daysLater,
  earlyOn,
  formatYen,
  riderInApril,
} from '../../server/test/support/rider-story';
import { readExamples } from './examples';
import { withStandIn } from './harness';
import {
  deliverCalls,
  loseCalls,
  openApp,
  reopenApp,
  t,
} from './steps/phone.steps';
import { goBack } from './steps/purchase.steps';
import {
  allById,
  byId,
  eventually,
  expectNone,
  expectShown,
  expectText,
  expectTexts,
  press,
  shownTexts,
  textOf,
} from './steps/screen.steps';
import { openDetail, openMyTickets, showTicket } from './steps/ticket.steps';
import { skipToResend } from './steps/time.steps';
import { onServer } from './ticket-phone';

const server = withStandIn();

let rider: Rider;
let ticket: Ticket;
let path: string;
beforeEach(async () => {
  rider = await riderInApril(server);
  ticket = await buyTicket(rider);
  path = `/tickets/${ticket.id}/refund`;
});

async function openRefund() {
  await press(t('ticket.refund.title'));
  await eventually(() => byId('refund-lines'));
}

async function confirmRefund() {
  await press(t('ticket.refund.start'));
  await press(t('ticket.refund.confirm'));
}

it('voids the ticket across a restart while a refund has no answer, and ends it by itself', async () => {
  await openApp('ja', rider);
  await showTicket();
  await openRefund();
  await server.addFault({ path, mode: 'fail', times: 1000 });
  await confirmRefund();
  await expectShown(t('ticket.refund.waiting'));

  await reopenApp();
  await openMyTickets();
  await openDetail();
  await press(t('ticket.show'));
  await expectText('ticket-void', '払い戻し手続き中');
  await expectTexts('ticket-band', []);

  await server.addFault({ path, mode: 'fail', times: 0 });
  await skipToResend();
  await expectText('ticket-void', '払い戻し済み');
  expect((await onServer(rider, ticket.id)).status).toBe('refunded');
});

it('leaves the ticket valid when a refund is refused later, with a notice that outlasts a restart', async () => {
  await openApp('en', rider);
  await showTicket();
  await openRefund();
  loseCalls(/\/refund$/);
  await confirmRefund();
  await expectShown(t('ticket.refund.waiting'));
  await press(t('common.close'));

  await server.addFault({ path, mode: 'refuse', times: 1000 });
  deliverCalls();
  await reopenApp();
  await expectShown(t('errors.refused'));
  await eventually(() => byId('ticket-card'));
  await reopenApp();
  await press(t('ticket.refused.dismiss'));
  await expectNone(() => shownTexts(t('errors.refused')));
  await showTicket();
});

it('keeps “Refund complete” when every later read fails, and shows no stale receipt', async () => {
  await openApp('en', rider);
  await openDetail();
  await press(t('ticket.receipt.title'));
  await expectShown(t('ticket.receipt.notRefunded'));
  await goBack();
  await openRefund();
  loseCalls(/^GET \/tickets/);
  await confirmRefund();
  await expectShown(t('ticket.refund.done'));
  await expectText('refund-lines', formatYen(ticket.priceYen - 220));

  await press(t('ticket.receipt.title'));
  await expectShown(t('common.loadFailed'));
  await expectTexts('receipt', []);
  await goBack();
  await expectShown(t('ticket.refund.done'));
});

it('says where the money is for a refund that is with staff, and for a charge that bought no ticket', async () => {
  const charge = await rider.call(getPayment, { params: { id: ticket.id } });
  await server.guest.send(
    'PUT',
    `/test-provider/charges/${charge.id}/refunds/by-hand`,
    { amountYen: 450 },
  );
  await openApp('en', rider);
  await showTicket();
  await openRefund();
  await confirmRefund();
  await expectShown(t('ticket.refund.accepted'));
  await expectText('refund-lines', 'Amount due¥1,190');
  await press(t('ticket.receipt.title'));
  const withStaff = t('ticket.money.withStaff', { amount: '¥1,190' });
  await expectText('receipt', `Amount returned¥0Note${withStaff}`);

  const late = await orderTicket(rider);
  await decide(
    (await payByCard(rider, late, 'tok_approval')).approvalUrl,
    true,
  );
  // The server's next look at the provider comes after the ticket's last day.
  await server.setClock(daysLater(2));
  await reopenApp();
  await openMyTickets('past');
  await eventually(() =>
    expect(allById('ticket-card').map(textOf)).toEqual([
      expect.stringContaining(
        `no ticket was issued. ${formatYen(late.priceYen)} was returned.`,
      ),
      expect.stringContaining(withStaff),
    ]),
  );
});

it('shows a pass’s used months and the amount returned', async () => {
  // Each pass's rows stand together, in order of date.
  const rows = readExamples<
    | 'valid_from'
    | 'term_months'
    | 'price_yen'
    | 'one_month_yen'
    | 'refund_date'
    | 'used_months'
    | 'returned_yen'
  >('pass_refunds');
  const yen = (amount: string) => formatYen(Number(amount));
  let shown: string | undefined;
  for (const row of rows) {
    const pass = `${row.valid_from} ${row.term_months}`;
    if (pass !== shown) {
      shown = pass;
      await server.setClock(earlyOn(addDays(row.valid_from, -1)));
      const commuter = await server.signUp();
      await buyTicket(commuter, {
        ...PASS,
        to: '丸亀',
        termMonths: termMonths.parse(Number(row.term_months)),
        validFrom: row.valid_from,
      });
      await openApp('en', commuter);
      await openDetail('pass-card');
    }
    await server.setClock(earlyOn(row.refund_date));
    await press(t('ticket.refund.title'));

    await expectText(
      'refund-lines',
      t('ticket.refund.price') + yen(row.price_yen),
    );
    await expectText(
      'refund-lines',
      t('ticket.refund.usedMonths', {
        months: t('common.months', { count: Number(row.used_months) }),
        price: yen(row.one_month_yen),
      }),
    );
    await expectText(
      'refund-lines',
      t('ticket.refund.returned') + yen(row.returned_yen),
    );
    await press(t('common.close'));
  }
});
