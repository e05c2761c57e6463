import type { Db } from '../../core/database/tables';
import type { TicketRow } from '../../core/database/tables/order.tables';
import { openCase } from './case.repository';
import { NEXT_VERSION } from './order.statements';

const unstamped = (db: Db, id: string, status: TicketRow['status']) =>
  db
    .updateTable('tickets')
    .where('id', '=', id)
    .where('status', '=', status)
    .where('usedAt', 'is', null)
    .where('usedAfterRefundAt', 'is', null)
    .returningAll();

/** Undefined where a refund or another stamp came first. */
export const writeStamp = (db: Db, id: string, usedAt: number) =>
  unstamped(db, id, 'active')
    .set({ usedAt, ...NEXT_VERSION })
    .executeTakeFirst();

/** A ticket that was both ridden and refunded is for staff to look into. */
export const writeLateStamp = (
  db: Db,
  id: string,
  usedAt: number,
  now: number,
) =>
  db.transaction().execute(async trx => {
    const ticket = await unstamped(trx, id, 'refunded')
      .set({ usedAfterRefundAt: usedAt })
      .executeTakeFirst();
    if (ticket) {
      await openCase(trx, now, {
        kind: 'lateStamp',
        about: id,
        orderId: ticket.orderId,
        ticketId: id,
        facts: { usedAt },
      });
    }
  });

/** False where the ticket has no stamp to undo. */
export async function undoStamp(db: Db, id: string, now: number) {
  const { numUpdatedRows } = await db
    .updateTable('tickets')
    .set({ usedAt: null, stampUndoneAt: now, ...NEXT_VERSION })
    .where('id', '=', id)
    .where('usedAt', 'is not', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
