import type { Db } from '../../../core/database/tables';
import { record } from '../audit/audit.repository';

/** Stands for the clerk in the audit trail. */
const COMMAND_LINE = 'railticket staff';

export async function listStaff(db: Db) {
  const staff = await db
    .selectFrom('staff')
    .select('email')
    .orderBy('email')
    .execute();
  return staff.map(({ email }) => email);
}

export const isStaff = async (db: Db, email: string) =>
  (
    await db
      .selectFrom('staff')
      .select('email')
      .where('email', '=', email)
      .execute()
  ).length > 0;

/** False if they were staff already. */
export const addStaff = (db: Db, email: string, now: number) =>
  db.transaction().execute(async trx => {
    const added = await trx
      .insertInto('staff')
      .values({ email, addedAt: now })
      .onConflict(conflict => conflict.doNothing())
      .returning('email')
      .execute();
    return (
      added.length > 0 &&
      record(trx, now, {
        clerk: COMMAND_LINE,
        action: 'addStaff',
        subject: email,
      })
    );
  });

/** Ends their sign-ins too. False if they were not staff. */
export const removeStaff = (db: Db, email: string, now: number) =>
  db.transaction().execute(async trx => {
    await trx.deleteFrom('staffSessions').where('email', '=', email).execute();
    const removed = await trx
      .deleteFrom('staff')
      .where('email', '=', email)
      .returning('email')
      .execute();
    return (
      removed.length > 0 &&
      record(trx, now, {
        clerk: COMMAND_LINE,
        action: 'removeStaff',
        subject: email,
      })
    );
  });
