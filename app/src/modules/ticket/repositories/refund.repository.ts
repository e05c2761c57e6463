import { previewRefund } from '@railticket/contract';
import { useQuery } from '@tanstack/react-query';
import { send } from '../../../core/api.service';

/** What a refund would return, or what it did return. */
export const useRefundSum = (id: string) =>
  useQuery({
    queryKey: ['refund', id],
    queryFn: () => send(previewRefund, { params: { id } }),
    // A pass returns less with each month that starts.
    gcTime: 0,
  });
