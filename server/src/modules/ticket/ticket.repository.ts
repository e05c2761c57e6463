import { sql } from 'kysely';
import { prepared } from '../../core/database/prepared';
import type { Db } from '../../core/database/tables';
import type { TicketRow } from '../../core/database/tables/money.tables';

/** What a ticket holds before anything has happened to it. */
export const UNTOUCHED = {
  status: 'pendingPayment',
  usedAt: null,
  usedAfterRefundAt: null,
  paymentId: null,
  paymentMethod: null,
  paymentState: null,
  paymentOrder: null,
  providerRef: null,
  approvalUrl: null,
  paymentUpdatedAt: null,
  paidAt: null,
  refundId: null,
  refundUsedMonths: null,
  refundFeeYen: null,
  refundReturnedYen: null,
  refundedAt: null,
} as const satisfies Partial<TicketRow>;

type StateColumn = keyof typeof UNTOUCHED;
export type TicketState = Pick<TicketRow, StateColumn>;
export type NewTicket = Omit<TicketRow, StateColumn | 'version' | 'dueAt'>;

const STATE_COLUMNS = Object.keys(UNTOUCHED) as StateColumn[];

/**
 * Adds nothing if the id or number is taken, an account is gone, or the owner's date of
 * birth is no longer the one that was priced. The shared locks make deletion wait.
 */
export const insertTicket = prepared(
  (
    db,
    {
      ownerBirthDate,
      ...ticket
    }: NewTicket & { dueAt: number | null; ownerBirthDate: string },
  ) => {
    const fields = Object.entries({
      ...ticket,
      version: 0,
      status: UNTOUCHED.status,
    });
    return db
      .insertInto('tickets')
      .columns(fields.map(([column]) => column as keyof TicketRow))
      .expression(
        db
          .selectFrom(['users as owner', 'users as payer'])
          .select(fields.map(([column, value]) => sql.val(value).as(column)))
          .where('owner.id', '=', ticket.ownerUserId)
          .where('owner.birthDate', '=', ownerBirthDate)
          .where('payer.id', '=', ticket.payerUserId)
          .forShare(),
      )
      .onConflict(conflict => conflict.doNothing())
      .returning('id');
  },
);

/** Writes nothing if the row has changed since `row.version` was read. */
export const updateTicket = prepared((db, row: TicketRow) =>
  db
    .updateTable('tickets')
    .set({
      ...Object.fromEntries(STATE_COLUMNS.map(column => [column, row[column]])),
      dueAt: row.dueAt,
      version: sql`"version" + 1`,
    })
    .where('id', '=', row.id)
    .where('version', '=', row.version)
    .returning('id'),
);

const selectById = prepared((db, { id }: { id: string }) =>
  db.selectFrom('tickets').selectAll().where('id', '=', id),
);

export const findTicket = async (db: Db, id: string) =>
  (await selectById(db, { id }))[0];

export const findTicketByNumber = (db: Db, number: string) =>
  db
    .selectFrom('tickets')
    .selectAll()
    .where('number', '=', number)
    .executeTakeFirst();

export const selectDue = prepared(
  (db, due: { until: number; orAfter: number; limit: number }) => {
    const tickets = db.selectFrom('tickets').selectAll();
    return db
      .selectFrom(
        tickets
          .where('dueAt', '<=', due.until)
          .orderBy('dueAt')
          .limit(due.limit)
          .as('due'),
      )
      .selectAll()
      .unionAll(
        db
          .selectFrom(
            tickets
              .where('dueAt', '>', due.orAfter)
              .orderBy('dueAt')
              .limit(due.limit)
              .as('stray'),
          )
          .selectAll(),
      );
  },
);

/** Of nodes that found the same row due, one gets it. */
export const postponeTicket = prepared(
  (db, claim: { id: string; from: number | null; to: number | null }) =>
    db
      .updateTable('tickets')
      .set({ dueAt: claim.to })
      .where('id', '=', claim.id)
      .where('dueAt', '=', claim.from)
      .returning('id'),
);

export const eraseHolder = (db: Db, ownerUserId: string) =>
  db
    .updateTable('tickets')
    .set({ holderNameKanji: null, holderNameKana: null, holderBirthDate: null })
    .where('ownerUserId', '=', ownerUserId)
    .where('holderNameKanji', 'is not', null)
    .execute();
