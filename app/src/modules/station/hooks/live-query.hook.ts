import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQuery } from '@tanstack/react-query';
import { readClock } from '../../../core/clock.service';
import { useClockValue } from '../../../shared/hooks/clock.hook';
import { useOnline } from '../../../shared/hooks/online.hook';

export const POLL_MS = 20_000;
/** A reply counts as live until a poll after it is well overdue. */
const REPLY_LIVE_MS = 45_000;

/** Polls while the screen shows. The reply is never saved, and lapses when polls stop. */
export function useLiveQuery<Reply>(
  queryKey: QueryKey,
  load: (signal: AbortSignal) => Promise<Reply>,
) {
  const online = useOnline();
  const query = useQuery({
    queryKey,
    queryFn: async ({ signal }) => ({
      reply: await load(signal),
      receivedAt: readClock().nowMs,
    }),
    enabled: useIsFocused(),
    staleTime: POLL_MS / 2,
    refetchInterval: POLL_MS,
  });
  const { data, error, isPaused, isFetching, refetch } = query;
  const recent = useClockValue(
    () =>
      data !== undefined && readClock().nowMs - data.receivedAt < REPLY_LIVE_MS,
  );
  const cutOff = !online || query.errorUpdatedAt > query.dataUpdatedAt;
  return {
    reply: recent && !cutOff ? data?.reply : undefined,
    /** A reply is on its way, so its absence is no news yet. */
    awaited: isFetching && !cutOff,
    progress: { error, isPaused, isFetching, refetch },
  };
}
