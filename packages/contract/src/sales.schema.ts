import * as z from 'zod';
import type { Call } from './call.util';
import { calendarDate, named, packId, uuid, yen } from './common.schema';
import { area, operator, route, stationLabel } from './network.schema';
import { passFacts, replacedPass } from './pass-facts.schema';
import { refusal } from './refusal.schema';
import {
  MAX_TRAVELLERS,
  childrenFitParty,
  routeId,
  selectionWith,
} from './selection.schema';

export const DAYS_OF_USE = ['all', 'weekdays', 'holidays'] as const;
/** `holidays` are weekends and Japan's public holidays, and `weekdays` the rest. */
const daysOfUse = z.enum(DAYS_OF_USE);
export type DaysOfUse = z.infer<typeof daysOfUse>;

const partnerLine = named.extend({ id: z.string() });
export type PartnerLine = z.infer<typeof partnerLine>;

/** What was sold, in words. A ticket keeps it whatever the pack says later. */
export const soldItem = named.extend({
  /** Null for unlimited rides, which name `areas` instead. */
  section: z
    .object({
      origin: stationLabel,
      dest: stationLabel,
      via: z.array(stationLabel),
      /** Null for a bundle, which is not tied to a route. */
      operatingKm: z.number().nullable(),
      /** Passes and bundles hold in either direction. */
      bothWays: z.boolean(),
    })
    .nullable(),
  areas: z.array(area),
  coversFare: z.boolean(),
  coversExpress: z.boolean(),
  /** For the named owner alone: a pass, or a product with an age limit. */
  personal: z.boolean(),
  /** The route's stations in order. */
  stationIds: z.array(z.string()).optional(),
  /** The route's lines; for a bundle, those of all its section's routes. */
  lineIds: z.array(z.string()).optional(),
  /** Unlimited rides: the partner lines on which they are valid too, within `areas`. */
  partnerLines: z.array(partnerLine).optional(),
  /** Set on a discount ticket that is only for weekdays, or only for holidays. */
  daysOfUse: daysOfUse.optional(),
});
export type SoldItem = z.infer<typeof soldItem>;

const breakdown = z.object({
  /** One adult's price, by fare table and company; empty for a discount ticket. */
  parts: z.array(
    z.object({ operator, operatorName: named, km: z.number(), adultYen: yen }),
  ),
  /** The section has a fare of its own, in place of the distance bands. */
  pairFare: z.boolean().optional(),
  adults: z.int(),
  adultYen: yen,
  children: z.int(),
  childYen: yen.nullable(),
});
export type Breakdown = z.infer<typeof breakdown>;

export const quote = z.object({
  priceYen: yen,
  validFrom: calendarDate,
  validTo: calendarDate,
  productId: z.string(),
  item: soldItem,
  breakdown,
  /** Only where the quote names a holder. */
  ...passFacts.shape,
  replaces: replacedPass.optional(),
});
export type Quote = z.infer<typeof quote>;

/** A price, or the reason why there is none. */
const offer = z.object({
  quote: quote.optional(),
  refusal: refusal.optional(),
});
export type Offer = z.infer<typeof offer>;

export const routeOffers = z.object({
  route,
  oneway: offer,
  express: offer,
  /** Where no express serves the whole route: the longest part that one does. */
  expressPart: z.object({ route, quote }).optional(),
  /** One adult's 1-month work pass of each product. */
  commuter: offer,
  commuterPlus: offer,
});
export type RouteOffers = z.infer<typeof routeOffers>;

const discountProduct = named.extend({
  id: z.string(),
  kind: z.literal('discount'),
  /** One adult. */
  priceYen: yen,
  childYen: yen.nullable(),
  validDays: z.int(),
  conditions: z.object({
    areas: z.array(z.string()),
    express: z.boolean(),
    traveller: z.string(),
    minAge: z.int().nullable(),
    maxAge: z.int().nullable(),
    saleTo: calendarDate.nullable(),
    buyDaysAhead: z.int(),
    travelFrom: calendarDate.nullable(),
    travelTo: calendarDate.nullable(),
    daysOfUse,
    /** From today on. */
    blackout: z.array(calendarDate),
    partnerLines: z.array(partnerLine),
  }),
  /** The days within `advanceDays` on which it cannot start, if bought today. */
  closedDays: z.array(z.object({ date: calendarDate, refusal })),
  /** Set on a fare-plus-express bundle. */
  section: z.object({ origin: stationLabel, dest: stationLabel }).nullable(),
});
export type DiscountProduct = z.infer<typeof discountProduct>;

export const createQuote = {
  method: 'POST',
  path: '/quotes',
  summary: 'Price a selection',
  body: selectionWith({
    ownerUserId: uuid.optional(),
    replacesTicketId: uuid.optional(),
  }),
  reply: quote,
} as const satisfies Call;

const partyCount = z.coerce.number<number>().int().max(MAX_TRAVELLERS);

export const getRouteOffers = {
  method: 'GET',
  path: '/offers',
  summary: 'Price every product on a route',
  query: z
    .object({
      routeId,
      validFrom: calendarDate,
      travellers: partyCount.min(1),
      childCount: partyCount.min(0),
    })
    .check(childrenFitParty),
  reply: routeOffers,
} as const satisfies Call;

export const listDiscounts = {
  method: 'GET',
  path: '/discounts',
  summary:
    'List the discount tickets on sale today that meet the given conditions',
  query: z
    .object({
      area: packId,
      days: z.coerce.number<number>().int().positive(),
      express: z.stringbool(),
      traveller: packId,
    })
    .partial(),
  reply: z.object({ products: z.array(discountProduct) }),
} as const satisfies Call;
