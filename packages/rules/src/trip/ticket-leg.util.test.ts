import type { ForTrip, TripOption, TripOptions } from '@railticket/contract';
import { describe, expect, it } from 'vitest';
import { groupIntoLegs, missingOfLeg, type Legged } from './ticket-leg.util';

const [OUT, BACK] = ['2030-04-01', '2030-04-06'];
const end = (id: string) => ({ id, name: id, nameEn: id });

const TRIP = {
  routeId: 'a~c~1',
  validFrom: OUT,
  express: true,
  travellers: 2,
  childCount: 0,
  origin: end('a'),
  dest: end('c'),
};

interface Sale {
  order?: string;
  forTrip?: Partial<ForTrip>;
  travellers?: number;
  usedAt?: string;
}

/** `id` is its kind's first letter, its two ends, and anything that tells it from a twin. */
function ticket(
  id: string,
  { order = id, forTrip, travellers = 2, usedAt }: Sale = {},
) {
  const [letter, from = '', to = ''] = id;
  const kind = { o: 'oneway', e: 'express', d: 'discount' }[letter!];
  return {
    id,
    ownerUserId: 'me',
    createdAt: order,
    usedAt: usedAt ?? null,
    order: { ticketIds: [order] },
    selection: {
      kind,
      routeId: `${from}~${to}~1`,
      validFrom: OUT,
      travellers,
      childCount: 0,
      forTrip: forTrip && { ...TRIP, leg: 'out', ...forTrip },
    },
    item: {
      coversFare: kind !== 'express',
      coversExpress: kind !== 'oneway',
      section:
        kind === 'discount' ? null : { origin: end(from), dest: end(to) },
    },
  } as Legged;
}

const idsByLeg = (...tickets: Legged[]) =>
  groupIntoLegs(tickets).map(leg => leg.tickets.map(({ id }) => id));

describe('groupIntoLegs', () => {
  it('puts a round trip in the order of travel, fares first', () => {
    const of = (leg: ForTrip['leg']) => ({
      order: '1',
      forTrip: { returnOn: BACK, leg },
    });
    const legs = groupIntoLegs([
      ticket('eca', of('back')),
      ticket('oca', of('back')),
      ticket('eac', of('out')),
      ticket('oac', of('out')),
    ]);
    expect(legs).toMatchObject([
      {
        day: OUT,
        leg: { routeId: 'a~c~1' },
        tickets: [{ id: 'oac' }, { id: 'eac' }],
      },
      {
        day: BACK,
        leg: { routeId: 'c~a~1', origin: { name: 'c' } },
        tickets: [{ id: 'oca' }, { id: 'eca' }],
      },
    ]);
  });

  it('lists a ticket for both ways in each leg', () => {
    expect(
      idsByLeg(ticket('d', { forTrip: { returnOn: BACK, leg: 'both' } })),
    ).toEqual([['d'], ['d']]);
  });

  it('joins an express bought later to its fare, also on a part of the route', () => {
    expect(
      idsByLeg(
        ticket('oac', { order: '1' }),
        ticket('eab', { order: '2', forTrip: {} }),
      ),
    ).toEqual([['oac', 'eab']]);
  });

  it('joins the fare of a traveller who had none', () => {
    const one = { forTrip: {}, travellers: 1 };
    expect(idsByLeg(ticket('oac1', one), ticket('oac2', one))).toEqual([
      ['oac1', 'oac2'],
    ]);
  });

  it('keeps the same ride bought twice apart, so that one stamp does not spend both', () => {
    const of = (order: string) => ({ order, forTrip: {} });
    expect(
      idsByLeg(
        ticket('oac1', of('1')),
        ticket('eac1', of('1')),
        ticket('oac2', of('2')),
        ticket('eac2', of('2')),
      ),
    ).toEqual([
      ['oac1', 'eac1'],
      ['oac2', 'eac2'],
    ]);
  });
});

describe('missingOfLeg', () => {
  const lacking = (...kinds: string[]) =>
    ({
      notOnExpress: [] as TripOptions['notOnExpress'],
      options: [
        {
          key: 'uncovered',
          selections: kinds.map(kind => ({ kind })),
          quotes: kinds.map(productId => ({ productId, priceYen: 100 })),
        } as TripOption,
      ],
    }) as TripOptions;
  const usedAt = `${OUT}T00:00:00Z`;

  it('names every missing fare before an express', () => {
    expect(
      missingOfLeg([ticket('eab')], lacking('oneway', 'oneway', 'express')),
    ).toMatchObject({ kind: 'oneway', totalYen: 200 });
  });

  it('asks the holder of a day pass for local trains for a fare only beside an express', () => {
    const options = { ...lacking('oneway'), notOnExpress: [end('day pass')] };
    expect(missingOfLeg([ticket('obc')], options)).toBeUndefined();
    expect(missingOfLeg([ticket('eab')], options)?.kind).toBe('oneway');
  });

  it('offers an express on board, but nothing that was stamped a second time', () => {
    const fare = ticket('oac', { usedAt });
    expect(missingOfLeg([fare], lacking('express'))?.kind).toBe('express');
    expect(
      missingOfLeg(
        [fare, ticket('eac', { usedAt })],
        lacking('oneway', 'express'),
      ),
    ).toBeUndefined();
  });
});
