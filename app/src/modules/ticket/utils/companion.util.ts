import type {
  Quote,
  RouteOffers,
  Selection,
  Ticket,
} from '@railticket/contract';
import { sameSection, validityOn } from '@railticket/rules';
import type { Checkout } from '../../../shared/routes/routes.type';

export type Trip = Extract<Selection, { kind: 'oneway' | 'express' }>;

export const isTrip = (selection: Selection): selection is Trip =>
  selection.kind === 'oneway' || selection.kind === 'express';

function offerFor(bought: Trip, offers: RouteOffers) {
  const whole = offers.route.id;
  if (bought.kind === 'express') {
    return { kind: 'oneway', routeId: whole, ...offers.oneway } as const;
  }
  const { route, quote } = offers.expressPart ?? {
    route: offers.route,
    quote: offers.express.quote,
  };
  return { kind: 'express', routeId: route.id, quote } as const;
}

const standsInFor = ({ item, ...period }: Ticket, wanted: Quote) =>
  (wanted.item.coversFare ? item.coversFare : item.coversExpress) &&
  validityOn(period, wanted.validFrom) === 'valid' &&
  sameSection(item, wanted.item) &&
  (item.section?.bothWays ||
    item.section?.origin.id === wanted.item.section?.origin.id);

/** The express ticket for a fare ticket, or the other way round, unless the rider holds it. */
export function companionOf(bought: Trip, offers: RouteOffers, held: Ticket[]) {
  const { kind, routeId, quote } = offerFor(bought, offers);
  if (!quote || held.some(ticket => standsInFor(ticket, quote))) {
    return undefined;
  }
  const checkout: Checkout = {
    selection: { ...bought, kind, routeId },
    journeyRouteId: offers.route.id,
  };
  return { quote, checkout };
}

export type Companion = NonNullable<ReturnType<typeof companionOf>>;
