import { listDiscounts } from '@railticket/contract';
import { queryOptions } from '@tanstack/react-query';
import type * as z from 'zod';
import { send } from '../../../core/api.service';

export type Conditions = z.output<typeof listDiscounts.query>;

export const discountsQuery = (query: Conditions) =>
  queryOptions({
    queryKey: ['discounts', query],
    queryFn: async () => (await send(listDiscounts, { query })).products,
  });
