import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db, Tables } from './tables';

const BATCH = 500;

/** Deletes a batch of rows past their `expiresAt`. True when more may be left. */
export async function forgetExpired(
  db: Db,
  rows: { table: keyof Tables; key: string; only?: Expression<SqlBool> },
  now: number,
) {
  const table = sql.table(rows.table);
  const key = sql.ref(rows.key);
  const due = sql`"expiresAt" <= ${now} and ${rows.only ?? sql`true`}`;
  const { numAffectedRows } = await sql`
    delete from ${table} where ${due} and ${key} in (
      select ${key} from ${table} where ${due}
      order by "expiresAt" limit ${sql.lit(BATCH)}
    )`.execute(db);
  return Number(numAffectedRows) === BATCH;
}
