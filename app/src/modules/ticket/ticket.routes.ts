import type { RouteTable } from '../../shared/routes/routes.type';
import TicketDisplayScreen from './screens/ticket-display/ticket-display.screen';

export const ticketRoutes: RouteTable = {
  // A rider at the gate must not wait for code.
  TicketDisplay: { screen: TicketDisplayScreen, task: true },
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
