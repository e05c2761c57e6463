import type { Refusal, RefusalCode } from '@railticket/contract';
import { isRefusal } from '../../refusal.util';
import { known } from '../lookup.util';
import type { AllowedRoute, Network, NetworkStation } from '../network.type';
import { withEnds } from './graph.util';
import { ANY_COURSE, EVERY_NODE, PathSearch } from './path-search.util';
import { rankedPaths } from './ranked-paths.util';
import { endsOfRouteId, routeIdOf } from './route-id.util';
import { reversed, totalTenths } from './span.util';

export const stationRefusal = (station: NetworkStation): Refusal | undefined =>
  station.saleable
    ? undefined
    : { code: 'stationNotSaleable', details: { stationId: station.id } };

function endsRefusal(
  origin: NetworkStation,
  dest: NetworkStation,
): Refusal | undefined {
  const unsold = stationRefusal(origin) ?? stationRefusal(dest);
  if (unsold) {
    return unsold;
  }
  if (origin === dest) {
    return { code: 'sameStation' };
  }
  return origin.operator === 'partner' && dest.operator === 'partner'
    ? { code: 'operatorStationRequired' }
    : undefined;
}

const routelessCode = (hasPartnerPath: boolean) =>
  hasPartnerPath ? 'partnerOnlySection' : 'noAllowedRoute';

/** The allowed routes of a section, best first; never an empty list. */
export function findRoutes(
  { junctionGraph, settings }: Network,
  origin: NetworkStation,
  dest: NetworkStation,
): AllowedRoute[] | Refusal {
  const refusal = endsRefusal(origin, dest);
  if (refusal) {
    return refusal;
  }
  // Ties are read from the lower id, so both directions are one search.
  const forward = origin.rank < dest.rank;
  const graph = forward
    ? withEnds(junctionGraph, origin, dest)
    : withEnds(junctionGraph, dest, origin);
  const search = new PathSearch(graph, settings.maxDetourPercent);
  if (search.distance[graph.source] === Infinity) {
    return { code: 'noAllowedRoute' };
  }
  const paths = rankedPaths(search, true, settings.maxRoutes);
  if (paths.length === 0) {
    const code = routelessCode(rankedPaths(search, false, 1).length > 0);
    return { code: search.gaveUp ? 'unavailable' : code };
  }
  return paths.map(arcs => ({
    id: routeIdOf(origin, dest, arcs),
    origin,
    dest,
    spans: forward ? arcs : reversed(arcs),
    kmTenths: totalTenths(arcs),
  }));
}

/** A route, with all the allowed routes of its section. */
export interface RouteChoice {
  route: AllowedRoute;
  among: AllowedRoute[];
  /** Kept here by `viaOf`, for a caller that reuses the choice. */
  via?: NetworkStation[];
}

export function findRouteById(
  network: Network,
  routeId: string,
  search = findRoutes,
): RouteChoice | Refusal {
  const { originId, destId } = endsOfRouteId(routeId);
  const origin = network.stationById.get(originId);
  const dest = network.stationById.get(destId);
  const found = origin && dest ? search(network, origin, dest) : [];
  const among = isRefusal(found) ? [] : found;
  const route = among.find(({ id }) => id === routeId);
  return route ? { route, among } : { code: 'routeNotAllowed' };
}

/** The same choice from the other end, with no search. */
export function reversedChoice({
  route,
  among,
  via,
}: RouteChoice): RouteChoice {
  const back = among.map(({ origin, dest, spans, kmTenths }) => ({
    id: routeIdOf(dest, origin, spans),
    origin: dest,
    dest: origin,
    spans: reversed(spans),
    kmTenths,
  }));
  return {
    route: known(back[among.indexOf(route)]),
    among: back,
    via: via && [...via].reverse(),
  };
}

/** What `findRoutes` would refuse from one origin, for every station at the price of one search. */
export function blockedFrom(
  network: Network,
  origin: NetworkStation,
): (dest: NetworkStation) => RefusalCode | undefined {
  const stationGraph = network.stationGraph();
  const nodeOf = ({ rank }: NetworkStation) => known(stationGraph.nodeOf[rank]);
  const search = new PathSearch(
    { ...stationGraph, source: nodeOf(origin), target: EVERY_NODE },
    network.settings.maxDetourPercent,
  );
  const reached = (needsOperator: boolean) =>
    new Set(
      search.bestTrails(needsOperator, ANY_COURSE).map(({ node }) => node),
    );
  const allowed = reached(true);
  let unbarred: Set<number> | undefined;
  return dest => {
    const refusal = endsRefusal(origin, dest);
    if (refusal || allowed.has(nodeOf(dest))) {
      return refusal?.code;
    }
    unbarred ??= reached(false);
    return search.gaveUp
      ? undefined
      : routelessCode(unbarred.has(nodeOf(dest)));
  };
}
