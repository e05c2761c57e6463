import { listDiscounts } from '@railticket/contract';
import { queryOptions } from '@tanstack/react-query';
import { send } from '../../../core/api.service';
import { ON_SALE } from '../../../core/core-keys.constant';

const discountKeys = {
  onSale: (today: string) => [ON_SALE, 'discounts', today] as const,
};

/** What is on sale, and for which days, changes at midnight. */
export const discountsQuery = (today: string) =>
  queryOptions({
    queryKey: discountKeys.onSale(today),
    queryFn: async () => (await send(listDiscounts, { query: {} })).products,
  });
