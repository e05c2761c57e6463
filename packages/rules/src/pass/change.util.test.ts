import { PASS_TERMS } from '@railticket/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, daysBetween, passEndDate } from '../calendar/date.util';
import { refundSum } from '../ticket/refund.util';
import { passChangeRefund } from './change.util';

const FEE_YEN = 220;
/** A day of it costs ¥628, rounded up from ¥627.2. */
const PASS = {
  kind: 'commuter',
  validFrom: '2027-01-31',
  termMonths: 3,
  priceYen: 56_450,
  oneMonthYen: 19_840,
} as const;

it.each([
  ['2027-01-30', 0, 56_230],
  ['2027-01-31', 1, 49_950],
  ['2027-02-09', 1, 49_950],
  ['2027-02-10', 2, 43_670],
  ['2027-02-20', 3, 37_390],
  ['2027-02-28', 3, 37_390],
  ['2027-03-01', 4, 31_110],
  ['2027-03-30', 6, 18_550],
  ['2027-03-31', 7, 12_270],
  ['2027-04-30', 9, 0],
])('on %s, %i ten-day periods are used and ¥%i is left', (day, used, yen) => {
  expect(passChangeRefund(PASS, day, FEE_YEN, 'tenDays')).toMatchObject({
    formula: 'tenDays',
    tenDays: { usedPeriods: used, periodYen: 6280 },
    returnedYen: yen,
  });
});

it('is an ordinary refund by months', () => {
  expect(passChangeRefund(PASS, '2027-03-01', FEE_YEN, 'months')).toEqual(
    refundSum(PASS, '2027-03-01', FEE_YEN),
  );
});

it('starts three periods in each month of any pass, one at a time', () => {
  fc.assert(
    fc.property(fc.nat(1460), fc.constantFrom(...PASS_TERMS), (day, months) => {
      const validFrom = addDays('2027-01-01', day);
      const pass = { ...PASS, validFrom, termMonths: months };
      const length = daysBetween(validFrom, passEndDate(validFrom, months)) + 1;
      const counts = Array.from(
        { length },
        (_, at) =>
          passChangeRefund(pass, addDays(validFrom, at), FEE_YEN, 'tenDays')
            .tenDays!.usedPeriods,
      );
      expect(counts).toEqual([...counts].sort((a, b) => a - b));
      expect([...new Set(counts)]).toEqual(
        Array.from({ length: 3 * months }, (_, at) => at + 1),
      );
    }),
    { seed: 14, numRuns: 40 },
  );
});
