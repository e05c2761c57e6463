// Keys come from the order, never from chance. A restored backup that has forgotten a
// charge or a refund then makes the same key again, and the provider moves no more money.
import { hash } from 'node:crypto';
import type { Order } from './order.type';

/** Written as a UUID of version 8, since it is also the payment's id. */
export const chargeKeyOf = ({ payerUserId, ticketIds, totalYen }: Order) =>
  hash('sha256', `${payerUserId} ${ticketIds} ${totalYen}`).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );

/** `earlier` counts the ticket's refunds so far. The first has the key that the first release gave it. */
export function refundKeyOf(
  order: Order,
  ticketId: string | null,
  earlier: number,
) {
  const place = order.tickets.findIndex(
    ({ id }) => id === (ticketId ?? order.id),
  );
  const suffix = place + earlier === 0 ? '' : `-${place}-${earlier}`;
  return `return-${order.chargeKey}${suffix}`;
}
