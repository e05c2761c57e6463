import { sql } from 'kysely';
import type { Db } from '../../src/core/database/tables';

/** Every row of every table as a line of text, in a fixed order. */
export async function dumpRows(db: Db, withoutColumns: string[] = []) {
  const lines: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    for (const row of rows) {
      const text = JSON.stringify(row, (column, value) =>
        withoutColumns.includes(column) ? undefined : value,
      );
      lines.push(`${name} ${text}`);
    }
  }
  return lines.sort();
}
