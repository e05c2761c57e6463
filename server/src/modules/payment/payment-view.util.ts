import type { Payment, Refund } from '@railticket/contract';
import { statusOn } from '@railticket/rules';
import { toInstant } from '../../core/clock';
import { ticketOf, type Order } from '../order/order.type';
import { endingOf, refundsOf, stateOf } from '../order/refund-sum.util';

export function paymentStateOf(order: Order): Payment['state'] {
  const { chargeState, status, tickets, refunds } = order;
  if (chargeState !== 'succeeded') {
    return chargeState!;
  }
  const noneStands = tickets.every(ticket => ticket.status !== 'active');
  if (noneStands && refunds.length > 0 && stateOf(refunds) === 'returned') {
    return 'refunded';
  }
  // "succeeded" promises tickets, so a charge that bought none reads as pending until it is returned.
  return status === 'paid' ? 'succeeded' : 'pending';
}

/** For an order whose payment has started, as seen from one of its tickets. */
export const paymentOf = (
  order: Order,
  ticketId: string,
  today: string,
): Payment => ({
  id: order.chargeKey!,
  ticketId,
  method: order.method!,
  providerRef: order.providerRef ?? '',
  amountYen: order.totalYen,
  state: paymentStateOf(order),
  ticketStatus: statusOn(ticketOf(order, ticketId), today),
  calledOff: order.givenUpAt !== null || undefined,
  updatedAt: toInstant(order.updatedAt),
  approvalUrl: order.approvalUrl ?? undefined,
});

/** For a refunded ticket. */
export function refundOf(order: Order, ticketId: string): Refund {
  const ticket = ticketOf(order, ticketId);
  const { refund, sum } = endingOf(ticket, order.refunds)!;
  return {
    ...sum,
    id: refund.id,
    ticketId,
    state: stateOf(refundsOf(ticket, order.refunds)),
    createdAt: toInstant(refund.createdAt),
  };
}
