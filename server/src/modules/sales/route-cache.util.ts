import { isRefusal } from '@railticket/rules';
import { findRouteById, type RouteChoice } from '@railticket/rules/network';
import { LRUCache } from 'lru-cache';

const MAX_ROUTES = 5000;

/** `findRouteById` for one network. Refusals are not kept, so made-up ids push nothing out. */
export function createRouteCache(): typeof findRouteById {
  const found = new LRUCache<string, RouteChoice>({ max: MAX_ROUTES });
  return (network, routeId) => {
    const kept = found.get(routeId);
    if (kept) {
      return kept;
    }
    const choice = findRouteById(network, routeId);
    if (!isRefusal(choice)) {
      found.set(routeId, choice);
    }
    return choice;
  };
}
