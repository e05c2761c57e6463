import TinyQueue from 'tinyqueue';
import { known } from '../lookup.util';
import type { Arc } from '../network.type';
import type { SectionGraph } from './graph.util';
import { arcsOf, compareTrails, outdoes, type Trail } from './trail.util';

export const EVERY_NODE = -1;

/** Avoiding barred routings is NP-hard, so a pack built to defeat the search is cut off here. */
const MAX_EFFORT = 1_000_000;

const NOTHING: readonly never[] = [];

export interface Demands {
  needsOperator: boolean;
  /** The highest cost allowed from a node. */
  limitAt: (node: number) => number;
  admits?: (arc: Arc) => boolean;
}

/**
 * Finds best paths to one target that visit no station twice and are not barred.
 *
 * Dijkstra's search cannot know either, as it forgets where a path has been, and
 * remembering everything is exponential. So it starts by remembering nothing; when
 * its answer breaks a rule, it remembers the stations involved, over just the
 * stretch where they matter, and runs again (a dynamic ng-path relaxation).
 */
export class PathSearch {
  /** By node: the least cost to the target, barred or not. */
  readonly distance: number[];
  /** By node: up to which `distance` a trail remembers having passed it. */
  private readonly recallUntil: number[];
  private readonly placeOnPath: number[];
  private effort = 0;

  /** With `EVERY_NODE` as the graph's source, it finds a path from each node. */
  constructor(readonly graph: SectionGraph) {
    this.distance = distancesTo(graph);
    this.recallUntil = this.distance.map(() => -1);
    this.placeOnPath = this.distance.map(() => -1);
  }

  get gaveUp() {
    return this.effort > MAX_EFFORT;
  }

  /** By node. Nothing once it has given up. */
  bestTrails(demands: Demands): (Trail | undefined)[] {
    for (;;) {
      const best = this.sweep(demands);
      let lawful = true;
      for (const trail of best) {
        if (trail && this.learnsFrom(trail)) {
          lawful = false;
        }
      }
      if (lawful) {
        return best;
      }
    }
  }

  private sweep({ needsOperator, limitAt, admits }: Demands) {
    const { arcsInto, source, target } = this.graph;
    const best: (Trail | undefined)[] = new Array(arcsInto.length);
    const settled: (Trail[] | undefined)[] = new Array(arcsInto.length);
    const queue = new TinyQueue<Trail>([], compareTrails);
    if (!this.completesBar(target, NOTHING)) {
      queue.push({
        node: target,
        cost: 0,
        drawback: 0,
        qualifies: !needsOperator,
        recalled: NOTHING,
        arc: undefined,
        rest: undefined,
      });
    }
    const maxCost = limitAt(source);

    for (let trail = queue.pop(); trail; trail = queue.pop()) {
      if (this.gaveUp) {
        return [];
      }
      const { node } = trail;
      if (this.isOutdone(trail, settled[node])) {
        continue;
      }
      (settled[node] ??= []).push(trail);
      const isWanted = source === EVERY_NODE || node === source;
      if (isWanted && trail.qualifies && trail.cost <= limitAt(node)) {
        best[node] ??= trail;
      }
      if (node === source) {
        if (trail.qualifies) {
          break;
        }
        continue;
      }
      for (const arc of known(arcsInto[node])) {
        if (
          arc.tail !== target &&
          trail.cost + arc.cost <= maxCost &&
          (!admits || admits(arc)) &&
          !trail.recalled.includes(arc.tail) &&
          !this.completesBar(arc.tail, trail.recalled)
        ) {
          const longer = this.extend(trail, arc);
          if (!this.isOutdone(longer, settled[arc.tail])) {
            queue.push(longer);
          }
        }
      }
    }
    return best;
  }

  private isOutdone(trail: Trail, earlier: Trail[] | undefined) {
    if (!earlier) {
      return false;
    }
    if (trail.recalled.length > 0) {
      this.effort += earlier.length;
    }
    return earlier.some(other => outdoes(other, trail));
  }

  private extend(rest: Trail, arc: Arc): Trail {
    const node = arc.tail;
    const here = known(this.distance[node]);
    const matters = (passed: number) => here <= known(this.recallUntil[passed]);
    return {
      node,
      cost: rest.cost + arc.cost,
      drawback: rest.drawback + arc.drawback,
      qualifies: rest.qualifies || arc.onOperator,
      recalled:
        rest.recalled.length > 0 || matters(node)
          ? [...rest.recalled, node].filter(matters)
          : NOTHING,
      arc,
      rest,
    };
  }

  private completesBar(node: number, recalled: readonly number[]) {
    const { barsAt, source, target } = this.graph;
    return barsAt[node]?.some(bar =>
      bar.every(
        member =>
          member === node ||
          member === source ||
          member === target ||
          recalled.includes(member),
      ),
    );
  }

  /** True if the trail breaks a rule, which no later sweep then breaks in the same way. */
  private learnsFrom(trail: Trail) {
    const { barsAt, source, target } = this.graph;
    const { placeOnPath, recallUntil, distance } = this;
    const nodes = arcsOf(trail).map(arc => arc.tail);
    let broken = false;
    const recall = (passed: number, from: number, to: number) => {
      broken = true;
      for (const node of nodes.slice(from, to + 1)) {
        recallUntil[passed] = Math.max(
          known(recallUntil[passed]),
          known(distance[node]),
        );
      }
    };
    const placeOf = (node: number) => known(placeOnPath[node]);

    nodes.forEach((node, place) => {
      if (placeOf(node) >= 0) {
        recall(node, placeOf(node), place);
      }
      placeOnPath[node] = place;
      for (const bar of barsAt[node] ?? NOTHING) {
        const inner = bar.filter(end => end !== source && end !== target);
        const first = Math.min(...inner.map(placeOf));
        if (first >= 0) {
          inner.forEach(member => recall(member, first, placeOf(member)));
        }
      }
    });
    nodes.forEach(node => (placeOnPath[node] = -1));
    return broken;
  }
}

function distancesTo({ arcsInto, target }: SectionGraph) {
  const distance = arcsInto.map(() => Infinity);
  distance[target] = 0;
  const queue = new TinyQueue(
    [{ node: target, cost: 0 }],
    (a, b) => a.cost - b.cost,
  );
  for (let next = queue.pop(); next; next = queue.pop()) {
    for (const arc of known(arcsInto[next.node])) {
      const cost = next.cost + arc.cost;
      if (cost < known(distance[arc.tail])) {
        distance[arc.tail] = cost;
        queue.push({ node: arc.tail, cost });
      }
    }
  }
  return distance;
}
