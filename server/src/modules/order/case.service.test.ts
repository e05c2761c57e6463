import { randomUUID } from 'node:crypto';
import {
  deleteMe,
  getPayment,
  getReceipt,
  getTicket,
  refundTicket,
  stampTicket,
} from '@railticket/contract';
import { afterAll, afterEach, beforeEach, expect, it } from 'vitest';
import {
  buyAll,
  buyTicket,
  byId,
  orderTicket,
  payByCard,
} from '../../../test/support/buy-ticket';
import { createCaller, type Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { dumpRows } from '../../../test/support/dump';
import { startFlakyProvider } from '../../../test/support/flaky-provider';
import { chargesAt } from '../../../test/support/provider';
import { serverForSuite } from '../../../test/support/server';
import { selectOpenCases } from './case.repository';

type Ticket = { id: string };

const MORNING = '2030-04-01T08:00+09:00';

describeOnDatabases('a case for staff', async kind => {
  const provider = await startFlakyProvider();
  afterAll(provider.close);
  const server = serverForSuite(kind, { providerUrl: provider.url });
  const byHand = createCaller(provider.url);
  let rider: Rider;

  const openCases = () => selectOpenCases(server.context.db);
  const reconciled = async () =>
    (await server.modules.orders.reconcile()).cases;
  const refundOf = async (ticket: Ticket) =>
    (await rider.call(getTicket, byId(ticket))).refund;
  const chargeByHand = (key: string, ticketId: string, amountYen: number) =>
    byHand.send('PUT', `/charges/${key}`, {
      ticketId,
      amountYen,
      method: 'card',
      cardToken: 'tok_ok',
    });
  const returnByHand = (key: string, amountYen: number) =>
    byHand.send('PUT', `/charges/${key}/refunds/by-hand`, { amountYen });
  const keyOf = async (ticket: Ticket) =>
    (await rider.call(getPayment, byId(ticket))).id;
  async function closeAll(payRest: boolean) {
    for (const { id } of await openCases()) {
      const closing = { id, payRest, staffId: 'clerk', note: 'Looked into' };
      await Promise.all(
        [1, 2].map(() => server.modules.orders.closeCase(closing)),
      );
    }
  }

  beforeEach(async () => {
    provider.set('up');
    await server.setClock(MORNING);
    rider = await server.signUp();
  });
  afterEach(async () => expect(await reconciled()).toEqual([]));

  it.each([
    [450, true, 1190],
    [450, false, 450],
    [1190, true, 1190],
  ])(
    'opens for a refund that no longer fits after ¥%i went back by hand (pay the rest: %s)',
    async (handYen, payRest, ledgerYen) => {
      const ticket = await buyTicket(rider);
      await returnByHand(await keyOf(ticket), handYen);
      await rider.call(refundTicket, byId(ticket));
      await server.setClock('2030-04-01T08:11+09:00');
      expect(await rider.call(getReceipt, byId(ticket))).toMatchObject({
        returnedYen: 0,
        refund: { state: 'withStaff', yen: 1190 },
      });
      const { db } = server.context;
      expect(
        await server.modules.orders.readOrder(db, ticket.id),
      ).toMatchObject({
        dueAt: null,
      });
      expect(await reconciled()).toMatchObject([{ kind: 'refundUnpaid' }]);

      await closeAll(payRest);
      expect(await chargesAt(provider.url, ticket)).toEqual([
        [1410, ledgerYen],
      ]);
      expect(await refundOf(ticket)).toMatchObject({
        state: 'returned',
        returnedYen: 1190,
        feeYen: 220,
      });
    },
  );

  it('opens for a refund that fails for a day while the provider answers, but not in an outage', async () => {
    const ticket = await buyTicket(rider);
    provider.set('down');
    await rider.call(refundTicket, byId(ticket));
    await server.setClock('2030-04-03T08:00+09:00');
    expect(await refundOf(ticket)).toMatchObject({ state: 'owed' });
    provider.set('slowWrites');
    await server.setClock('2030-04-03T08:15+09:00');
    expect(await refundOf(ticket)).toMatchObject({ state: 'withStaff' });

    // The refund turns up after all, and staff must not pay it again.
    await provider.deliverHeld();
    await closeAll(true);
    expect(await chargesAt(provider.url, ticket)).toEqual([[1410, 1190]]);
  });

  it('opens for a refund of which the provider has said nothing for a week', async () => {
    const ticket = await buyTicket(rider);
    provider.set('down');
    await rider.call(refundTicket, byId(ticket));
    await server.setClock('2030-04-08T08:15+09:00');
    expect(await refundOf(ticket)).toMatchObject({ state: 'withStaff' });

    provider.set('up');
    await closeAll(true);
    expect(await chargesAt(provider.url, ticket)).toEqual([[1410, 1190]]);
  });

  it('pays two stuck refunds in full when the first is credited with the money of the second', async () => {
    const [first, second] = await buyAll(rider, [{}, {}]);
    provider.set('down');
    await rider.call(refundTicket, byId(first!));
    await server.setClock('2030-04-01T09:00+09:00');
    await rider.call(refundTicket, byId(second!));
    await server.setClock('2030-04-08T08:30+09:00');
    provider.set('mute');
    await server.setClock('2030-04-08T09:30+09:00');

    provider.set('up');
    await closeAll(true);
    await server.setClock('2030-04-09T10:00+09:00');
    await closeAll(true);
    expect(await chargesAt(provider.url, first!)).toEqual([[2820, 2380]]);
  });

  it('opens for a charge of another amount, which gives no ticket', async () => {
    const ticket = await orderTicket(rider);
    provider.set('down');
    const { id } = await payByCard(rider, ticket);
    provider.set('up');
    await chargeByHand(id, ticket.id, 1);
    expect(await rider.call(getTicket, byId(ticket))).toMatchObject({
      status: 'cancelled',
      refund: { reason: 'wrongAmount', state: 'withStaff', yen: 1 },
    });
    expect(await server.context.metrics.metrics()).toMatch(
      /^railticket_open_cases 1$/m,
    );

    provider.set('down');
    await expect(closeAll(true)).rejects.toThrow('unavailable');
    provider.set('up');
    await closeAll(true);
    expect(await chargesAt(provider.url, ticket)).toEqual([[1, 1]]);
  });

  it('opens once for a stamp that comes after the refund', async () => {
    const ticket = await buyTicket(rider);
    await rider.call(refundTicket, byId(ticket));
    await Promise.all(
      [1, 2].map(() => rider.refusal(stampTicket, byId(ticket))),
    );
    expect(await reconciled()).toMatchObject([{ kind: 'lateStamp' }]);
    await closeAll(false);
  });

  it.each(['payer', 'owner'] as const)(
    "loses its note, as a refund does, with the %s's account",
    async leaver => {
      const owner = await server.signUp();
      await server.link(rider, owner);
      const gift = () => buyTicket(rider, { ownerUserId: owner.user.id });
      const [stamped, delayed] = [await gift(), await gift()];
      await owner.call(refundTicket, byId(stamped));
      await owner.refusal(stampTicket, byId(stamped));
      const { orders } = server.modules;
      const written = { staffId: 'clerk', note: `The ${leaver} called` };
      await orders.closeCase({
        ...written,
        id: (await openCases())[0]!.id,
        payRest: false,
      });
      await orders.staffRefund({
        ...written,
        key: randomUUID(),
        ticketId: delayed.id,
        yen: 100,
        feeYen: 0,
        endsTicket: false,
      });
      const notes = async () =>
        (await dumpRows(server.context.db)).filter(row =>
          row.includes(written.note),
        );
      expect(await notes()).toHaveLength(2);

      await { payer: rider, owner }[leaver].call(deleteMe);
      expect(await notes()).toEqual([]);
    },
  );

  it('records money that went back by hand against the tickets in turn', async () => {
    const [first, second] = await buyAll(rider, [{}, {}]);
    await returnByHand(await keyOf(first!), 1500);
    expect(await reconciled()).toMatchObject([{ kind: 'ledgerDifference' }]);
    await closeAll(false);
    expect(await refundOf(first!)).toMatchObject({ returnedYen: 1410 });
    expect(await rider.call(refundTicket, byId(second!))).toMatchObject({
      earlierYen: 90,
      returnedYen: 1100,
    });
  });

  it('closes by itself once a charge without an order is returned', async () => {
    await chargeByHand('orphan', 'from before the backup', 500);
    expect(await reconciled()).toHaveLength(1);
    expect(await reconciled()).toHaveLength(1);
    await returnByHand('orphan', 500);
  });

  it('is not opened for an order that the sweep has yet to finish', async () => {
    const ticket = await orderTicket(rider);
    provider.set('mute');
    await payByCard(rider, ticket);
    expect(await server.modules.orders.reconcile()).toMatchObject({
      cases: [],
      unfinished: [expect.stringContaining(ticket.number)],
    });
    provider.set('up');
    await rider.call(getPayment, byId(ticket));
  });
});
