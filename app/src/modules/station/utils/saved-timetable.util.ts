import type { StationDay } from '@railticket/contract';
import { daysBetween } from '@railticket/rules';

const DAY_MS = 86_400_000;
/** Days that are not in use are kept for next week, while a station has fewer trains saved than this. */
const MAX_SAVED_DEPARTURES = 800;
const MAX_SAVED_DAYS = 7;

/** What the phone keeps of a station's planned timetable. */
export interface SavedTimetable {
  /** One day of each pattern, such as a weekday's or a Sunday's, oldest first. */
  days: StationDay[];
  /** The pattern of each date that the server last named. */
  patterns: Record<string, string>;
}

export interface DatedDay extends StationDay {
  /** Set when this is another date's timetable, which may differ. */
  savedDate?: string;
}

export function withDay(
  saved: SavedTimetable,
  day: StationDay,
): SavedTimetable {
  const patterns = { ...saved.patterns, [day.date]: day.pattern ?? '' };
  const inUse = Object.values(patterns);
  const others = saved.days.filter(({ pattern, date }) =>
    pattern ? pattern !== day.pattern : date > day.date,
  );
  let departures = 0;
  const days = [day, ...others.reverse()].filter((one, newer) => {
    departures += one.departures.length;
    return (
      inUse.includes(one.pattern ?? '') ||
      (departures <= MAX_SAVED_DEPARTURES && newer < MAX_SAVED_DAYS)
    );
  });
  return { days: days.reverse(), patterns };
}

/** The saved day that the server said holds on a date. */
export const confirmedDay = (
  { days, patterns }: SavedTimetable,
  date: string,
) => days.find(({ pattern }) => pattern && pattern === patterns[date]);

/** A date's timetable. Where it is not known, the same weekday's stands in, or else the latest. */
export function dayOn(
  saved: SavedTimetable,
  date: string,
): DatedDay | undefined {
  const latestFirst = [...saved.days].reverse();
  const known =
    date in saved.patterns
      ? confirmedDay(saved, date)
      : latestFirst.find(day => day.date === date);
  const day =
    known ??
    latestFirst.find(one => daysBetween(one.date, date) % 7 === 0) ??
    latestFirst[0];
  if (!day) {
    return undefined;
  }
  const shiftMs = daysBetween(day.date, date) * DAY_MS;
  return {
    ...day,
    date,
    savedDate: known ? undefined : day.date,
    departures: day.departures.map(one => ({
      ...one,
      departsAt: new Date(Date.parse(one.departsAt) + shiftMs).toISOString(),
    })),
  };
}
