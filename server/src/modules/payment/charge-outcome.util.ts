import type { ZoneOffsets } from '@railticket/contract';
import { localDate, statusAfterPayment } from '@railticket/rules';
import type { TicketRow } from '../../core/database/tables/money.tables';
import type { Charge } from '../../core/provider/provider.schema';
import type { TicketState } from '../ticket/ticket.repository';

interface Look {
  /** Undefined where the provider has never heard of the key. */
  charge: Charge | undefined;
  /** The look was the last one before cancellation. */
  overdue: boolean;
  now: number;
  zone: ZoneOffsets;
}

/** What a look at the provider changes in a row; undefined where it brought no news. */
export function changesAfterLook(
  row: TicketRow,
  { charge, overdue, now, zone }: Look,
): Partial<TicketState> | undefined {
  if (row.paymentState !== 'pending') {
    return undefined;
  }
  const paymentState = charge?.state ?? 'pending';
  const outcome =
    paymentState === 'pending' ? overdue && 'timedOut' : paymentState;
  const status = outcome
    ? statusAfterPayment(row, outcome, localDate(now, zone))
    : row.status;
  const stillOpen = status === 'pendingPayment';
  const providerRef = charge?.ref ?? row.providerRef;
  const approvalUrl = stillOpen
    ? (row.approvalUrl ?? charge?.approvalUrl ?? null)
    : null;
  const isNews =
    status !== row.status ||
    paymentState !== row.paymentState ||
    providerRef !== row.providerRef ||
    approvalUrl !== row.approvalUrl;
  if (!isNews) {
    return undefined;
  }
  return {
    status: status as TicketRow['status'],
    paymentState,
    providerRef,
    approvalUrl,
    paymentOrder: stillOpen ? row.paymentOrder : null,
    paymentUpdatedAt: now,
    paidAt: paymentState === 'succeeded' ? now : null,
  };
}
