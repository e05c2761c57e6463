import type {
  DiscountProduct,
  Quote,
  Refusal,
  Selection,
} from '@railticket/contract';
import { ageOn } from '../../calendar/age.util';
import { addDays } from '../../calendar/date.util';
import { isRefusal } from '../../refusal.util';
import type { Network, NetworkDiscount } from '../network.type';
import { findRoutes } from '../routing/section.util';
import { partyPrice, type QuoteContext } from './party.util';
import { dateRefusal } from './sale-date.util';

type DiscountSelection = Extract<Selection, { kind: 'discount' }>;

const hasAgeLimit = ({ minAge, maxAge }: NetworkDiscount) =>
  minAge !== null || maxAge !== null;

const endsOf = ({ section }: NetworkDiscount) =>
  section && { origin: section.origin.label, dest: section.dest.label };

/** A bundle obeys the section rules like any ticket. */
function bundleRefusal(network: Network, { section }: NetworkDiscount) {
  const routes = section && findRoutes(network, section.origin, section.dest);
  return routes && isRefusal(routes) ? routes : undefined;
}

function partyRefusal(
  product: NetworkDiscount,
  selection: DiscountSelection,
  holderBirthDate?: string,
): Refusal | undefined {
  if (selection.childCount > 0 && product.childYen === null) {
    return { code: 'noChildVersion' };
  }
  if (selection.travellers > 1 && hasAgeLimit(product)) {
    return { code: 'passIsPersonal' };
  }
  if (!holderBirthDate) {
    return undefined;
  }
  const age = ageOn(holderBirthDate, selection.validFrom);
  const minAge = product.minAge ?? undefined;
  const maxAge = product.maxAge ?? undefined;
  return age < (minAge ?? age) || age > (maxAge ?? age)
    ? { code: 'notEligible', details: { minAge, maxAge } }
    : undefined;
}

export function quoteDiscount(
  network: Network,
  selection: DiscountSelection,
  { today, holderBirthDate }: QuoteContext,
): Quote | Refusal {
  const product = network.discountById.get(selection.productId);
  if (!product) {
    return { code: 'notFound' };
  }
  const { validFrom } = selection;
  const refusal =
    bundleRefusal(network, product) ??
    dateRefusal(network, validFrom, today) ??
    partyRefusal(product, selection, holderBirthDate);
  if (refusal) {
    return refusal;
  }
  const { adultYen, childYen } = product;
  const ends = endsOf(product);
  return {
    ...partyPrice(selection, { parts: [], adultYen, childYen }),
    validFrom,
    validTo: addDays(validFrom, product.days - 1),
    productId: product.id,
    item: {
      name: product.name,
      nameEn: product.nameEn,
      section: ends && { ...ends, via: [], operatingKm: null, bothWays: true },
      areas: ends ? [] : product.areas,
      coversFare: true,
      coversExpress: product.express,
      personal: hasAgeLimit(product),
    },
  };
}

export interface DiscountConditions {
  area?: string;
  days?: number;
  express?: boolean;
  traveller?: string;
}

/** The products on sale that meet every condition given, in the pack's order. */
export function findDiscounts(
  network: Network,
  { area, days, express, traveller }: DiscountConditions,
): DiscountProduct[] {
  return [...network.discountById.values()]
    .filter(
      product =>
        product.areas.some(({ id }) => id === (area ?? id)) &&
        product.days === (days ?? product.days) &&
        product.express === (express ?? product.express) &&
        product.traveller === (traveller ?? product.traveller) &&
        !bundleRefusal(network, product),
    )
    .map(product => ({
      id: product.id,
      kind: 'discount',
      name: product.name,
      nameEn: product.nameEn,
      priceYen: product.adultYen,
      childYen: product.childYen,
      validDays: product.days,
      conditions: {
        areas: product.areas.map(({ id }) => id),
        express: product.express,
        traveller: product.traveller,
        minAge: product.minAge,
        maxAge: product.maxAge,
      },
      section: endsOf(product),
    }));
}
