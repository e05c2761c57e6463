import type { RouteTable } from '../../shared/routes/routes.type';

export const discountRoutes: RouteTable = {
  DiscountSearch: {
    load: () => import('./screens/search/search.screen'),
    title: 'discount.title',
  },
  DiscountTrip: {
    load: () => import('./screens/trip/trip.screen'),
    title: 'discount.tripTitle',
  },
};
