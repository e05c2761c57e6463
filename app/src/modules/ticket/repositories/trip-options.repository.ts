import { listTripOptions, type Trip } from '@railticket/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { send } from '../../../core/api.service';
import { useAppSelector } from '../../../core/store.hook';
import { selectCachedTickets } from '../store/ticket-cache.slice';
import { ticketKeys } from './ticket-keys.constant';

/** What a trip would still cost beside the tickets held, asked again whenever those change. */
export function useOptionsBesideHeld(trip?: Trip, ownerUserId?: string) {
  const body = trip && { ...trip, ownerUserId };
  const heldIds = useAppSelector(selectCachedTickets).map(({ id }) => id);
  return useQuery({
    queryKey: ticketKeys.options(body, heldIds),
    queryFn: body ? () => send(listTripOptions, { body }) : skipToken,
  }).data;
}
