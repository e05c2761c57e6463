import { sql, type SelectQueryBuilder } from 'kysely';
import { prepared } from '../../core/database/prepared';
import type { Db, Tables } from '../../core/database/tables';
import type { TicketRow } from '../../core/database/tables/order.tables';
import { selectRefunds } from '../order/order.repository';
import type { OrderMoney } from './ticket-view.util';

type Tickets = SelectQueryBuilder<Tables, 'tickets', TicketRow>;

const owned = (db: Db, userId: string): Tickets =>
  db.selectFrom('tickets').selectAll().where('ownerUserId', '=', userId);

const boughtForOthers = (db: Db, userId: string): Tickets =>
  db
    .selectFrom('tickets')
    .selectAll()
    .where('payerUserId', '=', userId)
    .whereRef('payerUserId', '<>', 'ownerUserId');

/** Two index scans and a union, because one `or` would sort the whole account. */
function ownedOrBought(
  db: Db,
  userId: string,
  narrow: (tickets: Tickets) => Tickets,
) {
  const part = (tickets: Tickets) =>
    db.selectFrom(narrow(tickets).as('part')).selectAll();
  return part(owned(db, userId)).unionAll(part(boughtForOthers(db, userId)));
}

interface PageQuery {
  userId: string;
  today: string;
  beforeCreatedAt: number;
  beforeId: string;
  limit: number;
}

/** SQLite plans a statement anew each time that a bare placeholder is its limit. */
const limitOf = ({ limit }: PageQuery) =>
  sql<number>`cast(${limit} as integer)`;

const page = (
  narrow: (tickets: Tickets, today: string) => Tickets,
  createdAt = sql`"createdAt"`,
) =>
  prepared((db: Db, query: PageQuery) =>
    ownedOrBought(db, query.userId, tickets =>
      narrow(tickets, query.today)
        .where(
          sql<boolean>`(${createdAt}, "id") < (cast(${query.beforeCreatedAt} as bigint), ${query.beforeId})`,
        )
        .orderBy(createdAt, 'desc')
        .orderBy('id', 'desc')
        .limit(limitOf(query)),
    )
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(limitOf(query)),
  );

export const selectPage = {
  all: page(tickets => tickets),
  active: page(
    (tickets, today) =>
      tickets.where('status', '=', 'active').where('validTo', '>=', today),
    // The sum keeps the planner on the end-date index, which skips the account's history.
    sql`"createdAt" + 0`,
  ),
  past: page((tickets, today) =>
    tickets.where(
      sql<boolean>`("status" = 'refunded' or ("status" = 'active' and "validTo" < ${today})
        or ("status" = 'cancelled' and "paidAt" is not null))`,
    ),
  ),
};

const selectOrders = prepared((db: Db, ids: string[]) =>
  db
    .selectFrom('orders')
    .select(['id', 'ticketIds', 'totalYen'])
    .where('id', 'in', ids),
);

/** Reads the orders and refunds behind a page of tickets, in two queries. */
export async function selectMoneyOf(db: Db, rows: TicketRow[]) {
  const ids = [...new Set(rows.map(({ orderId }) => orderId))];
  const money = new Map<string, OrderMoney>();
  if (ids.length > 0) {
    const orders = await selectOrders(db, ids);
    orders.forEach(order => money.set(order.id, { ...order, refunds: [] }));
    for (const refund of await selectRefunds(db, ids)) {
      money.get(refund.orderId)!.refunds.push(refund);
    }
  }
  return (row: TicketRow) => money.get(row.orderId)!;
}

export const selectOwnedOrBoughtPasses = (
  db: Db,
  userId: string,
  from: string,
) =>
  ownedOrBought(db, userId, tickets =>
    tickets
      .where('validTo', '>=', from)
      .where('status', '=', 'active')
      .where('kind', 'in', ['commuter', 'commuterPlus']),
  ).execute();
