import type {
  Named,
  Quote,
  SoldItem,
  Trip,
  TripOption,
} from '@railticket/contract';
import type { Wording } from '../../../shared/utils/wording.util';

type Wishes = Omit<Trip, 'routeId'>;

export function ticketsOfTrip({ express, fare }: Wishes) {
  if (fare === false) {
    return 'express';
  }
  return express ? 'both' : 'fare';
}

/** Who and what a price is for. */
export const priceNote = ({ t, list, party }: Wording, trip: Wishes) =>
  list([
    party(trip),
    trip.returnOn !== undefined && t('purchase.trip.round'),
    trip.express && t(`purchase.trip.tickets.${ticketsOfTrip(trip)}`),
  ]);

const productsOf = ({ selections, quotes }: TripOption) =>
  quotes.filter((_, index) => selections[index]?.kind === 'discount');

const distinct = (lines: string[]) => [...new Set(lines)];

export function optionTitle({ t, name }: Wording, option: TripOption) {
  const names = productsOf(option).map(({ item }) => name(item));
  if (names.length === 0) {
    return t(
      option.plain ? 'purchase.option.plain' : 'purchase.option.uncovered',
    );
  }
  return distinct(names).length < names.length
    ? t('purchase.option.eachWay', { product: names[0] })
    : names.join(' + ');
}

function reachOf({ t, scope }: Wording, { item }: Quote) {
  const train = item.coversExpress ? 'express' : 'local';
  return item.section
    ? t(`purchase.option.bundle.${train}`)
    : t(`purchase.option.unlimited.${train}`, { areas: scope(item) });
}

/** A ticket and its like on the way back share a line. One for a part of the party says for whom. */
function plainTicketLines(
  { t, list, party, section }: Wording,
  { selections, quotes }: TripOption,
) {
  const tickets = selections.flatMap((selection, index) => {
    const ends = quotes[index]?.item.section;
    const { kind, travellers, forTrip } = selection;
    if (!ends || (kind !== 'oneway' && kind !== 'express')) {
      return [];
    }
    const line = (from: Named, to: Named, bothWays?: boolean) =>
      list([
        `${t(`purchase.option.kinds.${kind}`)} ${section(from, to, bothWays)}`,
        travellers !== forTrip?.travellers && party(selection),
      ]);
    return {
      own: line(ends.origin, ends.dest),
      reverse: line(ends.dest, ends.origin),
      both: line(ends.origin, ends.dest, true),
    };
  });
  return tickets.flatMap(({ own, reverse, both }, index) => {
    const twin = tickets.findIndex(other => other.own === reverse);
    if (twin < 0) {
      return own;
    }
    return twin > index ? both : [];
  });
}

/** What a rider agrees to by taking an option, a line each. */
export function optionTerms(
  wording: Wording,
  option: TripOption,
  conditionsOf: (item: SoldItem) => string[],
) {
  const { t, period } = wording;
  const products = productsOf(option);
  const plain = plainTicketLines(wording, option);
  if (products.length === 0) {
    return option.plain ? [] : [...plain, t('purchase.option.showBoth')];
  }
  return distinct([
    ...products.flatMap(quote => [
      reachOf(wording, quote),
      ...conditionsOf(quote.item),
      ...(quote.item.personal ? [t('purchase.option.personal')] : []),
    ]),
    ...products.map(({ validFrom, validTo }) =>
      t('purchase.product.valid', { period: period(validFrom, validTo) }),
    ),
    ...plain.map(ticket => t('purchase.option.plus', { ticket })),
  ]);
}
