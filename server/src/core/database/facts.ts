import type { Db } from './tables';

/** When `restore` last put this database in place, in epoch milliseconds. */
export const RESTORED_AT = 'restoredAt';

export async function readFact(db: Db, name: string) {
  const fact = await db
    .selectFrom('serviceFacts')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return fact?.value;
}

export const writeFact = (db: Db, name: string, value: string) =>
  db
    .insertInto('serviceFacts')
    .values({ name, value })
    .onConflict(conflict => conflict.column('name').doUpdateSet({ value }))
    .execute();
