import {
  getTicket,
  refundTicket,
  stampTicket,
  takeDisplay,
} from '@railticket/contract';
import { beforeEach, expect, it } from 'vitest';
import {
  WORK_PASS,
  buyAll,
  buyTicket,
  byId,
  orderTicket,
} from '../../../../test/support/buy-ticket';
import { CLERK, clerkOf, type Clerk } from '../../../../test/support/clerk';
import type { Rider } from '../../../../test/support/client';
import { describeOnDatabases } from '../../../../test/support/databases';
import { chargesAt } from '../../../../test/support/provider';
import { serverForSuite } from '../../../../test/support/server';

type Ticket = { id: string };
const refundPath = ({ id }: Ticket) => `/tickets/${id}/refund`;

// The usual ticket, 高知 to 奈半利, costs ¥1,410.
describeOnDatabases('putting a ticket right', kind => {
  const server = serverForSuite(kind, { deskPort: 0 });
  let rider: Rider;
  let clerk: Clerk;

  const charges = (ticket: Ticket) =>
    chargesAt(`${server.url}/test-provider`, ticket);
  const seen = (ticket: Ticket) => rider.call(getTicket, byId(ticket));
  async function goTo(time: string) {
    await server.setClock(`${time}+09:00`);
    clerk = await clerkOf(server);
  }
  async function mailsTo({ user }: Rider) {
    await server.context.dueWork.run();
    return server.printed.filter(line =>
      line.startsWith(`Mail to ${user.email}`),
    );
  }

  beforeEach(async () => {
    await goTo('2030-04-01T08:00');
    rider = await server.signUp();
  });

  it('refunds a stamped ticket that has ended, and later its fee', async () => {
    const ticket = await buyTicket(rider);
    await rider.call(stampTicket, byId(ticket));
    await goTo('2030-06-01T08:00');
    await clerk.confirm(refundPath(ticket), { way: 'rules' });
    expect(await seen(ticket)).toMatchObject({
      status: 'refunded',
      refund: { reason: 'staff', returnedYen: 1190, feeYen: 220 },
    });

    await clerk.confirm(refundPath(ticket), { way: 'full' });
    expect(await charges(ticket)).toEqual([[1410, 1410]]);
    expect((await clerk.get(refundPath(ticket))).text).toContain(
      'has gone back already',
    );
    expect(await mailsTo(rider)).toHaveLength(2);
  });

  it('returns a stated amount, as typed, and never more than is left', async () => {
    const ticket = await buyTicket(rider);
    await clerk.confirm(refundPath(ticket), {
      way: 'stated',
      yen: '１，０００円',
      keep: 'valid',
    });
    expect(await seen(ticket)).toMatchObject({
      status: 'active',
      refund: { returnedYen: 1000 },
    });
    for (const [yen, error] of [
      ['411', 'more than is left'],
      ['0', 'whole number'],
      ['-5', 'whole number'],
      ['1.5', 'whole number'],
      ['4,10', 'whole number'],
    ]) {
      const { status, text } = await clerk.post(refundPath(ticket), {
        way: 'stated',
        yen: yen!,
        reason: 'Kept as typed',
      });
      expect([status, text]).toEqual([
        422,
        expect.stringMatching(`${error}.*Kept as typed`),
      ]);
    }
    await clerk.confirm(refundPath(ticket), { way: 'stated', yen: '¥410' });
    expect(await seen(ticket)).toMatchObject({ status: 'refunded' });
    expect(await charges(ticket)).toEqual([[1410, 1410]]);
  });

  it('needs a reason and a confirmation, and a repeated confirmation pays once', async () => {
    const ticket = await buyTicket(rider);
    const path = refundPath(ticket);
    expect((await clerk.post(path, { reason: ' ' })).text).toMatch(
      /Choose one.*Fill this in/,
    );
    const { form } = await clerk.review(path, {
      way: 'stated',
      yen: '100',
      keep: 'valid',
    });
    expect(await charges(ticket)).toEqual([[1410, 0]]);

    await Promise.all([1, 2, 3].map(() => clerk.post(path, form)));
    expect((await clerk.post(path, form)).location).toContain('done=refund');
    expect(await charges(ticket)).toEqual([[1410, 100]]);
    expect(await mailsTo(rider)).toHaveLength(1);
    const { text } = await clerk.get(`/audit?changes=1&rider=${rider.user.id}`);
    expect(text.split(`${CLERK} Refunded a ticket`)).toHaveLength(2);
  });

  it('does nothing but ask again when the rider has refunded since the review', async () => {
    const ticket = await buyTicket(rider);
    const { form } = await clerk.review(refundPath(ticket), { way: 'full' });
    await rider.call(refundTicket, byId(ticket));
    expect((await clerk.post(refundPath(ticket), form)).text).toMatch(
      /Something changed.*Refund ¥220/,
    );
    expect(await charges(ticket)).toEqual([[1410, 1190]]);
  });

  it("suggests a round trip a day in a pass's first 7 days", async () => {
    const pass = await buyTicket(rider, WORK_PASS);
    await goTo('2030-04-08T08:00');
    expect((await clerk.get(refundPath(pass))).text).not.toContain(
      'by mistake',
    );
    await goTo('2030-04-07T08:00');
    await clerk.confirm(refundPath(pass), { way: 'mistake' });
    expect(await charges(pass)).toEqual([
      [pass.priceYen, pass.priceYen - 7 * 2 * 1410 - 220],
    ]);
  });

  it('shows a gift on both pages, and tells both of its refund', async () => {
    const payer = await server.signUp({ nameKanji: '山田 太郎' });
    await server.link(payer, rider);
    const gift = await buyTicket(payer, { ownerUserId: rider.user.id });
    expect((await clerk.get(`/riders/${payer.user.id}`)).text).toContain(
      'Bought for 山田 花子',
    );
    expect((await clerk.get(`/riders/${rider.user.id}`)).text).toContain(
      'Paid by 山田 太郎',
    );
    await clerk.confirm(refundPath(gift), { way: 'full' });
    expect([await mailsTo(payer), await mailsTo(rider)].flat()).toHaveLength(2);
  });

  it('refunds a ticket that an old phone may still show, and says so first', async () => {
    const ticket = await buyTicket(rider);
    const form = async () => (await clerk.get(refundPath(ticket))).text;
    expect(await form()).not.toContain('still show it offline');
    await (await server.signIn(rider.user.email)).call(takeDisplay);
    expect(await form()).toContain('still show it offline');
    await clerk.confirm(refundPath(ticket), { way: 'rules' });
    expect(await charges(ticket)).toEqual([[1410, 1190]]);
  });

  it('offers no refund of an unpaid ticket', async () => {
    const ticket = await orderTicket(rider);
    expect(
      (await clerk.post(refundPath(ticket), { way: 'full', reason: 'x' })).text,
    ).toContain('never paid for');
  });

  it('undoes a stamp, after which the rider can refund', async () => {
    const ticket = await buyTicket(rider);
    const path = `/tickets/${ticket.id}/undo-stamp`;
    expect((await clerk.get(path)).text).toContain('has no stamp');
    await rider.call(stampTicket, byId(ticket));
    await clerk.confirm(path);
    expect(await mailsTo(rider)).toEqual([
      expect.stringContaining('unused again'),
    ]);
    expect(await rider.call(refundTicket, byId(ticket))).toMatchObject({
      returnedYen: 1190,
    });
  });

  it('keeps a valid pass on the first page of a long history', async () => {
    await buyTicket(rider, WORK_PASS);
    const oldest = await buyTicket(rider, { to: '後免' });
    await goTo('2030-04-05T08:00');
    await buyAll(rider, Array(10).fill({}));
    await buyAll(rider, Array(10).fill({}));
    const textOf = async (query: string) =>
      (await clerk.get(`/riders/${rider.user.id}${query}`)).text;
    const first = await textOf('');
    expect(first).toMatch(/Commuter pass.*Older tickets/);
    expect(first).not.toContain('→ Gomen');
    expect(await textOf('?page=1')).toContain('→ Gomen');
    expect(await textOf(`?ticket=${oldest.number}`)).toContain('→ Gomen');
  });
});
