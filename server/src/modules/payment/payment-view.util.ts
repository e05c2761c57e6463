import type { Payment, Refund, RefundSum } from '@railticket/contract';
import { statusOn } from '@railticket/rules';
import { toInstant } from '../../core/clock';
import type { TicketRow } from '../../core/database/tables/money.tables';

/** What goes back of a charge without an active ticket: the refund's sum, or all of a late charge. */
export const returnableYen = (
  row: Pick<TicketRow, 'refundReturnedYen' | 'priceYen'>,
) => row.refundReturnedYen ?? row.priceYen;

/** For a row whose payment has started. */
export function paymentOf(row: TicketRow, today: string): Payment {
  // "succeeded" promises a ticket, so a late charge reads as pending until it is returned.
  const isLate = row.status === 'cancelled' && row.paymentState === 'succeeded';
  return {
    id: row.paymentId!,
    ticketId: row.id,
    method: row.paymentMethod!,
    providerRef: row.providerRef ?? '',
    amountYen: row.priceYen,
    state: isLate ? 'pending' : row.paymentState!,
    ticketStatus: statusOn(row, today),
    updatedAt: toInstant(row.paymentUpdatedAt!),
    approvalUrl: row.approvalUrl ?? undefined,
  };
}

/** For a refunded row. */
export const refundSumOf = (row: TicketRow): RefundSum => ({
  formula: 'months',
  priceYen: row.priceYen,
  usedMonths: row.refundUsedMonths!,
  oneMonthYen: row.oneMonthYen,
  feeYen: row.refundFeeYen!,
  returnedYen: row.refundReturnedYen!,
});

export const refundOf = (row: TicketRow): Refund => ({
  ...refundSumOf(row),
  id: row.refundId!,
  state: row.paymentState === 'refunded' ? 'returned' : 'owed',
  ticketId: row.id,
  createdAt: toInstant(row.refundedAt!),
});
