import { getReceipt } from '@railticket/contract';
import { useQuery } from '@tanstack/react-query';
import { send } from '../../../core/api.service';
import { ticketKeys } from './ticket-keys.constant';

export const readReceipts = (ids: string[]) =>
  Promise.all(ids.map(id => send(getReceipt, { params: { id } })));

/** No receipt outlives its screen or a change to its ticket, so none can say "Not refunded" after a refund. */
export const useReceipts = (ids: string[], versions: number[]) =>
  useQuery({
    queryKey: ticketKeys.receipts(ids, versions),
    queryFn: () => readReceipts(ids),
    staleTime: 0,
    gcTime: 0,
  });
