// `tsx killed-upgrade.ts DATABASE TEXT COUNT` upgrades a database as `serve` does, and is
// killed just after the COUNTth statement that holds TEXT.
import { Kysely } from 'kysely';
import { openDialect } from '../../src/core/database/database';
import { migrate } from '../../src/core/database/migrate';
import type { Tables } from '../../src/core/database/tables';
import { packagePath } from '../../src/core/paths';
import { loadNetwork } from '../../src/modules/network/pack/load-network.service';
import { completeOldSales } from '../../src/modules/order/old-sales.service';

const [database, text, count] = process.argv.slice(2);
let seen = 0;
const db = new Kysely<Tables>({
  dialect: await openDialect(database!),
  log({ query }) {
    if (query.sql.includes(text!) && ++seen === Number(count)) {
      process.kill(process.pid, 'SIGKILL');
    }
  },
});
await migrate(db);
await completeOldSales(db, loadNetwork(packagePath('networks', 'shikoku')));
await db.destroy();
