import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../../core/clock';
import type { Db } from '../../../core/database/tables';
import type { AuditRow } from '../../../core/database/tables/desk.tables';
import type { Change } from '../view/common.text';

const LOOKS = [
  'signIn',
  'search',
  'viewRider',
  'viewCases',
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

const ONE_LOOK_MS = 10 * MINUTE_MS;

/** For every page that is about one rider. The pages of one call make one entry. */
export async function recordLook(
  db: Db,
  at: number,
  clerk: string,
  userId: string,
) {
  const look = { clerk, action: 'viewRider', userId } as const;
  const recent = await db
    .selectFrom('auditTrail')
    .select('id')
    .where(({ and }) => and(look))
    .where('at', '>', at - ONE_LOOK_MS)
    .executeTakeFirst();
  if (!recent) {
    await record(db, at, look);
  }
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
