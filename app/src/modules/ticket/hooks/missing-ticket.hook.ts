import type { Selection } from '@railticket/contract';
import { missingOfLeg, tripOfLeg, validityOn } from '@railticket/rules';
import { selectUser } from '../../../core/session.slice';
import { useAppSelector } from '../../../core/store.hook';
import { useToday } from '../../../shared/hooks/clock.hook';
import { useOnline } from '../../../shared/hooks/online.hook';
import { useDraftSteps } from '../../draft/hooks/draft.hook';
import type { Checkout } from '../../draft/store/draft.slice';
import { useOptionsBesideHeld } from '../repositories/trip-options.repository';
import type { HeldLeg } from '../utils/leg-order.util';

/** The fare or the express that a leg lacks, with the way to buy it for its rider. */
export function useMissingTicket(held: HeldLeg | undefined) {
  const today = useToday();
  const online = useOnline();
  const { start } = useDraftSteps();
  const userId = useAppSelector(selectUser)?.id;
  const riderId = held?.tickets[0].ownerUserId;
  const ownerUserId = riderId === userId ? undefined : riderId;
  const leg = held?.tickets.some(one => validityOn(one, today) !== 'past')
    ? held.leg
    : undefined;

  const options = useOptionsBesideHeld(
    leg && tripOfLeg(leg, today),
    ownerUserId,
  );
  const missing = held && options && missingOfLeg(held.tickets, options);
  return (
    missing && {
      ...missing,
      /** The leg cannot be ridden as planned without it. */
      needed: missing.kind === 'oneway' || held.leg!.express,
      enabled: online,
      buy: () =>
        start('Payment', {
          checkout: {
            selections:
              missing.selections as Selection[] as Checkout['selections'],
            ownerUserId,
          },
        }),
    }
  );
}

export type MissingTicket = NonNullable<ReturnType<typeof useMissingTicket>>;
