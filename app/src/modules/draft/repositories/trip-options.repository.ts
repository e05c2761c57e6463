import { listTripOptions, type Trip } from '@railticket/contract';
import { queryOptions, skipToken } from '@tanstack/react-query';
import { send } from '../../../core/api.service';
import { ON_SALE } from '../../../core/core-keys.constant';

export const tripKeys = {
  all: [ON_SALE, 'trip-options'] as const,
  options: (trip?: Trip, ownerUserId?: string) =>
    [...tripKeys.all, trip, ownerUserId] as const,
};

/** The options depend on the tickets held, so no answer outlives the screens that show it. */
export const tripOptionsQuery = (trip?: Trip, ownerUserId?: string) =>
  queryOptions({
    queryKey: tripKeys.options(trip, ownerUserId),
    queryFn: trip
      ? () => send(listTripOptions, { body: { ...trip, ownerUserId } })
      : skipToken,
    gcTime: 0,
  });
