import { searchStations, type Line, type Station } from '@railticket/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { send } from '../../../core/api.service';
import { useBriefPlaceholder } from '../../hooks/brief-placeholder.hook';
import { useNetwork } from '../../hooks/network.hook';

const STATIONS_STALE_MS = 600_000;

const stationsQuery = (q: string, originId?: string) => ({
  queryKey: ['stations', q, originId],
  queryFn: async () =>
    (await send(searchStations, { query: { q, originId } })).stations,
  staleTime: STATIONS_STALE_MS,
});

/** The stations that match what is typed; the last matches stay while the next load. */
export function useStationMatches(typed: string, originId?: string) {
  return useBriefPlaceholder(
    useQuery({
      ...stationsQuery(typed, originId),
      enabled: typed !== '',
      placeholderData: typed === '' ? undefined : keepPreviousData,
    }),
  );
}

export interface Directory {
  stations: Station[];
  lines: Line[];
}

/** Every station and line, as one query for `Loaded`. */
export function useDirectory(originId?: string) {
  const stations = useQuery(stationsQuery('', originId));
  const network = useNetwork();
  const awaited = stations.data ? network : stations;
  return {
    data: stations.data &&
      network.data && { stations: stations.data, lines: network.data.lines },
    error: awaited.error,
    isPaused: awaited.isPaused,
    isFetching: awaited.isFetching,
    refetch: () => Promise.all([stations.refetch(), network.refetch()]),
  };
}
