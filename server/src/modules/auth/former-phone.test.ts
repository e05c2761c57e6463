import {
  getTicket,
  listTickets,
  refundTicket,
  releaseDisplay,
  stampTicket,
  takeDisplay,
} from '@railticket/contract';
import { beforeEach, expect, it } from 'vitest';
import { buyTicket, byId } from '../../../test/support/buy-ticket';
import { createCaller, newDevice } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { serverForSuite } from '../../../test/support/server';

describeOnDatabases('a former display phone', kind => {
  const server = serverForSuite(kind);
  beforeEach(() => server.setClock('2030-04-01T09:00+09:00'));

  it('that knows no hand-in frees each ticket by reading it, and its waiting stamps still count', async () => {
    const old = await server.signUp();
    const [read, listed, ridden] = [
      await buyTicket(old),
      await buyTicket(old),
      await buyTicket(old),
    ];
    const next = await server.signIn(old.user.email);
    await next.call(takeDisplay);
    const refusalOf = async (ticket: { id: string }) =>
      (await next.refusal(refundTicket, byId(ticket))).code;

    const updated = createCaller(server.url, {
      authorization: `Bearer ${old.token}`,
      'app-version': '2.0.0',
    });
    await updated.call(listTickets);
    await (await server.signIn(old.user.email)).call(listTickets);
    expect(await refusalOf(read)).toBe('otherPhoneMayShow');

    await old.call(getTicket, byId(read));
    await next.call(refundTicket, byId(read));
    expect(await refusalOf(listed)).toBe('otherPhoneMayShow');
    await old.call(listTickets);
    await next.call(refundTicket, byId(listed));

    expect((await old.refusal(stampTicket, byId(ridden))).code).toBe(
      'notDisplayPhone',
    );
    const body = { usedAt: ridden.createdAt };
    await old.call(stampTicket, { ...byId(ridden), body });
    expect(await refusalOf(ridden)).toBe('ticketInUse');
  });

  it("holds up a refund with a code that the first release's app knows", async () => {
    const old = await server.signUp();
    const ticket = await buyTicket(old);
    const next = await server.signIn(old.user.email);
    await next.call(takeDisplay);
    for (const { token } of [old, next]) {
      const app = createCaller(server.url, {
        authorization: `Bearer ${token}`,
        'user-agent': 'okhttp/4.9.2',
      });
      expect(await app.refusal(refundTicket, byId(ticket))).toMatchObject({
        status: 422,
        code: 'refused',
      });
    }
  });

  it('hands in the stamp of a ticket that ended before the move', async () => {
    const old = await server.signUp({}, newDevice());
    const { id, createdAt: usedAt } = await buyTicket(old);
    await server.setClock('2030-04-03T09:00+09:00');
    const next = await server.signIn(old.user.email, newDevice());
    const stamps = [{ ticketId: id, usedAt }];
    await old.call(releaseDisplay, { body: { stamps } });
    expect(await next.call(getTicket, byId({ id }))).toMatchObject({ usedAt });
  });
});
