import { sql } from 'kysely';
import { prepared } from '../../core/database/prepared';
import type { Db } from '../../core/database/tables';
import type { SessionRow } from '../../core/database/tables/account.tables';

export type SessionKey = Pick<SessionRow, 'userId' | 'id'>;

const selectCallers = prepared((db: Db, tokenHashes: string[]) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select(['sessions.id as sessionId', 'tokenHash', 'deviceHash'])
    .select(['expiresAt', 'ended'])
    .where('tokenHash', 'in', tokenHashes),
);

export async function readCallers(db: Db, tokenHashes: string[]) {
  const rows = await selectCallers(db, tokenHashes);
  return new Map(rows.map(row => [row.tokenHash, row]));
}

/** Also those that ended; the most recently used first. */
export const readSessionsOf = (db: Db, userId: string) =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .execute();

export const readSession = (db: Db, key: SessionKey) =>
  db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', key.userId)
    .where('id', '=', key.id)
    .executeTakeFirst();

export const insertSession = (db: Db, row: SessionRow) =>
  db.insertInto('sessions').values(row).execute();

export const patchSession = (
  db: Db,
  key: SessionKey,
  fields: Partial<SessionRow>,
) =>
  db
    .updateTable('sessions')
    .set(fields)
    .where('userId', '=', key.userId)
    .where('id', '=', key.id)
    .execute();

export const recordUse = prepared(
  (
    db,
    {
      userId,
      id,
      ...use
    }: SessionKey & Pick<SessionRow, 'usedAt' | 'expiresAt'>,
  ) =>
    db
      .updateTable('sessions')
      .set(use)
      .where('userId', '=', userId)
      .where('id', '=', id),
);

/** Keeps only the tokens' hashes, which name nobody once the account is gone. */
export const rememberAsDeleted = (db: Db, userId: string) =>
  sql`
    insert into "deletedSessions" ("tokenHash", "expiresAt")
    select "tokenHash", "expiresAt" from sessions where "userId" = ${userId}
  `.execute(db);

export const wasDeleted = (db: Db, tokenHash: string) =>
  db
    .selectFrom('deletedSessions')
    .select('tokenHash')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
