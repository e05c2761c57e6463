import type { Selection } from '@railticket/contract';
import { ON_SALE } from '../../../core/core-keys.constant';

export const saleKeys = {
  /** Everything that a revision of the tariff can change. */
  all: [ON_SALE, 'tariff'] as const,
  routes: (originId?: string, destId?: string) =>
    [...saleKeys.all, 'routes', originId, destId] as const,
  offers: (ride?: object) => [...saleKeys.all, 'offers', ride] as const,
  price: (selection?: Selection) =>
    [...saleKeys.all, 'price', selection] as const,
  riderPrice: (selection?: Selection, riderId?: string) =>
    [...saleKeys.all, 'rider-price', selection, riderId] as const,
  earlierTrips: ['earlier-trips'] as const,
};
