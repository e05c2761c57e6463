import type { Db } from '../../core/database/tables';
import type { TicketCopyRow } from '../../core/database/tables/account.tables';
import type { SessionKey } from './session.repository';

export const readActiveTickets = (db: Db, userId: string, today: string) =>
  db
    .selectFrom('tickets')
    .select(['id', 'validFrom', 'validTo', 'createdAt'])
    .where('ownerUserId', '=', userId)
    .where('status', '=', 'active')
    .where('validTo', '>=', today)
    .execute();

export const readDisplaySession = (db: Db, userId: string) =>
  db
    .selectFrom('users')
    .innerJoin('sessions', join =>
      join
        .onRef('sessions.userId', '=', 'users.id')
        .onRef('sessions.id', '=', 'users.displaySessionId'),
    )
    .selectAll('sessions')
    .where('users.id', '=', userId)
    .executeTakeFirst();

export const readCopies = (db: Db, userId: string) =>
  db
    .selectFrom('ticketCopies')
    .selectAll()
    .where('userId', '=', userId)
    .execute();

export async function insertCopies(db: Db, copies: TicketCopyRow[]) {
  for (const copy of copies) {
    await db.insertInto('ticketCopies').values(copy).execute();
  }
}

export const endCopies = (
  db: Db,
  { userId, id }: SessionKey,
  ticketIds: string[],
  lastDay: string,
) =>
  db
    .updateTable('ticketCopies')
    .set({ lastDay })
    .where('userId', '=', userId)
    .where('sessionId', '=', id)
    .where('ticketId', 'in', ticketIds)
    .where('lastDay', '>', lastDay)
    .execute();

export const deleteCopies = (db: Db, { userId, id }: SessionKey) =>
  db
    .deleteFrom('ticketCopies')
    .where('userId', '=', userId)
    .where('sessionId', '=', id)
    .execute();

export const forgetCopies = (db: Db, before: string) =>
  db.deleteFrom('ticketCopies').where('lastDay', '<', before).execute();
