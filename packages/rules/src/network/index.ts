export { buildNetwork } from './build-network.util';
export type {
  AllowedRoute,
  LineStop,
  Network,
  NetworkLine,
  NetworkStation,
} from './network.type';
export type * from './pack.type';
export {
  findDiscounts,
  type DiscountConditions,
} from './pricing/discount.util';
export {
  childPrice,
  expressFare,
  onewayFare,
  passFare,
  type Fare,
} from './pricing/fare.util';
export {
  passOffers,
  routeOffers,
  type PassWish,
  type Trip,
} from './pricing/offers.util';
export { oneMonthYenOf, quoteSelection } from './pricing/quote.util';
export { passLimitRefusal } from './pricing/route-quote.util';
export { describeRoute, describeRoutes } from './routing/describe-route.util';
export { ROUTE_ID_SEPARATOR } from './routing/route-id.util';
export {
  blockedFrom,
  findRouteById,
  findRoutes,
  stationRefusal,
  type RouteChoice,
} from './routing/section.util';
export { toKm } from './routing/span.util';
export {
  indexStations,
  matchStations,
  stationsCalled,
} from './search/station-search.util';
