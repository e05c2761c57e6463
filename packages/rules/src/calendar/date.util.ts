import { addDays as shiftDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { isWeekend as fallsOnWeekend } from 'date-fns/isWeekend';

// A date is 'YYYY-MM-DD', so dates compare as strings.

// Noon exists on every day in whatever zone the process runs.
const toDate = (date: string) => new Date(`${date}T12:00:00`);
const toText = (date: Date) => formatISO(date, { representation: 'date' });

// A bare date parses as midnight in UTC, where every day is equally long.
export const addDays = (date: string, days: number) =>
  days === 0
    ? date
    : new Date(Date.parse(date) + days * millisecondsInDay)
        .toISOString()
        .slice(0, 10);

/** `count` days in a row. */
export const daysFrom = (first: string, count: number) =>
  Array.from({ length: count }, (_, day) => addDays(first, day));

export const isWeekend = (date: string) => fallsOnWeekend(toDate(date));

/** Negative when `to` is the earlier one. */
export const daysBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInDay;

/** The day before the same day of the month; where the month has none, its last day. */
export function passEndDate(validFrom: string, termMonths: number) {
  const start = toDate(validFrom);
  const later = addMonths(start, termMonths);
  const monthHasThatDay = later.getDate() === start.getDate();
  return toText(monthHasThatDay ? shiftDays(later, -1) : later);
}

/** The first days on sale, both included. */
export const saleWindow = (today: string, advanceDays: number) => ({
  firstDate: today,
  lastDate: addDays(today, advanceDays),
});
