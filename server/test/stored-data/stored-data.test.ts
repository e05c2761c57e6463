import { getPayment, listCards, listTickets } from '@railticket/contract';
import { expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/core/clock';
import { orderAgain } from '../support/busy-account';
import { describeOnDatabases } from '../support/databases';
import { runCli } from '../support/process';
import { decide } from '../support/provider';
import { RELEASES, restore } from './restore';
import { readAccount, readBooksOn } from './snapshot';

/** The first release signed the colour of every day. The stored tickets start on the stored day. */
const withEightColours = (replies: object): object =>
  JSON.parse(JSON.stringify(replies), (key, value) =>
    key === 'colours' ? value.slice(0, 8) : value,
  );

describeOnDatabases('a stored database', kind => {
  it.each(RELEASES)(
    'of release %s opens whole and goes on selling',
    async release => {
      const { now, replies, books, database, serve } = await restore(
        release,
        kind,
      );
      const { server, rider } = await serve();

      expect(await readAccount(rider)).toMatchObject(withEightColours(replies));
      if (books) {
        expect(await readBooksOn(server, now)).toMatchObject(books);
      }

      const { tickets } = await rider.call(listTickets);
      const [paying, unpaid] = tickets.filter(
        ({ status }) => status === 'pendingPayment',
      );
      const { approvalUrl } = await rider.call(getPayment, {
        params: { id: paying!.id },
      });
      await decide(approvalUrl, true);
      const [card] = (await rider.call(listCards)).cards;
      const bought = await orderAgain(rider, unpaid!, {
        method: 'card',
        cardId: card!.id,
      });
      await server.setClock(now + 16 * MINUTE_MS);

      const later = (await rider.call(listTickets)).tickets;
      expect(
        [paying, bought, unpaid].map(
          ticket => later.find(({ id }) => id === ticket!.id)?.status,
        ),
      ).toEqual(['active', 'active', 'cancelled']);
      expect(await runCli(['reconcile', '--database', database])).toMatchObject(
        { code: 0 },
      );
    },
  );
});
