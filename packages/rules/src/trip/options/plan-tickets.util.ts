import type { ForTrip, Party, Selection } from '@railticket/contract';
import {
  appended,
  distinctValues,
  sortedBy,
} from '../../network/short-list.util';
import { PLAIN_KINDS, type PlainKind } from './course.util';
import type { OpenLeg } from './leg-gaps.util';
import type { Single } from './single-ticket.util';
import type { Plan } from './plan.util';

/** A ticket to buy, and the leg that it is for. */
export interface Wanted {
  leg: ForTrip['leg'];
  selection: Selection;
}

/** Travellers who need the same ticket share one. The tickets are in order along the way. */
function sharedSingles({ gaps }: OpenLeg, kind: PlainKind) {
  let shared: (Party & { single: Single })[] = [];
  for (const { singles, child } of gaps) {
    for (const single of singles[kind]) {
      const same = shared.find(one => one.single.routeId === single.routeId);
      if (same) {
        same.travellers += 1;
        same.childCount += Number(child);
      } else {
        shared = appended(shared, {
          single,
          travellers: 1,
          childCount: Number(child),
        });
      }
    }
  }
  return sortedBy(shared, one => one.single.from);
}

/** A plan as the tickets of an order, leg by leg: discounts, then fares, then expresses. */
export function ticketsOf({ discounts, plain }: Plan) {
  const wanted: Wanted[] = [];
  for (const open of plain) {
    const { course } = open.book;
    const { way, day } = course.leg;
    for (const { selection, courses } of discounts) {
      if (courses[0] === course) {
        wanted.push({
          leg: courses.length > 1 ? 'both' : way,
          selection,
        });
      }
    }
    for (const kind of PLAIN_KINDS) {
      for (const { single, travellers, childCount } of sharedSingles(
        open,
        kind,
      )) {
        const { routeId } = single;
        wanted.push({
          leg: way,
          selection: { kind, routeId, validFrom: day, travellers, childCount },
        });
      }
    }
  }
  return wanted;
}

/** Names a plan by its discount products. */
export const keyOf = ({ discounts }: Plan) =>
  `discount:${distinctValues(discounts, ({ selection }) => selection.productId).join('+')}`;
