import { known } from '../lookup.util';
import type {
  Arc,
  Graph,
  LineStop,
  NetworkLine,
  NetworkStation,
} from '../network.type';
import {
  fareTenths,
  hasExpressService,
  operatingTenths,
  stopToward,
} from './span.util';

/** More than any route's fare km in tenths, so that operating km always decide first. */
const COST_PER_TENTH = 2 ** 26;

/** The highest cost within the detour limit of a section with this shortest path. */
export function detourLimit(shortestCost: number, maxDetourPercent: number) {
  const shortest = Math.floor(shortestCost / COST_PER_TENTH);
  const longest = shortest + Math.floor((shortest * maxDetourPercent) / 100);
  return (longest + 1) * COST_PER_TENTH - 1;
}

/** The end of a line, or a station where lines meet. */
export const isJunction = ({ stops }: NetworkStation) =>
  stops.length !== 1 ||
  stops.some(({ index, line }) => index === 0 || !line.stops[index + 1]);

function arcOf(from: LineStop, to: LineStop, tail: number, head: number): Arc {
  const span = { from, to };
  const onOperator = from.line.operator === 'main';
  return {
    from,
    to,
    tail,
    head,
    cost: operatingTenths(span) * COST_PER_TENTH + fareTenths(span),
    nextRank: stopToward(from, to).station.rank,
    onOperator,
    drawback:
      (onOperator ? 0 : 8) +
      (hasExpressService(span) ? 0 : 4) +
      (from.express === 'stop' ? 0 : 1) +
      (to.express === 'stop' ? 0 : 1),
  };
}

/** The arcs, both ways, between each of a line's `stops` and the next. */
function arcsAlong(stops: LineStop[], nodeAt: (stop: LineStop) => number) {
  const arcs: Arc[] = [];
  stops.reduce((from, to) => {
    const tail = nodeAt(from);
    const head = nodeAt(to);
    arcs.push(arcOf(from, to, tail, head), arcOf(to, from, head, tail));
    return to;
  });
  return arcs;
}

interface Track {
  stations: NetworkStation[];
  lines: NetworkLine[];
  bars: NetworkStation[][];
}

export function buildGraph(
  { stations, lines, bars }: Track,
  isNode: (station: NetworkStation) => boolean,
): Graph {
  const nodes = stations.filter(isNode);
  const nodeOf = stations.map(() => -1);
  nodes.forEach((station, node) => (nodeOf[station.rank] = node));
  const nodeAt = ({ station }: { station: NetworkStation }) =>
    known(nodeOf[station.rank]);

  const arcsFrom = nodes.map((): Arc[] => []);
  const arcsInto = nodes.map((): Arc[] => []);
  for (const line of lines) {
    const stops = line.stops.filter(stop => nodeAt(stop) >= 0);
    for (const arc of arcsAlong(stops, nodeAt)) {
      known(arcsFrom[arc.tail]).push(arc);
      known(arcsInto[arc.head]).push(arc);
    }
  }

  const barsAt = nodes.map((): number[][] | undefined => undefined);
  for (const bar of bars) {
    const members = [...new Set(bar)].map(station => nodeAt({ station }));
    members.forEach(node => (barsAt[node] ??= []).push(members));
  }
  return { nodeOf, arcsFrom, arcsInto, barsAt };
}

export interface SectionGraph extends Omit<Graph, 'nodeOf'> {
  source: number;
  target: number;
}

/** A copy of the graph in which both ends are nodes, by cutting the arcs that they lie in. */
export function withEnds(
  graph: Graph,
  first: NetworkStation,
  last: NetworkStation,
): SectionGraph {
  const arcsFrom = [...graph.arcsFrom];
  const arcsInto = [...graph.arcsInto];
  const added: NetworkStation[] = [];
  const nodeAt = ({ station }: { station: NetworkStation }) => {
    const cut = added.indexOf(station);
    return cut < 0
      ? known(graph.nodeOf[station.rank])
      : graph.arcsFrom.length + cut;
  };
  const nodeBeside = (start: LineStop, step: 1 | -1) => {
    let stop = start;
    do {
      stop = known(stop.line.stops[stop.index + step]);
    } while (nodeAt(stop) < 0);
    return stop;
  };

  for (const station of [first, last]) {
    if (nodeAt({ station }) >= 0) {
      continue;
    }
    const stop = known(station.stops[0]);
    const before = nodeBeside(stop, -1);
    const after = nodeBeside(stop, 1);
    const isUncut = ({ from, to }: Arc) =>
      !(from === before && to === after) && !(from === after && to === before);
    added.push(station);
    arcsFrom.push([]);
    arcsInto.push([]);
    for (const arc of arcsAlong([before, stop, after], nodeAt)) {
      arcsFrom[arc.tail] = [arc, ...known(arcsFrom[arc.tail]).filter(isUncut)];
      arcsInto[arc.head] = [arc, ...known(arcsInto[arc.head]).filter(isUncut)];
    }
  }
  return {
    arcsFrom,
    arcsInto,
    barsAt: graph.barsAt,
    source: nodeAt({ station: first }),
    target: nodeAt({ station: last }),
  };
}
