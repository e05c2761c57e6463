import { known } from '../../network/lookup.util';
import { childPrice } from '../../network/pricing/fare.util';
import type { Single, SingleTickets } from './single-ticket.util';
import type { Stretch } from './stretch.util';

export const yenFor = (adultYen: number, child: boolean) =>
  child ? childPrice(adultYen) : adultYen;

/** By the estimates so far, the cheapest way to take neighbouring stretches together or apart. */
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
export function ticketsFor(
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
