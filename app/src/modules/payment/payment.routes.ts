import type { RouteTable } from '../../shared/routes/routes.type';

export const paymentRoutes: RouteTable = {
  Payment: {
    load: () => import('./screens/payment/payment.screen'),
    title: 'payment.title',
  },
  Sent: {
    load: () => import('./screens/sent/sent.screen'),
    title: 'payment.sentTitle',
    task: true,
  },
  Cards: {
    load: () => import('./screens/cards/cards.screen'),
    title: 'payment.cardsTitle',
  },
};
