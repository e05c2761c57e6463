import { PAYMENT_WINDOW_MS } from '@railticket/rules';
import { MINUTE_MS } from '../../core/clock';
import type { TicketRow } from '../../core/database/tables/money.tables';

const OPEN_PAYMENT_LOOK_MS = 10_000;
const RETRY_MS = 30_000;
/** Leaves the sweep room to keep the promise of a look every 15 minutes. */
const LONGEST_WAIT_MS = 10 * MINUTE_MS;

export const paymentDeadline = (row: Pick<TicketRow, 'createdAt'>) =>
  row.createdAt + PAYMENT_WINDOW_MS;

/** A charge that stands without a ticket to show for it. */
export const owesMoney = (row: TicketRow) =>
  row.paymentState === 'succeeded' && row.status !== 'active';

/** When the sweep must next look at a row: always after `now`, and null once it is at rest. */
export function nextDueAt(row: TicketRow, now: number) {
  if (row.status === 'pendingPayment') {
    const wait = row.paymentId ? OPEN_PAYMENT_LOOK_MS : PAYMENT_WINDOW_MS;
    const untilDeadline = paymentDeadline(row) - now;
    return (
      now +
      (untilDeadline > 0 ? Math.min(wait, untilDeadline) : OPEN_PAYMENT_LOOK_MS)
    );
  }
  if (row.paymentState === 'pending') {
    // A late approval is likeliest just after the deadline, so the waits grow from there.
    const wait = Math.max(RETRY_MS, now - paymentDeadline(row));
    return now + Math.min(wait, LONGEST_WAIT_MS);
  }
  return owesMoney(row) ? now + RETRY_MS : null;
}
