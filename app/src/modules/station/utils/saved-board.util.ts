import type { Board, BoardTrain } from '@railticket/contract';
import {
  addDays,
  boardTrains,
  departureKey,
  directionsOf,
  nextTrains,
} from '@railticket/rules';
import {
  type DatedDay,
  dayOn,
  type SavedTimetable,
} from './saved-timetable.util';

export type ShownBoard = Omit<Board, 'station' | 'patterns'> &
  Pick<DatedDay, 'savedDate'>;

/** The other date from whose timetable any of these trains was taken. */
export function borrowedFrom(days: DatedDay[], trains: BoardTrain[]) {
  const shown = new Set(trains.map(departureKey));
  return days.find(
    ({ savedDate, departures }) =>
      savedDate && departures.some(one => shown.has(departureKey(one))),
  )?.savedDate;
}

/** A date's timetable and the next one's; nothing if none is saved. */
export const twoDaysFrom = (saved: SavedTimetable, date: string) =>
  [date, addDays(date, 1)].flatMap(one => dayOn(saved, one) ?? []);

/** The board as the saved timetable gives it, for when the server cannot. */
export function savedBoard(
  saved: SavedTimetable,
  now: { today: string; minuteMs: number },
  count: number,
): ShownBoard | undefined {
  const days = twoDaysFrom(saved, now.today);
  const [today] = days;
  const planned = boardTrains(days.flatMap(day => day.departures));
  const trains = nextTrains(planned, now.minuteMs, count);
  return (
    today && {
      timetable: today.noTimetable ? 'none' : 'current',
      sample: today.sample,
      trains,
      directions: directionsOf(...days),
      savedDate: borrowedFrom(days, trains),
      live: false,
      strips: [],
      positions: [],
    }
  );
}
