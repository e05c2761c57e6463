import {
  getTicket,
  listDisruptions,
  listTickets,
  refundTicket,
  stampTicket,
} from '@railticket/contract';
import { beforeEach, expect, it } from 'vitest';
import {
  WORK_PASS,
  buyTicket,
  byId,
} from '../../../../test/support/buy-ticket';
import { clerkOf, type Clerk } from '../../../../test/support/clerk';
import type { Rider } from '../../../../test/support/client';
import { describeOnDatabases } from '../../../../test/support/databases';
import { serverForSuite } from '../../../../test/support/server';

const TYPHOON = {
  lineIds: ['gomen-nahari'],
  firstDate: '2030-09-10',
  lastDate: '2030-09-11',
  notice: '台風のため運休',
};

describeOnDatabases('a disruption', kind => {
  const server = serverForSuite(kind, { deskPort: 0 });
  let rider: Rider;
  let clerk: Clerk;

  const listed = async () =>
    (await server.guest.call(listDisruptions)).disruptions;
  const coverOf = async (ticket: { id: string }) =>
    (await rider.call(getTicket, byId(ticket))).fullRefundUntil;
  async function post() {
    await clerk.confirm('/disruptions/new', TYPHOON);
    return (await listed())[0]!;
  }

  beforeEach(async () => {
    await server.context.db.deleteFrom('disruptions').execute();
    await server.setClock('2030-09-10T06:00+09:00');
    rider = await server.signUp();
    clerk = await clerkOf(server);
  });

  it('frees the unused tickets over its lines that were bought before it, for 30 days', async () => {
    const [early, late, stamped] = [
      await buyTicket(rider),
      await buyTicket(rider),
      await buyTicket(rider),
    ];
    const elsewhere = await buyTicket(rider, { to: '後免' });
    const pass = await buyTicket(rider, WORK_PASS);
    await rider.call(stampTicket, byId(stamped));
    expect(await post()).toMatchObject({
      noticeEn: TYPHOON.notice,
      refundUntil: '2030-10-11',
    });
    const warned = await buyTicket(rider);
    expect(
      await Promise.all([early, stamped, elsewhere, pass, warned].map(coverOf)),
    ).toEqual(['2030-10-11', ...Array(4).fill(undefined)]);

    await server.setClock('2030-10-11T23:00+09:00');
    expect(await listed()).toEqual([]);
    expect(await rider.call(refundTicket, byId(early))).toMatchObject({
      feeYen: 0,
      returnedYen: 1410,
    });
    await server.setClock('2030-10-12T00:00+09:00');
    expect(await rider.refusal(refundTicket, byId(late))).toMatchObject({
      code: 'notRefundable',
    });
  });

  it('lists the ended tickets that it frees beside the active ones, for their owner alone', async () => {
    const payer = await server.signUp();
    await server.link(payer, rider);
    const unused = await buyTicket(payer, { ownerUserId: rider.user.id });
    await rider.call(stampTicket, byId(await buyTicket(rider)));
    await buyTicket(rider, { to: '後免' });
    const endedOf = async (account: Rider) =>
      (await account.call(listTickets, { query: { view: 'active' } }))
        .endedRefundable;
    await post();
    expect(await endedOf(rider)).toBeUndefined();

    await server.setClock('2030-09-11T00:00+09:00');
    expect(await endedOf(rider)).toMatchObject([
      { id: unused.id, fullRefundUntil: '2030-10-11' },
    ]);
    expect(await endedOf(payer)).toBeUndefined();
    await server.setClock('2030-10-12T00:00+09:00');
    expect(await endedOf(rider)).toBeUndefined();
  });

  it('covers a ticket of the first release, which names no lines', async () => {
    const tickets = [
      await buyTicket(rider),
      await buyTicket(rider, { to: '後免' }),
    ];
    for (const { id, item } of tickets) {
      await server.context.db
        .updateTable('tickets')
        .set({ item: JSON.stringify({ ...item, lineIds: undefined }) })
        .where('id', '=', id)
        .execute();
    }
    await post();
    expect(await Promise.all(tickets.map(coverOf))).toEqual([
      '2030-10-11',
      undefined,
    ]);
  });

  it('takes all lines with one tick, and tells the clerk which tickets it frees', async () => {
    const ticket = await buyTicket(rider, { from: '高松', to: '坂出' });
    await clerk.confirm('/disruptions/new', { ...TYPHOON, lineIds: '*' });
    expect((await listed())[0]!.lines).toHaveLength(
      server.modules.network.lines.length,
    );
    for (const path of [
      `/riders/${rider.user.id}`,
      `/tickets/${ticket.id}/refund`,
    ]) {
      expect((await clerk.get(path)).text).toContain(
        'no fee until 11 Oct 2030',
      );
    }
  });

  it('can be ended today, and withdrawn', async () => {
    const tickets = [
      await buyTicket(rider),
      await buyTicket(rider, { validFrom: '2030-09-11' }),
    ];
    const { id } = await post();
    await clerk.confirm(`/disruptions/${id}/end`);
    expect(await Promise.all(tickets.map(coverOf))).toEqual([
      '2030-10-11',
      undefined,
    ]);
    await clerk.confirm(`/disruptions/${id}/withdraw`);
    expect([await listed(), await coverOf(tickets[0]!)]).toEqual([
      [],
      undefined,
    ]);
  });

  it.each([
    [{ lineIds: ['no-such-line'] }, 'Choose at least one'],
    [{ lastDate: '2030-09-09' }, 'before the first'],
    [{ lastDate: '2031-09-11' }, 'Check the year'],
    [{ firstDate: '' }, 'Give a date'],
    [{ notice: '\u0000 ' }, 'Fill this in'],
    [{ notice: '長'.repeat(501) }, 'too long'],
  ])('refuses wrong form %#', async (change, error) => {
    const { status, text } = await clerk.post('/disruptions/new', {
      ...TYPHOON,
      reason: 'x',
      ...change,
    });
    expect([status, text]).toEqual([422, expect.stringContaining(error)]);
  });
});
