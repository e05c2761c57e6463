import { getReceipt } from '@railticket/contract';
import { useQuery } from '@tanstack/react-query';
import { send } from '../../../core/api.service';

export const useReceipt = (id: string) =>
  useQuery({
    queryKey: ['receipt', id],
    queryFn: () => send(getReceipt, { params: { id } }),
    staleTime: 0,
  });
