import { listDisruptions } from '@railticket/contract';
import { useQuery } from '@tanstack/react-query';
import { send } from '../../../core/api.service';

export const disruptionKeys = { all: ['disruptions'] as const };

export const useDisruptions = () =>
  useQuery({
    queryKey: disruptionKeys.all,
    queryFn: async () => (await send(listDisruptions)).disruptions,
  });
