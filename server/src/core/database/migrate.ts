import { Migrator } from 'kysely';
import * as account from './migrations/001-account.migration';
import * as timetable from './migrations/003-timetable.migration';
import type { Db } from './tables';

const migrations = {
  '001-account': account,
  '003-timetable': timetable,
};

/** Brings the schema up to date, in one transaction. Nodes that start at once take turns. */
export async function migrate(db: Db) {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}
