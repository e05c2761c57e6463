import { refusal, station } from '@railticket/contract';
import * as z from 'zod';
import { wasRefused } from './api-error.util';
import { readFailure, readReply } from './api-reply.util';

const part = z.object({ kind: z.enum(['oneway', 'express']) });
const reply = z.object({
  orders: z.array(z.object({ id: z.int(), parts: z.array(part) })),
  cursor: z.string().nullable(),
});
const order = (id: number, ...kinds: string[]) => ({
  id,
  parts: kinds.map(kind => ({ kind })),
});

it('takes a reply with fields that it does not know as whole', () => {
  const orders = [order(1, 'oneway')];
  expect(readReply(reply, { orders, cursor: null, seats: 3 })).toEqual({
    value: { orders, cursor: null },
    whole: true,
  });
});

it('leaves out just the items that it cannot read, and never a part of one', () => {
  const orders = [
    order(1, 'sleeper'),
    order(2, 'oneway'),
    order(3, 'oneway', 'sleeper', 'tram'),
    null,
    order(5, 'express'),
  ];
  expect(readReply(reply, { orders, cursor: 'next' })).toEqual({
    value: { orders: [orders[1], orders[4]], cursor: 'next' },
    whole: false,
  });
});

it.each([[{ orders: [] }], [{ orders: 'none', cursor: null }], [null], [[]]])(
  'reads nothing from %j, whose fault lies outside its lists',
  data => {
    expect(readReply(reply, data)).toEqual({ value: undefined, whole: false });
  },
);

it('keeps an item whose refusal code is new, as plainly refused', () => {
  const offers = z.object({
    offers: z.array(z.object({ refusal, blocked: station.shape.blocked })),
  });
  expect(
    readReply(offers, {
      offers: [{ refusal: { code: 'flooded' }, blocked: 'closedForWorks' }],
    }),
  ).toEqual({
    value: { offers: [{ refusal: { code: 'refused' }, blocked: 'refused' }] },
    whole: true,
  });
});

it.each([
  [422, 'refused', true],
  [401, 'unauthenticated', true],
  [429, 'tooManyRequests', true],
  [503, 'internal', false],
])('names an unknown code by its status %i', (status, code, didNothing) => {
  const error = readFailure(status, {
    error: { code: 'flooded', details: { priceYen: 'a new shape' } },
  });
  expect(error.code).toBe(code);
  expect(wasRefused(error)).toBe(didNothing);
});
