import { randomUUID } from 'node:crypto';
import {
  cancelTicket,
  deleteMe,
  getPayment,
  listCards,
  payTicket,
  removeCard,
  type PaymentRequest,
} from '@railticket/contract';
import Fastify from 'fastify';
import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';
import { byId, orderTicket } from '../../../test/support/buy-ticket';
import { createCaller, type Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { startFlakyProvider } from '../../../test/support/flaky-provider';
import { chargesAt, decide } from '../../../test/support/provider';
import { serverForSuite } from '../../../test/support/server';
import { startTestServer } from '../../../test/support/test-server';
import { DAY_MS, MINUTE_MS } from '../../core/clock';
import { openDatabase } from '../../core/database/database';
import { ledgerTablesOf } from '../../test-provider/ledger.repository';
import { testProvider } from '../../test-provider/test-provider.routes';
import { saveCard } from './card.repository';

/** A provider with a card page, which shows its charges and can fail its removals. */
async function startProvider() {
  const db = await openDatabase(':memory:');
  const http = Fastify({ forceCloseConnections: true });
  const watch = { lastCharge: undefined as unknown, removes: true };
  http.addHook('preHandler', async ({ method, url, body }, reply) => {
    watch.lastCharge = method === 'PUT' ? body : watch.lastCharge;
    if (url.startsWith('/cards') && !watch.removes) {
      return reply.code(500).send({});
    }
  });
  await http.register(testProvider, {
    cardEntry: 'page',
    db: ledgerTablesOf(db),
  });
  afterAll(() => http.close().then(() => db.destroy()));
  return Object.assign(watch, {
    url: await http.listen({ host: '127.0.0.1', port: 0 }),
  });
}

describeOnDatabases('a saved card', async kind => {
  const provider = await startProvider();
  const server = serverForSuite(kind, { providerUrl: provider.url });
  let rider: Rider;

  const cards = async () => (await rider.call(listCards)).cards;
  const wait = (ms: number) => server.setClock(server.context.clock.now() + ms);
  const pay = async (how: Partial<PaymentRequest>) =>
    rider.call(payTicket, {
      ...byId(await orderTicket(rider)),
      body: { method: 'card', ...how },
    });
  const save = (cardToken?: string) => pay({ cardToken, saveCard: true });

  /** Whether the provider would still charge the card that this payment saved. */
  async function isKept(payment: { id: string }) {
    const { body } = await createCaller(provider.url).send(
      'PUT',
      `/charges/${randomUUID()}`,
      {
        ticketId: 'trial',
        amountYen: 1,
        method: 'card',
        cardToken: `saved_${payment.id}`,
        payerRef: rider.user.id,
      },
    );
    return (body as { state: string }).state === 'succeeded';
  }

  beforeEach(async () => {
    provider.removes = true;
    await server.setClock('2030-04-01T08:00+09:00');
    rider = await server.signUp();
  });

  it("is entered on the provider's page, and pays again", async () => {
    expect(await rider.call(listCards)).toEqual({ cards: [] });
    const { approvalUrl, ticketId } = await save();
    const { id: payerRef, email } = rider.user;
    expect(provider.lastCharge).toEqual({
      ticketId,
      amountYen: 1410,
      method: 'card',
      payerRef,
      email,
      saveCard: true,
    });
    await decide(approvalUrl, true);
    await wait(MINUTE_MS);

    const [card] = await cards();
    expect(await pay({ cardId: card!.id, saveCard: true })).toMatchObject({
      state: 'succeeded',
    });
    expect(provider.lastCharge).toMatchObject({ payerRef, saveCard: false });
  });

  it('stands beside one that reads alike, and replaces only itself', async () => {
    const first = await save('tok_ok');
    await save('tok_ok_twin');
    const both = await cards();
    const alike = { brand: 'Visa', last4: '4242' };
    expect(both).toMatchObject([alike, alike]);

    const again = await save('tok_ok');
    expect((await cards()).map(({ id }) => id)).toEqual([
      both[1]!.id,
      both[0]!.id,
    ]);
    await wait(MINUTE_MS);
    expect([await isKept(first), await isKept(again)]).toEqual([false, true]);
  });

  it('is removed at the provider at once, or however much later it answers', async () => {
    const [late, prompt] = [await save('tok_ok'), await save('tok_ok_jcb')];
    await rider.call(removeCard, byId((await cards())[0]!));
    provider.removes = false;
    await rider.call(removeCard, byId((await cards())[0]!));
    expect(await cards()).toEqual([]);
    await wait(60 * DAY_MS);
    expect([await isKept(prompt), await isKept(late)]).toEqual([false, true]);

    provider.removes = true;
    await wait(15 * MINUTE_MS);
    expect(await isKept(late)).toBe(false);
  });

  it('is removed at the provider with its account', async () => {
    const saved = [await save('tok_ok'), await save('tok_ok_jcb')];
    await rider.call(deleteMe);
    await wait(MINUTE_MS);
    expect(await Promise.all(saved.map(isKept))).toEqual([false, false]);
  });

  it('is kept nowhere if its charge came too late', async () => {
    const payment = await save();
    await wait(16 * MINUTE_MS);
    await decide(payment.approvalUrl, true);
    expect(await isKept(payment)).toBe(true);
    await wait(15 * MINUTE_MS);
    expect([await cards(), await isKept(payment)]).toEqual([[], false]);
  });
});

it('works with an adapter of the first protocol, which has no card page, cancel or removal', async () => {
  const provider = await startFlakyProvider({ protocol: 1 });
  onTestFinished(provider.close);
  const server = await startTestServer({ providerUrl: provider.url });
  onTestFinished(server.close);
  const rider = await server.signUp();
  await rider.call(payTicket, {
    ...byId(await orderTicket(rider)),
    body: { method: 'card', cardToken: 'tok_ok', saveCard: true },
  });
  await rider.call(removeCard, byId((await rider.call(listCards)).cards[0]!));
  expect(
    await server.context.db.selectFrom('cardRemovals').selectAll().execute(),
  ).toEqual([]);

  const ticket = await orderTicket(rider);
  const onPage = { ...byId(ticket), body: { method: 'card' } } as const;
  expect((await rider.refusal(payTicket, onPage)).status).toBe(400);
  const { approvalUrl } = await rider.call(payTicket, {
    ...byId(ticket),
    body: { method: 'qr' },
  });
  await rider.call(cancelTicket, byId(ticket));
  await decide(approvalUrl, true);
  expect(await rider.call(getPayment, byId(ticket))).toMatchObject({
    state: 'refunded',
    ticketStatus: 'cancelled',
  });
  expect(await chargesAt(provider.url, ticket)).toEqual([[1410, 1410]]);
});

it('leaves a token with the provider while another account has it saved', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const [keeper, leaver] = [await server.signUp(), await server.signUp()];
  const payBy = async (how: Partial<PaymentRequest>) =>
    keeper.call(payTicket, {
      ...byId(await orderTicket(keeper)),
      body: { method: 'card', ...how },
    });
  const { id } = await payBy({ cardToken: 'tok_ok', saveCard: true });
  const card = { token: `saved_${id}`, brand: 'Visa', last4: '4242' };
  await saveCard(server.context.db, leaver.user.id, card, Date.now());

  await leaver.call(removeCard, byId((await leaver.call(listCards)).cards[0]!));
  const cardId = (await keeper.call(listCards)).cards[0]!.id;
  expect(await payBy({ cardId })).toMatchObject({ state: 'succeeded' });
});
