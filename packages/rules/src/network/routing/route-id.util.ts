import type { NetworkStation, Span } from '../network.type';

/** Joins the parts of a route id, so no station id may hold it. */
export const ROUTE_ID_SEPARATOR = '~';

const HASH_MULTIPLIER = 0x5bd1e995;

/** The same from either end. Route ids are stored with tickets, so this must never change. */
export function linkHash(oneId: string, otherId: string) {
  const text = [oneId, otherId].sort().join(ROUTE_ID_SEPARATOR);
  let hash = text.length;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), HASH_MULTIPLIER);
    hash ^= hash >>> 15;
  }
  return hash >>> 0;
}

/** Depends on the stations alone: not on km, lines or the order of the pack's rows. */
export function routeIdOf(
  origin: NetworkStation,
  dest: NetworkStation,
  spans: readonly Span[],
) {
  let sum = 0;
  for (const { from, to } of spans) {
    sum += Math.abs(to.linkHashSum - from.linkHashSum);
  }
  const digest = (sum >>> 2).toString(36);
  return origin.id + ROUTE_ID_SEPARATOR + dest.id + ROUTE_ID_SEPARATOR + digest;
}

export function endsOfRouteId(routeId: string) {
  const [originId = '', destId = ''] = routeId.split(ROUTE_ID_SEPARATOR, 2);
  return { originId, destId };
}
