import type { ForTrip, Selection } from '@railticket/contract';
import { PLAIN_KINDS } from './course.util';
import type { Gap } from './leg-gaps.util';
import type { Single } from './single-ticket.util';
import { partyOf, type OpenLeg, type Plan } from './plan.util';

/** A ticket to buy, and the leg that it is for. */
export interface Wanted {
  leg: ForTrip['leg'];
  selection: Selection;
}

/** Travellers who need the same ticket share one. Fares come first, then expresses, each along the way. */
function plainTickets({ book, gaps }: OpenLeg) {
  const { way, day } = book.course.leg;
  const wanted: Wanted[] = [];
  for (const kind of PLAIN_KINDS) {
    const shared = new Map<string, { single: Single; riders: Gap[] }>();
    for (const gap of gaps) {
      for (const single of gap.singles[kind]) {
        const riders = shared.get(single.routeId)?.riders ?? [];
        shared.set(single.routeId, { single, riders: [...riders, gap] });
      }
    }
    const along = [...shared.values()].sort(
      (a, b) => a.single.from - b.single.from,
    );
    for (const {
      single: { routeId },
      riders,
    } of along) {
      const { travellers, childCount } = partyOf(riders);
      wanted.push({
        leg: way,
        selection: { kind, routeId, validFrom: day, travellers, childCount },
      });
    }
  }
  return wanted;
}

/** A plan as the tickets of an order, leg by leg. */
export function ticketsOf({ discounts, plain }: Plan) {
  const wanted: Wanted[] = [];
  for (const open of plain) {
    const { course } = open.book;
    for (const { selection, courses } of discounts) {
      if (courses[0] === course) {
        wanted.push({
          leg: courses.length > 1 ? 'both' : course.leg.way,
          selection,
        });
      }
    }
    wanted.push(...plainTickets(open));
  }
  return wanted;
}

/** Names a plan by its discount products. */
export const keyOf = ({ discounts }: Plan) =>
  `discount:${[...new Set(discounts.map(({ selection }) => selection.productId))].join('+')}`;
