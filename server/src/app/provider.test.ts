import { getPayment } from '@railticket/contract';
import { expect, it, onTestFinished, vi } from 'vitest';
import {
  buyTicket,
  orderTicket,
  payByCard,
} from '../../test/support/buy-ticket';
import { riderAt } from '../../test/support/client';
import { startFlakyProvider } from '../../test/support/flaky-provider';
import { chargesAt } from '../../test/support/provider';
import { serverForSuite } from '../../test/support/server';
import { startSmtp } from '../../test/support/smtp';
import { startTestServer } from '../../test/support/test-server';
import { CALLS_PER_SOURCE_MINUTE } from '../core/http/rate-limit';

const local = serverForSuite('sqlite');

it("lets no stranger move a published demo's money, nor flood its provider", async () => {
  const published = await startTestServer({
    database: local.context.settings.database,
    publicUrl: 'https://demo.example.com',
    trustProxy: false,
    smtpUrl: (await startSmtp()).urlAt(),
    testControls: false,
  });
  onTestFinished(published.close);
  const rider = riderAt(published.url, await local.signUp());
  const ticket = await buyTicket(rider);
  const payment = await rider.call(getPayment, { params: { id: ticket.id } });

  const refund = `/test-provider/charges/${payment.id}/refunds/mine`;
  expect(await rider.send('PUT', refund, { amountYen: 1410 })).toMatchObject({
    status: 404,
  });
  expect(await chargesAt(`${published.url}/test-provider`, ticket)).toEqual([
    [1410, 0],
  ]);

  const flood = await Promise.all(
    Array.from({ length: CALLS_PER_SOURCE_MINUTE }, () =>
      published.context.http.inject('/test-provider/ledger'),
    ),
  );
  expect(flood.at(-1)!.statusCode).toBe(429);
  expect(await buyTicket(rider)).toMatchObject({ status: 'active' });
});

it('on closing takes no more payments, and leaves pending one that the provider holds up', async () => {
  const provider = await startFlakyProvider();
  onTestFinished(provider.close);
  const server = await startTestServer({ providerUrl: provider.url });
  const rider = await server.signUp();
  const [first, second] = [await orderTicket(rider), await orderTicket(rider)];
  provider.set('hung');
  const held = payByCard(rider, first);
  await vi.waitUntil(provider.hungCalls, 10_000);

  const closed = server.close();
  await expect(payByCard(rider, second)).rejects.toThrow();
  expect(await held).toMatchObject({ state: 'pending' });
  await closed;
  // Waiting for the charge to time out would have been followed by a look at it.
  expect(provider.hungCalls()).toBe(1);
});
