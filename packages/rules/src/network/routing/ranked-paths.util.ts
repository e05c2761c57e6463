import { known } from '../lookup.util';
import type { Arc } from '../network.type';
import type { Demands, PathSearch } from './path-search.util';
import { arcsOf } from './trail.util';

/** The paths that follow the first `shared` of `arcs`, then go to no station in `shunned`. */
interface Family {
  shared: number;
  shunned: readonly number[];
  /** Once solved, `arcs` and `cost` are its best path's; before, they are a lower bound. */
  solved: boolean;
  arcs: readonly Arc[];
  cost: number;
}

function compareFamilies(a: Family, b: Family) {
  if (a.cost !== b.cost) {
    return a.cost - b.cost;
  }
  const fork = a.arcs.findIndex(
    (arc, i) => arc.nextRank !== b.arcs[i]?.nextRank,
  );
  return (a.arcs[fork]?.nextRank ?? -1) - (b.arcs[fork]?.nextRank ?? -1);
}

function solve(search: PathSearch, family: Family, demands: Demands) {
  const { shared, shunned, arcs } = family;
  const placeOf = search.distance.map(() => -1);
  arcs
    .slice(0, shared + 1)
    .forEach((arc, place) => (placeOf[arc.tail] = place));
  const admits = ({ tail, head, nextRank }: Arc) => {
    const place = known(placeOf[tail]);
    if (place >= 0 && place < shared) {
      return nextRank === arcs[place]?.nextRank;
    }
    return placeOf[head] === -1 && (place < 0 || !shunned.includes(nextRank));
  };
  const { needsOperator, limitAt } = demands;
  const trail = search.bestTrails({ needsOperator, limitAt, admits })[
    search.graph.source
  ];
  return (
    trail && {
      shared,
      shunned,
      solved: true,
      arcs: arcsOf(trail),
      cost: trail.cost,
    }
  );
}

/** What is left of a solved family without its best path: one family for each place to leave it. */
function branches(search: PathSearch, parent: Family, maxCost: number) {
  const families: Family[] = [];
  const passed: number[] = [];
  let costSoFar = 0;
  parent.arcs.forEach((taken, place) => {
    passed.push(taken.tail);
    const choices = known(search.graph.arcsFrom[taken.tail]);
    const shunned =
      place === parent.shared
        ? [...parent.shunned, taken.nextRank]
        : [taken.nextRank];
    let cheapestLink = taken.cost;
    let exit: Arc | undefined;
    let cost = maxCost;
    for (const arc of choices) {
      const bound = costSoFar + arc.cost + known(search.distance[arc.head]);
      if (arc.nextRank === taken.nextRank) {
        cheapestLink = Math.min(cheapestLink, arc.cost);
      } else if (
        place >= parent.shared &&
        (bound < cost ||
          (bound === cost && arc.nextRank < (exit?.nextRank ?? Infinity))) &&
        !shunned.includes(arc.nextRank) &&
        !passed.includes(arc.head)
      ) {
        exit = arc;
        cost = bound;
      }
    }
    if (exit) {
      const arcs = [...parent.arcs.slice(0, place), exit];
      families.push({ shared: place, shunned, solved: false, arcs, cost });
    }
    costSoFar += cheapestLink;
  });
  return families;
}

/**
 * The best `count` paths with different stations, in order, by Lawler's method.
 * A family is searched only when its lower bound comes up, so most never are.
 */
export function rankedPaths(
  search: PathSearch,
  demands: Demands,
  count: number,
) {
  const maxCost = demands.limitAt(search.graph.source);
  const paths: (readonly Arc[])[] = [];
  const waiting: Family[] = [
    { shared: 0, shunned: [], solved: false, arcs: [], cost: 0 },
  ];
  for (let next = waiting.pop(); next && !search.gaveUp; next = waiting.pop()) {
    if (next.solved) {
      if (paths.push(next.arcs) === count) {
        break;
      }
      waiting.push(...branches(search, next, maxCost));
    } else {
      const solved = solve(search, next, demands);
      if (solved) {
        waiting.push(solved);
      }
    }
    waiting.sort((a, b) => compareFamilies(b, a));
  }
  return paths;
}
