import type { SectionGraph } from './graph.util';
import { hasPassed, type Trail } from './trail.util';

export const NOTHING: readonly never[] = [];

/**
 * What trails remember of where they have been.
 *
 * A shortest-path search forgets, so it can neither avoid a barred routing nor know
 * that a station comes twice, and remembering everything is exponential. So trails
 * start by remembering nothing; when an answer breaks a rule, they remember the
 * stations involved, over just the stretch where those matter, and the search runs
 * again. This is exact, and known as dynamic ng-path relaxation.
 */
export class Recall {
  /** By node: up to which `progress` a trail remembers having passed it. */
  private until: number[] | undefined;

  /** `distance` times `direction` is a node's progress, which mostly grows along a trail. */
  constructor(
    private readonly graph: SectionGraph,
    private readonly distance: readonly number[],
    private readonly direction: 1 | -1,
  ) {}

  after(recalled: readonly number[], node: number) {
    if (!this.until) {
      return NOTHING;
    }
    const isUnchanged =
      !this.keeps(node, node) && this.keepsAll(recalled, node);
    return isUnchanged ? recalled : this.keptAt(node, [...recalled, node]);
  }

  forbids(recalled: readonly number[], node: number) {
    const bars = this.graph.barsAt[node];
    return (
      (recalled.length > 0 && recalled.includes(node)) ||
      (bars !== undefined && this.completesAny(bars, recalled, node))
    );
  }

  /** True if the trail breaks a rule, which no later trail then breaks in the same way. */
  learnsFrom(trail: Trail, timesReached: readonly (Trail[] | undefined)[]) {
    let broken = false;
    for (let at: Trail | undefined = trail; at && !at.checked; at = at.before) {
      const { node } = at;
      at.checked = true;
      if (timesReached[node]?.[1] && hasPassed(at, node)) {
        this.remember([node], at);
        broken = true;
      }
      const bars = this.isEnd(node) ? undefined : this.graph.barsAt[node];
      for (const bar of bars ?? NOTHING) {
        broken = this.learnsIfBarred(bar, at) || broken;
      }
    }
    return broken;
  }

  private learnsIfBarred(bar: readonly number[], trail: Trail) {
    for (const node of bar) {
      if (this.isOnTheWay(node, trail) && !hasPassed(trail, node)) {
        return false;
      }
    }
    this.remember(
      bar.filter(node => this.isOnTheWay(node, trail)),
      trail,
    );
    return true;
  }

  /** Neither an end of the section nor where the trail now stands. */
  private isOnTheWay(node: number, trail: Trail) {
    return node !== trail.node && !this.isEnd(node);
  }

  /** The trail passed all of `nodes` before its last one, so they are remembered that far. */
  private remember(nodes: number[], trail: Trail) {
    const needed = new Map<number, number>();
    let furthest = -Infinity;
    for (
      let at = trail.before;
      at && needed.size < nodes.length;
      at = at.before
    ) {
      furthest = Math.max(furthest, this.progressAt(at.node));
      if (nodes.includes(at.node) && !needed.has(at.node)) {
        needed.set(at.node, furthest);
      }
    }
    this.until ??= this.distance.map(() => -Infinity);
    for (const [node, progress] of needed) {
      this.until[node] = Math.max(this.until[node] ?? progress, progress);
    }
  }

  private completesAny(
    bars: readonly (readonly number[])[],
    recalled: readonly number[],
    node: number,
  ) {
    return bars.some(bar =>
      bar.every(
        member =>
          member === node || this.isEnd(member) || recalled.includes(member),
      ),
    );
  }

  private keptAt(node: number, passed: number[]) {
    return passed.filter(one => this.keeps(one, node));
  }

  private keepsAll(passed: readonly number[], at: number) {
    for (const one of passed) {
      if (!this.keeps(one, at)) {
        return false;
      }
    }
    return true;
  }

  private keeps(passed: number, at: number) {
    return this.progressAt(at) <= (this.until?.[passed] ?? -Infinity);
  }

  private progressAt(node: number) {
    return this.direction * (this.distance[node] ?? Infinity);
  }

  private isEnd(node: number) {
    return node === this.graph.source || node === this.graph.target;
  }
}
