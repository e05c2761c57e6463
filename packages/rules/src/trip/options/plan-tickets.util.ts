import type { ForTrip, Selection } from '@railticket/contract';
import { known } from '../../network/lookup.util';
import { PLAIN_KINDS, type Course } from './course.util';
import type { Seat } from './plain-tickets.util';
import { partyOf, type Plan } from './plan.util';

/** A ticket to buy, and the leg that it is for. */
export interface Wanted {
  leg: ForTrip['leg'];
  selection: Selection;
}

/** Travellers who need the same ticket share one. Fares come first, then expresses, each along the way. */
function plainTickets({ leg }: Course, seats: Seat[]): Wanted[] {
  return PLAIN_KINDS.flatMap(kind => {
    const own = seats
      .filter(seat => seat.kind === kind)
      .sort((a, b) => a.single.from - b.single.from);
    return [...new Set(own.map(({ single }) => single.routeId))].map(
      routeId => ({
        leg: leg.way,
        selection: {
          kind,
          routeId,
          validFrom: leg.day,
          ...partyOf(own.filter(({ single }) => single.routeId === routeId)),
        },
      }),
    );
  });
}

/** A plan as the tickets of an order, leg by leg. */
export const ticketsOf = ({ discounts, plain }: Plan): Wanted[] =>
  plain.flatMap(({ course, seats }) => [
    ...discounts
      .filter(({ courses }) => known(courses[0]) === course)
      .map(({ selection, courses }) => ({
        leg: courses.length > 1 ? ('both' as const) : course.leg.way,
        selection,
      })),
    ...plainTickets(course, seats),
  ]);

/** Names a plan by its discount products; undefined without any. */
export function keyOf({ discounts }: Plan) {
  const ids = discounts.flatMap(({ selection }) =>
    selection.kind === 'discount' ? [selection.productId] : [],
  );
  return ids.length > 0 ? `discount:${[...new Set(ids)].join('+')}` : undefined;
}
