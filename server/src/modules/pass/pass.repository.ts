import { PASS_KINDS, type ZoneOffsets } from '@railticket/contract';
import { isKnownTo, isPassTicket, localDate } from '@railticket/rules';
import { prepared } from '../../core/database/prepared';
import type { Db } from '../../core/database/tables';
import type { TicketRow } from '../../core/database/tables/order.tables';
import { asPass } from '../order/pass.repository';

const paidPasses = (db: Db, endingFrom: string) =>
  db
    .selectFrom('tickets')
    .where('validTo', '>=', endingFrom)
    .where('status', 'in', ['active', 'refunded'])
    .where('kind', 'in', PASS_KINDS);

const selectHistory = prepared(
  (
    db: Db,
    {
      endingFrom,
      ownerUserIds,
    }: { endingFrom: string; ownerUserIds: string[] },
  ) =>
    paidPasses(db, endingFrom)
      .selectAll()
      .select(({ selectFrom }) =>
        selectFrom('refunds')
          .select(({ fn }) => fn.min('refunds.createdAt').as('at'))
          .whereRef('refunds.orderId', '=', 'tickets.orderId')
          .whereRef('refunds.ticketId', '=', 'tickets.id')
          .where('refunds.sum', 'is not', null)
          .as('refundedAt'),
      )
      .where('ownerUserId', 'in', ownerUserIds),
);

/** The passes that these riders hold or held, refunded ones too. */
export async function selectPassHistory(
  db: Db,
  zone: ZoneOffsets,
  ownerUserIds: string[],
  endingFrom: string,
) {
  const rows = await selectHistory(db, { endingFrom, ownerUserIds });
  return rows.map(({ refundedAt, ...row }) => ({
    ...row,
    refundedOn:
      row.status === 'refunded'
        ? localDate(refundedAt ?? row.createdAt, zone)
        : undefined,
  }));
}

const selectHolders = prepared(
  (
    db,
    { payerUserId, endingFrom }: Record<'payerUserId' | 'endingFrom', string>,
  ) =>
    paidPasses(db, endingFrom)
      .select('ownerUserId')
      .distinct()
      .where('payerUserId', '=', payerUserId)
      .whereRef('payerUserId', '<>', 'ownerUserId'),
);

/** The other riders for whom this account has paid a pass. */
export async function selectHoldersPaidBy(
  db: Db,
  payerUserId: string,
  endingFrom: string,
) {
  const rows = await selectHolders(db, { payerUserId, endingFrom });
  return rows.map(row => row.ownerUserId);
}

/** Of `rows`, the standing passes that this account may know of, as the rules read them. */
export const passesKnownTo = (userId: string, rows: TicketRow[]) =>
  rows
    .filter(row => row.status === 'active' && isKnownTo(userId, row))
    .map(row => ({ ...asPass(row), row }))
    .filter(isPassTicket);
export type StoredPass = ReturnType<typeof passesKnownTo>[number];
