import { PASS_KINDS } from '@railticket/contract';
import { addDays, continuesPass } from '@railticket/rules';
import type { Db } from '../../core/database/tables';
import type { TicketRow } from '../../core/database/tables/order.tables';
import { NEXT_VERSION } from './order.statements';
import { selectionOf } from './order.type';

/** A row as the rules of passes read it. */
export const asPass = (row: TicketRow) => ({
  ...row,
  selection: selectionOf(row),
});

const passesOf = (db: Db, ownerUserId: string, endingFrom: string) =>
  db
    .selectFrom('tickets')
    .selectAll('tickets')
    .where('tickets.ownerUserId', '=', ownerUserId)
    .where('validTo', '>=', endingFrom)
    .where('kind', 'in', PASS_KINDS);

export const selectPaidPasses = (db: Db, ownerUserId: string, from: string) =>
  passesOf(db, ownerUserId, from).where('status', '=', 'active').execute();

/** One statement, so that a pass which is paid meanwhile is still found. */
export const selectPaidOrPayingPasses = (
  db: Db,
  ownerUserId: string,
  from: string,
) =>
  passesOf(db, ownerUserId, from)
    .innerJoin('orders', 'orders.id', 'tickets.orderId')
    .where('tickets.status', 'in', ['active', 'pendingPayment'])
    .where('chargeKey', 'is not', null)
    .execute();

/** Makes `continuesTicketId` true of a holder's paid passes that start on `from` or later. */
export async function linkPasses(trx: Db, ownerUserId: string, from: string) {
  const rows = await selectPaidPasses(trx, ownerUserId, addDays(from, -1));
  const passes = rows.map(asPass);
  for (const pass of passes.filter(({ validFrom }) => validFrom >= from)) {
    const continuesTicketId =
      passes.find(earlier => continuesPass(pass, earlier))?.id ?? null;
    if (continuesTicketId !== pass.continuesTicketId) {
      await trx
        .updateTable('tickets')
        .set({ continuesTicketId, ...NEXT_VERSION })
        .where('id', '=', pass.id)
        .execute();
    }
  }
}
