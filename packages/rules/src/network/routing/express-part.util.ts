import TinyQueue from 'tinyqueue';
import { isRefusal } from '../../refusal.util';
import { known } from '../lookup.util';
import type { AllowedRoute, Network, Span } from '../network.type';
import { expressChargeTest, expressFare } from '../pricing/fare.util';
import { routeIdOf } from './route-id.util';
import { findRouteById, type RouteChoice } from './section.util';
import { hasExpressService, linksOf, operatingTenths } from './span.util';

/** A part can be refused as a section of its own, and trying every one would be quadratic. */
const MAX_PARTS_TRIED = 100;

interface Boarding {
  link: number;
  tenths: number;
}

/** A ride that ends before link `end`, from number `first` of `boardings` on. */
interface Part {
  boardings: Boarding[];
  first: number;
  end: number;
  tenths: number;
}

const lengthOf = ({ boardings, first, tenths }: Part) =>
  tenths - known(boardings[first]).tenths;

/** For each express stop, the longest ride to it that has an express charge. */
function pricedParts(network: Network, links: Span[]) {
  const mayBePriced = expressChargeTest(network, links);
  const parts: Part[] = [];
  let boardings: Boarding[] = [];
  let earliest = 0;
  let tenths = 0;
  links.forEach((link, index) => {
    if (!hasExpressService(link)) {
      boardings = [];
      earliest = 0;
      return;
    }
    if (link.from.express === 'stop') {
      boardings.push({ link: index, tenths });
    }
    tenths += operatingTenths(link);
    if (link.to.express === 'stop') {
      const end = index + 1;
      let first = earliest;
      while (
        first < boardings.length &&
        !mayBePriced(known(boardings[first]).link, end)
      ) {
        first += 1;
      }
      if (first < boardings.length) {
        parts.push({ boardings, first, end, tenths });
      }
      // A ride beyond the last band only gets longer, but a pair fare may still price it.
      if (network.pairFares.express.size === 0) {
        earliest = first;
      }
    }
  });
  return parts;
}

/** The longest part of a route that an express ticket can be bought for. */
export function longestExpressPart(
  network: Network,
  route: AllowedRoute,
  findRoute = findRouteById,
): RouteChoice | undefined {
  const links = linksOf(route.spans);
  const parts = new TinyQueue(
    pricedParts(network, links),
    (a, b) => lengthOf(b) - lengthOf(a) || a.end - b.end,
  );
  for (let tried = 0; tried < MAX_PARTS_TRIED; tried += 1) {
    const part = parts.pop();
    if (!part) {
      break;
    }
    const ride = links.slice(known(part.boardings[part.first]).link, part.end);
    const { from } = known(ride[0]);
    const { to } = known(ride.at(-1));
    const id = routeIdOf(from.station, to.station, ride);
    const choice = findRoute(network, id);
    if (!isRefusal(choice) && !isRefusal(expressFare(network, choice))) {
      return choice;
    }
    part.first += 1;
    if ((part.boardings[part.first]?.link ?? Infinity) < part.end) {
      parts.push(part);
    }
  }
  return undefined;
}
