import { getHealth, getMe, requestCode, updateMe } from '@railticket/contract';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase } from '../../../test/support/database';
import { describeOnPostgres } from '../../../test/support/databases';
import { startRelay } from '../../../test/support/relay';
import { startTestServer } from '../../../test/support/test-server';
import { openDatabase } from './database';

async function relayedDatabase() {
  const { target, drop } = await createDatabase('postgres');
  onTestFinished(drop);
  return startRelay(target);
}

// Without the watch, each of these waits for longer than a test may take.
describeOnPostgres('a link to PostgreSQL that falls silent', () => {
  it('gives 503 to more calls than there are connections, and recovers', async () => {
    const link = await relayedDatabase();
    const server = await startTestServer({
      database: link.url,
      logLevel: 'silent',
    });
    onTestFinished(server.close);
    const rider = await server.signUp();
    const { email } = rider.user;
    const statuses = async () => {
      const calls = Array.from({ length: 10 }, () => [
        rider.attempt(getHealth),
        rider.attempt(updateMe, { body: { autoShowPass: true } }),
        rider.attempt(requestCode, { body: { email } }),
      ]);
      return new Set(
        (await Promise.all(calls.flat())).map(({ status }) => status),
      );
    };
    expect(await statuses()).toEqual(new Set([200]));

    link.silence();
    expect(await statuses()).toEqual(new Set([503]));

    link.mend();
    await expect
      .poll(async () => (await rider.attempt(getMe)).status, {
        timeout: 15_000,
      })
      .toBe(200);
  });

  it('fails a transaction on the one dead connection, and waits for a slow query on another', async () => {
    const link = await relayedDatabase();
    const db = await openDatabase(link.url);
    onTestFinished(() => db.destroy());
    let slow: Promise<unknown> | undefined;
    const lost = db.transaction().execute(async trx => {
      link.silenceOpenConnections();
      slow = sql`select 1 as answer from pg_sleep(3)`.execute(db);
      await sql`select 1`.execute(trx);
    });
    await expect(lost).rejects.toThrow('gone silent');
    expect(await slow).toMatchObject({ rows: [{ answer: 1 }] });
  });
});
