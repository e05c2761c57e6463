// What every purchase runs. The `purchases` benchmark needs these prepared.
import { sql } from 'kysely';
import { prepared } from '../../core/database/prepared';
import type { Db } from '../../core/database/tables';
import type {
  OrderRow,
  ShareRow,
  TicketRow,
} from '../../core/database/tables/order.tables';

export const NEXT_VERSION = { version: sql<number>`"version" + 1` };

/** An order's tickets are indexed by these. */
type Sale = Pick<OrderRow, 'id' | 'createdAt'>;

const reads = (lock: boolean) => ({
  orderOf: prepared((db: Db, ticketId: string) =>
    db
      .selectFrom('orders')
      .selectAll()
      .where('id', '=', ({ selectFrom }) =>
        selectFrom('tickets')
          .select('orderId')
          .where('tickets.id', '=', ticketId),
      )
      .$if(lock, query => query.forUpdate()),
  ),
  ticketsOf: prepared((db: Db, { id, createdAt }: Sale) =>
    db
      .selectFrom('tickets')
      .selectAll()
      .where('createdAt', '=', createdAt)
      .where('orderId', '=', id)
      .$if(lock, query => query.forUpdate()),
  ),
});

export const plainReads = reads(false);
export const lockingReads = reads(true);

export const addOrder = prepared((db: Db, row: OrderRow) =>
  db
    .insertInto('orders')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .returning('id'),
);

export const addTickets = prepared((db: Db, rows: TicketRow[]) =>
  db
    .insertInto('tickets')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .returning('id'),
);

export const addShares = prepared((db: Db, rows: ShareRow[]) =>
  db.insertInto('shares').values(rows),
);

export const updateOrder = prepared(
  (
    db: Db,
    { id, version, to }: { id: string; version: number; to: Partial<OrderRow> },
  ) =>
    db
      .updateTable('orders')
      .set(to)
      .where('id', '=', id)
      .where('version', '=', version)
      .returning('id'),
);

export const updateTickets = prepared(
  (db: Db, { id, createdAt, to }: Sale & { to: Partial<TicketRow> }) =>
    db
      .updateTable('tickets')
      .set({ ...to, ...NEXT_VERSION })
      .where('createdAt', '=', createdAt)
      .where('orderId', '=', id),
);
