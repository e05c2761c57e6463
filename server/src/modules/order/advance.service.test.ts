import {
  cancelTicket,
  deleteMe,
  getPayment,
  getReceipt,
  getTicket,
  payTicket,
  refundTicket,
} from '@railticket/contract';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { orderTicket, payByCard } from '../../../test/support/buy-ticket';
import type { Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { startFlakyProvider } from '../../../test/support/flaky-provider';
import { chargesAt } from '../../../test/support/provider';
import { serverForSuite } from '../../../test/support/server';
import { DAY_MS, MINUTE_MS } from '../../core/clock';

const MORNING = Date.parse('2030-04-01T08:00+09:00');
const provider = await startFlakyProvider();
afterAll(provider.close);

describeOnDatabases('a provider in trouble', kind => {
  const server = serverForSuite(kind, { providerUrl: provider.url });
  let rider: Rider;
  let params: { id: string };
  const charges = () => chargesAt(provider.url, params);
  const payment = () => rider.call(getPayment, { params });
  const minutesLater = (minutes: number) =>
    server.setClock(MORNING + minutes * MINUTE_MS);

  beforeEach(async () => {
    provider.set('up');
    await server.setClock(MORNING);
    rider = await server.signUp();
    params = { id: (await orderTicket(rider)).id };
  });

  it.each(['down', 'mute', 'lost'] as const)(
    'is pending while %s, and the sweep finishes it',
    async condition => {
      provider.set(condition);
      expect(await payByCard(rider, params)).toMatchObject({
        state: 'pending',
      });
      expect(await payByCard(rider, params, 'tok_decline')).toMatchObject({
        state: 'pending',
      });
      provider.set('up');
      await minutesLater(1);
      expect(await charges()).toEqual([[1410, 0]]);
      expect(await payment()).toMatchObject({ state: 'succeeded' });
    },
  );

  it.each(['down', 'lost'] as const)(
    'delays the cancellation while %s',
    async condition => {
      provider.set('mute');
      await payByCard(rider, params);
      provider.set(condition);
      await minutesLater(60);
      expect(await payment()).toMatchObject({ ticketStatus: 'pendingPayment' });
      provider.set('up');
      expect(await payment()).toMatchObject({ ticketStatus: 'active' });
    },
  );

  it('does not let a look from before a cancellation undo it', async () => {
    const { orders } = server.modules;
    provider.set('mute');
    await payByCard(rider, params);
    const stale = await orders.readOrder(server.context.db, params.id);
    await rider.call(cancelTicket, { params });
    provider.set('up');
    expect(await orders.advance(stale!)).toMatchObject({ status: 'cancelled' });
    expect(await charges()).toEqual([[1410, 1410]]);
  });

  it('lets the rider give up meanwhile, and returns the charge', async () => {
    provider.set('mute');
    await payByCard(rider, params);
    expect(await rider.call(cancelTicket, { params })).toMatchObject({
      status: 'cancelled',
    });
    provider.set('up');
    await minutesLater(15);
    expect(await charges()).toEqual([[1410, 1410]]);
  });

  it('does not take "not found" for failure', async () => {
    provider.set('slowWrites');
    await payByCard(rider, params);
    await minutesLater(16);
    await minutesLater(3000);
    expect(await payment()).toMatchObject({
      state: 'pending',
      ticketStatus: 'cancelled',
    });
    await provider.deliverHeld();
    await minutesLater(3015);
    expect(await charges()).toEqual([[1410, 1410]]);
  });

  it('closes a key that stayed unused for a week, so that nothing can charge it', async () => {
    provider.set('slowWrites');
    await payByCard(rider, params);
    await server.setClock(MORNING + 8 * DAY_MS);
    expect(await payment()).toMatchObject({
      state: 'failed',
      ticketStatus: 'cancelled',
    });
    await provider.deliverHeld();
    expect(await charges()).toEqual([]);
  });

  it('counts the looks that brought no answer', async () => {
    server.context.metrics.resetMetrics();
    provider.set('down');
    await payByCard(rider, params);
    expect(await server.context.metrics.metrics()).toMatch(
      /^railticket_provider_failures_total [1-9]/m,
    );
  });

  it('closes the approval page once it is back, if the rider gave up meanwhile', async () => {
    await rider.call(payTicket, { params, body: { method: 'qr' } });
    provider.set('down');
    await rider.call(cancelTicket, { params });
    provider.set('up');
    await minutesLater(1);
    provider.set('down');
    expect(await payment()).toMatchObject({ state: 'failed' });
  });

  it('returns the charge of an account that was deleted during an outage of days', async () => {
    provider.set('mute');
    await rider.call(payTicket, {
      params,
      body: { method: 'card', cardToken: 'tok_ok', saveCard: true },
    });
    await server.setClock(MORNING + 2 * DAY_MS);
    await rider.call(deleteMe);
    provider.set('up');
    await server.setClock(MORNING + 3 * DAY_MS);
    expect(await charges()).toEqual([[1410, 1410]]);
  });

  it('never says "succeeded" of a late charge that it still owes', async () => {
    provider.set('mute');
    await payByCard(rider, params);
    await rider.call(cancelTicket, { params });
    provider.set('slowWrites');
    expect(await payment()).toMatchObject({ state: 'pending' });
    await provider.deliverHeld();
    expect(await payment()).toMatchObject({ state: 'refunded' });
    expect(await charges()).toEqual([[1410, 1410]]);
  });

  it.each(['down', 'mute'] as const)(
    'owes a refund while %s, even to a deleted account',
    async condition => {
      await payByCard(rider, params);
      provider.set(condition);
      await rider.call(refundTicket, { params });
      expect(await rider.call(getTicket, { params })).toMatchObject({
        status: 'refunded',
      });
      expect(await rider.call(getReceipt, { params })).toMatchObject({
        refunded: true,
      });
      await rider.call(deleteMe);
      await minutesLater(60);
      provider.set('up');
      await minutesLater(61);
      expect(await charges()).toEqual([[1410, 1190]]);
    },
  );
});
