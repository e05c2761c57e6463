import type { RouteTable } from '../../shared/routes/routes.type';

/** The details join a ticket with the pass module's actions, so they live above both. */
export const homeRoutes: RouteTable = {
  TicketDetail: {
    load: () => import('./screens/ticket-detail/ticket-detail.screen'),
    title: 'ticket.detail.title',
  },
};
