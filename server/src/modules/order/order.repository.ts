import { RefusalError } from '@railticket/rules';
import { prepared } from '../../core/database/prepared';
import type { Db } from '../../core/database/tables';
import type {
  OrderRow,
  ShareRow,
  TicketRow,
} from '../../core/database/tables/order.tables';
import { nextDueAt } from './due-time.util';
import {
  addOrder,
  addShares,
  addTickets,
  lockingReads,
  plainReads,
  updateOrder,
  updateTickets,
} from './order.statements';
import type { Order } from './order.type';

const TICKET_STATUS = { paid: 'active', cancelled: 'cancelled' } as const;

export const findTicket = (db: Db, id: string) =>
  db.selectFrom('tickets').selectAll().where('id', '=', id).executeTakeFirst();

export const findTicketByNumber = (db: Db, number: string) =>
  db
    .selectFrom('tickets')
    .selectAll()
    .where('number', '=', number)
    .executeTakeFirst();

/** The order is read first, so its version vouches for the rows that are read after it. */
async function load(
  db: Db,
  ticketId: string,
  { orderOf, ticketsOf }: typeof plainReads,
) {
  const [row] = await orderOf(db, ticketId);
  if (!row) {
    return undefined;
  }
  const tickets = await ticketsOf(db, { id: row.id, createdAt: row.createdAt });
  const place = ({ id }: TicketRow) => row.ticketIds.indexOf(id);
  tickets.sort((a, b) => place(a) - place(b));
  const refunds = row.paidAt === null ? [] : await selectRefunds(db, [row.id]);
  return { ...row, tickets, refunds };
}

export const selectRefunds = prepared((db: Db, orderIds: string[]) =>
  db
    .selectFrom('refunds')
    .selectAll()
    .where('orderId', 'in', orderIds)
    .orderBy('position'),
);

/** By the id of any of its tickets. */
export const readOrder = (
  db: Db,
  ticketId: string,
): Promise<Order | undefined> => load(db, ticketId, plainReads);

/** Someone else's order reads as absent. */
export async function readOwnOrder(db: Db, userId: string, ticketId: string) {
  const order = await readOrder(db, ticketId);
  if (!order || ![order.ownerUserId, order.payerUserId].includes(userId)) {
    throw new RefusalError('notFound');
  }
  return order;
}

/** Locks are taken in one order: accounts, then orders, then their tickets. */
export const lockAccounts = prepared((trx: Db, userIds: string[]) =>
  trx
    .selectFrom('users')
    .select(['id', 'birthDate'])
    .where('id', 'in', userIds)
    .orderBy('id')
    .forUpdate(),
);

/** Holds an order, its owner's account and its tickets until `trx` ends, and reads it afresh. */
export async function lockOrder(
  trx: Db,
  { id, ownerUserId }: Pick<OrderRow, 'id' | 'ownerUserId'>,
): Promise<Order> {
  await lockAccounts(trx, [ownerUserId]);
  return (await load(trx, id, lockingReads))!;
}

/** False if an id or a number is taken; the caller then rolls back. */
export async function insertOrder(
  trx: Db,
  { tickets, refunds: _, ...row }: Order,
  shares: ShareRow[],
) {
  if (
    (await addOrder(trx, row)).length === 0 ||
    (await addTickets(trx, tickets)).length < tickets.length
  ) {
    return false;
  }
  await addShares(trx, shares);
  return true;
}

export type OrderChanges = Partial<
  Omit<OrderRow, 'id' | 'version' | 'updatedAt' | 'dueAt'>
>;

/**
 * The compare-and-set behind every move of money: undefined if the order has changed since
 * it was read. The tickets follow `status` and `paidAt`, so changing those needs a transaction.
 */
export async function moveOrder(
  db: Db,
  order: Order,
  changes: OrderChanges,
  now: number,
): Promise<Order | undefined> {
  const written = {
    ...changes,
    version: order.version + 1,
    updatedAt: now,
    dueAt: nextDueAt({ ...order, ...changes }, now),
  };
  const { id, version, createdAt } = order;
  if ((await updateOrder(db, { id, version, to: written })).length === 0) {
    return undefined;
  }
  const moved = { ...order, ...written };
  const { status, paidAt } = moved;
  if (
    status === 'pendingPayment' ||
    (status === order.status && paidAt === order.paidAt)
  ) {
    return moved;
  }
  const followed = { status: TICKET_STATUS[status], paidAt };
  await updateTickets(db, { id, createdAt, to: followed });
  const tickets = order.tickets.map(ticket => ({
    ...ticket,
    ...followed,
    version: ticket.version + 1,
  }));
  return { ...moved, tickets };
}

/** Where another writer came first, `attempt` runs again on what that one left. */
export async function untilMoved(
  db: Db,
  read: Order,
  attempt: (order: Order) => Promise<Order | undefined>,
) {
  for (let order = read; ; order = (await readOrder(db, read.id))!) {
    const moved = await attempt(order);
    if (moved) {
      return moved;
    }
  }
}

export const markNoted = (trx: Db, id: string, notedAt: number) =>
  trx.updateTable('orders').set({ notedAt }).where('id', '=', id).execute();

export const CLOSED = {
  status: 'cancelled',
  chargeRequest: null,
  approvalUrl: null,
} as const satisfies OrderChanges;

/** Leaves an order whose payment has started, since only the provider can say how that ended. */
export const cancelUnpaid = (trx: Db, read: Order, now: number) =>
  untilMoved(trx, read, async order =>
    order.status === 'pendingPayment' && !order.chargeKey
      ? moveOrder(trx, order, CLOSED, now)
      : order,
  );
