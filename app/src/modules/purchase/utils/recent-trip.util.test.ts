import type { ForTrip, Ticket } from '@railticket/contract';
import {
  holdsProductOn,
  recentTrip,
  tripToRepeat,
  tripsToOffer,
  withTickets,
} from './recent-trip.util';

const TODAY = '2030-04-08';
const station = (id: string) => ({ id, name: id, nameEn: id });
let sold = 0;

/** `ends` are the origin and the destination, a letter each. Each ticket is bought after the last. */
function ticket(
  ends: string,
  changes: Partial<Ticket> = {},
  trip?: Partial<ForTrip>,
) {
  sold += 1;
  const [origin, dest] = [...ends].map(station);
  const ride = {
    routeId: changes.routeId ?? `${ends[0]}~${ends[1]}~1`,
    validFrom: changes.validFrom ?? '2030-04-01',
    travellers: 1,
    childCount: changes.childCount ?? 0,
  };
  const kind = changes.kind ?? 'oneway';
  const forTrip = trip && {
    ...ride,
    express: false,
    leg: 'out',
    origin,
    dest,
    ...trip,
  };
  return {
    ...ride,
    id: `${sold}`,
    createdAt: new Date(sold * 1000).toISOString(),
    kind,
    status: 'used',
    ownerUserId: 'me',
    selection: { ...ride, kind, forTrip },
    item: { ...station(kind), areas: [], section: { origin, dest, via: [] } },
    ...changes,
  } as Ticket;
}

const tripsOf = (...tickets: Ticket[]) => withTickets([], tickets);

it('keeps a trip’s direction after its return is bought, in whatever order the tickets arrive', () => {
  const [out, home] = [ticket('ab'), ticket('ba')];
  for (const trips of [tripsOf(out, home), tripsOf(home, out)]) {
    expect(trips).toHaveLength(1);
    expect(tripToRepeat(trips[0]!, false, TODAY)?.routeId).toBe('a~b~1');
    expect(tripToRepeat(trips[0]!, true, TODAY)?.routeId).toBe('b~a~1');
  }
});

it('sells no return before the day booked for the way out', () => {
  const [past] = tripsOf(ticket('ab'));
  const [booked] = tripsOf(
    ticket('ab'),
    ticket('ab', { validFrom: '2030-04-15' }),
  );
  expect(tripToRepeat(past!, true, TODAY)?.validFrom).toBe(TODAY);
  expect(tripToRepeat(booked!, true, TODAY)?.validFrom).toBe('2030-04-15');
  expect(tripToRepeat(booked!, false, TODAY)?.validFrom).toBe(TODAY);
});

it('repeats a round trip whole, and as long as before', () => {
  const trip = {
    routeId: 'a~b~1',
    validFrom: '2030-04-01',
    returnOn: '2030-04-06',
    express: true,
  };
  const trips = tripsOf(
    ticket('ab', {}, trip),
    ticket('ab', { kind: 'express' }, trip),
    ticket('ba', { validFrom: '2030-04-06' }, { ...trip, leg: 'back' }),
  );
  expect(trips.map(one => tripToRepeat(one, false, TODAY))).toMatchObject([
    { ...trip, validFrom: TODAY, returnOn: '2030-04-13' },
  ]);
  expect(recentTrip.safeParse(trips[0]).error).toBeUndefined();
});

it('offers a round trip as one way once its way back is refunded, and only once', () => {
  const trip = { routeId: 'a~b~1', returnOn: '2030-04-06' };
  const oneWay = ticket('ab');
  const out = ticket('ab', {}, trip);
  const back = ticket(
    'ba',
    { createdAt: out.createdAt },
    { ...trip, leg: 'back' },
  );
  const refunded: Ticket = { ...back, status: 'refunded' };
  const returnsOf = (...tickets: Ticket[]) =>
    tripsToOffer(tripsOf(...tickets)).map(
      one => tripToRepeat(one, false, TODAY)!.returnOn ?? 'none',
    );
  expect(returnsOf(oneWay, out, back)).toEqual(['2030-04-13', 'none']);
  expect(returnsOf(out, back, refunded)).toEqual(['none']);
  expect(returnsOf(refunded, out, oneWay)).toEqual(['none']);
});

it.each<Partial<Ticket>>([
  { routeId: 'a~b~2' },
  { childCount: 1 },
  { kind: 'express' },
  { ownerUserId: 'linked' },
])('lists a trip with %j apart, the latest first', changes => {
  const [first, other] = [ticket('ab'), ticket('ab', changes)];
  expect(tripsOf(other, first).map(({ tickets }) => tickets[0]?.id)).toEqual([
    other.id,
    first.id,
  ]);
});

it.each<Partial<Ticket>>([
  { status: 'pendingPayment' },
  { status: 'cancelled' },
  { status: 'refunded' },
  { kind: 'commuter' },
])('leaves out %j', changes => {
  expect(tripsOf(ticket('ab', changes))).toEqual([]);
});

it('knows when a discount ticket still serves: on its days, and a bundle only until its stamp', () => {
  const bundle = ticket('ab', { kind: 'discount', validTo: TODAY });
  const stamped = { ...bundle, usedAt: `${TODAY}T00:00:00Z` };
  const dayPass = { ...stamped, item: { ...bundle.item, section: null } };
  const holds = (held: Ticket, day = TODAY) =>
    holdsProductOn([held], tripsOf(bundle)[0]!, day);
  expect(holds(bundle)).toBe(true);
  expect(holds(bundle, '2030-04-09')).toBe(false);
  expect(holds(stamped)).toBe(false);
  expect(holds(dayPass)).toBe(true);
});

it('forgets a trip once all its tickets are refunded', () => {
  const [first, second] = [ticket('ab'), ticket('ab')];
  const refunded = (one: Ticket): Ticket => ({ ...one, status: 'refunded' });
  const trips = tripsOf(first, second, refunded(first));
  expect(trips).toHaveLength(1);
  expect(withTickets(trips, [refunded(second)])).toEqual([]);
});
