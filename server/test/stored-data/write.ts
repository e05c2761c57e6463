// At a release: `npx tsx server/test/stored-data/write.ts` stores its two databases for later ones to open.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import {
  createTicket,
  refundTicket,
  stampTicket,
  type Ticket,
} from '@railticket/contract';
import { version } from '../../../package.json';
import { createBusyAccount } from '../support/busy-account';
import {
  WORK_PASS,
  buyAll,
  buyTicket,
  byId,
  orderBody,
  payByCard,
} from '../support/buy-ticket';
import { newEmail, type Rider } from '../support/client';
import { createDatabase } from '../support/database';
import { startPostgres } from '../support/postgres';
import { startTestServer, type TestServer } from '../support/test-server';
import { KEY_SECRET, readAccount, type Snapshot } from './snapshot';

/** An order of several tickets with refunds of each kind, and a changed pass. */
async function addOrders(server: TestServer, rider: Rider, pass: Ticket) {
  const [, refunded, partlyReturned] = await buyAll(rider, [
    {},
    { travellers: 2 },
    {},
  ]);
  await rider.call(refundTicket, byId(refunded!));
  await server.modules.orders.staffRefund({
    key: randomUUID(),
    ticketId: partlyReturned!.id,
    yen: 400,
    feeYen: 0,
    note: 'The train was late',
    staffId: 'clerk',
    endsTicket: false,
  });
  const moved = { ...WORK_PASS, termMonths: 1, to: '佐川' } as const;
  const body = {
    ...(await orderBody(rider, moved)),
    replacesTicketId: pass.id,
  };
  await payByCard(rider, await rider.call(createTicket, { body }));
}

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
    await addOrders(server, rider, tickets.pass);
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
