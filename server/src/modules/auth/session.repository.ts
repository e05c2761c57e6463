import { prepared } from '../../core/database/prepared';

interface SessionKey {
  tokenHash: string;
}

export const insertSession = prepared(
  (db, row: SessionKey & { userId: string; expiresAt: number }) =>
    db.insertInto('sessions').values(row),
);

export const readSession = prepared((db, { tokenHash }: SessionKey) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.expiresAt')
    .where('tokenHash', '=', tokenHash),
);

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
