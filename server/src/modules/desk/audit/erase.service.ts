import type { Db } from '../../../core/database/tables';

/** A step of deleting an account. Who did what, and when, stays; what staff wrote about the rider goes. */
export async function eraseFromDesk(trx: Db, userId: string) {
  await trx
    .updateTable('auditTrail')
    .set({ reason: null, detail: null })
    .where(eb => eb('userId', '=', userId).or('payerUserId', '=', userId))
    .execute();
}
