// At a release: `npx tsx server/test/stored-data/write.ts` stores its two databases for later ones to open.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { stampTicket } from '@railticket/contract';
import { version } from '../../../package.json';
import { createBusyAccount } from '../support/busy-account';
import { buyTicket } from '../support/buy-ticket';
import { newEmail } from '../support/client';
import { createDatabase } from '../support/database';
import { startPostgres } from '../support/postgres';
import { startTestServer } from '../support/test-server';
import { KEY_SECRET, readAccount, type Snapshot } from './snapshot';

const dir = fileURLToPath(new URL(version, import.meta.url));
// Fails where the release has its folder already: stored data is never rewritten.
mkdirSync(dir);

const postgres = await startPostgres({ durable: false });
try {
  for (const kind of ['sqlite', 'postgres'] as const) {
    const { target, drop } = await createDatabase(kind, postgres.url);
    const server = await startTestServer({
      database: target,
      keySecret: KEY_SECRET,
    });
    const { rider, link, tickets } = await createBusyAccount(server);
    await rider.call(stampTicket, { params: { id: tickets.active.id } });
    await buyTicket(rider, {
      kind: 'discount',
      productId: 'all-1-local',
      ownerUserId: link.userB!,
    });
    await server.askCode(newEmail());

    const snapshot: Snapshot = {
      now: Date.now(),
      session: { token: rider.token, user: rider.user },
      replies: await readAccount(rider),
    };
    writeFileSync(join(dir, `${kind}.json`), `${JSON.stringify(snapshot)}\n`);
    await server.close();
    if (kind === 'sqlite') {
      copyFileSync(target, join(dir, 'sqlite.db'));
    } else {
      const dump = execFileSync(
        join(postgres.binDir, 'pg_dump'),
        ['--no-owner', '--inserts', target],
        { encoding: 'utf8' },
      );
      // Without psql's own commands, any client can restore it.
      writeFileSync(join(dir, 'postgres.sql'), dump.replace(/^\\.*\n/gm, ''));
    }
    await drop();
  }
} finally {
  await postgres.stop();
}
