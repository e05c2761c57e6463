import { addDays } from '@railticket/rules';
import { isCovered } from './coverage.util';
import type { Trip } from './gtfs/schedule.types';
import {
  DAYS_BACK,
  type ServiceDay,
  serviceDayStart,
  serviceDaysAround,
} from './gtfs/service-day.util';
import { boardingsOf, type Timetable, type Way } from './timetable.index';

/** A service day of one timetable. */
export interface EditionDay extends ServiceDay {
  timetable: Timetable;
}

export type Editions = ReturnType<typeof editionsOf>;

/** The day on which a feed takes over. In a merged feed, one company's lines can start later than another's. */
const startOf = (timetable: Timetable, way?: Way) =>
  timetable.schedule.declared.from ??
  (way && timetable.stations.get(way.station)?.starts.get(way.directionId)) ??
  timetable.firstDate ??
  '';

const waysOf = (timetable: Timetable, station: Way['station']): Way[] =>
  [...(timetable.stations.get(station)?.starts.keys() ?? [])].map(
    directionId => ({ station, directionId }),
  );

/** The published timetable and those before it, latest first. Each holds until a later one starts. */
export function editionsOf(latest: Timetable, ...earlier: Timetable[]) {
  const all = [latest, ...earlier];

  function on(date: string, way?: Way) {
    const begun = all.findIndex(one => startOf(one, way) <= date);
    // A feed may list trains before its first date. They serve where nothing else does.
    return all
      .slice(0, begun < 0 ? undefined : begun + 1)
      .findLast(({ span }) => span && span.from <= date && date <= span.to);
  }

  const daysOf = (date: string): EditionDay[] =>
    all.map(timetable => ({
      date,
      start: serviceDayStart(date, timetable.schedule.timeZone),
      timetable,
    }));

  return {
    latest,
    all,
    on,
    daysOf,
    daysAround: (instant: number) =>
      serviceDaysAround(instant, latest.schedule.timeZone).flatMap(({ date }) =>
        daysOf(date),
      ),

    /** Whether the day's timetable is the one in force anywhere on a trip. */
    holdsFor({ timetable, date }: EditionDay, trip: Trip) {
      const ways = earlier.length > 0 ? boardingsOf(timetable, trip) : [];
      return ways.length === 0 || ways.some(way => on(date, way) === timetable);
    },

    /** Whether a station has a timetable for a date. */
    covers: (station: Way['station'], date: string) =>
      all.some(
        feed =>
          waysOf(feed, station).some(way => on(date, way) === feed) &&
          isCovered(
            feed.schedule,
            [...feed.stations.get(station)!.byService.keys()],
            date,
          ),
      ),
  };
}

/** Of feeds that come latest first, the first and those whose trains may still run somewhere. */
export function stillInUse<Feed extends Timetable>(
  feeds: Feed[],
  today: string,
): Feed[] {
  const since = addDays(today, -DAYS_BACK);
  return feeds.filter((feed, index) => {
    const precedes = (way: Way) =>
      feeds.slice(0, index).every(later => {
        const start = startOf(later, way);
        return start > since && start > startOf(feed, way);
      });
    return (
      index === 0 ||
      ((feed.span?.to ?? '') >= since &&
        [...feed.stations.keys()].some(at => waysOf(feed, at).some(precedes)))
    );
  });
}
