import {
  getMe,
  getTicket,
  introduceDevice,
  listSessions,
  listTickets,
  previewRefund,
  refundTicket,
  releaseDisplay,
  signOut,
  signOutSession,
  stampTicket,
  takeDisplay,
  ticketFace,
  type Ticket,
} from '@railticket/contract';
import { addDays } from '@railticket/rules';
import { beforeEach, expect, it } from 'vitest';
import {
  WORK_PASS,
  buyTicket,
  serverToday,
  type Order,
} from '../../../test/support/buy-ticket';
import {
  createCaller,
  newDevice,
  type Rider,
} from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { serverForSuite } from '../../../test/support/server';
import { DAY_MS, HOUR_MS } from '../../core/clock';

const by = ({ id }: { id: string }) => ({ params: { id }, body: {} });
const phoneOf = async (rider: Rider) => (await rider.call(getMe)).phone;
const faceOf = ({ signed }: Ticket) =>
  ticketFace.parse(JSON.parse(signed!.payload));
const NO_STAMPS = { body: { stamps: [] } };

describeOnDatabases('the display phone', kind => {
  const server = serverForSuite(kind);
  const wait = (ms: number) => server.setClock(server.context.clock.now() + ms);
  beforeEach(() => server.setClock('2030-04-01T09:00:00+09:00'));

  /** `old` displays a ticket; `next` has signed in since. */
  async function twoPhones(order?: Order) {
    const devices = { old: newDevice('Old'), next: newDevice('Next') };
    const old = await server.signUp({}, devices.old);
    const ticket = await buyTicket(old, order);
    const next = await server.signIn(old.user.email, devices.next);
    return { old, next, ticket, devices, email: old.user.email };
  }

  async function useUpMoves(old: Rider, next: Rider) {
    for (const phone of [next, old, next]) {
      await phone.call(takeDisplay);
    }
  }

  it('is the first to sign in; another lists and buys, but cannot show, stamp or refund', async () => {
    const { old, next, ticket } = await twoPhones();
    const bought = await buyTicket(next);
    expect(await phoneOf(next)).toMatchObject({
      displays: false,
      displayName: 'Old',
      mustRelease: false,
    });
    const signed = async (phone: Rider) =>
      (await phone.call(listTickets)).tickets.map(each => Boolean(each.signed));
    expect(bought.signed).toBeUndefined();
    expect(await signed(next)).toEqual([false, false]);
    expect(await signed(old)).toEqual([true, true]);

    await next.call(previewRefund, { params: { id: ticket.id } });
    for (const call of [stampTicket, refundTicket]) {
      expect(await next.refusal(call, by(ticket))).toMatchObject({
        status: 422,
        code: 'notDisplayPhone',
      });
    }
  });

  it('gets eight days of colours, which move on with each read', async () => {
    const { old, ticket } = await twoPhones(WORK_PASS);
    const first = faceOf(ticket);
    expect(first).toMatchObject({
      coloursFrom: '2030-04-01',
      issuer: { nameEn: 'Shikoku Sample Railway' },
    });
    await wait(3 * DAY_MS);
    const later = faceOf(await old.call(getTicket, { params: ticket }));
    expect(later.coloursFrom).toBe('2030-04-04');
    expect([first.colours.length, later.colours.length]).toEqual([8, 8]);
    expect(later.colours.slice(0, 5)).toEqual(first.colours.slice(3));

    const coloursFor = async (headers: object) => {
      const app = createCaller(server.url, {
        authorization: `Bearer ${old.token}`,
        'user-agent': 'okhttp/4.9.2',
        ...headers,
      });
      return faceOf(await app.call(getTicket, { params: ticket })).colours;
    };
    expect(await coloursFor({ 'app-version': '2.0.0' })).toEqual(later.colours);
    // The first release's app counts from the pass's first day.
    expect(await coloursFor({})).toEqual([
      ...first.colours.slice(0, 3),
      ...later.colours,
    ]);
  });

  it("refunds after a move only once the old phone has handed in, and keeps that phone's stamp", async () => {
    const { old, next, ticket } = await twoPhones();
    const [ridden, alsoRidden] = [await buyTicket(old), await buyTicket(old)];
    await next.call(takeDisplay);
    const boughtSince = await buyTicket(next);
    await next.call(refundTicket, by(boughtSince));

    expect(
      (await old.call(getTicket, { params: ticket })).signed,
    ).toBeUndefined();
    expect(await phoneOf(old)).toMatchObject({
      displayName: 'Next',
      mustRelease: true,
    });
    expect(await next.refusal(refundTicket, by(ticket))).toMatchObject({
      status: 422,
      code: 'otherPhoneMayShow',
    });

    await old.call(stampTicket, by(ridden));
    const stamps = [{ ticketId: alsoRidden.id, usedAt: alsoRidden.createdAt }];
    await old.call(releaseDisplay, { body: { stamps } });
    await old.call(releaseDisplay, { body: { stamps } });
    expect((await phoneOf(old)).mustRelease).toBe(false);
    expect((await old.refusal(stampTicket, by(ticket))).code).toBe(
      'notDisplayPhone',
    );
    for (const used of [ridden, alsoRidden]) {
      expect((await next.refusal(refundTicket, by(used))).code).toBe(
        'ticketInUse',
      );
    }
    await next.call(refundTicket, by(ticket));
  });

  it.each([
    ['a pass in use', 0, '2030-04-09'],
    ['a pass that starts later', 5, '2030-04-14'],
  ])(
    "refunds %s when a lost phone's colours have run out",
    async (_, daysAhead, date) => {
      const validFrom = addDays('2030-04-01', daysAhead);
      const { next, ticket } = await twoPhones({ ...WORK_PASS, validFrom });
      await wait(HOUR_MS);
      const neverSeen = await buyTicket(next, { validFrom: '2030-04-04' });
      await wait(2 * DAY_MS);
      await next.call(takeDisplay);
      await next.call(refundTicket, by(neverSeen));

      await server.setClock(`${addDays(date, -1)}T23:59:00+09:00`);
      expect(await next.refusal(refundTicket, by(ticket))).toMatchObject({
        code: 'otherPhoneMayShow',
        details: { date },
      });
      await server.setClock(`${date}T00:00:00+09:00`);
      await next.call(refundTicket, by(ticket));
    },
  );

  it('moves three times in 30 days, and once more if staff allow it', async () => {
    const { old, next } = await twoPhones(WORK_PASS);
    await useUpMoves(old, next);
    await next.call(takeDisplay);
    const refused = {
      status: 422,
      code: 'displayMoveLimit',
      details: { date: addDays(await serverToday(old), 30) },
    };
    expect(await old.refusal(takeDisplay)).toMatchObject(refused);

    const { display } = server.modules.accounts;
    await display.allowAnotherMove(server.context.db, old.user.id);
    await old.call(takeDisplay);
    await wait(29 * DAY_MS);
    expect(await next.refusal(takeDisplay)).toMatchObject(refused);
    await wait(DAY_MS);
    await next.call(takeDisplay);
  });

  it('counts moves that are asked for at the same moment', async () => {
    const { email } = await twoPhones();
    const phones = [];
    while (phones.length < 5) {
      phones.push(await server.signIn(email));
    }
    const replies = await Promise.all(phones.map(p => p.attempt(takeDisplay)));
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(3);
  });

  it('stays on a phone that signs in again, which is no move', async () => {
    const { old, next, email, devices } = await twoPhones();
    await useUpMoves(old, next);
    await next.call(signOut);
    const stranger = await server.signIn(email);
    expect(await phoneOf(stranger)).toMatchObject({
      displays: false,
      displayName: null,
    });
    const again = await server.signIn(email, devices.next);
    expect(await phoneOf(again)).toMatchObject({
      id: next.phoneId,
      displays: true,
    });
    expect((await next.refusal(getMe)).status).toBe(401);
  });

  it('knows a session again by the first device that it names', async () => {
    const rider = await server.signUp();
    await buyTicket(rider);
    const [own, other] = [newDevice(), newDevice()];
    await rider.call(introduceDevice, { body: own });
    await rider.call(introduceDevice, { body: other });
    const { email } = rider.user;
    expect((await phoneOf(await server.signIn(email, other))).displays).toBe(
      false,
    );
    expect((await server.signIn(email, own)).phoneId).toBe(rider.phoneId);
  });

  it('goes to the next sign-in after it has signed out, as a move, free to refund', async () => {
    const { old, next, ticket, email } = await twoPhones();
    await old.call(signOut);
    const third = await server.signIn(email);
    await buyTicket(third);
    await third.call(refundTicket, by(ticket));
    await next.call(takeDisplay);
    await third.call(takeDisplay);
    expect((await next.refusal(takeDisplay)).code).toBe('displayMoveLimit');
  });

  it('goes to a sign-in or a purchase, uncounted, while the account owns no ticket', async () => {
    const { old, next, email } = await twoPhones();
    await useUpMoves(old, next);
    await wait(3 * DAY_MS);
    expect((await phoneOf(await server.signIn(email))).displays).toBe(true);

    const friend = await server.signUp();
    await server.link(next, friend);
    await buyTicket(next, { ownerUserId: friend.user.id });
    expect((await phoneOf(next)).displays).toBe(false);
    expect((await buyTicket(old)).signed).toBeDefined();
  });

  it('can be signed out from elsewhere, hears why, and can then only hand in', async () => {
    const { old, next, ticket } = await twoPhones();
    const ridden = await buyTicket(old);
    expect((await next.call(listSessions)).sessions).toMatchObject([
      { id: next.phoneId, name: 'Next', current: true, displays: false },
      { id: old.phoneId, name: 'Old', current: false, displays: true },
    ]);
    const params = { id: old.phoneId! };
    await next.call(signOutSession, { params });
    await next.call(signOutSession, { params });
    await next.call(takeDisplay);
    expect((await next.call(listSessions)).sessions).toHaveLength(1);
    for (const call of [listTickets, takeDisplay, signOut]) {
      expect(await old.refusal(call)).toMatchObject({
        status: 401,
        details: { reason: 'signedOut' },
      });
    }
    expect((await next.refusal(refundTicket, by(ticket))).code).toBe(
      'otherPhoneMayShow',
    );

    const stamps = [{ ticketId: ridden.id, usedAt: ridden.createdAt }];
    await old.call(releaseDisplay, { body: { stamps } });
    await next.call(refundTicket, by(ticket));
    expect((await next.refusal(refundTicket, by(ridden))).code).toBe(
      'ticketInUse',
    );
  });

  it('lets a phone that never held a ticket neither stamp it nor free it', async () => {
    const { next, ticket, email } = await twoPhones();
    const third = await server.signIn(email);
    await next.call(takeDisplay);
    const stamps = [{ ticketId: ticket.id, usedAt: ticket.createdAt }];
    await third.call(releaseDisplay, { body: { stamps } });
    await next.call(releaseDisplay, NO_STAMPS);
    expect((await next.call(getTicket, { params: ticket })).usedAt).toBeNull();
    expect((await next.refusal(refundTicket, by(ticket))).code).toBe(
      'otherPhoneMayShow',
    );
  });
});
