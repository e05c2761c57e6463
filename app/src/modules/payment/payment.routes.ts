import type { RouteTable } from '../../shared/routes/routes.type';

export const paymentRoutes: RouteTable = {
  Payment: {
    load: () => import('./screens/payment/payment.screen'),
    title: 'payment.title',
  },
  Bought: {
    load: () => import('./screens/bought/bought.screen'),
    title: 'payment.boughtTitle',
    task: true,
  },
  Cards: {
    load: () => import('./screens/cards/cards.screen'),
    title: 'payment.cardsTitle',
  },
};
