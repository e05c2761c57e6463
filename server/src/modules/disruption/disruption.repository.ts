import type { PostedDisruption } from '@railticket/rules';
import { prepared } from '../../core/database/prepared';
import type { Db } from '../../core/database/tables';
import type { DisruptionRow } from '../../core/database/tables/desk.tables';

const toPosted = (row: DisruptionRow) => ({
  ...row,
  lines: JSON.parse(row.lines) as PostedDisruption['lines'],
});

const selectInForce = prepared((db, { today }: { today: string }) =>
  db
    .selectFrom('disruptions')
    .selectAll()
    .where('refundUntil', '>=', today)
    .where('withdrawnAt', 'is', null)
    .orderBy('firstDate')
    .orderBy('postedAt'),
);

/** Those that still cover tickets, earliest first. */
export async function readInForce(db: Db, today: string) {
  const rows = await selectInForce(db, { today });
  return rows.map(toPosted);
}

interface EndedQuery {
  ownerUserId: string;
  since: string;
  today: string;
}

export const selectEndedUnused = prepared((db, query: EndedQuery) =>
  db
    .selectFrom('tickets')
    .selectAll()
    .where('ownerUserId', '=', query.ownerUserId)
    .where('validTo', '>=', query.since)
    .where('validTo', '<', query.today)
    .where('status', '=', 'active')
    .where('usedAt', 'is', null),
);

const RECENT = 50;

/** Withdrawn and ended ones too, last posted first. */
export async function readRecent(db: Db) {
  const rows = await db
    .selectFrom('disruptions')
    .selectAll()
    .orderBy('postedAt', 'desc')
    .limit(RECENT)
    .execute();
  return rows.map(toPosted);
}

export async function findDisruption(db: Db, id: string) {
  const row = await db
    .selectFrom('disruptions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row && toPosted(row);
}

export type StoredDisruption = ReturnType<typeof toPosted>;

export const insertDisruption = (db: Db, disruption: StoredDisruption) =>
  db
    .insertInto('disruptions')
    .values({ ...disruption, lines: JSON.stringify(disruption.lines) })
    .execute();

export const changeDisruption = (
  db: Db,
  id: string,
  changes: Partial<Pick<DisruptionRow, 'lastDate' | 'withdrawnAt'>>,
) => db.updateTable('disruptions').set(changes).where('id', '=', id).execute();
