import {
  MAX_ORDER_TICKETS,
  cancelTicket,
  createTicket,
  getPayment,
  getReceipt,
  getTicket,
  listTickets,
  payTicket,
  refundTicket,
  stampTicket,
} from '@railticket/contract';
import { beforeEach, expect, it } from 'vitest';
import {
  bodyOfAll,
  buyAll,
  byId,
  orderBody,
  payByCard,
} from '../../../test/support/buy-ticket';
import type { Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { chargesAt, decide } from '../../../test/support/provider';
import { serverForSuite } from '../../../test/support/server';

/** ¥1,410, ¥2,820 and ¥1,410. */
const TRIP = [{}, { travellers: 2 }, { validFrom: '2030-04-03' }];

describeOnDatabases('an order of several tickets', kind => {
  const server = serverForSuite(kind);
  const charges = (first: { id: string }) =>
    chargesAt(`${server.url}/test-provider`, first);
  let rider: Rider;
  const listed = async () => (await rider.call(listTickets)).tickets;
  const statuses = async () => (await listed()).map(({ status }) => status);
  beforeEach(async () => {
    await server.setClock('2030-04-01T08:00+09:00');
    rider = await server.signUp();
  });

  it('is charged once, under its first id, whichever of its tickets is paid', async () => {
    const body = await bodyOfAll(rider, TRIP);
    const all = [body, ...body.more];
    const first = await rider.call(createTicket, { body });
    expect(await rider.call(createTicket, { body })).toEqual(first);

    const payments = await Promise.all(all.map(one => payByCard(rider, one)));
    expect(payments).toMatchObject(
      all.map(({ id }) => ({
        id: payments[0]!.id,
        ticketId: id,
        amountYen: 5640,
      })),
    );
    expect(await charges(body)).toEqual([[5640, 0]]);
    const order = { ticketIds: all.map(({ id }) => id), totalYen: 5640 };
    expect(await listed()).toMatchObject(
      all.map(() => ({ order, status: 'active' })),
    );
  });

  it('keeps the share of each company', async () => {
    const [ticket] = await buyAll(rider, TRIP);
    const shares = await server.context.db
      .selectFrom('shares')
      .select(['company', 'yen'])
      .where('ticketId', '=', ticket!.id)
      .orderBy('company')
      .execute();
    expect(shares).toEqual([
      { company: 'main', yen: 330 },
      { company: 'partner', yen: 1080 },
    ]);
  });

  it('is declined or cancelled as a whole', async () => {
    const [declined, givenUp] = [
      await bodyOfAll(rider, TRIP),
      await bodyOfAll(rider, TRIP),
    ];
    await rider.call(createTicket, { body: declined });
    await rider.call(createTicket, { body: givenUp });
    await payByCard(rider, declined.more[0]!, 'tok_decline');
    await rider.call(cancelTicket, byId(givenUp.more[1]!));
    expect(await statuses()).toEqual(Array(6).fill('cancelled'));
  });

  it('is refused as a whole, by the selection at fault, and the price last', async () => {
    const body = await bodyOfAll(rider, TRIP);
    body.more[0]!.expectedPriceYen = 1;
    expect(await rider.refusal(createTicket, { body })).toMatchObject({
      code: 'priceChanged',
      details: { index: 1, priceYen: 2820 },
    });
    body.more[1]!.validFrom = '2030-03-01';
    expect(await rider.refusal(createTicket, { body })).toMatchObject({
      code: 'dateOutOfRange',
      details: { index: 2, firstDate: '2030-04-01' },
    });
    expect(await listed()).toEqual([]);
  });

  it('takes twelve tickets, each with an id that is new', async () => {
    const many = (count: number) => bodyOfAll(rider, Array(count).fill({}));
    const statusOf = async (body: object) =>
      (await rider.attempt(createTicket, { body })).status;
    const [full, fresh] = [
      await many(MAX_ORDER_TICKETS),
      await orderBody(rider),
    ];
    expect(await statusOf(await many(MAX_ORDER_TICKETS + 1))).toBe(400);
    expect(await statusOf({ ...fresh, more: [fresh] })).toBe(400);
    expect(await statusOf(full)).toBe(200);
    expect(await statusOf({ ...fresh, more: [full.more[3]] })).toBe(409);
    expect(await statusOf({ ...full, more: full.more.slice(1) })).toBe(409);
    expect(await statusOf(full.more[0]!)).toBe(409);
    expect(await listed()).toHaveLength(MAX_ORDER_TICKETS);
  });

  it('stamps and refunds each ticket by itself, with its own fee', async () => {
    const [out, party, back] = await buyAll(rider, [{}, { travellers: 2 }, {}]);
    await rider.call(stampTicket, byId(out!));
    await Promise.all(
      [party!, back!, party!, back!].map(one =>
        rider.call(refundTicket, byId(one)),
      ),
    );
    expect(await charges(out!)).toEqual([[5640, 2600 + 1190]]);
    expect(await rider.call(getPayment, byId(back!))).toMatchObject({
      state: 'succeeded',
      ticketStatus: 'refunded',
    });
    expect(await rider.call(getReceipt, byId(party!))).toMatchObject({
      amountYen: 2820,
      returnedYen: 2600,
      refund: { state: 'returned', reason: 'rider', feeYen: 220 },
    });
    expect(await rider.call(getReceipt, byId(out!))).not.toHaveProperty(
      'refund',
    );
    const { version } = await rider.call(getTicket, byId(back!));
    expect(version).toBeGreaterThan(back!.version);
  });

  it('goes back whole if one of its tickets ends before the approval', async () => {
    await server.setClock('2030-04-01T23:55+09:00');
    const body = await bodyOfAll(rider, TRIP);
    await rider.call(createTicket, { body });
    const { approvalUrl } = await payByCard(rider, body, 'tok_approval');
    await server.setClock('2030-04-02T00:01+09:00');
    await decide(approvalUrl, true);
    expect(await rider.call(getTicket, byId(body.more[0]!))).toMatchObject({
      status: 'cancelled',
      refund: { reason: 'lateCharge', yen: 2820, returnedYen: 2820 },
    });
    expect(await statuses()).toEqual(Array(3).fill('cancelled'));
    expect(await charges(body)).toEqual([[5640, 5640]]);
  });

  it("is paid on the provider's card page when no card is sent", async () => {
    const body = await bodyOfAll(rider, TRIP);
    await rider.call(createTicket, { body });
    const payment = await rider.call(payTicket, {
      ...byId(body),
      body: { method: 'card' },
    });
    expect(payment.state).toBe('pending');
    await decide(payment.approvalUrl, true);
    await rider.call(getPayment, byId(body));
    expect(await statuses()).toEqual(Array(3).fill('active'));
  });
});
