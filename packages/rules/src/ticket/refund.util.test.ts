import { PASS_TERMS } from '@railticket/contract';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { PROCESS_ZONES, readExamples } from '../../test/examples';
import { addDays, passEndDate } from '../calendar/date.util';
import { includedTax, refundSum } from './refund.util';

const FEE_YEN = 220;
const dayOfMonth = (date: string) => Number(date.slice(8));

describe.each(PROCESS_ZONES)('in %s', timeZone => {
  beforeAll(() => void vi.stubEnv('TZ', timeZone));
  afterAll(() => void vi.unstubAllEnvs());

  it.each(
    readExamples<
      | 'valid_from'
      | 'price_yen'
      | 'one_month_yen'
      | 'refund_date'
      | 'used_months'
      | 'returned_yen'
    >('pass_refunds'),
  )('a pass from $valid_from returns $returned_yen on $refund_date', row => {
    const pass = {
      kind: 'commuter',
      validFrom: row.valid_from,
      priceYen: Number(row.price_yen),
      oneMonthYen: Number(row.one_month_yen),
    } as const;
    expect(refundSum(pass, row.refund_date, FEE_YEN)).toMatchObject({
      usedMonths: Number(row.used_months),
      returnedYen: Number(row.returned_yen),
    });
  });
});

it('never rises with time and stays within the price, from every start day of four years', () => {
  const days = Array.from({ length: 1461 + 190 }, (_, n) =>
    addDays('2026-12-31', n),
  );
  const prices = { 1: 19_840, 3: 56_450, 6: 107_140 };
  for (let start = 1; start <= 1461; start += 1) {
    for (const term of PASS_TERMS) {
      const validFrom = days[start]!;
      const validTo = passEndDate(validFrom, term);
      const pass = {
        kind: 'commuter',
        validFrom,
        priceYen: prices[term],
        oneMonthYen: prices[1],
      } as const;
      const sums = days
        .slice(start - 1, days.indexOf(validTo) + 1)
        // A month can only end near the start's day of the month, or before a 1st.
        .filter(
          day =>
            Math.abs(dayOfMonth(day) - dayOfMonth(validFrom)) <= 1 ||
            dayOfMonth(day) === 1 ||
            day === validTo ||
            day < validFrom,
        )
        .map(day => refundSum(pass, day, FEE_YEN));
      const rises = sums.filter(
        ({ returnedYen }, day) =>
          returnedYen < 0 ||
          returnedYen > (sums[day - 1]?.returnedYen ?? pass.priceYen),
      );
      expect([rises, sums[0]?.usedMonths, sums.at(-1)?.usedMonths]).toEqual([
        [],
        0,
        term,
      ]);
    }
  }
});

it.each([
  [1410, 1190],
  [220, 0],
  [190, 0],
])(
  'a ticket of ¥%i returns ¥%i, also on its second day',
  (priceYen, returnedYen) => {
    const ticket = {
      kind: 'oneway',
      validFrom: '2027-04-01',
      priceYen,
      oneMonthYen: 0,
    } as const;
    expect(refundSum(ticket, '2027-04-02', FEE_YEN)).toMatchObject({
      usedMonths: 0,
      returnedYen,
    });
  },
);

it('rounds the included tax down', () => {
  expect([1100, 1410, 190].map(yen => includedTax(yen, 10))).toEqual([
    100, 128, 17,
  ]);
});
