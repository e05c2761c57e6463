import { PASS_KINDS, type PassSelection } from '@railticket/contract';
import type { Db } from '../../core/database/tables';

const paidPasses = (db: Db, endingFrom: string) =>
  db
    .selectFrom('tickets')
    .selectAll()
    .where('validTo', '>=', endingFrom)
    .where('status', 'in', ['active', 'refunded'])
    .where('kind', 'in', PASS_KINDS);

/** The passes that these riders hold or held, refunded ones too, as the rules read them. */
export async function selectPassesOf(
  db: Db,
  ownerUserIds: string[],
  endingFrom: string,
) {
  const rows = await paidPasses(db, endingFrom)
    .where('ownerUserId', 'in', ownerUserIds)
    .execute();
  return rows.map(row => ({
    ...row,
    row,
    selection: JSON.parse(row.selection) as PassSelection,
  }));
}
export type StoredPass = Awaited<ReturnType<typeof selectPassesOf>>[number];

/** The other riders for whom this account has paid a pass. */
export async function selectHoldersPaidBy(
  db: Db,
  payerUserId: string,
  endingFrom: string,
) {
  const rows = await paidPasses(db, endingFrom)
    .clearSelect()
    .select('ownerUserId')
    .distinct()
    .where('payerUserId', '=', payerUserId)
    .whereRef('payerUserId', '<>', 'ownerUserId')
    .execute();
  return rows.map(row => row.ownerUserId);
}

/** A payer never learns of a pass that its holder bought alone. */
export const standingFor = (userId: string, passes: StoredPass[]) =>
  passes.filter(
    pass =>
      pass.status === 'active' &&
      [pass.ownerUserId, pass.payerUserId].includes(userId),
  );
