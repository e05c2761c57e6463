import {
  createTicket,
  getReceipt,
  getTicket,
  payTicket,
  refundTicket,
  takeDisplay,
  type Ticket,
} from '@railticket/contract';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { BY_CARD } from '../../../test/support/busy-account';
import {
  WORK_PASS,
  bodyOfAll,
  buyTicket,
  byId,
  orderBody,
  orderTicket,
  payByCard,
  type Order,
} from '../../../test/support/buy-ticket';
import type { Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { editedPack } from '../../../test/support/pack-copy';
import { chargesAt, decide } from '../../../test/support/provider';
import { serverForSuite } from '../../../test/support/server';
import { startTestServer } from '../../../test/support/test-server';

/** ¥56,450, and ¥19,840 for one month. */
const PASS = { ...WORK_PASS, to: '佐川' };
const MOVED = { ...WORK_PASS, to: '後免' };

const changeBody = async (rider: Rider, old: Ticket, order: Order = MOVED) => ({
  ...(await orderBody(rider, order)),
  replacesTicketId: old.id,
});
const orderChange = async (rider: Rider, old: Ticket, order?: Order) =>
  rider.call(createTicket, { body: await changeBody(rider, old, order) });

describeOnDatabases('an order with a pass', kind => {
  const server = serverForSuite(kind);
  const charges = (ticket: { id: string }) =>
    chargesAt(`${server.url}/test-provider`, ticket);
  let rider: Rider;
  const read = (ticket: Ticket) => rider.call(getTicket, byId(ticket));
  beforeEach(async () => {
    await server.setClock('2030-04-01T08:00+09:00');
    rider = await server.signUp();
  });

  it('is refused for a day that its holder has, in either direction', async () => {
    const parent = await server.signUp();
    await server.link(parent, rider);
    const twins = await bodyOfAll(rider, [PASS, PASS]);
    expect(await rider.refusal(createTicket, { body: twins })).toMatchObject({
      code: 'passOverlaps',
      details: { index: 1 },
    });

    const held = await buyTicket(rider, PASS);
    const back = {
      ...PASS,
      from: '佐川',
      to: '高知',
      ownerUserId: rider.user.id,
    };
    const body = await orderBody(rider, back);
    expect(await rider.refusal(createTicket, { body })).toMatchObject({
      code: 'passOverlaps',
      details: { firstDate: '2030-04-01', lastDate: '2030-06-30' },
    });
    const toldParent = await parent.refusal(createTicket, { body });
    expect(toldParent.code).toBe('passOverlaps');
    expect(JSON.stringify(toldParent)).not.toContain('2030');

    await rider.call(refundTicket, byId(held));
    await rider.call(createTicket, { body });
  });

  it.each(['tok_ok', 'tok_approval'])(
    'is paid once when parent and child pay at once with %s',
    async cardToken => {
      const parent = await server.signUp();
      await server.link(parent, rider);
      const order = { ...PASS, ownerUserId: rider.user.id };
      const payers = [parent, rider, parent, rider];
      const passes = await Promise.all(
        payers.map(one => orderTicket(one, order)),
      );
      const answers = await Promise.all(
        payers.map((payer, index) =>
          payer.attempt(payTicket, {
            ...byId(passes[index]!),
            body: { method: 'card', cardToken },
          }),
        ),
      );
      expect(answers.filter(({ status }) => status !== 200)).toMatchObject(
        Array(3).fill({ body: { error: { code: 'passOverlaps' } } }),
      );
    },
  );

  it('continues only a paid pass that ends the day before, whichever was bought first', async () => {
    const month = { ...PASS, termMonths: 1 } as const;
    const may = await buyTicket(rider, { ...month, validFrom: '2030-05-01' });
    expect(may.continuesTicketId).toBeNull();
    const april = await buyTicket(rider, month);
    expect(await read(may)).toMatchObject({ continuesTicketId: april.id });

    await server.setClock('2030-04-30T08:00+09:00');
    await rider.call(refundTicket, byId(april));
    expect(await read(may)).toMatchObject({ continuesTicketId: null });

    await server.setClock('2030-05-25T08:00+09:00');
    const late = await buyTicket(rider, { ...month, validFrom: '2030-06-02' });
    expect(late.continuesTicketId).toBeNull();
    await rider.call(refundTicket, byId(late));
    const june = await buyTicket(rider, { ...month, validFrom: '2030-06-01' });
    expect(june.continuesTicketId).toBe(may.id);
  });

  it('refunds the pass that it replaces when it is paid, and not otherwise', async () => {
    const old = await buyTicket(rider, PASS);
    await payByCard(rider, await orderChange(rider, old), 'tok_decline');
    const change = await orderChange(rider, old);
    const { approvalUrl } = await payByCard(rider, change, 'tok_approval');
    expect(await read(old)).toMatchObject({ status: 'active' });

    const rival = await orderChange(rider, old, { ...PASS, termMonths: 6 });
    expect(
      await rider.refusal(payTicket, { ...byId(rival), body: BY_CARD }),
    ).toMatchObject({ code: 'paymentInProgress' });

    await decide(approvalUrl, true);
    expect(await read(change)).toMatchObject({
      status: 'active',
      replacesTicketId: old.id,
    });
    expect(await charges(old)).toEqual([[56_450, 36_390]]);
    expect(await read(old)).toMatchObject({
      status: 'refunded',
      refund: { reason: 'passChange', state: 'returned', yen: 36_390 },
    });
    expect(
      await rider.refusal(payTicket, { ...byId(rival), body: BY_CARD }),
    ).toMatchObject({ code: 'notRefundable' });
  });

  it('refunds the old pass once if its holder refunded it meanwhile', async () => {
    const old = await buyTicket(rider, PASS);
    const change = await orderChange(rider, old);
    const { approvalUrl } = await payByCard(rider, change, 'tok_approval');
    await decide(approvalUrl, true);
    await Promise.all([rider.call(refundTicket, byId(old)), read(change)]);
    expect(await read(change)).toMatchObject({ status: 'active' });
    expect(await charges(old)).toEqual([[56_450, 36_390]]);
  });

  it.each([
    ['closes the page of', false, 0],
    ['returns the charge of', true, 1],
  ])(
    '%s a change once another phone shows the old pass',
    async (_, approved, chargeCount) => {
      const old = await buyTicket(rider, PASS);
      const change = await orderChange(rider, old);
      const { approvalUrl } = await payByCard(rider, change, 'tok_approval');
      const otherPhone = await server.signIn(rider.user.email);
      await otherPhone.call(takeDisplay);
      if (approved) {
        await decide(approvalUrl, true);
      }
      expect(await read(change)).toMatchObject({ status: 'cancelled' });

      await decide(approvalUrl, true);
      expect(await charges(change)).toEqual(
        Array(chargeCount).fill([change.priceYen, change.priceYen]),
      );
      expect(await read(old)).toMatchObject({ status: 'active' });
    },
  );

  it('refuses a change that midnight has made dearer than its quote', async () => {
    const validFrom = '2030-04-02';
    const old = await buyTicket(rider, { ...PASS, validFrom });
    const change = await changeBody(rider, old, { ...MOVED, validFrom });
    await server.setClock('2030-04-02T00:01+09:00');
    const expecting = (expectedReturnedYen: number) => ({
      body: { ...change, expectedReturnedYen },
    });
    expect(await rider.refusal(createTicket, expecting(56_230))).toMatchObject({
      code: 'priceChanged',
      details: { returnedYen: 36_390 },
    });
    const placed = await rider.call(createTicket, expecting(36_390));
    expect(await rider.call(createTicket, expecting(36_390))).toEqual(placed);
  });

  it('replaces only a pass that the caller may refund', async () => {
    const [parent, stranger] = [await server.signUp(), await server.signUp()];
    await server.link(parent, rider);
    const ownerUserId = rider.user.id;
    const old = await buyTicket(parent, { ...PASS, ownerUserId });
    const otherPhone = await server.signIn(rider.user.email);
    const codeFor = async (caller: Rider, order: Order) => {
      const body = await changeBody(caller, old, order);
      return (await caller.refusal(createTicket, { body })).code;
    };
    expect(await codeFor(stranger, MOVED)).toBe('notFound');
    expect(await codeFor(parent, { ...MOVED, ownerUserId })).toBe(
      'notRefundable',
    );
    expect(await codeFor(otherPhone, MOVED)).toBe('notDisplayPhone');
    expect(await codeFor(rider, {})).toBe('refused');
  });
});

it("returns a replaced pass by the ten-day formula that it was sold with, on the order's day", async () => {
  const server = await startTestServer({
    network: editedPack({
      'network.json': text =>
        JSON.stringify({ ...JSON.parse(text), passChangeRefund: 'tenDays' }),
    }),
  });
  onTestFinished(server.close);
  await server.setClock('2030-04-01T08:00+09:00');
  const rider = await server.signUp();
  const old = await buyTicket(rider, PASS);
  await server.setClock('2030-04-10T23:55+09:00');
  const change = await orderChange(rider, old);
  await server.setClock('2030-04-11T00:05+09:00');
  await payByCard(rider, change);
  expect(await rider.call(getReceipt, byId(old))).toMatchObject({
    returnedYen: 56_450 - 6280 - 220,
    refundSum: {
      formula: 'tenDays',
      tenDays: { usedPeriods: 1, periodYen: 6280 },
    },
  });
});
