import { NETWORK_VERSION_HEADER, searchStations } from '@railticket/contract';
import { useQuery } from '@tanstack/react-query';
import { sendForHeaders } from '../../core/api.service';
import { coreKeys } from '../../core/core-keys.constant';
import {
  allStationsLoaded,
  selectAllStations,
  selectAllStationsAreCurrent,
} from '../../core/network.slice';
import { dispatch } from '../../core/store-access.service';
import { useAppSelector } from '../../core/store.hook';

async function loadAllStations() {
  const { reply, headers } = await sendForHeaders(searchStations, {
    query: {},
  });
  const version = headers[NETWORK_VERSION_HEADER] ?? null;
  dispatch(allStationsLoaded({ text: JSON.stringify(reply), version }));
  return null;
}

/** Every station, from the device while the list is current. It is a third of a purchase's bytes. */
export function useAllStations() {
  const data = useAppSelector(selectAllStations);
  const { error, isPaused, isFetching, refetch } = useAllStationsRefresh(!data);
  return { data, error, isPaused, isFetching, refetch };
}

/** Keeps the stored list current, without the cost of reading it. */
export const useAllStationsRefresh = (missing = false) =>
  useQuery({
    queryKey: coreKeys.allStations,
    queryFn: loadAllStations,
    enabled: !useAppSelector(selectAllStationsAreCurrent) || missing,
    staleTime: 0,
  });
