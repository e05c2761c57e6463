import { addDays as shiftDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { isWeekend as fallsOnWeekend } from 'date-fns/isWeekend';

// A date is 'YYYY-MM-DD', so dates compare as strings.

// Noon exists on every day in whatever zone the process runs.
const toDate = (date: string) => new Date(`${date}T12:00:00`);
const toText = (date: Date) => formatISO(date, { representation: 'date' });

const twoDigits = (count: number) => String(count).padStart(2, '0');

/** A bare date parses as midnight in UTC, where every day is equally long. `toISOString` is several times slower. */
export function addDays(date: string, days: number) {
  if (days === 0) {
    return date;
  }
  const later = new Date(Date.parse(date) + days * millisecondsInDay);
  if (Number.isNaN(later.getTime())) {
    throw new RangeError('Invalid time value');
  }
  const year = String(later.getUTCFullYear()).padStart(4, '0');
  return `${year}-${twoDigits(later.getUTCMonth() + 1)}-${twoDigits(later.getUTCDate())}`;
}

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
