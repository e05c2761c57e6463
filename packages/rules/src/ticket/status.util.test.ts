import type { ProductKind, TicketStatus } from '@railticket/contract';
import { expect, it } from 'vitest';
import {
  isLongUnconfirmed,
  refundRefusal,
  stampRefusal,
  statusAfterPayment,
  statusOn,
} from './status.util';

const BEFORE = '2027-03-31';
const LAST_DAY = '2027-04-02';
const AFTER = '2027-04-03';

const ticket = (kind: ProductKind, status: TicketStatus = 'active') => ({
  kind,
  status,
  validFrom: '2027-04-01',
  validTo: LAST_DAY,
  usedAt: null,
});

it.each([
  ['oneway', 'active', BEFORE, 'active'],
  ['oneway', 'active', LAST_DAY, 'active'],
  ['oneway', 'active', AFTER, 'used'],
  ['express', 'active', AFTER, 'expired'],
  ['commuter', 'active', AFTER, 'expired'],
  ['oneway', 'refunded', AFTER, 'refunded'],
] as const)('%s, %s, on %s is %s', (kind, status, day, expected) => {
  expect(statusOn(ticket(kind, status), day)).toBe(expected);
});

it.each([
  ['pendingPayment', 'succeeded', LAST_DAY, 'active'],
  ['pendingPayment', 'succeeded', AFTER, 'cancelled'],
  ['pendingPayment', 'failed', LAST_DAY, 'cancelled'],
  ['cancelled', 'succeeded', LAST_DAY, 'cancelled'],
  ['active', 'timedOut', LAST_DAY, 'active'],
] as const)(
  '%s, whose payment %s on %s, is %s',
  (status, outcome, day, expected) => {
    expect(statusAfterPayment(ticket('oneway', status), outcome, day)).toBe(
      expected,
    );
  },
);

it.each([
  ['discount', 'active', LAST_DAY, undefined],
  ['oneway', 'used', LAST_DAY, undefined],
  ['oneway', 'active', BEFORE, 'notUsable'],
  ['oneway', 'used', AFTER, 'notUsable'],
  ['oneway', 'refunded', LAST_DAY, 'notUsable'],
  ['commuterPlus', 'active', LAST_DAY, 'notUsable'],
] as const)(
  'a stamp on %s, %s, made on %s: refusal %s',
  (kind, status, day, code) => {
    expect(stampRefusal(ticket(kind, status), day)?.code).toBe(code);
  },
);

it('refunds only an active ticket without a stamp', () => {
  const stamped = { ...ticket('oneway'), usedAt: '2027-04-01T00:00:00Z' };
  expect([
    refundRefusal(ticket('oneway'), BEFORE),
    refundRefusal(ticket('oneway'), LAST_DAY),
    refundRefusal(stamped, LAST_DAY)?.code,
    refundRefusal(stamped, AFTER)?.code,
    refundRefusal(ticket('oneway', 'pendingPayment'), LAST_DAY)?.code,
  ]).toEqual([
    undefined,
    undefined,
    'ticketInUse',
    'notRefundable',
    'notRefundable',
  ]);
});

it('marks a ticket that was last confirmed over 72 hours ago', () => {
  const limit = Date.parse('2027-04-04T00:00:00Z');
  expect(
    [limit, limit + 1].map(now =>
      isLongUnconfirmed('2027-04-01T00:00:00Z', now),
    ),
  ).toEqual([false, true]);
});
