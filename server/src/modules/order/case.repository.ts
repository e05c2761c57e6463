import { randomUUID } from 'node:crypto';
import type { Db } from '../../core/database/tables';
import type { CaseRow } from '../../core/database/tables/order.tables';

/** What a ledger holds, or should hold, under one order's id. */
export interface LedgerAmounts {
  amountYen: number;
  refundedYen: number;
}

export interface CaseFacts {
  refundUnpaid: {
    yen: number;
    chargedYen: number;
    /** What the provider was known to have returned of the charge by then. */
    refundedYen: number;
    /** The provider took the refund's key and paid too little, so that key can pay no more. */
    isKeySpent?: boolean;
  };
  wrongAmount: { totalYen: number; chargedYen: number };
  lateStamp: { usedAt: number };
  ledgerDifference: {
    ledgerId: string;
    ours: LedgerAmounts[];
    theirs: LedgerAmounts[];
  };
}

type Matter = {
  [Kind in CaseRow['kind']]: { kind: Kind; facts: CaseFacts[Kind] };
}[CaseRow['kind']];

type NewCase = Matter &
  Partial<Pick<CaseRow, 'orderId' | 'ticketId' | 'refundId'>> & {
    /** One case of a kind is ever opened about this. */
    about: string;
  };

export const matterOf = ({ kind, facts }: CaseRow) =>
  ({ kind, facts: JSON.parse(facts) }) as Matter;

export const caseKey = (kind: CaseRow['kind'], about: string) =>
  `${kind}:${about}`;

export const openCase = (
  db: Db,
  now: number,
  { about, facts, ...columns }: NewCase,
) =>
  db
    .insertInto('cases')
    .values({
      ...columns,
      id: randomUUID(),
      key: caseKey(columns.kind, about),
      facts: JSON.stringify(facts),
      openedAt: now,
    })
    .onConflict(conflict => conflict.column('key').doNothing())
    .execute();

export const findCase = (db: Db, id: string) =>
  db.selectFrom('cases').selectAll().where('id', '=', id).executeTakeFirst();

/** Oldest first, each with the number of its ticket, or of its order's first. */
export const selectOpenCases = (db: Db) =>
  db
    .selectFrom('cases')
    .leftJoin('tickets', join =>
      join.on(({ eb, fn }) =>
        eb('tickets.id', '=', fn.coalesce('cases.ticketId', 'cases.orderId')),
      ),
    )
    .selectAll('cases')
    .select('tickets.number')
    .where('closedAt', 'is', null)
    .orderBy('openedAt')
    .execute();

/** False where someone else has closed it. */
export async function markClosed(
  db: Db,
  id: string,
  closing: Pick<CaseRow, 'closedAt' | 'closedBy' | 'note'>,
) {
  const { numUpdatedRows } = await db
    .updateTable('cases')
    .set(closing)
    .where('id', '=', id)
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function countOpenCases(db: Db) {
  const { open } = await db
    .selectFrom('cases')
    .select(({ fn }) => fn.countAll<number>().as('open'))
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return open;
}
