import type { ForTrip, Party, Trip } from '@railticket/contract';
import { ROUTE_ID_SEPARATOR } from '../network/routing/route-id.util';

export { endsOfRouteId } from '../network/routing/route-id.util';

export type Way = Exclude<ForTrip['leg'], 'both'>;

/** One way of a trip. */
export type Leg = Party & {
  way: Way;
  routeId: string;
  day: string;
  express: boolean;
};

/** A route's id is its two ends and a digest that is the same from either. */
export function reversedRouteId(routeId: string) {
  const [originId, destId, ...digest] = routeId.split(ROUTE_ID_SEPARATOR);
  return [destId, originId, ...digest].join(ROUTE_ID_SEPARATOR);
}

export function legsOfTrip(trip: Trip): [Leg] | [Leg, Leg] {
  const { routeId, validFrom, returnOn, express, travellers, childCount } =
    trip;
  const legOf = (way: Way, id: string, day: string): Leg => ({
    express,
    travellers,
    childCount,
    way,
    routeId: id,
    day,
  });
  const out = legOf('out', routeId, validFrom);
  return returnOn === undefined
    ? [out]
    : [out, legOf('back', reversedRouteId(routeId), returnOn)];
}
