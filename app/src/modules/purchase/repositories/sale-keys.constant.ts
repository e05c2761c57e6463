import type { Selection } from '@railticket/contract';

export const saleKeys = {
  routes: (originId?: string, destId?: string) =>
    ['routes', originId, destId] as const,
  offers: (ride?: object) => ['offers', ride] as const,
  price: (selection?: Selection) => ['price', selection] as const,
  riderPrice: (selection?: Selection, riderId?: string) =>
    ['price', selection, riderId] as const,
  earlierTrips: ['earlier-trips'] as const,
};
