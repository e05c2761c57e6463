import {
  cancelTicket,
  getPayment,
  getReceipt,
  getTicket,
  listCards,
  listTickets,
  payTicket,
  removeCard,
} from '@railticket/contract';
import { beforeEach, expect, it } from 'vitest';
import { orderTicket, payByCard } from '../../../test/support/buy-ticket';
import { createCaller, type Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { chargesAt, decide } from '../../../test/support/provider';
import { serverForSuite } from '../../../test/support/server';
import { MINUTE_MS } from '../../core/clock';

const NOON = Date.parse('2030-04-01T12:00+09:00');

describeOnDatabases('paying', kind => {
  const server = serverForSuite(kind);
  let rider: Rider;
  let params: { id: string };
  const charges = () => chargesAt(`${server.url}/test-provider`, params);
  const status = async () => (await rider.call(getTicket, { params })).status;
  const minutesLater = (minutes: number) =>
    server.setClock(NOON + minutes * MINUTE_MS);
  const payByWallet = () =>
    rider.call(payTicket, { params, body: { method: 'qr' } });

  beforeEach(async () => {
    await server.setClock(NOON);
    rider = await server.signUp();
    params = { id: (await orderTicket(rider)).id };
  });

  it.each(['tok_ok', 'tok_lost_reply'])('charges %s once', async token => {
    expect(await rider.refusal(getPayment, { params })).toMatchObject({
      status: 404,
    });
    const payment = await payByCard(rider, params, token);
    expect(payment).toMatchObject({
      state: 'succeeded',
      amountYen: 1410,
      ticketStatus: 'active',
    });
    expect(await payByWallet()).toEqual(payment);
    expect(await rider.call(getPayment, { params })).toEqual(payment);
    expect(await charges()).toEqual([[1410, 0]]);
  });

  it('charges once for twenty taps at once', async () => {
    const payments = await Promise.all(
      Array.from({ length: 20 }, () => payByCard(rider, params)),
    );
    expect(new Set(payments.map(({ id, state }) => id + state)).size).toBe(1);
    expect(await charges()).toEqual([[1410, 0]]);
  });

  it.each(['tok_decline', 'not a token'])(
    'cancels the ticket on %s',
    async token => {
      expect(await payByCard(rider, params, token)).toMatchObject({
        state: 'failed',
      });
      expect(await payByCard(rider, params)).toMatchObject({ state: 'failed' });
      expect(await status()).toBe('cancelled');
      expect(await rider.refusal(getReceipt, { params })).toMatchObject({
        status: 404,
      });
      expect(await charges()).toEqual([]);
    },
  );

  it.each([
    [true, 'active', [[1410, 0]]],
    [false, 'cancelled', []],
  ])(
    'waits for approval, then follows "%s"',
    async (approve, ending, ledger) => {
      const { state, approvalUrl } = await payByWallet();
      expect([state, await status()]).toEqual(['pending', 'pendingPayment']);
      await decide(approvalUrl, approve);
      expect(await status()).toBe(ending);
      expect(await rider.call(getPayment, { params })).not.toHaveProperty(
        'approvalUrl',
      );
      expect(await charges()).toEqual(ledger);
    },
  );

  it('cancels an unpaid ticket after 15 minutes, and then takes no money', async () => {
    await minutesLater(14);
    expect(await status()).toBe('pendingPayment');
    await minutesLater(16);
    expect(
      await rider.refusal(payTicket, { params, body: { method: 'qr' } }),
    ).toMatchObject({ status: 409 });
    expect(await status()).toBe('cancelled');
  });

  it('takes a last look before it cancels', async () => {
    await decide((await payByWallet()).approvalUrl, true);
    await minutesLater(16);
    expect(await status()).toBe('active');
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

  it('returns a charge that succeeds after the last day, and starts none', async () => {
    await server.setClock('2030-04-01T23:55+09:00');
    params = { id: (await orderTicket(rider)).id };
    const unpaid = { id: (await orderTicket(rider)).id };
    const { approvalUrl } = await payByWallet();
    await server.setClock('2030-04-02T00:01+09:00');
    await decide(approvalUrl, true);
    expect(await status()).toBe('cancelled');
    expect(await charges()).toEqual([[1410, 1410]]);
    await expect(payByCard(rider, unpaid)).rejects.toThrow('409');
  });

  it('keeps watching a charge after the clock was set back', async () => {
    const { approvalUrl } = await payByWallet();
    await minutesLater(100_000);
    await decide(approvalUrl, true);
    await minutesLater(20);
    expect(await charges()).toEqual([[1410, 1410]]);
  });

  it('closes the approval page when the rider gives up, unless the charge has gone through', async () => {
    const givenUp = await payByWallet();
    expect(await rider.call(cancelTicket, { params })).toMatchObject({
      status: 'cancelled',
    });
    expect(await rider.call(getPayment, { params })).toMatchObject({
      state: 'failed',
    });
    await createCaller(givenUp.approvalUrl!).send('POST', '', {
      approve: true,
    });
    expect(await charges()).toEqual([]);

    params = { id: (await orderTicket(rider)).id };
    await decide((await payByWallet()).approvalUrl, true);
    expect(await rider.call(cancelTicket, { params })).toMatchObject({
      status: 'active',
    });
  });

  it('saves a card only when asked and charged, and only for its owner', async () => {
    const { tokenUrl } = await rider.call(listCards);
    const pay = async (number: string, saveCard: boolean) => {
      const details = { number, expiryMonth: 1, expiryYear: 2100, cvc: '123' };
      const { body } = await createCaller(tokenUrl!).send('POST', '', details);
      await rider.call(payTicket, {
        params: { id: (await orderTicket(rider)).id },
        body: {
          method: 'card',
          cardToken: (body as { token: string }).token,
          saveCard,
        },
      });
    };
    await pay('4242424242424242', false);
    await pay('4000000000000002', true);
    await pay('5555555555554444', true);
    await pay('5555555555554444', true);
    await pay('3530111333300000', true);
    const { cards } = await rider.call(listCards);
    expect(cards).toMatchObject([
      { brand: 'JCB', last4: '0000' },
      { brand: 'Mastercard', last4: '4444' },
    ]);

    const card = { id: cards[1]!.id };
    const body = { method: 'card', cardId: card.id } as const;
    const stranger = await server.signUp();
    const theirs = { id: (await orderTicket(stranger)).id };
    expect(
      await stranger.refusal(payTicket, { params: theirs, body }),
    ).toMatchObject({ status: 404 });
    expect(await stranger.refusal(removeCard, { params: card })).toMatchObject({
      status: 404,
    });

    expect(await rider.call(payTicket, { params, body })).toMatchObject({
      state: 'succeeded',
    });
    expect((await rider.call(listCards)).cards).toMatchObject([card, cards[0]]);
    await rider.call(removeCard, { params: card });
    expect((await rider.call(listCards)).cards).toEqual([cards[0]]);
    expect(await rider.call(payTicket, { params, body })).toMatchObject({
      state: 'succeeded',
    });
  });

  it('has a database that refuses an active ticket without its payment', async () => {
    await expect(
      server.context.db
        .updateTable('tickets')
        .set({ status: 'active' })
        .where('id', '=', params.id)
        .execute(),
    ).rejects.toThrow('statusFitsPayment');
  });
});
