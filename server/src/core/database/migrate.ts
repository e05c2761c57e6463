import { Migrator, type Kysely, type Migration } from 'kysely';
import * as account from './migrations/001-account.migration';
import * as money from './migrations/002-money.migration';
import * as timetable from './migrations/003-timetable.migration';
import * as orders from './migrations/004-orders.migration';
import * as phones from './migrations/005-phones.migration';
import * as desk from './migrations/006-desk.migration';
import * as node from './migrations/007-node.migration';
import * as feeds from './migrations/008-feeds.migration';
import type { Db } from './tables';

const migrations = {
  '001-account': account,
  '002-money': money,
  '003-timetable': timetable,
  '004-orders': orders,
  '005-phones': phones,
  '006-desk': desk,
  '007-node': node,
  '008-feeds': feeds,
};

const migratorOf = <Schema>(
  db: Kysely<Schema>,
  steps: Record<string, Migration>,
  owner: string,
) =>
  new Migrator({
    db,
    provider: { getMigrations: async () => steps },
    migrationTableName: `${owner}_migration`,
  });

/** Brings one owner's tables up to date, in one transaction. Nodes that start at once take turns. */
export async function applyMigrations<Schema>(
  db: Kysely<Schema>,
  steps: Record<string, Migration>,
  owner: string,
) {
  const { error } = await migratorOf(db, steps, owner).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new Error(
      'A later release has migrated this database. Upgrade, or restore a backup from before.',
    );
  }
  if (error) {
    throw error;
  }
}

export const migrate = (db: Db) => applyMigrations(db, migrations, 'kysely');

export const isMigrated = async (db: Db) =>
  (await migratorOf(db, migrations, 'kysely').getMigrations()).every(
    ({ executedAt }) => executedAt,
  );
