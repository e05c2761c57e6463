import type { Refusal, Trip } from '@railticket/contract';
import { isRefusal } from '../../refusal.util';
import { known } from '../../network/lookup.util';
import type { NetworkStation, Span } from '../../network/network.type';
import { expressFare } from '../../network/pricing/fare.util';
import { longestExpressPart } from '../../network/routing/express-part.util';
import type { RouteChoice } from '../../network/routing/section.util';
import { routeIdOf } from '../../network/routing/route-id.util';
import {
  linksOf,
  reversed,
  stationsAlong,
} from '../../network/routing/span.util';
import { legsOfTrip, type Leg } from '../leg.util';
import type { Stretch } from './stretch.util';
import type { Track } from './track.util';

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

export const routeIdOver = (
  { stations, links }: Course,
  { from, to }: Stretch,
) =>
  routeIdOf(known(stations[from]), known(stations[to]), links.slice(from, to));

/** The route, or the longest part of it that an express serves. */
function expressRide({ network, findRoute }: Track, choice: RouteChoice) {
  const whole = expressFare(network, choice);
  return isRefusal(whole)
    ? (longestExpressPart(network, choice.route, findRoute) ?? whole)
    : choice;
}

function laidOut(leg: Leg, links: Span[]) {
  const stations = stationsAlong(links);
  const placeOf = new Map<string, number>();
  stations.forEach(({ id }, place) => placeOf.set(id, place));
  return { leg, links, stations, placeOf };
}

/** The way out, then the way back over the same track and by the same express. */
export function coursesOf(track: Track, trip: Trip): Course[] | Refusal {
  const choice = track.findRoute(track.network, trip.routeId);
  if (isRefusal(choice)) {
    return choice;
  }
  const ride = trip.express ? expressRide(track, choice) : undefined;
  if (ride && isRefusal(ride)) {
    return ride;
  }
  const links = linksOf(choice.route.spans);
  return legsOfTrip(trip).map(leg => {
    const course = laidOut(leg, leg.way === 'out' ? links : reversed(links));
    const stretchOf = ({ route }: RouteChoice) => {
      const ends = [route.origin, route.dest].map(({ id }) =>
        known(course.placeOf.get(id)),
      );
      return { from: Math.min(...ends), to: Math.max(...ends) };
    };
    const needs = {
      oneway: trip.fare === false ? [] : [stretchOf(choice)],
      express: ride ? [stretchOf(ride)] : [],
    };
    return Object.assign(course, { needs });
  });
}
