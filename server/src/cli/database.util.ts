import { existsSync } from 'node:fs';
import {
  hasTable,
  isPostgresUrl,
  openDatabase,
} from '../core/database/database';
import type { Db } from '../core/database/tables';

/** For commands on a server's database: a mistyped path must not make an empty one. */
export async function withServerDatabase(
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
