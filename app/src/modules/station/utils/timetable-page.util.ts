import type {
  StationDay,
  StationLive,
  ZoneOffsets,
} from '@railticket/contract';
import {
  addDays,
  boardTrains,
  directionsOf,
  isToCome,
  startOfLocalDay,
} from '@railticket/rules';
import { borrowedFrom, twoDaysFrom } from './saved-board.util';
import type { SavedTimetable } from './saved-timetable.util';

/** A day's last trains leave after midnight, so its list runs on this far. */
const NIGHT_MS = 4 * 3_600_000;

interface Known {
  saved: SavedTimetable;
  news?: Pick<StationLive, 'changes' | 'extra'>;
  /** Its late trains can still be to come. */
  dayBefore?: StationDay;
  minuteMs: number;
  zone: ZoneOffsets;
}

interface Choice {
  date: string;
  directionId?: string;
  withEarlier: boolean;
}

export type TimetablePage = NonNullable<ReturnType<typeof timetablePage>>;

/** One day's trains in one direction; undefined while no timetable is saved. */
export function timetablePage(
  { saved, news, dayBefore, minuteMs, zone }: Known,
  { date, directionId, withEarlier }: Choice,
) {
  const days = twoDaysFrom(saved, date);
  const [day] = days;
  if (!day) {
    return undefined;
  }
  const start = startOfLocalDay(date, zone);
  const midnight = startOfLocalDay(addDays(date, 1), zone);
  const planned = [dayBefore, ...days].flatMap(one => one?.departures ?? []);
  const ofDay = boardTrains(planned, news)
    .map(train => {
      const at = Date.parse(train.departsAt);
      return {
        train,
        at,
        nextDay: at >= midnight,
        gone: !isToCome(train, minuteMs),
      };
    })
    .filter(({ at, gone }) =>
      at < start ? !gone && minuteMs >= start : at < midnight + NIGHT_MS,
    )
    .sort((a, b) => a.at - b.at);

  const directions = directionsOf(...days, dayBefore, news?.extra).filter(
    ({ id }) => ofDay.some(({ train }) => train.directionId === id),
  );
  const direction =
    directions.find(({ id }) => id === directionId) ??
    directions.find(({ id }) =>
      ofDay.some(({ train, gone }) => train.directionId === id && !gone),
    ) ??
    directions[0];
  const all = ofDay.filter(({ train }) => train.directionId === direction?.id);
  const rows = withEarlier ? all : all.filter(({ gone }) => !gone);
  return {
    directions,
    direction,
    rows,
    hidesEarlier: rows.length < all.length,
    noTimetable: day.noTimetable,
    sample: day.sample,
    savedDate:
      day.savedDate ??
      borrowedFrom(
        days,
        rows.map(({ train }) => train),
      ),
  };
}
