import { addDays } from '@railticket/rules';
import {
  DAYS_BACK,
  type ServiceDay,
  serviceDayStart,
  serviceDaysAround,
} from './gtfs/service-day.util';
import type { Timetable } from './timetable.index';

type Dated = Pick<Timetable, 'firstDate'>;

/** A service day with the timetable in force on it. */
export interface EditionDay extends ServiceDay {
  timetable: Timetable;
}

export type Editions = ReturnType<typeof editionsOf>;

/** The published timetable and those before it, latest first. Each holds until the next one starts. */
export function editionsOf(latest: Timetable, ...earlier: Timetable[]) {
  const all = [latest, ...earlier];

  function on(date: string) {
    const begun = all.findIndex(({ firstDate }) => firstDate <= date);
    // A feed may list trains before its first date. They serve where nothing else does.
    return all
      .slice(0, begun < 0 ? undefined : begun + 1)
      .findLast(({ span }) => span.from <= date && date <= span.to);
  }

  function dayOf(date: string): EditionDay | undefined {
    const timetable = on(date);
    return (
      timetable && {
        date,
        start: serviceDayStart(date, timetable.schedule.timeZone),
        timetable,
      }
    );
  }

  return {
    latest,
    all,
    on,
    dayOf,
    daysAround: (instant: number) =>
      serviceDaysAround(instant, latest.schedule.timeZone).flatMap(
        ({ date }) => dayOf(date) ?? [],
      ),
  };
}

/** The feeds that start before `latest` and whose trains may still run, latest first. */
export function stillInUse<Feed extends Dated>(
  latest: Dated,
  feeds: Feed[],
  today: string,
): Feed[] {
  let next = latest;
  return feeds
    .toSorted((a, b) => b.firstDate.localeCompare(a.firstDate))
    .filter(feed => {
      const used =
        feed.firstDate < next.firstDate &&
        next.firstDate > addDays(today, -DAYS_BACK);
      next = used ? feed : next;
      return used;
    });
}
