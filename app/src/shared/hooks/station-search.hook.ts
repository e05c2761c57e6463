import { searchStations, type Line, type Station } from '@railticket/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { send } from '../../core/api.service';
import { coreKeys } from '../../core/core-keys.constant';
import type { StationChoice } from '../components/station-search/station-row.component';
import { useAllStations } from './all-stations.hook';
import { useBriefPlaceholder } from './brief-placeholder.hook';
import { useNetwork } from './network.hook';

const STATIONS_STALE_MS = 600_000;

const stationsQuery = (query: {
  q?: string;
  originId?: string;
  blockedOnly?: true;
}) => ({
  queryKey: coreKeys.stationSearch(query),
  queryFn: async () => (await send(searchStations, { query })).stations,
  staleTime: STATIONS_STALE_MS,
});

/** The stations that match what is typed; the last matches stay while the next load. */
function useStationMatches(typed: string, originId?: string) {
  return useBriefPlaceholder(
    useQuery({
      ...stationsQuery({ q: typed, originId }),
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
function useDirectory(originId?: string) {
  const all = useAllStations();
  const network = useNetwork();
  const blocked = useQuery({
    ...stationsQuery({ originId, blockedOnly: true }),
    enabled: originId !== undefined,
  });
  const stations = useMemo(() => {
    const byId = new Map(blocked.data?.map(one => [one.id, one]));
    return all.data?.map(station => byId.get(station.id) ?? station);
  }, [all.data, blocked.data]);
  const missing = [all, network, ...(originId ? [blocked] : [])].filter(
    part => !part.data,
  );
  const [awaited = all] = missing;
  return {
    data:
      stations && network.data && missing.length === 0
        ? { stations, lines: network.data.lines }
        : undefined,
    error: awaited.error,
    isPaused: awaited.isPaused,
    isFetching: awaited.isFetching,
    refetch: () => Promise.all(missing.map(part => part.refetch())),
  };
}

/** What `StationSearch` draws. `originId` is the section's other end, which decides what is blocked. */
export function useStationSearch(choice: StationChoice, originId?: string) {
  const [text, setText] = useState('');
  const typed = text.trim();
  const matches = useStationMatches(typed, originId);

  // The search key may come before the matches do, and then waits for them.
  const [submitted, setSubmitted] = useState(false);
  const arrived = matches.isPlaceholderData ? undefined : matches.data;
  const chooseBest = useEffectEvent(([best]: Station[]) => {
    if (best && (choice.unrestricted || !best.blocked)) {
      choice.onChoose(best);
    }
  });
  useEffect(() => {
    if (submitted && arrived) {
      setSubmitted(false);
      chooseBest(arrived);
    }
  }, [submitted, arrived]);

  return {
    choice,
    text,
    matches: typed ? matches : undefined,
    directory: useDirectory(originId),
    onType(next: string) {
      setSubmitted(false);
      setText(next);
    },
    onSubmit: () => setSubmitted(typed !== ''),
  };
}

export type Search = ReturnType<typeof useStationSearch>;
