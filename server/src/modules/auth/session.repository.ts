import { prepared } from '../../core/database/prepared';
import type { Db } from '../../core/database/tables';

interface SessionKey {
  tokenHash: string;
}

export const insertSession = prepared(
  (db, row: SessionKey & { userId: string; expiresAt: number }) =>
    db.insertInto('sessions').values(row),
);

const selectSessions = () =>
  prepared((db, tokenHashes: string[]) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .selectAll('users')
      .select(['tokenHash', 'expiresAt'])
      .where('tokenHash', 'in', Object.values(tokenHashes)),
  );

/** A statement for each number of placeholders. */
const selectByCount: ReturnType<typeof selectSessions>[] = [];

export async function readSessions(db: Db, tokenHashes: string[]) {
  const select = (selectByCount[tokenHashes.length] ??= selectSessions());
  const rows = await select(db, tokenHashes);
  return new Map(rows.map(row => [row.tokenHash, row]));
}

export const extendSession = prepared(
  (db, { tokenHash, expiresAt }: SessionKey & { expiresAt: number }) =>
    db
      .updateTable('sessions')
      .set({ expiresAt })
      .where('tokenHash', '=', tokenHash),
);

export const deleteSession = prepared((db, { tokenHash }: SessionKey) =>
  db.deleteFrom('sessions').where('tokenHash', '=', tokenHash),
);
