import { getRouteOffers } from '@railticket/contract';
import { useQuery } from '@tanstack/react-query';
import type * as z from 'zod';
import { send } from '../../../core/api.service';

export const useJourneyOffers = (
  query: z.output<typeof getRouteOffers.query>,
) =>
  useQuery({
    queryKey: ['journeyOffers', query],
    queryFn: () => send(getRouteOffers, { query }),
  });
