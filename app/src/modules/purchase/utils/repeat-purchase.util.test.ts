import type { Ticket } from '@railticket/contract';
import { ticketsToRepeat } from './repeat-purchase.util';

/** `stations` are the origin, the destination and any via stations, a letter each. */
function ticket(stations: string, changes: Partial<Ticket> = {}) {
  const [origin, dest, ...via] = [...stations].map(id => ({ id }));
  return {
    kind: 'oneway',
    productId: 'oneway',
    status: 'used',
    ownerUserId: 'me',
    travellers: 1,
    childCount: 0,
    item: { section: { origin, dest, via } },
    ...changes,
  } as Ticket;
}

describe('ticketsToRepeat', () => {
  it('keeps the latest of a trip and its return', () => {
    const latest = ticket('ba');
    expect(
      ticketsToRepeat([latest, ticket('ab'), ticket('ba')], ['me']),
    ).toEqual([latest]);
  });

  it.each<[string, Ticket]>([
    ['route', ticket('abd')],
    ['pair of ends among the same stations', ticket('acb')],
    ['party', ticket('abc', { childCount: 1 })],
    ['product', ticket('abc', { kind: 'express', productId: 'express' })],
    ['rider', ticket('abc', { ownerUserId: 'linked' })],
  ])('lists another %s apart', (_, other) => {
    expect(
      ticketsToRepeat([ticket('abc'), other], ['me', 'linked']),
    ).toHaveLength(2);
  });

  it.each<Partial<Ticket>>([
    { status: 'pendingPayment' },
    { status: 'cancelled' },
    { status: 'refunded' },
    { kind: 'commuter' },
    { ownerUserId: 'unlinked' },
  ])('leaves out %j', changes => {
    expect(ticketsToRepeat([ticket('ab', changes)], ['me'])).toEqual([]);
  });

  it('lists three at most', () => {
    const tickets = ['ab', 'ac', 'ad', 'ae'].map(stations => ticket(stations));
    expect(ticketsToRepeat(tickets, ['me'])).toEqual(tickets.slice(0, 3));
  });
});
