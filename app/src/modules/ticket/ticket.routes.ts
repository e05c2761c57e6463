import type { RouteTable } from '../../shared/routes/routes.type';

export const ticketRoutes: RouteTable = {
  TicketDisplay: {
    load: () => import('./screens/ticket-display/ticket-display.screen'),
    task: true,
  },
  TicketDetail: {
    load: () => import('./screens/ticket-detail/ticket-detail.screen'),
    title: 'ticket.detail.title',
  },
  Refund: {
    load: () => import('./screens/refund/refund.screen'),
    title: 'ticket.refund.title',
    task: true,
  },
  Receipt: {
    load: () => import('./screens/receipt/receipt.screen'),
    title: 'ticket.receipt.title',
  },
};
