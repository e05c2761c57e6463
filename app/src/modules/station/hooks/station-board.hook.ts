import { addDays, localDate } from '@railticket/rules';
import { useSelector } from 'react-redux';
import { readClock } from '../../../core/clock.service';
import { selectZone } from '../../../core/clock.slice';
import { useClockValue, useToday } from '../../../shared/hooks/clock.hook';
import {
  useEarlierDays,
  useStationDays,
  useStationLive,
} from '../repositories/timetable.repository';
import {
  boardRows,
  dayFor,
  isToCome,
  MINUTE_MS,
  nextTrains,
} from '../utils/board.util';

const readMinute = () => Math.floor(readClock().nowMs / MINUTE_MS) * MINUTE_MS;

/** What is known of a station now: its timetables, its trains and the time. */
export function useStationBoard(stationId: string) {
  const today = useToday();
  const yesterday = addDays(today, -1);
  const zone = useSelector(selectZone);
  const minuteMs = useClockValue(readMinute);
  const live = useStationLive(stationId);
  const earlier = useEarlierDays(
    stationId,
    yesterday,
    live.changes.some(
      ({ departsAt }) => localDate(Date.parse(departsAt), zone) === yesterday,
    ),
  );
  return {
    today,
    tomorrow: addDays(today, 1),
    minuteMs,
    days: useStationDays(stationId, today),
    live,
    /** Trains that were due before midnight and have not left yet. */
    overdue: (earlier
      ? boardRows(earlier, yesterday, live.changes)
      : []
    ).filter(row => isToCome(row, minuteMs)),
  };
}

/** A station's next `count` trains in each direction; `board` is undefined until it has a timetable. */
export function useNextTrains(stationId: string, count: number) {
  const { today, tomorrow, minuteMs, days, live, overdue } =
    useStationBoard(stationId);
  const saved = days.data;
  if (!saved) {
    return { days, live, board: undefined };
  }
  const dates = [today, tomorrow];
  const next = nextTrains(
    [
      ...overdue,
      ...dates.flatMap(date => boardRows(saved, date, live.changes)),
    ],
    dates.flatMap(date => dayFor(saved, date).directions),
    minuteMs,
    count,
  );
  const borrowed = next
    .flatMap(({ rows }) => rows)
    .find(row => row.savedDate !== row.date);
  const { sample, strips } = dayFor(saved, today);
  return {
    days,
    live,
    board: { today, next, sample, strips, savedDate: borrowed?.savedDate },
  };
}

export type NextTrainsView = ReturnType<typeof useNextTrains>;
