import type { TicketRefund } from '@railticket/contract';
import { wordingIn } from '../../../shared/utils/wording.util';
import { deductionLines, refundNote } from './money-text.util';

const english = wordingIn('en');

it.each<[TicketRefund['state'], TicketRefund['reason'], number, string]>([
  ['owed', 'rider', 0, '¥1,190 is on its way back.'],
  [
    'returned',
    'staff',
    1190,
    'Refunded by railway staff. ¥1,190 was returned.',
  ],
  [
    'withStaff',
    'rider',
    450,
    '¥450 was returned. ¥740 could not be returned automatically. Railway staff are dealing with it.',
  ],
  [
    'returned',
    'lateCharge',
    1190,
    'The payment came too late, so no ticket was issued. ¥1,190 was returned.',
  ],
])(
  'says of a refund that is %s, for %s',
  (state, reason, returnedYen, note) => {
    const sums = { yen: 1190, returnedYen, feeYen: 220, createdAt: '' };
    expect(refundNote({ ...sums, state, reason }, english)).toBe(note);
  },
);

it('takes ten-day periods off a changed pass, and no months', () => {
  const sum = { priceYen: 9000, usedMonths: 1, oneMonthYen: 9000, feeYen: 220 };
  const tenDays = { usedPeriods: 2, periodYen: 3000 };
  expect(
    deductionLines(
      { ...sum, formula: 'tenDays', tenDays, returnedYen: 2780 },
      english,
    ),
  ).toEqual([
    { label: 'Used: 2 ten-day periods × ¥3,000', value: '−¥6,000' },
    { label: 'Refund fee', value: '−¥220' },
  ]);
});

it('does not call a ticket refunded when staff left it standing', () => {
  const sums = { yen: 300, returnedYen: 300, feeYen: 0, createdAt: '' };
  expect(
    refundNote({ ...sums, state: 'returned', reason: 'staff' }, english, true),
  ).toBe(
    'Railway staff gave money back without ending the ticket. ¥300 was returned.',
  );
});
