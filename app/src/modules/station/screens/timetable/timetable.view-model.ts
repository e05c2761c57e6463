import { addDays, startOfLocalDay } from '@railticket/rules';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { hasCode } from '../../../../core/api-error.util';
import { useBoardClock } from '../../hooks/board-clock.hook';
import { useLiveQuery } from '../../hooks/live-query.hook';
import { useSavedTimetables } from '../../hooks/saved-timetables.hook';
import { useMyStations } from '../../repositories/my-station.repository';
import { stationKeys } from '../../repositories/station-keys.constant';
import {
  loadLive,
  loadPlannedDay,
} from '../../repositories/timetable.repository';
import { timetablePage } from '../../utils/timetable-page.util';

export function useTimetableViewModel(stationId: string) {
  const { today, minuteMs, zone } = useBoardClock();
  const [yesterday, tomorrow] = [addDays(today, -1), addDays(today, 1)];
  const [chosenDate, setDate] = useState(today);
  const [directionId, setDirectionId] = useState<string>();
  const [withEarlier, setWithEarlier] = useState(false);
  const date = chosenDate === tomorrow ? tomorrow : today;

  const { saved, saving } = useSavedTimetables([
    { stationId, dates: [date, addDays(date, 1)] },
  ])[0]!;
  const { reply: news, awaited } = useLiveQuery(
    stationKeys.live(stationId),
    () => loadLive(stationId),
  );
  const { data: dayBefore } = useQuery({
    queryKey: stationKeys.day(stationId, yesterday),
    queryFn: () => loadPlannedDay(stationId, yesterday),
    enabled: (news?.changes ?? []).some(
      ({ departsAt }) => Date.parse(departsAt) < startOfLocalDay(today, zone),
    ),
  });

  const { error, isPaused, isFetching, refetch } = saving;
  const data = timetablePage(
    { saved, news, dayBefore, minuteMs, zone },
    { date, directionId, withEarlier },
  );
  return {
    station: useMyStations()?.find(({ id }) => id === stationId),
    page: { data, error, isPaused, isFetching, refetch },
    unpublished: hasCode(error, 'notFound'),
    liveUnavailable: news ? !news.live : !awaited,
    dates: { today, tomorrow, chosen: date, choose: setDate },
    chooseDirection: setDirectionId,
    showEarlier: () => setWithEarlier(true),
  };
}
