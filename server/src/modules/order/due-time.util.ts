import { PAYMENT_WINDOW_MS } from '@railticket/rules';
import { HOUR_MS, MINUTE_MS } from '../../core/clock';
import type { Order } from './order.type';

const OPEN_PAYMENT_LOOK_MS = 10_000;
const FIRST_RETRY_MS = 30_000;
/** Leaves the sweep room to keep the promise of a look every 15 minutes. */
const LONGEST_WAIT_MS = 10 * MINUTE_MS;

export const paymentDeadline = (order: Pick<Order, 'createdAt'>) =>
  order.createdAt + PAYMENT_WINDOW_MS;

export const firstOwed = ({ refunds }: Pick<Order, 'refunds'>) =>
  refunds.find(({ state }) => state === 'owed');

const waitOf = (ms: number) =>
  Math.min(Math.max(FIRST_RETRY_MS, ms), LONGEST_WAIT_MS);

/** Every 30 seconds for the first hour, then ever more slowly. It needs no count of tries. */
const retryAt = (openSince: number, now: number) =>
  now + waitOf(Math.floor(((now - openSince) / HOUR_MS) * FIRST_RETRY_MS));

/** When the sweep must next look at an order: always after `now`, and null once it is at rest. */
export function nextDueAt(order: Order, now: number) {
  if (order.status === 'pendingPayment') {
    const wait = order.chargeKey ? OPEN_PAYMENT_LOOK_MS : PAYMENT_WINDOW_MS;
    const untilDeadline = paymentDeadline(order) - now;
    return untilDeadline > 0
      ? now + Math.min(wait, untilDeadline)
      : retryAt(order.createdAt, now);
  }
  if (order.chargeState === 'pending') {
    // A late approval is likeliest just after the deadline, so the waits grow from there.
    return now + waitOf(now - paymentDeadline(order));
  }
  const owed = firstOwed(order);
  return owed ? retryAt(owed.createdAt, now) : null;
}
