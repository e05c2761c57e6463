import { getPayment, refundTicket, stampTicket } from '@railticket/contract';
import { afterAll, expect, it } from 'vitest';
import {
  buyTicket,
  byId,
  orderTicket,
  payByCard,
} from '../../../../test/support/buy-ticket';
import { clerkOf } from '../../../../test/support/clerk';
import { createCaller } from '../../../../test/support/client';
import { describeOnDatabases } from '../../../../test/support/databases';
import { startFlakyProvider } from '../../../../test/support/flaky-provider';
import { chargesAt, ledgerAt } from '../../../../test/support/provider';
import { serverForSuite } from '../../../../test/support/server';
import { summarise } from '../../books/books-summary.util';
import { readBooks } from '../../books/books.service';

describeOnDatabases('the cases at the desk', async kind => {
  const provider = await startFlakyProvider();
  afterAll(provider.close);
  const server = serverForSuite(kind, {
    deskPort: 0,
    providerUrl: provider.url,
  });
  const byHand = createCaller(provider.url);

  it('lists all four kinds, and once they are closed the books equal the ledger', async () => {
    await server.setClock('2030-04-01T08:00+09:00');
    const rider = await server.signUp();
    const clerk = await clerkOf(server);
    const [stuck, stamped, differing] = [
      await buyTicket(rider),
      await buyTicket(rider),
      await buyTicket(rider),
    ];
    for (const ticket of [stuck, differing]) {
      const { id } = await rider.call(getPayment, byId(ticket));
      await byHand.send('PUT', `/charges/${id}/refunds/by-hand`, {
        amountYen: 450,
      });
    }
    await rider.call(refundTicket, byId(stuck));
    await rider.call(refundTicket, byId(stamped));
    await rider.refusal(stampTicket, byId(stamped));
    const mischarged = await orderTicket(rider);
    provider.set('down');
    const { id: key } = await payByCard(rider, mischarged);
    provider.set('up');
    await byHand.send('PUT', `/charges/${key}`, {
      ticketId: mischarged.id,
      amountYen: 7,
      method: 'card',
      cardToken: 'tok_ok',
    });
    await rider.call(getPayment, byId(mischarged));

    await server.modules.orders.reconcile();
    const { text, body } = await clerk.get('/cases');
    expect(text).toMatch(
      /Cases 4.*would not return ¥1,190.*only after it was refunded.*charged ¥7 for an order of ¥1,410.*The provider has ¥1,410 charged and ¥450 returned/,
    );
    const paths = body.match(/\/cases\/[\w-]+\/close/g)!;
    expect((await clerk.post(paths[0]!, { reason: 'x' })).text).toContain(
      'Choose one',
    );
    for (const path of paths) {
      await clerk.confirm(path, {
        rest: 'again',
        reason: 'Called the provider',
      });
    }

    await server.modules.orders.reconcile();
    expect((await clerk.get('/cases')).text).toContain('Nothing needs staff');
    expect(
      (await clerk.get('/cases?closed=1')).text.match(/Called the provider/g),
    ).toHaveLength(4);
    expect(await chargesAt(provider.url, stuck)).toEqual([[1410, 1190]]);
    const days = { from: '2030-04-01', to: '2030-04-01' };
    const { total } = await summarise(
      readBooks(server.context.db, server.modules.network.zone, days),
    );
    const ledger = await ledgerAt(provider.url);
    expect(total.net).toBe(
      ledger.reduce((sum, row) => sum + row.amountYen - row.refundedYen, 0),
    );
    expect(total).toMatchObject({ tickets: 3, sale: 3 * 1410 + 7, fee: 440 });
  });
});
