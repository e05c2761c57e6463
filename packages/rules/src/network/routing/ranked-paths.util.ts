import { known } from '../lookup.util';
import type { Arc } from '../network.type';
import { compareCosts } from './graph.util';
import { ANY_COURSE, type Course, type PathSearch } from './path-search.util';
import { arcsOf } from './trail.util';

/** Once solved, `arcs` and `cost` are those of its best path; before, a lower bound. */
interface Family extends Course {
  solved: boolean;
  cost: number;
}

function compareStations(a: Family, b: Family) {
  const fork = a.arcs.findIndex(
    (arc, place) => arc.nextRank !== b.arcs[place]?.nextRank,
  );
  return fork < 0
    ? a.arcs.length - b.arcs.length
    : known(a.arcs[fork]).nextRank - (b.arcs[fork]?.nextRank ?? -1);
}

const bestLast = (b: Family, a: Family) =>
  compareCosts(a.cost, b.cost) || compareStations(a, b);

function solve(
  search: PathSearch,
  needsOperator: boolean,
  course: Course,
  maxCost: number,
): Family | undefined {
  const [trail] = search.bestTrails(needsOperator, course, maxCost);
  const { shared, shunned } = course;
  return (
    trail && {
      arcs: arcsOf(trail),
      shared,
      shunned,
      solved: true,
      cost: trail.cost,
    }
  );
}

/** What is left of a solved family without its best path: one family for each place to leave it. */
function branches(search: PathSearch, parent: Family, rest: readonly number[]) {
  const families: Family[] = [];
  let costSoFar = 0;
  let cameFrom = -1;
  parent.arcs.forEach((taken, place) => {
    const ruledOut = place === parent.shared ? parent.shunned : [];
    let cheapestLink = taken.cost;
    let exit: Arc | undefined;
    let cost = search.maxCost;
    for (const arc of known(search.graph.arcsFrom[taken.tail])) {
      const bound = costSoFar + arc.cost + (rest[arc.head] ?? 0);
      if (arc.nextRank === taken.nextRank) {
        cheapestLink = Math.min(cheapestLink, arc.cost);
      } else if (
        place >= parent.shared &&
        arc.head !== cameFrom &&
        (bound < cost ||
          (bound === cost && arc.nextRank < (exit?.nextRank ?? Infinity))) &&
        !ruledOut.includes(arc.nextRank)
      ) {
        exit = arc;
        cost = bound;
      }
    }
    if (exit) {
      const arcs = parent.arcs.slice(0, place + 1);
      arcs[place] = exit;
      families.push({
        arcs,
        shared: place,
        shunned: [...ruledOut, taken.nextRank],
        solved: false,
        cost,
      });
    }
    costSoFar += cheapestLink;
    cameFrom = taken.tail;
  });
  return families;
}

/**
 * The best `count` paths with different stations, in order, by Lawler's method.
 * A family is searched only when its lower bound comes up, so most never are.
 */
export function rankedPaths(
  search: PathSearch,
  needsOperator: boolean,
  count: number,
) {
  const paths: (readonly Arc[])[] = [];
  const waiting: Family[] = [];
  let rest: readonly number[] | undefined;
  let next = solve(search, needsOperator, ANY_COURSE, search.maxCost);
  while (next && !search.gaveUp) {
    if (next.solved) {
      if (paths.push(next.arcs) === count) {
        break;
      }
      rest ??= search.leastRest(next.cost);
      waiting.push(...branches(search, next, rest));
    } else {
      // With enough paths in hand, only a better one than the last of them matters.
      const last = waiting
        .filter(({ solved }) => solved)
        .at(paths.length - count);
      const solved = solve(
        search,
        needsOperator,
        next,
        last?.cost ?? search.maxCost,
      );
      if (solved) {
        waiting.push(solved);
      }
    }
    next = waiting.sort(bestLast).pop();
  }
  return paths;
}
