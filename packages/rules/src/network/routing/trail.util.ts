import type { Arc } from '../network.type';
import { compareCosts } from './graph.util';

/** A way from the search's source to `node`. Trails share their beginnings. */
export interface Trail {
  node: number;
  cost: number;
  /** `cost` and the least that the rest of the way can add. */
  estimate: number;
  drawback: number;
  /** Uses operator track, or need not. */
  qualifies: boolean;
  /** The nodes on it that the search still keeps in mind here. */
  recalled: readonly number[];
  arcCount: number;
  arc: Arc | undefined;
  before: Trail | undefined;
  /** It has been looked over for broken rules. */
  checked: boolean;
}

function compareStations(a: Trail, b: Trail) {
  let order = a.arcCount - b.arcCount;
  let one: Trail | undefined = a;
  let other: Trail | undefined = b;
  // Walks back to where they part, so that the earliest difference is the last seen.
  while (one && other && one !== other) {
    const lead: number = one.arcCount - other.arcCount;
    if (lead === 0 && one.arc && other.arc) {
      order = one.arc.nextRank - other.arc.nextRank || order;
    }
    one = lead >= 0 ? one.before : one;
    other = lead <= 0 ? other.before : other;
  }
  return order;
}

/** The order of routes: km, fare km, station ids; then which parallel links they take. */
export function compareTrails(a: Trail, b: Trail) {
  return (
    compareCosts(a.estimate, b.estimate) ||
    compareStations(a, b) ||
    a.drawback - b.drawback
  );
}

/** Whether `earlier`, which is no longer, can go on in every way that a trail in this state can. */
export function outdoes(
  earlier: Trail,
  qualifies: boolean,
  recalled: readonly number[],
) {
  if (qualifies && !earlier.qualifies) {
    return false;
  }
  for (const node of earlier.recalled) {
    if (!recalled.includes(node)) {
      return false;
    }
  }
  return true;
}

/** Whether a trail was at a node before its last one. */
export function hasPassed(trail: Trail, node: number) {
  let at = trail.before;
  while (at && at.node !== node) {
    at = at.before;
  }
  return at !== undefined;
}

export function arcsOf(trail: Trail) {
  const arcs = new Array<Arc>(trail.arcCount);
  for (let at: Trail | undefined = trail; at?.arc; at = at.before) {
    arcs[at.arcCount - 1] = at.arc;
  }
  return arcs;
}
