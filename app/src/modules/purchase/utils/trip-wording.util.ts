import type { Quote, SoldItem, Trip, TripOption } from '@railticket/contract';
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

export const daysWords = ({ t, date }: Wording, trip: Wishes) =>
  trip.returnOn === undefined
    ? date(trip.validFrom)
    : t('purchase.trip.days', {
        out: date(trip.validFrom),
        back: date(trip.returnOn),
      });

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

/** What a rider agrees to by taking an option, a line each. */
export function optionTerms(
  wording: Wording,
  option: TripOption,
  conditionsOf: (item: SoldItem) => string[],
) {
  const { t, name, scope, period } = wording;
  const products = productsOf(option);
  const plain = option.quotes
    .filter(quote => !products.includes(quote))
    .map(({ item }) => `${name(item)} ${scope(item)}`);
  if (products.length === 0) {
    return option.plain
      ? []
      : [...distinct(plain), t('purchase.option.showBoth')];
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
