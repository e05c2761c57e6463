import {
  getPayment,
  getReceipt,
  listTickets,
  payTicket,
} from '@railticket/contract';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { orderTicket, payByCard } from '../../../test/support/buy-ticket';
import type { Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { startFlakyProvider } from '../../../test/support/flaky-provider';
import { chargesAt, decide } from '../../../test/support/provider';
import { serverForSuite } from '../../../test/support/server';
import { MINUTE_MS } from '../../core/clock';

const NOON = Date.parse('2030-04-01T12:00+09:00');
const provider = await startFlakyProvider({ protocol: 1 });
afterAll(provider.close);

describeOnDatabases('a page that the provider cannot close', kind => {
  const server = serverForSuite(kind, { providerUrl: provider.url });
  let rider: Rider;
  let params: { id: string };
  const charges = () => chargesAt(provider.url, params);
  const minutesLater = (minutes: number) =>
    server.setClock(NOON + minutes * MINUTE_MS);
  const payByWallet = () =>
    rider.call(payTicket, { params, body: { method: 'qr' } });

  beforeEach(async () => {
    await server.setClock(NOON);
    rider = await server.signUp();
    params = { id: (await orderTicket(rider)).id };
  });

  it('returns a charge that is approved after the cancellation, unasked', async () => {
    const { approvalUrl } = await payByCard(rider, params, 'tok_approval');
    await minutesLater(16);
    expect(await rider.call(getPayment, { params })).toMatchObject({
      state: 'pending',
      ticketStatus: 'cancelled',
    });
    await minutesLater(600);
    await decide(approvalUrl, true);
    await minutesLater(615);
    expect(await charges()).toEqual([[1410, 1410]]);
    expect(await rider.call(getPayment, { params })).toMatchObject({
      state: 'refunded',
      ticketStatus: 'cancelled',
    });
    expect(await rider.call(getReceipt, { params })).toMatchObject({
      refunded: true,
      returnedYen: 1410,
    });
    const { tickets } = await rider.call(listTickets, {
      query: { view: 'past' },
    });
    expect(tickets).toMatchObject([
      {
        status: 'cancelled',
        refund: { reason: 'lateCharge', state: 'returned', returnedYen: 1410 },
      },
    ]);
  });

  it('keeps watching a charge after the clock was set back', async () => {
    const { approvalUrl } = await payByWallet();
    await minutesLater(100_000);
    await decide(approvalUrl, true);
    await minutesLater(20);
    expect(await charges()).toEqual([[1410, 1410]]);
  });
});
