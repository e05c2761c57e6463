import type { Refusal } from '@railticket/contract';
import { isRefusal } from '../../refusal.util';
import { known } from '../../network/lookup.util';
import type { Network, NetworkStation, Span } from '../../network/network.type';
import { expressFare } from '../../network/pricing/fare.util';
import { longestExpressPart } from '../../network/routing/express-part.util';
import type {
  findRouteById,
  RouteChoice,
} from '../../network/routing/section.util';
import { routeIdOf } from '../../network/routing/route-id.util';
import { linksOf } from '../../network/routing/span.util';
import type { Leg } from '../leg.util';
import type { Stretch } from './stretch.util';

export const PLAIN_KINDS = ['oneway', 'express'] as const;
export type PlainKind = (typeof PLAIN_KINDS)[number];

/** Stretches of one leg, for the fare and for the express. */
export type Cover = Record<PlainKind, readonly Stretch[]>;

/** A leg laid out on the track. */
export interface Course {
  leg: Leg;
  links: Span[];
  stations: NetworkStation[];
  /** By station id: its number along the leg. */
  placeOf: Map<string, number>;
  /** What every traveller must have covered. */
  needs: Cover;
}

export interface Track {
  network: Network;
  findRoute: typeof findRouteById;
}

export const routeIdOver = (
  { stations, links }: Course,
  { from, to }: Stretch,
) =>
  routeIdOf(known(stations[from]), known(stations[to]), links.slice(from, to));

/** The route, or the longest part of it that an express serves. */
function expressRide(network: Network, choice: RouteChoice) {
  const whole = expressFare(network, choice);
  return isRefusal(whole)
    ? (longestExpressPart(network, choice.route) ?? whole)
    : choice;
}

export function courseOf(
  { network, findRoute }: Track,
  leg: Leg,
  withFare: boolean,
): Course | Refusal {
  const choice = findRoute(network, leg.routeId);
  if (isRefusal(choice)) {
    return choice;
  }
  const ride = leg.express ? expressRide(network, choice) : undefined;
  if (ride && isRefusal(ride)) {
    return ride;
  }
  const links = linksOf(choice.route.spans);
  const stations = [choice.route.origin, ...links.map(({ to }) => to.station)];
  const placeOf = new Map(stations.map(({ id }, place) => [id, place]));
  const stretchOf = ({ route }: RouteChoice) => ({
    from: known(placeOf.get(route.origin.id)),
    to: known(placeOf.get(route.dest.id)),
  });
  return {
    leg,
    links,
    stations,
    placeOf,
    needs: {
      oneway: withFare ? [stretchOf(choice)] : [],
      express: ride ? [stretchOf(ride)] : [],
    },
  };
}
