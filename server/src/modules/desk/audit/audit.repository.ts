import { randomUUID } from 'node:crypto';
import type { Db } from '../../../core/database/tables';
import type { AuditRow } from '../../../core/database/tables/desk.tables';
import type { Change } from '../view/common.text';

const LOOKS = [
  'signIn',
  'search',
  'viewRider',
  'viewCases',
  'reconcile',
  'viewBooks',
  'exportBooks',
  'viewAudit',
] as const;

export type Action =
  Change | (typeof LOOKS)[number] | 'addStaff' | 'removeStaff';

export type Entry = Partial<Omit<AuditRow, 'at'>> & {
  clerk: string;
  action: Action;
};

/** False if an entry has this id already. Entries are only ever added, and erased of personal data. */
export async function record(db: Db, at: number, entry: Entry) {
  const added = await db
    .insertInto('auditTrail')
    .values({ id: randomUUID(), ...entry, at })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
  return added.length > 0;
}

export const isRecorded = async (db: Db, id: string) =>
  (
    await db
      .selectFrom('auditTrail')
      .select('id')
      .where('id', '=', id)
      .execute()
  ).length > 0;

export interface TrailFilter {
  userId?: string;
  clerk?: string;
  changesOnly?: boolean;
  /** The id of the last entry of the page before. */
  before?: string;
}

/** Newest first. */
export function readTrail(
  db: Db,
  { userId, clerk, changesOnly, before }: TrailFilter,
  limit: number,
) {
  const lastAt = db
    .selectFrom('auditTrail')
    .select('at')
    .where('id', '=', before ?? '');
  return db
    .selectFrom('auditTrail as entry')
    .leftJoin('users', 'users.id', 'entry.userId')
    .selectAll('entry')
    .select(['users.nameKanji', 'users.email'])
    .$if(!!userId, query => query.where('userId', '=', userId!))
    .$if(!!clerk, query => query.where('clerk', '=', clerk!))
    .$if(!!changesOnly, query => query.where('action', 'not in', LOOKS))
    .$if(!!before, query =>
      query
        .where('at', '<=', lastAt)
        .where(eb => eb('at', '<', lastAt).or('entry.id', '<', before!)),
    )
    .orderBy('at', 'desc')
    .orderBy('entry.id', 'desc')
    .limit(limit)
    .execute();
}
export type TrailEntry = Awaited<ReturnType<typeof readTrail>>[number];
