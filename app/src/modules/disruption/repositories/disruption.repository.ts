import { listDisruptions } from '@railticket/contract';
import { useQuery } from '@tanstack/react-query';
import { send } from '../../../core/api.service';

export const disruptionKeys = { all: ['disruptions'] as const };

const REFRESH_MS = 60_000;

export const useDisruptions = () =>
  useQuery({
    queryKey: disruptionKeys.all,
    queryFn: async () => (await send(listDisruptions)).disruptions,
    refetchInterval: REFRESH_MS,
  });
