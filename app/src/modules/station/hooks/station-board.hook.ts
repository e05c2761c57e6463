import { addDays } from '@railticket/rules';
import { readClock } from '../../../core/clock.service';
import { useClockValue, useToday } from '../../../shared/hooks/clock.hook';
import {
  useStationDays,
  useStationLive,
} from '../repositories/timetable.repository';
import { boardRows, dayFor, MINUTE_MS, nextTrains } from '../utils/board.util';

const readMinute = () => Math.floor(readClock().nowMs / MINUTE_MS) * MINUTE_MS;

/** What is known of a station now: its timetables, its trains and the time. */
export function useStationBoard(stationId: string) {
  const today = useToday();
  return {
    today,
    tomorrow: addDays(today, 1),
    minuteMs: useClockValue(readMinute),
    days: useStationDays(stationId, today),
    live: useStationLive(stationId),
  };
}

/** A station's next `count` trains in each direction; `board` is undefined until it has a timetable. */
export function useNextTrains(stationId: string, count: number) {
  const { today, tomorrow, minuteMs, days, live } = useStationBoard(stationId);
  const saved = days.data;
  if (!saved) {
    return { days, live, board: undefined };
  }
  const dates = [today, tomorrow];
  const next = nextTrains(
    dates.flatMap(date => boardRows(saved, date, live.changes)),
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
