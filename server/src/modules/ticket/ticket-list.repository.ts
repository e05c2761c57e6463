import { PASS_KINDS } from '@railticket/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { prepared } from '../../core/database/prepared';
import type { Db, Tables } from '../../core/database/tables';
import type { TicketRow } from '../../core/database/tables/money.tables';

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

const page = (
  narrow: (tickets: Tickets, today: string) => Tickets,
  createdAt = sql`"createdAt"`,
) =>
  prepared((db, query: PageQuery) =>
    ownedOrBought(db, query.userId, tickets =>
      narrow(tickets, query.today)
        .where(
          sql<boolean>`(${createdAt}, "id") < (cast(${query.beforeCreatedAt} as bigint), ${query.beforeId})`,
        )
        .orderBy(createdAt, 'desc')
        .orderBy('id', 'desc')
        .limit(query.limit),
    )
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(query.limit),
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
      sql<boolean>`("status" = 'refunded' or ("status" = 'active' and "validTo" < ${today}))`,
    ),
  ),
};

interface EndingFrom {
  userId: string;
  from: string;
}

const paidPasses = (tickets: Tickets, from: string) =>
  tickets
    .where('validTo', '>=', from)
    .where('status', '=', 'active')
    .where('kind', 'in', PASS_KINDS);

export const selectOwnedPasses = prepared((db, { userId, from }: EndingFrom) =>
  paidPasses(owned(db, userId), from),
);

export const selectOwnedOrBoughtPasses = prepared(
  (db, { userId, from }: EndingFrom) =>
    ownedOrBought(db, userId, tickets => paidPasses(tickets, from)),
);

export const selectAwaitingPayment = (db: Db, { userId, from }: EndingFrom) =>
  ownedOrBought(db, userId, tickets =>
    tickets.where('validTo', '>=', from).where('status', '=', 'pendingPayment'),
  ).execute();

/** Unpaid tickets count too: their price already rests on the date of birth. */
export const findPricedByAge = (db: Db, { userId, from }: EndingFrom) =>
  owned(db, userId)
    .where('validTo', '>=', from)
    .where('status', 'in', ['pendingPayment', 'active'])
    .where('pricedByAge', '=', 1)
    .limit(1)
    .executeTakeFirst();
