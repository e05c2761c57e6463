import { getRouteOffers } from '@railticket/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import type * as z from 'zod';
import { send } from '../../../core/api.service';

export const useJourneyOffers = (
  query: z.output<typeof getRouteOffers.query> | undefined,
) =>
  useQuery({
    queryKey: ['journeyOffers', query],
    queryFn: query ? () => send(getRouteOffers, { query }) : skipToken,
  });
