import type {
  DiscountProduct,
  Quote,
  Refusal,
  Selection,
  SoldItem,
} from '@railticket/contract';
import { ageOn } from '../../calendar/age.util';
import { addDays, daysFrom } from '../../calendar/date.util';
import { isRefusal } from '../../refusal.util';
import type { AllowedRoute, Network, NetworkDiscount } from '../network.type';
import { findRoutes } from '../routing/section.util';
import { lineIdsOf } from '../routing/span.util';
import { calendarRefusal, closedDays } from './discount-calendar.util';
import { partyPrice, type QuoteContext } from './party.util';
import { dateRefusal } from './sale-date.util';

type DiscountSelection = Extract<Selection, { kind: 'discount' }>;

const hasAgeLimit = ({ minAge, maxAge }: NetworkDiscount) =>
  minAge !== null || maxAge !== null;

const endsOf = ({ section }: NetworkDiscount) =>
  section && { origin: section.origin.label, dest: section.dest.label };

/** A product belongs to one edition, and every trip asks about the same few. */
const routesOfProduct = new WeakMap<
  NetworkDiscount,
  ReturnType<typeof findRoutes>
>();

/** A bundle obeys the section rules like any ticket. Unlimited rides have no route. */
export function bundleRoutes(network: Network, product: NetworkDiscount) {
  const { section } = product;
  let routes = routesOfProduct.get(product);
  if (!routes) {
    routes = section ? findRoutes(network, section.origin, section.dest) : [];
    routesOfProduct.set(product, routes);
  }
  return routes;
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

const itemOfProduct = new WeakMap<NetworkDiscount, SoldItem>();

/** The same for every day and party, so a product's quotes share one. */
function itemOf(product: NetworkDiscount, routes: AllowedRoute[]) {
  let item = itemOfProduct.get(product);
  if (!item) {
    const { partnerLines, calendar } = product;
    const ends = endsOf(product);
    item = {
      name: product.name,
      nameEn: product.nameEn,
      section: ends && { ...ends, via: [], operatingKm: null, bothWays: true },
      areas: ends ? [] : product.areas,
      coversFare: true,
      coversExpress: product.express,
      personal: hasAgeLimit(product),
      lineIds: ends
        ? lineIdsOf(routes.flatMap(route => route.spans))
        : undefined,
      partnerLines: partnerLines.length > 0 ? partnerLines : undefined,
      daysOfUse: calendar.daysOfUse === 'all' ? undefined : calendar.daysOfUse,
    };
    itemOfProduct.set(product, item);
  }
  return item;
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
  const routes = bundleRoutes(network, product);
  if (isRefusal(routes)) {
    return routes;
  }
  const refusal =
    dateRefusal(network.settings.advanceDays, validFrom, today) ??
    calendarRefusal(product, validFrom, today) ??
    partyRefusal(product, selection, holderBirthDate);
  if (refusal) {
    return refusal;
  }
  const { adultYen, childYen } = product;
  const { priceYen, breakdown } = partyPrice(selection, {
    parts: [],
    adultYen,
    childYen,
  });
  return {
    priceYen,
    breakdown,
    validFrom,
    validTo: addDays(validFrom, product.days - 1),
    productId: product.id,
    item: itemOf(product, routes),
  };
}

export interface DiscountConditions {
  area?: string;
  days?: number;
  express?: boolean;
  traveller?: string;
}

function describeDiscount(
  product: NetworkDiscount,
  today: string,
): Omit<DiscountProduct, 'closedDays'> {
  const { saleTo, buyDaysAhead, travelFrom, travelTo, daysOfUse, blackout } =
    product.calendar;
  return {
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
      saleTo,
      buyDaysAhead,
      travelFrom,
      travelTo,
      daysOfUse,
      blackout: blackout.filter(date => date >= today),
      partnerLines: product.partnerLines,
    },
    section: endsOf(product),
  };
}

/** The products that can be bought today for some day, in the pack's order. */
export function discountsOnSale(
  network: Network,
  today: string,
): DiscountProduct[] {
  const firstDays = daysFrom(today, network.settings.advanceDays + 1);
  return [...network.discountById.values()].flatMap(product => {
    const closed = closedDays(product, firstDays, today);
    return closed.length === firstDays.length ||
      isRefusal(bundleRoutes(network, product))
      ? []
      : { ...describeDiscount(product, today), closedDays: closed };
  });
}

/** Whether a product meets every condition that is given. */
export const meetsConditions = (
  { conditions, validDays }: DiscountProduct,
  { area, days, express, traveller }: DiscountConditions,
) =>
  (area === undefined || conditions.areas.includes(area)) &&
  validDays === (days ?? validDays) &&
  conditions.express === (express ?? conditions.express) &&
  conditions.traveller === (traveller ?? conditions.traveller);
