import { listDepartures, listPositions } from '@railticket/contract';
import { addDays } from '@railticket/rules';
import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { hasCode } from '../../../core/api-error.util';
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

const daysQuery = (id: string, firstDate: string) =>
  queryOptions({
    queryKey: ['station', 'days', id, firstDate],
    queryFn(): Promise<SavedDays> {
      const load = (date: string) =>
        send(listDepartures, { params: { id }, query: { date } });
      return Promise.all([load(firstDate), load(addDays(firstDate, 1))]);
    },
    staleTime: TIMETABLE_STALE_MS,
  });

/** Today's and tomorrow's timetables, or else the last that were saved. */
export function useStationDays(stationId: string, today: string) {
  const saved = useSelector((state: Parameters<typeof selectSavedDays>[0]) =>
    selectSavedDays(state, stationId),
  );
  const { data, error, isPaused, isFetching, refetch } = useQuery({
    ...daysQuery(stationId, today),
    refetchInterval: ({ state }) =>
      state.status === 'error' && !hasCode(state.error, 'notFound') && POLL_MS,
  });
  useEffect(() => {
    if (data) {
      dispatch(daysLoaded(data));
    }
  }, [data]);
  // The railway publishes none, or no longer: a saved one would only grow more wrong.
  const unpublished = hasCode(error, 'notFound');
  return {
    data: unpublished ? undefined : (data ?? saved),
    unpublished,
    error,
    isPaused,
    isFetching,
    refetch,
  };
}

/** The timetables from an earlier date on: fetched only when `needed`, and never saved. */
export const useEarlierDays = (
  stationId: string,
  date: string,
  needed: boolean,
) => useQuery({ ...daysQuery(stationId, date), enabled: needed }).data;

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
