import type { PostedDisruption } from '@railticket/rules';
import type { Db } from '../../core/database/tables';
import type { DisruptionRow } from '../../core/database/tables/desk.tables';

export const toPosted = (row: DisruptionRow) => ({
  ...row,
  lines: JSON.parse(row.lines) as PostedDisruption['lines'],
});

/** Those that still cover tickets, earliest first. */
export async function readInForce(db: Db, today: string) {
  const rows = await db
    .selectFrom('disruptions')
    .selectAll()
    .where('refundUntil', '>=', today)
    .where('withdrawnAt', 'is', null)
    .orderBy('firstDate')
    .orderBy('postedAt')
    .execute();
  return rows.map(toPosted);
}
