import TinyQueue from 'tinyqueue';
import { known } from '../lookup.util';
import type { Arc } from '../network.type';
import { distancesFrom } from './distance.util';
import { detourLimit, type SectionGraph } from './graph.util';
import { NOTHING, Recall } from './recall.util';
import { compareTrails, outdoes, type Trail } from './trail.util';

/** As a graph's target: find a path to each node. */
export const EVERY_NODE = -1;

/** Avoiding barred routings is NP-hard, so a pack built to defeat the search is cut off here. */
const MAX_EFFORT = 1_000_000;

/** The paths that follow the first `shared` of `arcs`, then go to no station in `shunned`. */
export interface Course {
  arcs: readonly Arc[];
  shared: number;
  shunned: readonly number[];
}

export const ANY_COURSE: Course = { arcs: [], shared: 0, shunned: [] };

function keepsTo({ arcs, shared, shunned }: Course, place: number, arc: Arc) {
  if (place < shared) {
    return arc.nextRank === arcs[place]?.nextRank;
  }
  return place > shared || !shunned.includes(arc.nextRank);
}

/** An A* search for best paths that visit no station twice, and are neither barred nor detours. */
export class PathSearch {
  /** By node: the least cost to the target, or from the source if every node is one. */
  readonly distance: number[];
  /** The detour limit of the path to the target. */
  readonly maxCost: number;
  private readonly recall: Recall;
  private effort = 0;

  constructor(
    readonly graph: SectionGraph,
    private readonly maxDetourPercent: number,
  ) {
    const { arcsFrom, source, target } = graph;
    const toAll = target === EVERY_NODE;
    this.distance = distancesFrom(arcsFrom, toAll ? source : target);
    this.maxCost = toAll ? Infinity : this.limitAt(source);
    this.recall = new Recall(graph, this.distance, toAll ? 1 : -1);
  }

  get gaveUp() {
    return this.effort > MAX_EFFORT;
  }

  /** The best trail to each target that has one. None once it has given up. */
  bestTrails(needsOperator: boolean, course: Course, maxCost = this.maxCost) {
    for (;;) {
      const settled = new Array<Trail[] | undefined>(this.distance.length);
      const best = this.sweep(needsOperator, course, maxCost, settled);
      let lawful = true;
      for (const trail of best) {
        lawful = !this.recall.learnsFrom(trail, settled) && lawful;
      }
      if (lawful) {
        return best;
      }
    }
  }

  /**
   * By node: the least that the way on to the target can cost. Where bars have lengthened
   * the best path, `distance` is far too hopeful, so a search from the other end measures it.
   */
  leastRest(bestCost: number): readonly number[] {
    const { graph, distance, maxCost } = this;
    if (bestCost === distance[graph.source]) {
      return distance;
    }
    const backwards = new PathSearch(
      { ...graph, source: graph.target, target: graph.source },
      this.maxDetourPercent,
    );
    backwards.bestTrails(false, ANY_COURSE);
    const settled = new Array<Trail[] | undefined>(distance.length);
    backwards.sweep(false, ANY_COURSE, maxCost, settled, true);
    return backwards.gaveUp
      ? distance
      : Array.from(settled, trails => trails?.[0]?.cost ?? Infinity);
  }

  private limitAt(node: number) {
    return detourLimit(this.distance[node] ?? Infinity, this.maxDetourPercent);
  }

  private sweep(
    needsOperator: boolean,
    course: Course,
    maxCost: number,
    settled: (Trail[] | undefined)[],
    isExhaustive = false,
  ): Trail[] {
    const { arcsFrom, source, target } = this.graph;
    const best: Trail[] = [];
    const closed = new Array<boolean>(settled.length);
    const queue = new TinyQueue<Trail>([], compareTrails);
    if (!this.recall.forbids(NOTHING, source)) {
      queue.push(startAt(source, !needsOperator));
    }

    for (let trail = queue.pop(); trail; trail = queue.pop()) {
      const { node, qualifies, arcCount } = trail;
      const earlier = settled[node];
      if (this.gaveUp) {
        return [];
      }
      if (earlier && this.isOutdone(qualifies, trail.recalled, earlier)) {
        continue;
      }
      if (
        target === EVERY_NODE &&
        qualifies &&
        trail.cost <= this.limitAt(node) &&
        !earlier?.some(other => other.qualifies)
      ) {
        best.push(trail);
      }
      if (earlier) {
        earlier.push(trail);
      } else {
        settled[node] = [trail];
      }
      if (node === target) {
        if (qualifies && !isExhaustive) {
          return [trail];
        }
        continue;
      }
      if (arcCount <= course.shared) {
        closed[node] = true;
      }
      for (const arc of known(arcsFrom[node])) {
        const { head } = arc;
        const rest = target === EVERY_NODE ? 0 : (this.distance[head] ?? 0);
        if (
          trail.cost + arc.cost + rest <= maxCost &&
          (arcCount < course.shared || !closed[head]) &&
          keepsTo(course, arcCount, arc) &&
          !this.recall.forbids(trail.recalled, head)
        ) {
          const longer = this.extend(trail, arc, rest, settled[head]);
          if (longer) {
            queue.push(longer);
          }
        }
      }
    }
    return best;
  }

  private isOutdone(
    qualifies: boolean,
    recalled: readonly number[],
    earlier: Trail[],
  ) {
    if (recalled.length > 0) {
      this.effort += earlier.length;
    }
    for (const other of earlier) {
      if (outdoes(other, qualifies, recalled)) {
        return true;
      }
    }
    return false;
  }

  /** The trail one arc longer, unless one of `rivals`, which got there first, outdoes it. */
  private extend(
    before: Trail,
    arc: Arc,
    rest: number,
    rivals: Trail[] | undefined,
  ): Trail | undefined {
    const qualifies = before.qualifies || arc.onOperator;
    const recalled = this.recall.after(before.recalled, arc.head);
    if (rivals && this.isOutdone(qualifies, recalled, rivals)) {
      return undefined;
    }
    const cost = before.cost + arc.cost;
    return {
      node: arc.head,
      cost,
      estimate: cost + rest,
      drawback: before.drawback + arc.drawback,
      qualifies,
      recalled,
      arcCount: before.arcCount + 1,
      arc,
      before,
      checked: false,
    };
  }
}

const startAt = (node: number, qualifies: boolean): Trail => ({
  node,
  cost: 0,
  estimate: 0,
  drawback: 0,
  qualifies,
  recalled: NOTHING,
  arcCount: 0,
  arc: undefined,
  before: undefined,
  checked: true,
});
