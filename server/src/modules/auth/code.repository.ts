import { prepared } from '../../core/database/prepared';
import type { SignInCodeRow } from '../../core/database/tables/account.tables';

/** Oldest first. */
export const lockLiveCodes = prepared(
  (db, { emailHash, now }: { emailHash: string; now: number }) =>
    db
      .selectFrom('signInCodes')
      .selectAll()
      .where('emailHash', '=', emailHash)
      .where('expiresAt', '>', now)
      .orderBy('serial')
      .forUpdate(),
);

export const insertCode = prepared((db, row: SignInCodeRow) =>
  db.insertInto('signInCodes').values(row),
);

export const saveWrongTries = prepared(
  (db, { id, wrongTries }: Pick<SignInCodeRow, 'id' | 'wrongTries'>) =>
    db.updateTable('signInCodes').set({ wrongTries }).where('id', '=', id),
);

export const markUsed = prepared(
  (db, { id, usedBy }: { id: string; usedBy: string }) =>
    db.updateTable('signInCodes').set({ usedBy }).where('id', '=', id),
);

export const deleteCode = prepared((db, { id }: { id: string }) =>
  db.deleteFrom('signInCodes').where('id', '=', id),
);
