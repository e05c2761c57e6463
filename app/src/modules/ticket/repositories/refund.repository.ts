import { previewRefund, type Ticket } from '@railticket/contract';
import { useQueries } from '@tanstack/react-query';
import { send } from '../../../core/api.service';
import { ticketKeys } from './ticket-keys.constant';

/** For each ticket, what a refund would return, or what it did return. */
export const useRefundSums = (tickets: Ticket[]) =>
  useQueries({
    queries: tickets.map(ticket => ({
      queryKey: ticketKeys.refundSum(ticket),
      queryFn: () => send(previewRefund, { params: { id: ticket.id } }),
      // A pass returns less with each month that starts.
      gcTime: 0,
    })),
  });
