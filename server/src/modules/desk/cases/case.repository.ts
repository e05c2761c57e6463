import type { Db } from '../../../core/database/tables';

export const MAX_CASES_SHOWN = 200;

export async function countOpenCases(db: Db) {
  const { count } = await db
    .selectFrom('cases')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

/** Each with its ticket, or its order's first, and that one's owner. */
const withRiders = (db: Db) =>
  db
    .selectFrom('cases')
    .leftJoin('tickets', join =>
      join.on(({ eb, fn }) =>
        eb('tickets.id', '=', fn.coalesce('cases.ticketId', 'cases.orderId')),
      ),
    )
    .leftJoin('users', 'users.id', 'tickets.ownerUserId')
    .selectAll('cases')
    .select([
      'tickets.number',
      'tickets.ownerUserId',
      'tickets.payerUserId',
      'users.nameKanji',
      'users.email',
    ]);

export const findCase = (db: Db, id: string) =>
  withRiders(db).where('cases.id', '=', id).executeTakeFirst();

/** The open ones that have waited longest, or the closed ones that were closed last. */
export const readCases = (db: Db, closed: boolean) =>
  withRiders(db)
    .where('closedAt', closed ? 'is not' : 'is', null)
    .orderBy(closed ? 'closedAt' : 'openedAt', closed ? 'desc' : 'asc')
    .limit(MAX_CASES_SHOWN)
    .execute();
export type Case = Awaited<ReturnType<typeof readCases>>[number];
