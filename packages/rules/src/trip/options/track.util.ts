import type { Refusal } from '@railticket/contract';
import type {
  AllowedRoute,
  Network,
  NetworkStation,
} from '../../network/network.type';
import {
  findRoutes,
  reversedChoice,
  type findRouteById,
  type RouteChoice,
} from '../../network/routing/section.util';
import { isRefusal } from '../../refusal.util';
import { reversedRouteId } from '../leg.util';

/** The network as one trip sees it, searching each section once. */
export interface Track {
  network: Network;
  findRoute: (network: Network, routeId: string) => RouteChoice | Refusal;
  /** The allowed routes of a section, which may run from either end. */
  routesBetween: (one: NetworkStation, other: NetworkStation) => AllowedRoute[];
}

export function createTrack(
  network: Network,
  findRoute: typeof findRouteById,
): Track {
  const choices = new Map<string, RouteChoice | Refusal>();
  const sections = new Map<number, AllowedRoute[] | Refusal>();
  const keyOf = (one: NetworkStation, other: NetworkStation) =>
    Math.min(one.rank, other.rank) * network.stations.length +
    Math.max(one.rank, other.rank);
  const search: typeof findRoutes = (_, origin, dest) => {
    const routes = findRoutes(network, origin, dest);
    sections.set(keyOf(origin, dest), routes);
    return routes;
  };
  return {
    network,
    findRoute(_, routeId) {
      let choice = choices.get(routeId);
      if (!choice) {
        // The way back mostly needs the tickets of the way out, from their other ends.
        const out = choices.get(reversedRouteId(routeId));
        const back = out && (isRefusal(out) ? out : reversedChoice(out));
        choice = back ?? findRoute(network, routeId, search);
        choices.set(routeId, choice);
      }
      return choice;
    },
    routesBetween(one, other) {
      const routes =
        sections.get(keyOf(one, other)) ?? search(network, one, other);
      return isRefusal(routes) ? [] : routes;
    },
  };
}
