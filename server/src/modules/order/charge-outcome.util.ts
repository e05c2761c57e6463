import type { ZoneOffsets } from '@railticket/contract';
import { localDate, statusAfterPayment } from '@railticket/rules';
import type { Charge } from '../../core/provider/provider.schema';
import type { OrderChanges } from './order.repository';
import type { Order } from './order.type';

export interface Look {
  /** Undefined where the provider has never heard of the key. */
  charge: Charge | undefined;
  /** The look was the last one before cancellation, because time ran out or the payer gave up. */
  isLast: boolean;
  givingUp: boolean;
}

/** As a charge may be that a restored backup had forgotten. */
export const isReturned = ({ amountYen, refundedYen }: Charge) =>
  refundedYen > 0 && refundedYen >= amountYen;

function statusAfter(order: Order, { charge, isLast }: Look, today: string) {
  const state = charge?.state ?? 'pending';
  if (order.status !== 'pendingPayment' || (state === 'pending' && !isLast)) {
    return order.status;
  }
  const outcome = state === 'pending' ? 'timedOut' : state;
  const buysAll =
    charge?.amountYen === order.totalYen &&
    !isReturned(charge) &&
    order.tickets.every(
      ticket => statusAfterPayment(ticket, outcome, today) === 'active',
    );
  return buysAll ? 'paid' : 'cancelled';
}

/** What a look at the provider changes in an order; undefined where it brought no news. */
export function changesAfterLook(
  order: Order,
  look: Look,
  now: number,
  zone: ZoneOffsets,
): OrderChanges | undefined {
  if (order.chargeState !== 'pending') {
    return undefined;
  }
  const { charge } = look;
  const status = statusAfter(order, look, localDate(now, zone));
  const stillOpen = status === 'pendingPayment';
  const isGivenUp =
    status === 'cancelled' && (look.givingUp || charge?.cancelled);
  const news = {
    status,
    chargeState: charge?.state ?? 'pending',
    providerRef: charge?.ref ?? order.providerRef,
    approvalUrl: stillOpen
      ? (order.approvalUrl ?? charge?.approvalUrl ?? null)
      : null,
    givenUpAt: order.givenUpAt ?? (isGivenUp ? now : null),
  } satisfies OrderChanges;
  const fields = Object.keys(news) as (keyof typeof news)[];
  if (fields.every(field => news[field] === order[field])) {
    return undefined;
  }
  return {
    ...news,
    ...(!stillOpen && { chargeRequest: null }),
    ...(charge?.state === 'succeeded' && {
      chargedYen: charge.amountYen,
      paidAt: now,
    }),
  };
}
