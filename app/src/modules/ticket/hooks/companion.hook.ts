import type { Ticket } from '@railticket/contract';
import { useJourneyOffers } from '../repositories/offer.repository';
import { companionOf, isTrip } from '../utils/companion.util';
import { useOwnTickets } from './own-tickets.hook';

/** What goes with a ticket just bought. `journeyRouteId` is set where an express ticket covers only a part. */
export function useCompanion(
  bought: Ticket | undefined,
  journeyRouteId?: string,
) {
  const held = useOwnTickets();
  const trip =
    bought?.status === 'active' && isTrip(bought.selection)
      ? bought.selection
      : undefined;
  const offers = useJourneyOffers(
    trip && {
      routeId: journeyRouteId ?? trip.routeId,
      validFrom: trip.validFrom,
      travellers: trip.travellers,
      childCount: trip.childCount,
    },
  ).data;
  return trip && offers && companionOf(trip, offers, held);
}
