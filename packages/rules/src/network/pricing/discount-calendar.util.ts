import japan from '@holiday-jp/holiday_jp';
import type { Refusal } from '@railticket/contract';
import { addDays, isWeekend } from '../../calendar/date.util';
import type { DiscountCalendar, PackDiscount } from '../pack.type';

type Product = Pick<PackDiscount, 'calendar' | 'days'>;

// The library's own `isHoliday` lists all its 1,300 days at each call.
const isHoliday = (date: string) => isWeekend(date) || date in japan.holidays;

const notOnSale = (reason: string, date: string): Refusal => ({
  code: 'notOnSale',
  details: { reason, date },
});

function saleRefusal(
  { saleFrom, saleTo, buyDaysAhead }: DiscountCalendar,
  validFrom: string,
  today: string,
) {
  if (saleFrom !== null && today < saleFrom) {
    return notOnSale('saleNotStarted', saleFrom);
  }
  if (saleTo !== null && today > saleTo) {
    return notOnSale('saleEnded', saleTo);
  }
  const earliest = addDays(today, buyDaysAhead);
  return validFrom < earliest ? notOnSale('buyAhead', earliest) : undefined;
}

const isValidEveryDay = ({
  travelFrom,
  travelTo,
  daysOfUse,
  blackout,
}: DiscountCalendar) =>
  !travelFrom && !travelTo && daysOfUse === 'all' && blackout.length === 0;

function whyNotValidOn(calendar: DiscountCalendar, date: string) {
  const { travelFrom, travelTo, daysOfUse, blackout } = calendar;
  if (date < (travelFrom ?? date) || date > (travelTo ?? date)) {
    return 'outsideTravelPeriod';
  }
  if (blackout.includes(date)) {
    return 'blackout';
  }
  if (daysOfUse !== 'all' && isHoliday(date) !== (daysOfUse === 'holidays')) {
    return `${daysOfUse}Only`;
  }
  return undefined;
}

/** Why a product cannot be bought `today` to start on `validFrom`. Every day of it must be allowed. */
export function calendarRefusal(
  { calendar, days }: Product,
  validFrom: string,
  today: string,
): Refusal | undefined {
  const offSale = saleRefusal(calendar, validFrom, today);
  if (offSale || isValidEveryDay(calendar)) {
    return offSale;
  }
  for (let day = 0; day < days; day += 1) {
    const date = addDays(validFrom, day);
    const reason = whyNotValidOn(calendar, date);
    if (reason) {
      return { code: 'notValidThatDay', details: { reason, date } };
    }
  }
  return undefined;
}

/** Those of `firstDays` for which a product cannot be bought today, each with its reason. */
export const closedDays = (
  product: Product,
  firstDays: string[],
  today: string,
) =>
  firstDays.flatMap(date => {
    const refusal = calendarRefusal(product, date, today);
    return refusal ? { date, refusal } : [];
  });
