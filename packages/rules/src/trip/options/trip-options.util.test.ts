import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findRouteById, quoteSelection } from '../../network';
import { stationsBetween } from '../../network/routing/span.util';
import { isRefusal, orRefuse } from '../../refusal.util';
import { bruteCheapest, bruteLegs, coversAll } from '../../../test/brute-trips';
import { TODAY, sold, worlds } from '../../../test/trip-world';
import { tripOptions } from './trip-options.util';

const RUNS = {
  seed: Number(process.env.TRIP_SEED ?? 20270106),
  numRuns: Number(process.env.TRIP_RUNS ?? 200),
};

it('every option can be sold and covers everyone, and brute force finds none cheaper than the first', () => {
  const firsts = new Map<string, number>();
  fc.assert(
    fc.property(worlds, world => {
      const { network, held, birthDate } = world;
      for (const trip of world.trips) {
        const { route } = orRefuse(findRouteById(network, trip.routeId));
        const path = [
          route.origin,
          ...stationsBetween(route.spans),
          route.dest,
        ];
        const legs = bruteLegs(
          world,
          trip,
          path.map(({ id }) => id),
        );
        const answer = tripOptions(network, trip, {
          today: TODAY,
          birthDate,
          held,
        });
        expect(isRefusal(answer)).toBe(legs === undefined);
        if (isRefusal(answer) || !legs) {
          continue;
        }

        const { options } = answer;
        for (const { plain, selections, quotes, totalYen } of options) {
          const context = { today: TODAY, holderBirthDate: birthDate };
          expect(quotes).toEqual(
            selections.map(one => quoteSelection(network, one, context)),
          );
          const prices = quotes.map(({ priceYen }) => priceYen);
          expect(selections.map(one => one.expectedPriceYen)).toEqual(prices);
          expect(totalYen).toBe(prices.reduce((sum, yen) => sum + yen, 0));
          const bought = selections.map(one => sold(network, one, birthDate)!);
          const tickets = plain ? bought : [...held, ...bought];
          expect(coversAll(world, trip, legs, tickets)).toBe(true);
        }
        const totals = options.map(({ totalYen }) => totalYen);
        expect(totals).toEqual([...totals].sort((a, b) => a - b));
        expect(options.filter(({ plain }) => plain)).toHaveLength(1);
        expect(totals[0]).toBeLessThanOrEqual(bruteCheapest(world, trip, legs));

        const kind =
          totals[0] === 0 ? 'covered' : options[0]!.key.split(':')[0]!;
        firsts.set(kind, (firsts.get(kind) ?? 0) + 1);
      }
    }),
    RUNS,
  );
  // The generated trips must reach every kind of answer.
  for (const kind of ['plain', 'uncovered', 'covered', 'discount']) {
    expect(firsts.get(kind), kind).toBeGreaterThan(10);
  }
});
