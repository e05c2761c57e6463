import { listTickets } from '@railticket/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { send } from '../../../core/api.service';
import { selectUser } from '../../../core/session.slice';
import { dispatch } from '../../../core/store-access.service';
import { useAppSelector } from '../../../core/store.hook';
import {
  isActiveLink,
  linksQuery,
} from '../../link/repositories/link.repository';
import { selectKnownTickets } from '../../ticket/store/ticket-cache.slice';
import { saleKeys } from '../repositories/sale-keys.constant';
import {
  pastTicketsRead,
  riderUnlinked,
  selectRecentTrips,
  ticketsNoted,
} from '../store/recent-trips.slice';
import { tripsToOffer } from '../utils/recent-trip.util';

const MAX_SHOWN = 3;
const PAST_TICKETS = 30;

async function readPastTickets() {
  const { tickets } = await send(listTickets, {
    query: { view: 'past', limit: PAST_TICKETS },
  });
  dispatch(pastTicketsRead(tickets));
  return null;
}

/** The latest trips of the rider and of those linked to them. The server is asked once, on a new phone. */
export function useRecentTrips() {
  const userId = useAppSelector(selectUser)?.id;
  const { trips, seeded } = useAppSelector(selectRecentTrips);
  const known = useAppSelector(selectKnownTickets);
  const seeding = useQuery({
    queryKey: saleKeys.earlierTrips,
    queryFn: readPastTickets,
    enabled: !seeded,
  });
  useEffect(() => dispatch(ticketsNoted(known)), [known]);

  // Home does not ask for the links, but heeds them once another screen has.
  const links = useQuery({ ...linksQuery, enabled: false }).data;
  const riderIds = links?.filter(isActiveLink).map(({ other }) => other.id);
  const unlinkedId = trips.find(
    ({ ownerUserId: id }) => id !== userId && riderIds?.includes(id) === false,
  )?.ownerUserId;
  useEffect(() => {
    if (unlinkedId) {
      dispatch(riderUnlinked(unlinkedId));
    }
  }, [unlinkedId, trips]);

  return {
    userId,
    trips: tripsToOffer(trips).slice(0, MAX_SHOWN),
    failure: seeded || seeding.isFetching ? null : seeding.error,
    retry: () => seeding.refetch(),
  };
}
