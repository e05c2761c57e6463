import { addDays } from '@railticket/rules';
import { widened } from './gtfs/calendar.reader';
import type { Calendar, DateSpan } from './gtfs/schedule.types';

/** Two days with trains that are further apart than this have no timetable between them. */
const WEEK = 7;

const earliest = (spans: Map<string, DateSpan>, serviceIds: string[]) =>
  serviceIds.flatMap(id => spans.get(id)?.from ?? []).sort()[0];

/**
 * The date on which some services start as a timetable. Single dates before their weekly
 * patterns do not count: feeds often list the holidays of a whole year.
 */
export function firstDateOf(calendar: Calendar, serviceIds: string[]) {
  const weekly = earliest(calendar.weeklySpans, serviceIds);
  const eve = weekly && addDays(weekly, -1);
  return eve && !serviceIds.some(id => calendar.runsOn(id, eve))
    ? weekly
    : earliest(calendar.spans, serviceIds);
}

/** Whether a calendar says which of some services run on a date, even if that is none. */
export function isCovered(
  { spans, weeklySpans, declared, runsOn }: Calendar,
  serviceIds: string[],
  date: string,
) {
  function isStated(id: string) {
    const own =
      weeklySpans.get(id) ?? ((declared.from || declared.to) && spans.get(id));
    const span = own && widened(own, declared);
    return span && span.from <= date && date <= span.to;
  }
  function daysToTrains(step: number) {
    let days = 0;
    const hasTrains = (day: string) => serviceIds.some(id => runsOn(id, day));
    while (days <= WEEK && !hasTrains(addDays(date, days * step))) {
      days++;
    }
    return days;
  }
  return (
    serviceIds.some(isStated) || daysToTrains(-1) + daysToTrains(1) <= WEEK
  );
}
