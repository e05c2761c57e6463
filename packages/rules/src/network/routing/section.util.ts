import type { Refusal, RefusalCode } from '@railticket/contract';
import { isRefusal } from '../../refusal.util';
import { known } from '../lookup.util';
import type { AllowedRoute, Network, NetworkStation } from '../network.type';
import { detourLimit, withEnds } from './graph.util';
import { EVERY_NODE, PathSearch } from './path-search.util';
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
  const search = new PathSearch(graph);
  const shortest = known(search.distance[graph.source]);
  if (shortest === Infinity) {
    return { code: 'noAllowedRoute' };
  }
  const limit = detourLimit(shortest, settings.maxDetourPercent);
  const best = (count: number, needsOperator: boolean) =>
    rankedPaths(search, { needsOperator, limitAt: () => limit }, count);

  const paths = best(settings.maxRoutes, true);
  if (paths.length === 0) {
    const code = routelessCode(best(1, false).length > 0);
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
}

export function findRouteById(
  network: Network,
  routeId: string,
): RouteChoice | Refusal {
  const { originId, destId } = endsOfRouteId(routeId);
  const origin = network.stationById.get(originId);
  const dest = network.stationById.get(destId);
  const found = origin && dest ? findRoutes(network, origin, dest) : [];
  const among = isRefusal(found) ? [] : found;
  const route = among.find(({ id }) => id === routeId);
  return route ? { route, among } : { code: 'routeNotAllowed' };
}

/** What `findRoutes` would refuse from one origin, for every station at the price of one search. */
export function blockedFrom(
  { stationGraph, settings }: Network,
  origin: NetworkStation,
): (dest: NetworkStation) => RefusalCode | undefined {
  const nodeOf = ({ rank }: NetworkStation) => known(stationGraph.nodeOf[rank]);
  const search = new PathSearch({
    ...stationGraph,
    source: EVERY_NODE,
    target: nodeOf(origin),
  });
  const limitAt = (node: number) =>
    node === EVERY_NODE
      ? Infinity
      : detourLimit(known(search.distance[node]), settings.maxDetourPercent);
  const allowed = search.bestTrails({ needsOperator: true, limitAt });
  const unbarred = search.bestTrails({ needsOperator: false, limitAt });
  return dest =>
    endsRefusal(origin, dest)?.code ??
    (allowed[nodeOf(dest)] || search.gaveUp
      ? undefined
      : routelessCode(unbarred[nodeOf(dest)] !== undefined));
}
