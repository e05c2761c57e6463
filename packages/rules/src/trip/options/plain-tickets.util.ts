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
  // By the number of stretches: the least they cost, and which of them starts the last run.
  const upTo = [{ yen: 0, first: 0 }];
  for (const { to } of stretches) {
    let best: (typeof upTo)[number] | undefined;
    for (let first = 0; first < upTo.length; first += 1) {
      const run = { from: known(stretches[first]).from, to };
      const yen = known(upTo[first]).yen + yenFor(singles.estimate(run), child);
      if (!best || yen < best.yen) {
        best = { yen, first };
      }
    }
    upTo.push(known(best));
  }
  const runs: Stretch[] = [];
  for (let count = stretches.length; count > 0;) {
    const { first } = known(upTo[count]);
    runs.push({
      from: known(stretches[first]).from,
      to: known(stretches[count - 1]).to,
    });
    count = first;
  }
  return runs.reverse();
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
  if (stretches.length === 1) {
    return [known(singles.containing(known(stretches[0])))];
  }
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
