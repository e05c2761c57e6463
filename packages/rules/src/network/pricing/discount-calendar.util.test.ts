import { expect, it } from 'vitest';
import type { DiscountCalendar } from '../pack.type';
import { calendarRefusal } from './discount-calendar.util';

const ALWAYS: DiscountCalendar = {
  saleFrom: null,
  saleTo: null,
  buyDaysAhead: 0,
  travelFrom: null,
  travelTo: null,
  daysOfUse: 'all',
  blackout: [],
};

// Friday 26 April 2030. Monday the 29th is a holiday, as are 3 to 6 May, the last as a substitute.
const TODAY = '2030-04-26';

it.each<[Partial<DiscountCalendar>, number, string, string?]>([
  [{ saleFrom: TODAY, saleTo: TODAY }, 1, '05-10'],
  [{ saleFrom: '2030-04-27' }, 1, '05-10', 'notOnSale saleNotStarted 04-27'],
  [{ saleTo: '2030-04-25' }, 1, '04-26', 'notOnSale saleEnded 04-25'],
  [{ buyDaysAhead: 3 }, 1, '04-29'],
  [{ buyDaysAhead: 3 }, 1, '04-28', 'notOnSale buyAhead 04-29'],
  [{ travelFrom: '2030-05-01', travelTo: '2030-05-03' }, 3, '05-01'],
  [
    { travelFrom: '2030-05-01' },
    3,
    '04-30',
    'notValidThatDay outsideTravelPeriod 04-30',
  ],
  [
    { travelTo: '2030-05-03' },
    3,
    '05-02',
    'notValidThatDay outsideTravelPeriod 05-04',
  ],
  [{ blackout: ['2030-05-02'] }, 2, '04-30'],
  [{ blackout: ['2030-05-02'] }, 3, '04-30', 'notValidThatDay blackout 05-02'],
  [{ daysOfUse: 'holidays' }, 3, '04-27'],
  [{ daysOfUse: 'holidays' }, 4, '05-03'],
  [{ daysOfUse: 'holidays' }, 2, '04-29', 'notValidThatDay holidaysOnly 04-30'],
  [{ daysOfUse: 'weekdays' }, 3, '04-30'],
  [{ daysOfUse: 'weekdays' }, 1, '04-29', 'notValidThatDay weekdaysOnly 04-29'],
  [{ daysOfUse: 'weekdays' }, 2, '04-26', 'notValidThatDay weekdaysOnly 04-27'],
])('%j for %i days from %s gives %s', (rules, days, firstDay, expected) => {
  const product = { days, calendar: { ...ALWAYS, ...rules } };
  const refusal = calendarRefusal(product, `2030-${firstDay}`, TODAY);
  const { reason, date } = refusal?.details ?? {};
  expect(refusal && `${refusal.code} ${reason} ${date?.slice(5)}`).toBe(
    expected,
  );
});
