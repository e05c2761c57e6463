import { known } from '../lookup.util';
import type {
  Arc,
  Graph,
  LineStop,
  NetworkLine,
  NetworkStation,
  Span,
} from '../network.type';
import {
  fareTenths,
  hasExpressService,
  operatingTenths,
  stopToward,
} from './span.util';

/** More than any route's fare km in tenths, so that operating km always decide first. */
const COST_PER_TENTH = 2 ** 26;

/** Not their difference, which is too large to return without allocating. */
export const compareCosts = (a: number, b: number) =>
  Number(a > b) - Number(a < b);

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

interface Layout {
  stations: NetworkStation[];
  lines: NetworkLine[];
  bars: NetworkStation[][];
}

export function buildGraph(
  { stations, lines, bars }: Layout,
  isNode: (station: NetworkStation) => boolean,
): Graph {
  const nodes = stations.filter(isNode);
  const nodeOf = stations.map(() => -1);
  nodes.forEach((station, node) => (nodeOf[station.rank] = node));
  const nodeAt = ({ station }: { station: NetworkStation }) =>
    known(nodeOf[station.rank]);

  const arcsFrom = nodes.map((): Arc[] => []);
  for (const line of lines) {
    const stops = line.stops.filter(stop => nodeAt(stop) >= 0);
    stops.reduce((from, to) => {
      const [tail, head] = [nodeAt(from), nodeAt(to)];
      known(arcsFrom[tail]).push(arcOf(from, to, tail, head));
      known(arcsFrom[head]).push(arcOf(to, from, head, tail));
      return to;
    });
  }

  const barsAt = nodes.map((): number[][] | undefined => undefined);
  for (const bar of bars) {
    const members = [...new Set(bar)].map(station => nodeAt({ station }));
    members.forEach(node => (barsAt[node] ??= []).push(members));
  }
  return { nodeOf, arcsFrom, barsAt };
}

export interface SectionGraph extends Omit<Graph, 'nodeOf'> {
  source: number;
  target: number;
}

const runsThrough = ({ from, to }: Arc, { line, index }: LineStop) =>
  from.line === line && from.index < index && index < to.index;

const replacing = (arcs: readonly Arc[] | undefined, old: Span, arc: Arc) =>
  known(arcs).map(other =>
    other.from === old.from && other.to === old.to ? arc : other,
  );

/** The station's node. Where it has none, one is added by cutting the arc that it lies in. */
function nodeFor(
  graph: Graph,
  arcsFrom: (readonly Arc[])[],
  station: NetworkStation,
) {
  const own = known(graph.nodeOf[station.rank]);
  if (own >= 0) {
    return own;
  }
  const stop = known(station.stops[0]);
  let nodeBefore = -1;
  for (let index = stop.index - 1; nodeBefore < 0; index -= 1) {
    nodeBefore = graph.nodeOf[known(stop.line.stops[index]).station.rank] ?? -1;
  }
  // The section's other end may have cut the same arc already.
  const isCut = (arc: Arc) => runsThrough(arc, stop);
  const whole = known(
    arcsFrom[nodeBefore]?.find(isCut) ?? arcsFrom.at(-1)?.find(isCut),
  );
  const { from, to, tail, head } = whole;
  const node = arcsFrom.length;
  arcsFrom.push([arcOf(stop, from, node, tail), arcOf(stop, to, node, head)]);
  arcsFrom[tail] = replacing(
    arcsFrom[tail],
    whole,
    arcOf(from, stop, tail, node),
  );
  arcsFrom[head] = replacing(
    arcsFrom[head],
    { from: to, to: from },
    arcOf(to, stop, head, node),
  );
  return node;
}

/** A copy of the graph in which both ends are nodes. */
export function withEnds(
  graph: Graph,
  first: NetworkStation,
  last: NetworkStation,
): SectionGraph {
  const arcsFrom = graph.arcsFrom.slice();
  const source = nodeFor(graph, arcsFrom, first);
  const target = nodeFor(graph, arcsFrom, last);
  return { arcsFrom, barsAt: graph.barsAt, source, target };
}
