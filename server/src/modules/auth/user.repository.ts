import { randomUUID } from 'node:crypto';
import type { User } from '@railticket/contract';
import { RefusalError } from '@railticket/rules';
import { toInstant } from '../../core/clock';
import type { Db } from '../../core/database/tables';
import type { UserRow } from '../../core/database/tables/account.tables';

export const toUser = (row: UserRow): User => ({
  id: row.id,
  authSubject: `email|${row.id}`,
  email: row.email,
  nameKanji: row.nameKanji,
  nameKana: row.nameKana,
  birthDate: row.birthDate,
  autoShowPass: row.autoShowPass === 1,
  createdAt: toInstant(row.createdAt),
});

const selectUser = (db: Db, { id }: { id: string }) =>
  db.selectFrom('users').selectAll().where('id', '=', id);
const readRow = (db: Db, key: { id: string }) => selectUser(db, key).execute();
const lockRow = (db: Db, key: { id: string }) =>
  selectUser(db, key).forUpdate().execute();

const upsertRow = (db: Db, row: Pick<UserRow, 'id' | 'email' | 'createdAt'>) =>
  db
    .insertInto('users')
    .values({ ...row, autoShowPass: 0 })
    .onConflict(conflict =>
      conflict.column('email').doUpdateSet({ email: row.email }),
    )
    .returningAll()
    .execute();

export async function findUser(db: Db, id: string) {
  const [row] = await readRow(db, { id });
  return row && toUser(row);
}

export async function lockUser(trx: Db, id: string) {
  const [row] = await lockRow(trx, { id });
  return row && toUser(row);
}

export async function findUserByEmail(db: Db, email: string) {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  return row && toUser(row);
}

/** For a change to the caller's own account, which may have been deleted since the call began. */
export async function lockOwnUser(trx: Db, id: string) {
  const [row] = await lockRow(trx, { id });
  if (!row) {
    throw new RefusalError('unauthenticated', { reason: 'deleted' });
  }
  return row;
}

/** Locks the row too. */
export async function findOrCreateUser(db: Db, email: string, now: number) {
  const [row] = await upsertRow(db, {
    id: randomUUID(),
    email,
    createdAt: now,
  });
  return toUser(row!);
}

export const saveUser = (
  db: Db,
  { id, nameKanji, nameKana, birthDate, autoShowPass }: User,
) =>
  db
    .updateTable('users')
    .set({
      nameKanji,
      nameKana,
      nameKey: null,
      birthDate,
      autoShowPass: Number(autoShowPass),
    })
    .where('id', '=', id)
    .execute();

export const patchUser = (db: Db, id: string, fields: Partial<UserRow>) =>
  db.updateTable('users').set(fields).where('id', '=', id).execute();

export const deleteUser = (db: Db, id: string) =>
  db.deleteFrom('users').where('id', '=', id).execute();
