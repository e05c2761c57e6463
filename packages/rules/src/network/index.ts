export { refundParts, saleParts, type BookPart } from '../books/book-part.util';
export { buildEditions, buildNetwork } from './build-network.util';
export { comingRise, editionOn, nextRevisionOn } from './edition.util';
export type {
  AllowedRoute,
  LineStop,
  Network,
  NetworkDiscount,
  NetworkLine,
  NetworkStation,
  Span,
} from './network.type';
export type * from './pack.type';
export { calendarRefusal } from './pricing/discount-calendar.util';
export {
  bundleRoutes,
  discountsOnSale,
  meetsConditions,
  type DiscountConditions,
} from './pricing/discount.util';
export {
  childPrice,
  expressFare,
  onewayFare,
  passFare,
  ticketFare,
  type Fare,
} from './pricing/fare.util';
export { routeOffers, type Trip } from './pricing/offers.util';
export { passOffers, type PassWish } from './pricing/pass-offers.util';
export {
  oneMonthYenOf,
  quoteSelection,
  termsOfSale,
} from './pricing/quote.util';
export { passLimitRefusal } from './pricing/route-quote.util';
export { scaleShares, sharesOf, type Share } from './pricing/shares.util';
export { ridesFreelyOn } from './pricing/unlimited.util';
export { describeRoute, describeRoutes } from './routing/describe-route.util';
export { ROUTE_ID_SEPARATOR } from './routing/route-id.util';
export {
  blockedFrom,
  findRouteById,
  findRoutes,
  stationRefusal,
  type RouteChoice,
} from './routing/section.util';
export { stationsBetween, toKm } from './routing/span.util';
export { viaOf } from './routing/via.util';
export { spokenKey, writtenKey } from './search/search-key.util';
export {
  indexStations,
  matchStations,
  stationsCalled,
} from './search/station-search.util';
export type { HeldTicket } from '../trip/options/cover.util';
export { tripOptions } from '../trip/options/trip-options.util';
