import { addDays } from '@railticket/rules';
import { calendarMonths } from './calendar.util';

describe('calendarMonths', () => {
  it('splits a week that two months share', () => {
    expect(calendarMonths('2028-02-28', '2028-03-01')).toEqual([
      {
        start: '2028-02-01',
        weeks: [
          ['2028-02-27', '2028-02-28', '2028-02-29', null, null, null, null],
        ],
      },
      {
        start: '2028-03-01',
        weeks: [
          [
            null,
            null,
            null,
            '2028-03-01',
            '2028-03-02',
            '2028-03-03',
            '2028-03-04',
          ],
        ],
      },
    ]);
  });

  it.each([0, 30, 90])(
    'holds each of %i more days once, under its weekday, from any first day',
    advanceDays => {
      for (let offset = 0; offset < 366; offset += 5) {
        const first = addDays('2027-12-01', offset);
        const last = addDays(first, advanceDays);
        const cells = calendarMonths(first, last).flatMap(({ weeks }) =>
          weeks.flatMap(week => week.map((day, weekday) => ({ day, weekday }))),
        );
        expect(
          cells.filter(({ day }) => day && day >= first && day <= last),
        ).toEqual(
          Array.from({ length: advanceDays + 1 }, (_, days) => {
            const day = addDays(first, days);
            return { day, weekday: new Date(day).getUTCDay() };
          }),
        );
      }
    },
  );
});
