import { copyFileSync, readFileSync, readdirSync } from 'node:fs';
import { getPayment, listCards, listTickets } from '@railticket/contract';
import pg from 'pg';
import { expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE_MS } from '../../src/core/clock';
import { orderAgain } from '../support/busy-account';
import { riderAt } from '../support/client';
import { createDatabase, type DatabaseKind } from '../support/database';
import { describeOnDatabases } from '../support/databases';
import { runCli } from '../support/process';
import { decide } from '../support/provider';
import { startTestServer } from '../support/test-server';
import { KEY_SECRET, readAccount, type Snapshot } from './snapshot';

const file = (path: string) => new URL(path, import.meta.url);
const RELEASES = readdirSync(file('.')).filter(name => /^\d/.test(name));

async function restore(release: string, kind: DatabaseKind) {
  const { target, drop } = await createDatabase(kind);
  onTestFinished(drop);
  if (kind === 'sqlite') {
    copyFileSync(file(`${release}/sqlite.db`), target);
  } else {
    const client = new pg.Client(target);
    await client.connect();
    await client
      .query(readFileSync(file(`${release}/postgres.sql`), 'utf8'))
      .finally(() => client.end());
  }
  return target;
}

describeOnDatabases('a stored database', kind => {
  it.each(RELEASES)(
    'of release %s opens whole and goes on selling',
    async release => {
      const { now, session, replies } = JSON.parse(
        readFileSync(file(`${release}/${kind}.json`), 'utf8'),
      ) as Snapshot;
      // The first sweep runs before the test clock can be set.
      vi.useFakeTimers({ toFake: ['Date'], now });
      onTestFinished(() => void vi.useRealTimers());
      const database = await restore(release, kind);
      const server = await startTestServer({ database, keySecret: KEY_SECRET });
      onTestFinished(server.close);
      const rider = riderAt(server.url, session);

      expect(await readAccount(rider)).toMatchObject(replies);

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
