import { useQueries } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';
import { hasCode } from '../../../core/api-error.util';
import { useAppSelector } from '../../../core/store.hook';
import { stationKeys } from '../repositories/station-keys.constant';
import { saveDays } from '../repositories/timetable.repository';
import { selectSavedTimetable } from '../store/station-cache.slice';
import { confirmedDay } from '../utils/saved-timetable.util';
import { POLL_MS } from './live-query.hook';

interface Wish {
  stationId: string;
  dates: string[];
}

/** Stations' saved timetables. A date that the phone does not hold yet is fetched. */
export function useSavedTimetables(wishes: Wish[]) {
  const timetables = useAppSelector(
    state => wishes.map(wish => selectSavedTimetable(state, wish.stationId)),
    shallowEqual,
  );
  const savings = useQueries({
    queries: timetables.map((saved, index) => {
      const { stationId, dates } = wishes[index]!;
      return {
        queryKey: stationKeys.saving(stationId, dates),
        queryFn: () => saveDays(stationId, dates),
        enabled: dates.some(date => !confirmedDay(saved, date)),
        staleTime: 0,
        refetchInterval: ({ state }: { state: { error: unknown } }) =>
          !hasCode(state.error, 'notFound') && POLL_MS,
      };
    }),
  });
  return timetables.map((saved, index) => ({ saved, saving: savings[index]! }));
}
