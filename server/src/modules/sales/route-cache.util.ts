import { isRefusal } from '@railticket/rules';
import {
  findRouteById,
  type Network,
  type RouteChoice,
} from '@railticket/rules/network';
import { LRUCache } from 'lru-cache';

const MAX_ROUTES = 5000;

/** `findRouteById`, remembered for each edition. Refusals are not kept, so made-up ids push nothing out. */
export function createRouteCache(): typeof findRouteById {
  const caches = new Map<Network, LRUCache<string, RouteChoice>>();
  return (network, routeId, search) => {
    let found = caches.get(network);
    if (!found) {
      found = new LRUCache({ max: MAX_ROUTES });
      caches.set(network, found);
    }
    const kept = found.get(routeId);
    if (kept) {
      return kept;
    }
    const choice = findRouteById(network, routeId, search);
    if (!isRefusal(choice)) {
      found.set(routeId, choice);
    }
    return choice;
  };
}
