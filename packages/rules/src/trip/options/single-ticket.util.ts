import TinyQueue from 'tinyqueue';
import { known } from '../../network/lookup.util';
import type { Network } from '../../network/network.type';
import { ticketFare } from '../../network/pricing/fare.util';
import { hasExpressService } from '../../network/routing/span.util';
import { isRefusal } from '../../refusal.util';
import { routeIdOver, type Course, type PlainKind } from './course.util';
import type { UnsoldStretches } from './unsold-stretches.util';
import { priceFloor } from './price-floor.util';
import { contains, type Stretch } from './stretch.util';
import type { Track } from './track.util';

/** A plain ticket that can be sold for a stretch of a leg. */
export interface Single extends Stretch {
  routeId: string;
  adultYen: number;
}

interface Candidate extends Stretch {
  floorYen: number;
}

const cheaperFirst = (a: Candidate, b: Candidate) =>
  a.floorYen - b.floorYen || a.to - a.from - (b.to - b.from) || a.from - b.from;

/** A pair fare may be below the bands, so each one along the leg is a candidate of its own. */
function pairFaresAlong(
  { pairFares }: Network,
  { stations, placeOf }: Course,
  kind: PlainKind,
) {
  const pairs: Candidate[] = [];
  stations.forEach((station, from) => {
    const fares = pairFares[kind].get(station.id);
    if (!fares) {
      return;
    }
    for (const [otherId, { adultYen }] of fares) {
      const to = placeOf.get(otherId) ?? from;
      if (to > from) {
        pairs.push({ from, to, floorYen: adultYen });
      }
    }
  });
  return pairs;
}

/** The nearest station, from `place` on in one direction, where such a ticket may start or end. */
function nearestEnd(
  { links, stations }: Course,
  kind: PlainKind,
  place: number,
  step: 1 | -1,
) {
  for (let at = place; at >= 0 && at <= links.length; at += step) {
    const link = links[step > 0 ? at - 1 : at];
    if (!link || (kind === 'express' && !hasExpressService(link))) {
      return undefined;
    }
    const stop = step > 0 ? link.to : link.from;
    if (
      known(stations[at]).saleable &&
      (kind === 'oneway' || stop.express === 'stop')
    ) {
      return at;
    }
  }
  return undefined;
}

/** Finds, along one leg, the cheapest single ticket of a kind that contains a stretch and can be sold. */
export class SingleTickets {
  private readonly floorOf;
  private readonly pairs: Candidate[];
  private readonly found = new Map<number, Single | undefined>();

  constructor(
    private readonly track: Track,
    private readonly course: Course,
    private readonly kind: PlainKind,
    private readonly unsold: UnsoldStretches,
  ) {
    this.floorOf = priceFloor(track.network, course, kind);
    this.pairs = pairFaresAlong(track.network, course, kind).sort(cheaperFirst);
  }

  /** The price of `containing` where that has been asked, and otherwise no more than it. */
  estimate(stretch: Stretch) {
    const key = this.keyOf(stretch);
    if (this.found.has(key)) {
      return this.found.get(key)?.adultYen ?? Infinity;
    }
    const pair = this.pairs.find(one => contains(one, stretch));
    return Math.min(this.floorOf(stretch), pair?.floorYen ?? Infinity);
  }

  containing(stretch: Stretch) {
    const key = this.keyOf(stretch);
    if (!this.found.has(key)) {
      this.found.set(key, this.search(stretch));
    }
    return this.found.get(key);
  }

  /** Grows the stretch, cheapest first, until nothing longer can cost less than the best so far. */
  private search(stretch: Stretch) {
    const queue = new TinyQueue(
      this.pairs.filter(pair => contains(pair, stretch)),
      cheaperFirst,
    );
    const grown = new Set<number>();
    const growTo = (start: number, end: number) => {
      const from = nearestEnd(this.course, this.kind, start, -1);
      const to = nearestEnd(this.course, this.kind, end, 1);
      if (from === undefined || to === undefined) {
        return;
      }
      const key = this.keyOf({ from, to });
      if (!grown.has(key)) {
        grown.add(key);
        queue.push({ from, to, floorYen: this.floorOf({ from, to }) });
      }
    };
    growTo(stretch.from, stretch.to);

    let best: Single | undefined;
    for (
      let next = queue.pop();
      next && next.floorYen < (best?.adultYen ?? Infinity);
      next = queue.pop()
    ) {
      const sold = this.sell(next);
      if (sold && sold.adultYen < (best?.adultYen ?? Infinity)) {
        best = sold;
      }
      if (sold?.adultYen !== next.floorYen) {
        growTo(next.from - 1, next.to);
        growTo(next.from, next.to + 1);
      }
    }
    return best;
  }

  private sell({ from, to }: Stretch): Single | undefined {
    if (this.unsold.includes({ from, to })) {
      return undefined;
    }
    const { network, findRoute } = this.track;
    const routeId = routeIdOver(this.course, { from, to });
    const choice = findRoute(network, routeId);
    if (isRefusal(choice)) {
      this.unsold.add({ from, to });
      return undefined;
    }
    const fare = ticketFare(network, choice, this.kind);
    return isRefusal(fare)
      ? undefined
      : { from, to, routeId, adultYen: fare.adultYen };
  }

  private keyOf({ from, to }: Stretch) {
    return from * this.course.stations.length + to;
  }
}
