import type { Arc } from '../network.type';

/** A way from `node` to the search's target. Trails share their tails. */
export interface Trail {
  node: number;
  cost: number;
  drawback: number;
  /** Uses operator track, or need not. */
  qualifies: boolean;
  /** The nodes on it that the search still keeps in mind here. */
  recalled: readonly number[];
  arc: Arc | undefined;
  rest: Trail | undefined;
}

/** The order of routes: km, fare km, station ids; then which parallel links they take. */
export function compareTrails(a: Trail, b: Trail) {
  if (a.cost !== b.cost) {
    return a.cost - b.cost;
  }
  let one: Trail | undefined = a;
  let other: Trail | undefined = b;
  while (one?.arc && other?.arc && one !== other) {
    if (one.arc.nextRank !== other.arc.nextRank) {
      return one.arc.nextRank - other.arc.nextRank;
    }
    one = one.rest;
    other = other.rest;
  }
  return a.drawback - b.drawback;
}

/** Whether `earlier`, which is no longer, can go on in every way that `trail` can. */
export const outdoes = (earlier: Trail, trail: Trail) =>
  (earlier.qualifies || !trail.qualifies) &&
  earlier.recalled.every(node => trail.recalled.includes(node));

export function arcsOf(trail: Trail) {
  const arcs: Arc[] = [];
  for (let at: Trail | undefined = trail; at?.arc; at = at.rest) {
    arcs.push(at.arc);
  }
  return arcs;
}
