// At a release: `npx tsx server/test/stored-data/write.ts [RELEASE]` stores its two databases
// for later ones to open. RELEASE is the package's version unless given.
import { deepEqual } from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { format } from 'prettier';
import { version } from '../../../package.json';
import type { Db } from '../../src/core/database/tables';
import { createDatabase } from '../support/database';
import { dumpRows } from '../support/dump';
import { noonFeed, zipFeed } from '../support/gtfs-feed';
import { startPostgres } from '../support/postgres';
import { startTestServer } from '../support/test-server';
import { fillEveryTable } from './fill';
import {
  KEY_SECRET,
  readAccount,
  readBooksOn,
  type Snapshot,
} from './snapshot';

async function emptyTablesOf(db: Db) {
  const filled = (await dumpRows(db)).map(line => line.split(' ')[0]);
  const tables = await db.introspection.getTables();
  return tables.map(({ name }) => name).filter(name => !filled.includes(name));
}

const dir = fileURLToPath(new URL(process.argv[2] ?? version, import.meta.url));
// Fails where the release has its folder already: stored data is never rewritten.
mkdirSync(dir);
const gtfs = join(dir, 'gtfs.zip');
const year = new Date().getFullYear();
writeFileSync(
  gtfs,
  zipFeed(noonFeed(undefined, `${year}0101,${year + 1}1231`)),
);

const postgres = await startPostgres({ durable: false });
try {
  for (const kind of ['sqlite', 'postgres'] as const) {
    const { target, drop } = await createDatabase(kind, postgres.url);
    const server = await startTestServer({
      database: target,
      keySecret: KEY_SECRET,
      deskPort: 0,
      gtfs,
    });
    const rider = await fillEveryTable(server);
    deepEqual(await emptyTablesOf(server.context.db), []);

    const snapshot: Snapshot = {
      now: Date.now(),
      session: { token: rider.token, user: rider.user },
      replies: await readAccount(rider),
      books: await readBooksOn(server, Date.now()),
    };
    writeFileSync(
      join(dir, `${kind}.json`),
      await format(JSON.stringify(snapshot), { parser: 'json' }),
    );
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
  rmSync(gtfs);
  await postgres.stop();
}
