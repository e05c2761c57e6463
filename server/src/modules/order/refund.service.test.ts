import {
  getPayment,
  getReceipt,
  getTicket,
  previewRefund,
  refundTicket,
  stampTicket,
} from '@railticket/contract';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import {
  WORK_PASS,
  buyTicket,
  byId,
  orderTicket,
} from '../../../test/support/buy-ticket';
import { riderAt, type Rider } from '../../../test/support/client';
import { createDatabase } from '../../../test/support/database';
import { describeOnDatabases } from '../../../test/support/databases';
import { editedPack } from '../../../test/support/pack-copy';
import { chargesAt } from '../../../test/support/provider';
import { serverForSuite } from '../../../test/support/server';
import { startTestServer } from '../../../test/support/test-server';
import { readOrder } from './order.repository';

describeOnDatabases('use, refund and receipt', kind => {
  const server = serverForSuite(kind);
  const charges = (ticket: { id: string }) =>
    chargesAt(`${server.url}/test-provider`, ticket);
  let rider: Rider;
  beforeEach(async () => {
    await server.setClock('2030-04-01T08:00+09:00');
    rider = await server.signUp({ nameKanji: '髙﨑 𠮷子' });
  });

  it('returns the price less one fee, once, however often it is asked', async () => {
    const ticket = await buyTicket(rider, { travellers: 2 });
    const sum = await rider.call(previewRefund, byId(ticket));
    expect(sum).toMatchObject({
      priceYen: 2820,
      feeYen: 220,
      returnedYen: 2600,
    });
    const refunds = await Promise.all(
      Array.from({ length: 10 }, () => rider.call(refundTicket, byId(ticket))),
    );
    expect(refunds).toEqual(refunds.map(() => ({ ...refunds[0], ...sum })));
    expect(await charges(ticket)).toEqual([[2820, 2600]]);
    expect(await rider.call(getPayment, byId(ticket))).toMatchObject({
      state: 'refunded',
    });
    expect(await rider.call(getTicket, byId(ticket))).not.toHaveProperty(
      'signed',
    );

    await server.setClock('2030-05-01T08:00+09:00');
    expect(await rider.call(refundTicket, byId(ticket))).toEqual(refunds[0]);
    expect(await rider.call(previewRefund, byId(ticket))).toEqual(sum);
    expect(await rider.call(getReceipt, byId(ticket))).toMatchObject({
      issueDate: '2030-05-01',
      purchaseDate: '2030-04-01',
      amountYen: 2820,
      taxYen: 256,
      method: 'card',
      ticketNumber: ticket.number,
      holderName: null,
      section: '高知 → 奈半利',
      travellers: 2,
      refunded: true,
      returnedYen: 2600,
    });
  });

  it('refuses a pass refund that would return less than the rider saw', async () => {
    const pass = await buyTicket(rider, { ...WORK_PASS, to: '佐川' });
    expect(await rider.call(getReceipt, byId(pass))).toMatchObject({
      holderName: '髙﨑 𠮷子',
      section: '高知 ⇔ 佐川',
      refunded: false,
    });
    await server.setClock('2030-05-01T00:00+09:00');
    expect(
      await rider.refusal(refundTicket, {
        ...byId(pass),
        body: { expectedReturnedYen: 36_390 },
      }),
    ).toMatchObject({ code: 'priceChanged', details: { priceYen: 16_550 } });
    expect(await charges(pass)).toEqual([[56_450, 0]]);
  });

  it('returns nothing more for a refund that a restored backup has forgotten', async () => {
    const pass = await buyTicket(rider, { ...WORK_PASS, to: '佐川' });
    const { db } = server.context;
    const { tickets, refunds: _, ...backup } = (await readOrder(db, pass.id))!;
    await server.setClock('2030-05-01T08:00+09:00');
    await rider.call(refundTicket, byId(pass));
    await db.deleteFrom('refunds').where('orderId', '=', pass.id).execute();
    await db
      .updateTable('orders')
      .set(backup)
      .where('id', '=', pass.id)
      .execute();
    await db
      .updateTable('tickets')
      .set(tickets[0]!)
      .where('id', '=', pass.id)
      .execute();

    await rider.call(refundTicket, byId(pass));
    expect(await charges(pass)).toEqual([[56_450, 16_550]]);
    expect(await rider.call(getPayment, byId(pass))).toMatchObject({
      state: 'refunded',
    });
  });

  it('refunds neither an unpaid, a stamped nor an ended ticket', async () => {
    const [unpaid, stamped, ended] = [
      await orderTicket(rider),
      await buyTicket(rider),
      await buyTicket(rider),
    ];
    const refusalOf = async (ticket: { id: string }) =>
      (await rider.refusal(refundTicket, byId(ticket))).code;
    await rider.call(stampTicket, byId(stamped));
    expect(await refusalOf(unpaid)).toBe('notRefundable');
    expect(await refusalOf(stamped)).toBe('ticketInUse');
    await server.setClock('2030-04-02T00:00+09:00');
    expect(await refusalOf(ended)).toBe('notRefundable');
  });

  it('lets a stamp or a refund win a race, never both', async () => {
    for (let round = 0; round < 5; round++) {
      const ticket = await buyTicket(rider);
      const answers = await Promise.all([
        rider.attempt(refundTicket, byId(ticket)),
        rider.attempt(stampTicket, byId(ticket)),
      ]);
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
    }
  });

  it('keeps the first stamp, and takes an offline one after the last day', async () => {
    const ticket = await buyTicket(rider);
    await server.setClock('2030-04-02T09:00+09:00');
    const stamp = (usedAt: string) =>
      rider.call(stampTicket, { ...byId(ticket), body: { usedAt } });
    const stamped = { status: 'used', usedAt: '2030-04-01T01:00:00.000Z' };
    expect(await stamp('2030-04-01T10:00:00+09:00')).toMatchObject(stamped);
    expect(await stamp('2030-04-01T11:00:00+09:00')).toMatchObject(stamped);
  });

  it.each(['1970-01-01T00:00:00Z', '2099-01-01T00:00:00Z'])(
    'stamps now for a phone that says %s',
    async usedAt => {
      const ticket = await rider.call(stampTicket, {
        ...byId(await buyTicket(rider)),
        body: { usedAt },
      });
      expect(ticket).toMatchObject({
        status: 'active',
        usedAt: expect.stringMatching(/^2030-03-31T23:0/),
      });
    },
  );

  it('stamps no pass, and no upcoming, unpaid or refunded ticket', async () => {
    const refunded = await buyTicket(rider);
    await rider.call(refundTicket, byId(refunded));
    for (const ticket of [
      refunded,
      await buyTicket(rider, WORK_PASS),
      await buyTicket(rider, { validFrom: '2030-04-02' }),
      await orderTicket(rider),
    ]) {
      expect(await rider.refusal(stampTicket, byId(ticket))).toMatchObject({
        code: 'notUsable',
      });
    }
  });

  it("lets only the owner use or refund a gift, and returns the payer's money", async () => {
    const owner = await server.signUp();
    await server.link(rider, owner);
    const gift = await buyTicket(rider, { ownerUserId: owner.user.id });
    expect(await rider.refusal(refundTicket, byId(gift))).toMatchObject({
      code: 'notRefundable',
    });
    expect(await rider.refusal(stampTicket, byId(gift))).toMatchObject({
      code: 'notUsable',
    });
    await owner.call(refundTicket, byId(gift));
    for (const party of [rider, owner]) {
      expect(await party.call(getReceipt, byId(gift))).toMatchObject({
        refunded: true,
        returnedYen: 1190,
      });
    }
    expect(await charges(gift)).toEqual([[1410, 1190]]);
  });
});

it('keeps the fee, tax rate and issuer of the sale when the pack changes', async () => {
  const { target: database, drop } = await createDatabase('sqlite');
  onTestFinished(drop);
  const registrationNumber = 'T1234567890123';
  const terms = { registrationNumber, refundFeeYen: 100, taxPercent: 8 };
  const before = await startTestServer({
    database,
    network: editedPack({
      'network.json': text => JSON.stringify({ ...JSON.parse(text), ...terms }),
    }),
  });
  const session = await before.signUp();
  const ticket = await buyTicket(session).finally(before.close);

  const after = await startTestServer({ database });
  onTestFinished(after.close);
  const rider = riderAt(after.url, session);
  expect(await rider.call(getReceipt, byId(ticket))).toMatchObject({
    issuer: { registrationNumber },
    taxPercent: 8,
    taxYen: 104,
  });
  expect(await rider.call(refundTicket, byId(ticket))).toMatchObject({
    feeYen: 100,
    returnedYen: 1310,
  });
});
