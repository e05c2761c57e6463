import type { Db } from '../../core/database/tables';
import type { SignInCodeRow } from '../../core/database/tables/account.tables';

/** Oldest first. */
export const lockLiveCodes = (
  db: Db,
  { emailHash, now }: { emailHash: string; now: number },
) =>
  db
    .selectFrom('signInCodes')
    .selectAll()
    .where('emailHash', '=', emailHash)
    .where('expiresAt', '>', now)
    .orderBy('serial')
    .forUpdate()
    .execute();

export const insertCode = (db: Db, row: SignInCodeRow) =>
  db.insertInto('signInCodes').values(row).execute();

export const saveWrongTries = (
  db: Db,
  { id, wrongTries }: Pick<SignInCodeRow, 'id' | 'wrongTries'>,
) =>
  db
    .updateTable('signInCodes')
    .set({ wrongTries })
    .where('id', '=', id)
    .execute();

export const markUsed = (
  db: Db,
  { id, usedBy }: { id: string; usedBy: string },
) =>
  db.updateTable('signInCodes').set({ usedBy }).where('id', '=', id).execute();

export const deleteCode = (db: Db, { id }: { id: string }) =>
  db.deleteFrom('signInCodes').where('id', '=', id).execute();
