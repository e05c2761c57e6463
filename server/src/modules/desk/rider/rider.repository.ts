import { sql } from 'kysely';
import type { Db } from '../../../core/database/tables';
import { selectRefunds } from '../../order/order.repository';

const PAGE_SIZE = 20;

interface Wanted {
  /** From 0. The first also holds every ticket that has not ended. */
  page: number;
  today: string;
  /** A ticket to include wherever it lies. */
  number: string;
}

/** A page of the tickets that a rider owns or paid for, newest first, with their money. */
export async function readHistory(
  db: Db,
  userId: string,
  { page, today, number }: Wanted,
) {
  const theirs = db
    .selectFrom('tickets')
    .selectAll()
    .where(({ eb, and }) =>
      eb('ownerUserId', '=', userId).or(
        // The second half lets both databases use the partial index of gifts.
        and([
          eb('payerUserId', '=', userId),
          sql<boolean>`"payerUserId" <> "ownerUserId"`,
        ]),
      ),
    );
  const recent = await theirs
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(PAGE_SIZE + 1)
    .offset(page * PAGE_SIZE)
    .execute();
  const pinned =
    page > 0
      ? []
      : await theirs
          .where(({ eb }) =>
            eb('number', '=', number).or(
              eb('status', '=', 'active').and('validTo', '>=', today),
            ),
          )
          .execute();
  const byId = new Map(
    [...recent.slice(0, PAGE_SIZE), ...pinned].map(row => [row.id, row]),
  );
  const tickets = [...byId.values()].sort((a, b) => b.createdAt - a.createdAt);
  if (tickets.length === 0) {
    return { tickets, orders: [], refunds: [], people: [], hasOlder: false };
  }

  const orderIds = [...new Set(tickets.map(({ orderId }) => orderId))];
  const userIds = new Set(
    tickets.flatMap(row => [row.ownerUserId, row.payerUserId]),
  );
  return {
    tickets,
    orders: await db
      .selectFrom('orders')
      .selectAll()
      .where('id', 'in', orderIds)
      .where('chargeKey', 'is not', null)
      .orderBy('createdAt', 'desc')
      .execute(),
    refunds: await selectRefunds(db, orderIds),
    people: await db
      .selectFrom('users')
      .select(['id', 'nameKanji', 'email'])
      .where('id', 'in', [...userIds])
      .execute(),
    hasOlder: recent.length > PAGE_SIZE,
  };
}
export type History = Awaited<ReturnType<typeof readHistory>>;
