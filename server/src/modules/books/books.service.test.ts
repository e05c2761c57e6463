import { deleteMe, getPayment, refundTicket } from '@railticket/contract';
import Papa from 'papaparse';
import { afterAll, expect, it } from 'vitest';
import {
  buyAll,
  buyTicket,
  byId,
  orderTicket,
  payByCard,
} from '../../../test/support/buy-ticket';
import { clerkOf } from '../../../test/support/clerk';
import { createCaller } from '../../../test/support/client';
import { describeOnDatabases } from '../../../test/support/databases';
import { startFlakyProvider } from '../../../test/support/flaky-provider';
import { ledgerAt } from '../../../test/support/provider';
import { serverForSuite } from '../../../test/support/server';
import { selectOpenCases } from '../order/case.repository';

describeOnDatabases('the books', async kind => {
  const provider = await startFlakyProvider();
  afterAll(provider.close);
  const server = serverForSuite(kind, {
    deskPort: 0,
    providerUrl: provider.url,
  });

  const goTo = (time: string) => server.setClock(`${time}+09:00`);
  const csvOf = async (from: string, to: string) =>
    (await (await clerkOf(server)).get(`/books.csv?from=${from}&to=${to}`))
      .body;
  const rowsOf = (csv: string) =>
    Papa.parse<Record<string, string>>(csv, {
      header: true,
      skipEmptyLines: true,
    }).data;
  const briefly = (csv: string) =>
    rowsOf(csv).map(row =>
      [row.date, row.event, row.kind, row.company, row.yen].join(' '),
    );
  const netOf = (csv: string) =>
    rowsOf(csv).reduce((sum, row) => sum + Number(row.yen), 0);
  const ledgerNet = async () =>
    (await ledgerAt(provider.url)).reduce(
      (sum, row) => sum + row.amountYen - row.refundedYen,
      0,
    );

  it('equal the ledger, and a closed month stays as it was', async () => {
    await goTo('2030-04-30T23:00');
    const rider = await server.signUp();
    const ticket = await buyTicket(rider);
    await payByCard(rider, await orderTicket(rider), 'tok_decline');
    const late = await orderTicket(rider, { to: '後免' });
    provider.set('mute');
    await payByCard(rider, late);
    provider.set('down');
    await rider.call(refundTicket, byId(ticket));
    await goTo('2030-05-01T00:10');
    const april = await csvOf('2030-04-01', '2030-04-30');
    expect(briefly(april)).toEqual([
      '2030-04-30 sale oneway main 330',
      '2030-04-30 sale oneway partner 1080',
    ]);

    provider.set('up');
    await goTo('2030-05-01T01:00');
    await rider.call(getPayment, byId(late));
    await (
      await clerkOf(server)
    ).confirm(`/tickets/${ticket.id}/refund`, { way: 'full' });
    await rider.call(deleteMe);
    expect(await csvOf('2030-04-01', '2030-04-30')).toBe(april);
    const may = await csvOf('2030-05-01', '2030-05-31');
    expect(briefly(may).sort()).toEqual([
      '2030-05-01 fee oneway main -220',
      '2030-05-01 fee oneway main 220',
      '2030-05-01 refund noTicket main -330',
      '2030-05-01 refund oneway main -330',
      '2030-05-01 refund oneway partner -1080',
      '2030-05-01 sale noTicket main 330',
    ]);
    expect(netOf(april) + netOf(may)).toBe(await ledgerNet());
  });

  it('show each ticket of an order, and what the partner is owed', async () => {
    await goTo('2030-06-02T00:00');
    const rider = await server.signUp();
    const [first] = await buyAll(rider, [{}, {}, { to: '後免' }]);
    await rider.call(refundTicket, byId(first!));
    const clerk = await clerkOf(server);
    const { text } = await clerk.get('/books?date=2030-06-02&span=day');
    expect(text).toContain('Still open');
    expect(text).toContain('Total 3 ¥3,150 −¥1,410 ¥220 ¥1,960 ¥178');
    expect(text).toMatch(/Owed to partners.* 2 ¥2,160 −¥1,080 ¥1,080 ¥98/);
    expect((await clerk.get('/books?date=2030-06-01&span=day')).text).toContain(
      'No money moved',
    );
  });

  it("take back the partner's share of a refund that staff paid by other means", async () => {
    await goTo('2030-06-10T08:00');
    const rider = await server.signUp();
    const ticket = await buyTicket(rider);
    const { id: key } = await rider.call(getPayment, byId(ticket));
    const byHand = `/charges/${key}/refunds/by-hand`;
    await createCaller(provider.url).send('PUT', byHand, { amountYen: 450 });
    await rider.call(refundTicket, byId(ticket));
    const { id } = (await selectOpenCases(server.context.db))[0]!;
    const closing = { id, payRest: false, staffId: 'clerk', note: 'In cash' };
    await server.modules.orders.closeCase(closing);

    const clerk = await clerkOf(server);
    const { text } = await clerk.get('/books?date=2030-06-10&span=day');
    expect(text).toContain('Refunds paid by other means 0 ¥0 ¥740 ¥0 ¥740 ¥0');
    expect(text).toContain('Total 1 ¥1,410 −¥670 ¥220 ¥960 ¥20');
    expect(text).toMatch(/Owed to partners.* 1 ¥1,080 −¥1,080 ¥0 ¥0/);
  });

  it('open in Japanese Excel, where no cell runs as a formula', async () => {
    await goTo('2030-07-01T08:00');
    const rider = await server.signUp();
    const products = ['=1+1', '＝1+1', ' @SUM(A1)', '-2+3\n"x",y'];
    for (const productId of products) {
      const { id } = await buyTicket(rider, { to: '後免' });
      await server.context.db
        .updateTable('tickets')
        .set({ productId })
        .where('id', '=', id)
        .execute();
    }
    const csv = await csvOf('2030-07-01', '2030-07-01');
    expect(csv).toMatch(/^\ufeffdate,.*order_id\r\n/);
    expect(rowsOf(csv).map(row => row.product)).toEqual(
      products.map(text => `'${text}`),
    );
  });

  it('read every sale of a busy day once, though many share an instant', async () => {
    await goTo('2030-08-01T08:00');
    const { db } = server.context;
    const { id } = await buyTicket(await server.signUp(), { to: '後免' });
    const {
      tickets,
      refunds: _,
      ...order
    } = (await server.modules.orders.readOrder(db, id))!;
    await db.transaction().execute(async trx => {
      for (let copy = 0; copy < 1200; copy += 1) {
        const key = `copy-${copy}`;
        const paidAt = order.paidAt! + (copy < 600 ? 0 : copy >> 2);
        await trx
          .insertInto('orders')
          .values({ ...order, id: key, paidAt })
          .execute();
        await trx
          .insertInto('tickets')
          .values({ ...tickets[0]!, id: key, orderId: key, number: key })
          .execute();
        await trx
          .insertInto('shares')
          .values({
            ticketId: key,
            company: 'main',
            yen: 330,
            createdAt: order.createdAt,
          })
          .execute();
      }
    });
    expect(netOf(await csvOf('2030-08-01', '2030-08-01'))).toBe(1201 * 330);
  });
});
