import { TZDate } from '@date-fns/tz';
import { LRUCache } from 'lru-cache';
import { DAY_MS } from '../../../core/clock';

// Asking Intl for an offset costs more than listing a day's trains.
const noons = new LRUCache<string, number, { day: Date; timeZone: string }>({
  max: 1000,
  memoMethod: (_key, _stale, { context: { day, timeZone } }) =>
    new TZDate(
      day.getUTCFullYear(),
      day.getUTCMonth(),
      day.getUTCDate(),
      12,
      timeZone,
    ).getTime(),
});

/** Where a service day's times count from: noon minus 12 hours, which holds when clocks change. */
export function serviceDayStart(date: string, timeZone: string): number {
  const context = { day: new Date(date), timeZone };
  return noons.memo(date + timeZone, { context }) - DAY_MS / 2;
}

export interface ServiceDay {
  date: string;
  start: number;
}

/** A feed's hours stop at 99, so a trip reaches at most this many days past its own. */
export const DAYS_BACK = 4;

/** Every service day whose trips may run within a day of `instant`, in any time zone. */
export function serviceDaysAround(
  instant: number,
  timeZone: string,
): ServiceDay[] {
  return Array.from({ length: DAYS_BACK + 4 }, (_, index) => {
    const day = new Date(instant + (index - DAYS_BACK - 1) * DAY_MS);
    const date = day.toISOString().slice(0, -'T00:00:00.000Z'.length);
    return { date, start: serviceDayStart(date, timeZone) };
  });
}
