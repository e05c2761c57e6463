import {
  selection as selectionSchema,
  type Named,
  type Quote,
  type Selection,
  type Trip,
} from '@railticket/contract';
import { formatYen } from '../../../shared/utils/format.util';
import type { Wording } from '../../../shared/utils/wording.util';
import type { Checkout } from '../../draft/store/draft.slice';
import type { Purchase } from '../store/purchase.schema';

export const totalOf = (quotes: Quote[]) =>
  quotes.reduce((sum, { priceYen }) => sum + priceYen, 0);

/**
 * The order as it can be sent today. A lone ticket or pass whose day has passed
 * starts today. A trip stays as it is, since its return and its cover depend on the day.
 */
export function checkoutOn(today: string, chosen: Checkout): Checkout {
  const { selections, ownerUserId, replacesTicketId } = chosen;
  return {
    selections: selections.map(each => {
      const selection = selectionSchema.parse(each);
      const moves =
        selections.length === 1 &&
        selection.validFrom < today &&
        !selection.forTrip;
      return moves ? { ...selection, validFrom: today } : selection;
    }) as Checkout['selections'],
    ownerUserId,
    replacesTicketId,
  };
}

export const daysWords = (
  { t, date }: Wording,
  trip: Pick<Trip, 'validFrom' | 'returnOn'>,
) =>
  trip.returnOn === undefined
    ? date(trip.validFrom)
    : t(
        trip.returnOn === trip.validFrom
          ? 'purchase.trip.dayReturn'
          : 'purchase.trip.days',
        {
          out: date(trip.validFrom),
          back: date(trip.returnOn),
        },
      );

/** An order in one line. */
export function orderName(
  { t, list, scope, section }: Wording,
  { quotes, checkout }: Purchase,
) {
  const trip = checkout.selections[0].forTrip;
  return list([
    trip && quotes.length > 1
      ? section(trip.origin, trip.dest, trip.returnOn !== undefined)
      : scope(quotes[0].item),
    quotes.length > 1 && t('payment.tickets', { count: quotes.length }),
    formatYen(totalOf(quotes)),
  ]);
}

export interface OrderLine {
  selection: Selection;
  quote: Quote;
}

/** A bundle holds either way, so within a trip it is named by the leg that it is for. */
export function legOf({
  selection: { forTrip },
  quote,
}: OrderLine): [Named, Named] | undefined {
  if (!forTrip || !quote.item.section?.bothWays || forTrip.leg === 'both') {
    return undefined;
  }
  const { origin, dest, leg } = forTrip;
  return leg === 'out' ? [origin, dest] : [dest, origin];
}

/** Neighbours with the same section, day and party, such as a fare and its express. */
export function groupLines(lines: OrderLine[]) {
  const keyOf = ({ selection, quote: { item, validFrom } }: OrderLine) =>
    JSON.stringify([
      item.section?.origin.id,
      item.section?.dest.id,
      item.section?.via,
      item.areas,
      selection.forTrip?.leg,
      validFrom,
      selection.travellers,
      selection.childCount,
    ]);
  const groups: OrderLine[][] = [];
  for (const line of lines) {
    const last = groups.at(-1);
    if (last && keyOf(last[0]!) === keyOf(line)) {
      last.push(line);
    } else {
      groups.push([line]);
    }
  }
  return groups;
}
