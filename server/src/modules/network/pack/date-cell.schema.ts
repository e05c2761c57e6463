import { calendarDate } from '@railticket/contract';
import { daysBetween, daysFrom } from '@railticket/rules';
import { cell } from './cell.schema';

const YEAR_BEFORE_REIWA = 2018;
const MAX_PERIOD_DAYS = 366;

// Year first, since 01/04/2030 is two different days. Excel may add a weekday or midnight.
const DATE =
  /^(\d{4}|(?:令和|R)\d{1,2})[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)日?(?: ?\(.{1,3}\))?(?:[ T]0?0:00(?::00)?)?$/i;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;

/** 'YYYY-MM-DD' from a date as a spreadsheet writes it; undefined for anything else. */
export function dateIn(typed: string) {
  const text = typed.normalize('NFKC').trim();
  const [, year = '', month = '', day = ''] =
    DATE.exec(text) ?? COMPACT_DATE.exec(text) ?? [];
  const eraYear = /^\D+(\d+)$/.exec(year)?.[1];
  const fullYear = eraYear ? YEAR_BEFORE_REIWA + Number(eraYear) : year;
  return calendarDate.safeParse(
    `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  ).data;
}

const FORMS =
  'written year first, like 2030-04-01, 2030/4/1 or 2030年4月1日; in Excel, give the cell the format yyyy-mm-dd';

export const date = cell(`is not a date ${FORMS}`, dateIn);

/** One date, or a period such as 2030/4/27~2030/5/6. */
function daysIn(item: string) {
  const ends = item.split('~').map(dateIn);
  const [first, last] = [ends[0], ends.at(-1)];
  if (!first || !last || ends.length > 2) {
    return undefined;
  }
  const count = daysBetween(first, last) + 1;
  return count >= 1 && count <= MAX_PERIOD_DAYS
    ? daysFrom(first, count)
    : undefined;
}

export const dates = cell(
  `is not a list of dates or periods (first~last), each ${FORMS}`,
  typed => {
    const items = dateIn(typed)
      ? [typed]
      : typed
          .normalize('NFKC')
          .replace(/\s*[~〜]\s*/g, '~')
          .split(/[\s,;、・|]+/)
          .filter(Boolean);
    const periods = items.map(daysIn);
    return periods.every(days => days !== undefined)
      ? [...new Set(periods.flat())].sort()
      : undefined;
  },
);
