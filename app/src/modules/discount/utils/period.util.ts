import type { DiscountProduct } from '@railticket/contract';
import { addDays } from '@railticket/rules';

/** Sorted dates, with those in a row joined. */
export function periodsOf(dates: string[]) {
  const periods: { from: string; to: string }[] = [];
  for (const date of dates) {
    const last = periods.at(-1);
    if (last && addDays(last.to, 1) === date) {
      last.to = date;
    } else {
      periods.push({ from: date, to: date });
    }
  }
  return periods;
}

/** A product on sale has one. */
export function firstOpenDay({ closedDays }: DiscountProduct, today: string) {
  const closed = new Set(closedDays.map(({ date }) => date));
  let day = today;
  while (closed.has(day)) {
    day = addDays(day, 1);
  }
  return day;
}
