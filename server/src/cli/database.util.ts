import { existsSync } from 'node:fs';
import { hasTable, openDatabase } from '../core/database/database';
import { isMigrated } from '../core/database/migrate';
import type { Db } from '../core/database/tables';
import { isPostgresUrl } from '../core/settings.util';

/** For commands on a server's database: a mistyped path must not make an empty one. */
export async function withDatabaseOfAnyRelease(
  target: string,
  work: (db: Db) => Promise<void>,
) {
  if (!isPostgresUrl(target) && !existsSync(target)) {
    throw new Error(
      `There is no database at ${target}. Give the --database that the server uses.`,
    );
  }
  const db = await openDatabase(target);
  try {
    if (!(await hasTable(db, 'tickets'))) {
      throw new Error(
        'This database holds no tickets table. Give the --database that the server uses.',
      );
    }
    await work(db);
  } finally {
    await db.destroy();
  }
}

/** A command does not migrate, since nodes of the earlier release may still be running. */
export const withServerDatabase: typeof withDatabaseOfAnyRelease = (
  target,
  work,
) =>
  withDatabaseOfAnyRelease(target, async db => {
    if (!(await isMigrated(db))) {
      throw new Error(
        'This database is from an earlier release. Start `railticket serve` on it once to upgrade it.',
      );
    }
    await work(db);
  });
