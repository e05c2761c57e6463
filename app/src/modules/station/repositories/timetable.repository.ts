import { listDepartures, listPositions } from '@railticket/contract';
import { addDays } from '@railticket/rules';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { send } from '../../../core/api.service';
import { readClock } from '../../../core/clock.service';
import { dispatch } from '../../../core/store-access.service';
import { useClockValue } from '../../../shared/hooks/clock.hook';
import { useOnline } from '../../../shared/hooks/online.hook';
import {
  daysLoaded,
  selectSavedDays,
  type SavedDays,
} from '../store/station-cache.slice';

const TIMETABLE_STALE_MS = 15 * 60_000;
const POLL_MS = 20_000;
/** A reply counts as live until a poll after it is well overdue. */
const REPLY_LIVE_MS = 45_000;

function loadDays(id: string, today: string): Promise<SavedDays> {
  const load = (date: string) =>
    send(listDepartures, { params: { id }, query: { date } });
  return Promise.all([load(today), load(addDays(today, 1))]);
}

/** Today's and tomorrow's timetables, or else the last that were saved. */
export function useStationDays(stationId: string, today: string) {
  const saved = useSelector(selectSavedDays)[stationId];
  const { data, error, isPaused, isFetching, refetch } = useQuery({
    queryKey: ['station', 'days', stationId, today],
    queryFn: () => loadDays(stationId, today),
    staleTime: TIMETABLE_STALE_MS,
    refetchInterval: ({ state }) => state.status === 'error' && POLL_MS,
  });
  useEffect(() => {
    if (data) {
      dispatch(daysLoaded(data));
    }
  }, [data]);
  return { data: data ?? saved, error, isPaused, isFetching, refetch };
}

/** Positions and delays, polled while the screen shows. They are never saved, and lapse when polls stop. */
export function useStationLive(stationId: string) {
  const online = useOnline();
  const { data, isFetching, dataUpdatedAt, errorUpdatedAt } = useQuery({
    queryKey: ['station', 'live', stationId],
    queryFn: async () => ({
      ...(await send(listPositions, { params: { id: stationId } })),
      receivedAt: readClock().nowMs,
    }),
    enabled: useIsFocused(),
    staleTime: POLL_MS / 2,
    refetchInterval: POLL_MS,
  });
  const recent = useClockValue(
    () =>
      data !== undefined && readClock().nowMs - data.receivedAt < REPLY_LIVE_MS,
  );
  const cutOff = !online || errorUpdatedAt > dataUpdatedAt;
  const reply = recent && !cutOff ? data : undefined;
  return {
    positions: reply?.live ? reply.positions : undefined,
    changes: reply?.changes ?? [],
    unavailable: reply ? !reply.live : cutOff || !isFetching,
  };
}
