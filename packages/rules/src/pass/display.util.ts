import type { Ticket } from '@railticket/contract';
import { isPass, validityOn } from '../ticket/status.util';
import type { HeldPeriod } from './pass.type';
import { sameHolderAndRoute } from './succession.util';

type Bought = Omit<HeldPeriod, 'ownerUserId'> & Pick<Ticket, 'createdAt'>;
type Shown = HeldPeriod &
  Pick<Ticket, 'id' | 'createdAt'> & { replacesTicketId?: string | null };

const comesBefore = (a: Bought, b: Bought) =>
  a.validFrom === b.validFrom
    ? a.createdAt < b.createdAt
    : a.validFrom < b.validFrom;

/** Of the rider's own active tickets, the pass valid today that starts, then was bought, first. */
export function autoDisplayPass<Own extends Bought>(
  tickets: readonly Own[],
  today: string,
) {
  return tickets
    .filter(own => isPass(own.selection) && validityOn(own, today) === 'valid')
    .reduce<Own | undefined>(
      (first, pass) => (first && !comesBefore(pass, first) ? first : pass),
      undefined,
    );
}

/**
 * What a screen that was left on the pass `shown` shows today, of the rider's own active
 * tickets: the same pass while it holds, then its replacement, the route's next pass, or any
 * valid one. Undefined when none is valid.
 */
export function passToShow<Own extends Shown>(
  shown: HeldPeriod & Pick<Ticket, 'id'>,
  tickets: readonly Own[],
  today: string,
) {
  const first = (fits: (own: Own) => boolean) =>
    autoDisplayPass(tickets.filter(fits), today);
  return (
    first(own => own.id === shown.id) ??
    first(own => own.replacesTicketId === shown.id) ??
    first(own => sameHolderAndRoute(own, shown)) ??
    autoDisplayPass(tickets, today)
  );
}
