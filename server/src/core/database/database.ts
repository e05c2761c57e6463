import { randomUUID } from 'node:crypto';
import { Kysely, sql, type Dialect } from 'kysely';
import { isPostgresUrl } from '../settings.util';
import type { Db, Tables } from './tables';

/** Opens a `postgres://` URL, a SQLite file or `:memory:`. Only that driver is loaded. */
export async function openDialect(
  target: string,
): Promise<Dialect & { isBackedUp?(): boolean }> {
  return isPostgresUrl(target)
    ? (await import('./postgres.dialect')).postgresDialect(target)
    : (await import('./sqlite.dialect')).sqliteDialect(target);
}

export const openDatabase = async <Schema = Tables>(target: string) =>
  new Kysely<Schema>({ dialect: await openDialect(target) });

export const hasTable = async (db: Db, name: string) =>
  (await db.introspection.getTables()).some(table => table.name === name);

export const pingDatabase = (db: Db) =>
  db.selectNoFrom(select => select.lit(1).as('up')).execute();

/** A write that has to reach the disk, and leaves nothing behind. */
export const tryWriting = (db: Db) =>
  db.transaction().execute(async trx => {
    const name = randomUUID();
    await trx.insertInto('serviceFacts').values({ name, value: '' }).execute();
    await trx.deleteFrom('serviceFacts').where('name', '=', name).execute();
  });

/** Epoch milliseconds. */
export async function readPostgresClock(db: Db) {
  const { rows } = await sql<{ time: number }>`
    select date_part('epoch', clock_timestamp()) * 1000 as time`.execute(db);
  return rows[0]!.time;
}
