import { known } from '../../network/lookup.util';
import { childPrice } from '../../network/pricing/fare.util';
import {
  PLAIN_KINDS,
  type Course,
  type PlainKind,
  type Track,
} from './course.util';
import type { Gap } from './gap.util';
import { SingleTickets, type Single } from './single-ticket.util';
import type { Stretch } from './stretch.util';

/** One traveller's place on a plain ticket. */
export interface Seat {
  kind: PlainKind;
  single: Single;
  child: boolean;
}

const yenFor = (adultYen: number, child: boolean) =>
  child ? childPrice(adultYen) : adultYen;

export const seatsYen = (seats: readonly Seat[]) =>
  seats.reduce(
    (sum, { single, child }) => sum + yenFor(single.adultYen, child),
    0,
  );

/** By today's estimates, the cheapest way to take neighbouring stretches together or apart. */
function cheapestRuns(
  singles: SingleTickets,
  stretches: readonly Stretch[],
  child: boolean,
) {
  const upTo = [{ yen: 0, runs: [] as Stretch[] }];
  for (const { to } of stretches) {
    const ways = upTo.map((before, first) => {
      const run = { from: known(stretches[first]).from, to };
      const yen = before.yen + yenFor(singles.estimate(run), child);
      return { yen, before, run };
    });
    const { yen, before, run } = ways.reduce((best, way) =>
      way.yen < best.yen ? way : best,
    );
    upTo.push({ yen, runs: [...before.runs, run] });
  }
  return known(upTo.at(-1)).runs;
}

/**
 * A ticket for each stretch, or one over several where that costs no more. Estimates
 * are never too high, so runs whose estimates prove exact are the cheapest.
 */
function ticketsFor(
  singles: SingleTickets,
  stretches: readonly Stretch[],
  child: boolean,
): Single[] {
  for (;;) {
    const runs = cheapestRuns(singles, stretches, child);
    const exact = runs.every(
      run =>
        singles.estimate(run) ===
        (singles.containing(run)?.adultYen ?? Infinity),
    );
    if (exact) {
      return runs.map(run => known(singles.containing(run)));
    }
  }
}

/** Fills one traveller's gap on a leg with plain tickets. The ticket for the whole leg must be on sale. */
export function createGapFiller(track: Track, course: Course) {
  const finders: Partial<Record<PlainKind, SingleTickets>> = {};
  const filled = new Map<string, Seat[]>();

  function fill(
    kind: PlainKind,
    stretches: readonly Stretch[],
    child: boolean,
  ) {
    if (stretches.length === 0) {
      return [];
    }
    const key = kind + child + stretches.map(({ from, to }) => `${from}-${to}`);
    let seats = filled.get(key);
    if (!seats) {
      const singles = (finders[kind] ??= new SingleTickets(
        track,
        course,
        kind,
      ));
      seats = ticketsFor(singles, stretches, child).map(single => ({
        kind,
        single,
        child,
      }));
      filled.set(key, seats);
    }
    return seats;
  }

  return ({ needs, child }: Gap) =>
    PLAIN_KINDS.flatMap(kind => fill(kind, needs[kind], child));
}
export type GapFiller = ReturnType<typeof createGapFiller>;
