import { sql, type Expression } from 'kysely';
import type { Db } from '../../core/database/tables';

/** Small enough that a page holds up a sale for a few milliseconds at most. */
const PAGE = 500;

/** From `start`, and before `end`, in epoch milliseconds. */
export interface Span {
  start: number;
  end: number;
}

/** Cuts a span into those of about `PAGE` rows. No instant is split, so no row is read twice. */
export async function* pagesOf(
  db: Db,
  table: 'orders' | 'refunds',
  { start, end }: Span,
) {
  const time = sql.ref<number>(table === 'orders' ? 'paidAt' : 'returnedAt');
  for (let from = start; from < end;) {
    const next = await db
      .selectFrom(table)
      .select(time.as('at'))
      .where(time, '>=', from)
      .where(time, '<', end)
      .orderBy(time)
      .limit(1)
      .offset(PAGE)
      .executeTakeFirst();
    const to = next ? Math.max(next.at, from + 1) : end;
    yield { start: from, end: to };
    from = to;
  }
}

// Ids are random, so the indexes of tickets and shares start with the time of the sale.
// A month's entries then lie together on the disk, if the joins name that time.

/** The sum keeps SQLite from finding the share first, and then its ticket by id. */
const IS_SHARE_OF_TICKET = sql<boolean>`shares."createdAt" = tickets."createdAt" + 0 and shares."ticketId" = tickets.id`;

const SOLD = [
  'tickets.number',
  'tickets.kind',
  'tickets.productId',
  'tickets.taxPercent',
  'shares.company',
  'shares.yen as shareYen',
  'orders.id as orderId',
  'orders.method',
] as const;

/** A row for each share of each ticket of the orders that were charged for. */
export const readCharges = (db: Db, { start, end }: Span) =>
  db
    .selectFrom('orders')
    .innerJoin('tickets', join =>
      join
        .onRef('tickets.createdAt', '=', 'orders.createdAt')
        .onRef('tickets.orderId', '=', 'orders.id'),
    )
    .innerJoin('shares', join => join.on(IS_SHARE_OF_TICKET))
    .select([
      ...SOLD,
      'orders.paidAt as at',
      'orders.status',
      'orders.chargedYen',
    ])
    .where('orders.paidAt', '>=', start)
    .where('orders.paidAt', '<', end)
    .orderBy('orders.paidAt')
    .orderBy('orders.id')
    .orderBy('tickets.number')
    .orderBy('shares.company')
    .$narrowType<{ at: number; chargedYen: number }>()
    .execute();

const earlier = (column: Expression<unknown>) => sql<number>`(
  select coalesce(sum(${column}), 0) from refunds earlier
  where earlier."orderId" = refunds."orderId"
    and earlier."ticketId" = refunds."ticketId"
    and (earlier."returnedAt", earlier.position) < (refunds."returnedAt", refunds.position)
)`;

/** A row for each share of the ticket of each refund that has been paid. */
export const readRefunds = (db: Db, { start, end }: Span) =>
  db
    .selectFrom('refunds')
    .innerJoin('orders', 'orders.id', 'refunds.orderId')
    .innerJoin('tickets', join =>
      join.on(({ eb, fn }) =>
        eb(
          'tickets.id',
          '=',
          fn.coalesce('refunds.ticketId', 'refunds.orderId'),
        ),
      ),
    )
    .innerJoin('shares', join => join.on(IS_SHARE_OF_TICKET))
    .select([
      ...SOLD,
      'refunds.id',
      'refunds.ticketId',
      'refunds.state',
      'refunds.returnedAt as at',
      'refunds.yen',
      'refunds.feeYen',
      earlier(sql.ref('earlier.yen')).as('earlierYen'),
      earlier(sql.ref('earlier.feeYen')).as('earlierFeeYen'),
    ])
    .where('refunds.returnedAt', '>=', start)
    .where('refunds.returnedAt', '<', end)
    .orderBy('refunds.returnedAt')
    .orderBy('refunds.orderId')
    .orderBy('refunds.position')
    .orderBy('shares.company')
    .$narrowType<{ at: number }>()
    .execute();
