import { listTickets, refundTicket } from '@railticket/contract';
import { expect, it } from 'vitest';
import { buyTicket, orderTicket } from '../../../test/support/buy-ticket';
import type { Rider } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { serverForSuite } from '../../../test/support/server';

async function pagesOf(rider: Rider, view?: 'active' | 'past') {
  const pages = [];
  let cursor;
  do {
    const query = { view, cursor, limit: 2 };
    const page = await rider.call(listTickets, { query });
    pages.push(page.tickets.map(({ id }) => id));
    cursor = (page.nextCursor ?? undefined) as string | undefined;
  } while (cursor);
  return pages;
}

describeOnDatabases('the list of tickets', kind => {
  const server = serverForSuite(kind);

  it('pages owned and paid-for tickets, newest first, in each view', async () => {
    await server.setClock('2030-04-01T08:00+09:00');
    const [rider, friend] = [await server.signUp(), await server.signUp()];
    await server.link(rider, friend);
    const validFrom = '2030-04-02';
    const used = (await buyTicket(rider)).id;
    const given = (
      await buyTicket(rider, { validFrom, ownerUserId: friend.user.id })
    ).id;
    const got = (
      await buyTicket(friend, { validFrom, ownerUserId: rider.user.id })
    ).id;
    const refunded = (await buyTicket(rider, { validFrom })).id;
    const cancelled = (await orderTicket(rider)).id;
    const upcoming = (await buyTicket(rider, { validFrom: '2030-04-20' })).id;
    await buyTicket(friend);
    await rider.call(refundTicket, { params: { id: refunded } });
    await server.setClock('2030-04-02T00:00+09:00');

    expect(await pagesOf(rider)).toEqual([
      [upcoming, cancelled],
      [refunded, got],
      [given, used],
    ]);
    expect(await pagesOf(rider, 'active')).toEqual([[upcoming, got], [given]]);
    expect(await pagesOf(rider, 'past')).toEqual([[refunded, used]]);
    const { tickets } = await rider.call(listTickets);
    expect(tickets.filter(({ signed }) => signed).map(({ id }) => id)).toEqual([
      upcoming,
      got,
    ]);
  });

  it('skips none of the tickets made in one millisecond', async () => {
    const rider = await server.signUp();
    const made = await Promise.all(
      [1, 2, 3, 4, 5].map(() => orderTicket(rider)),
    );
    await server.context.db
      .updateTable('tickets')
      .set({ createdAt: 1 })
      .where('ownerUserId', '=', rider.user.id)
      .execute();
    expect((await pagesOf(rider)).flat().sort()).toEqual(
      made.map(({ id }) => id).sort(),
    );
  });

  it('refuses a cursor that it did not give', async () => {
    const rider = await server.signUp();
    expect(
      await rider.refusal(listTickets, { query: { cursor: 'next' } }),
    ).toMatchObject({ status: 400 });
  });
});
