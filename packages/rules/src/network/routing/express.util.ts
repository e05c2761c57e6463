import { isRefusal } from '../../refusal.util';
import { known } from '../lookup.util';
import type { AllowedRoute, Network, Span } from '../network.type';
import { routeIdOf } from './route-id.util';
import { findRouteById, type RouteChoice } from './section.util';
import { hasExpressService, linksOf, operatingTenths } from './span.util';

export const expressServes = ({ spans }: AllowedRoute) =>
  spans[0]?.from.express === 'stop' &&
  spans.at(-1)?.to.express === 'stop' &&
  spans.every(hasExpressService);

/** Each part of `links` from one express stop to a later one that an express runs all along. */
function servedParts(links: Span[]) {
  const parts: { start: number; end: number; tenths: number }[] = [];
  let boardings: { start: number; at: number }[] = [];
  let travelled = 0;
  links.forEach((link, index) => {
    if (!hasExpressService(link)) {
      boardings = [];
      return;
    }
    if (link.from.express === 'stop') {
      boardings.push({ start: index, at: travelled });
    }
    travelled += operatingTenths(link);
    if (link.to.express === 'stop') {
      for (const { start, at } of boardings) {
        parts.push({ start, end: index + 1, tenths: travelled - at });
      }
    }
  });
  return parts;
}

/** A part can be refused as a section of its own; trying them all would be quadratic. */
const MAX_PARTS_TRIED = 200;

/** The longest part of a route that an express serves, that is an allowed route itself, and that `sells`. */
export function longestExpressPart(
  network: Network,
  route: AllowedRoute,
  sells: (part: AllowedRoute) => boolean,
): RouteChoice | undefined {
  const links = linksOf(route.spans);
  const parts = servedParts(links).sort((a, b) => b.tenths - a.tenths);
  for (const { start, end } of parts.slice(0, MAX_PARTS_TRIED)) {
    const id = routeIdOf(
      known(links[start]).from.station,
      known(links[end - 1]).to.station,
      links.slice(start, end),
    );
    const choice = findRouteById(network, id);
    if (!isRefusal(choice) && sells(choice.route)) {
      return choice;
    }
  }
  return undefined;
}
