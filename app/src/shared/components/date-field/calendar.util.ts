import { addDays } from '@railticket/rules';
import { parseISO } from 'date-fns/parseISO';

interface CalendarMonth {
  /** Its first day. */
  start: string;
  /** Sunday to Saturday; null where the day is in another month. */
  weeks: (string | null)[][];
}

const monthOf = (date: string) => date.slice(0, 7);

/** The seven days of the week that holds `date`, from Sunday. */
export function weekOf(date: string) {
  const weekday = parseISO(date).getDay();
  return Array.from({ length: 7 }, (_, day) => addDays(date, day - weekday));
}

/** The weeks that hold a day from `firstDate` to `lastDate`, month by month. */
export function calendarMonths(firstDate: string, lastDate: string) {
  const months: CalendarMonth[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    const month = monthOf(date);
    if (months.at(-1)?.start !== `${month}-01`) {
      months.push({ start: `${month}-01`, weeks: [] });
    }
    const weeks = months.at(-1)?.weeks;
    if (!weeks?.at(-1)?.includes(date)) {
      weeks?.push(
        weekOf(date).map(day => (monthOf(day) === month ? day : null)),
      );
    }
  }
  return months;
}
