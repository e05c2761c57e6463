import TinyQueue from 'tinyqueue';
import { known } from '../lookup.util';
import type { Graph } from '../network.type';
import { compareCosts } from './graph.util';

const byCost = (a: { cost: number }, b: { cost: number }) =>
  compareCosts(a.cost, b.cost);

/** By node: the least cost between it and `start`, barred or not. */
export function distancesFrom(arcsFrom: Graph['arcsFrom'], start: number) {
  const distance = new Array<number>(arcsFrom.length).fill(Infinity);
  distance[start] = 0;
  const queue = new TinyQueue([{ node: start, cost: 0 }], byCost);
  for (let next = queue.pop(); next; next = queue.pop()) {
    for (const arc of known(arcsFrom[next.node])) {
      const cost = next.cost + arc.cost;
      if (cost < (distance[arc.head] ?? Infinity)) {
        distance[arc.head] = cost;
        // A terminus leads nowhere new.
        if (known(arcsFrom[arc.head]).length > 1) {
          queue.push({ node: arc.head, cost });
        }
      }
    }
  }
  return distance;
}
