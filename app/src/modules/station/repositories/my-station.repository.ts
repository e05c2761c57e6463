import {
  getMyStations,
  setMyStations,
  type StationLabel,
} from '@railticket/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { send } from '../../../core/api.service';
import { dispatch } from '../../../core/store-access.service';
import { selectMyStations, stationsLoaded } from '../store/station-cache.slice';

const queryKey = ['station', 'mine'];

async function loadMyStations({ signal }: { signal: AbortSignal }) {
  const { stations } = await send(getMyStations);
  // A read that a save has overtaken would bring the old list back.
  if (!signal.aborted) {
    dispatch(stationsLoaded(stations));
  }
  return stations;
}

/** The rider's stations as last known, also offline. */
export function useMyStations() {
  const data = useSelector(selectMyStations) ?? undefined;
  const { error, isPaused, isFetching, refetch } = useQuery({
    queryKey,
    queryFn: loadMyStations,
  });
  return { data, error, isPaused, isFetching, refetch };
}

export function useSaveMyStations() {
  const queries = useQueryClient();
  return useMutation({
    // Quick taps are saved one after another, so the last one stands.
    scope: { id: 'my-stations' },
    async mutationFn(stations: StationLabel[]) {
      const stationIds = stations.map(station => station.id);
      const saved = await send(setMyStations, { body: { stationIds } });
      await queries.cancelQueries({ queryKey });
      dispatch(stationsLoaded(saved.stations));
    },
    // After a lost reply, the list may have been saved all the same.
    onError() {
      queries.invalidateQueries({ queryKey });
    },
  });
}
