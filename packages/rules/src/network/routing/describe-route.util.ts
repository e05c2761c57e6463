import type { Route, RouteLeg } from '@railticket/contract';
import { isRefusal } from '../../refusal.util';
import type { AllowedRoute, Network, Span } from '../network.type';
import { expressFare, onewayFare } from '../pricing/fare.util';
import { longestExpressPart } from './express-part.util';
import type { RouteChoice } from './section.util';
import {
  operatingTenths,
  stationsBetween,
  toKm,
  totalTenths,
} from './span.util';
import { viaOf } from './via.util';

function legsOf(spans: readonly Span[]): RouteLeg[] {
  const legs: (Span & { tenths: number })[] = [];
  for (const span of spans) {
    const { name, operator } = span.from.line;
    const last = legs.at(-1);
    if (last?.from.line.name === name && last.from.line.operator === operator) {
      last.to = span.to;
      last.tenths += operatingTenths(span);
    } else {
      legs.push({
        from: span.from,
        to: span.to,
        tenths: operatingTenths(span),
      });
    }
  }
  return legs.map(({ from, to, tenths }) => ({
    line: { name: from.line.name, nameEn: from.line.nameEn },
    operator: from.line.operator,
    from: from.station.label,
    to: to.station.label,
    operatingKm: toKm(tenths),
  }));
}

function expressReach(network: Network, route: AllowedRoute) {
  if (!isRefusal(expressFare(route))) {
    return 'whole';
  }
  return longestExpressPart(network, route) ? 'part' : 'none';
}

export function describeRoute(network: Network, choice: RouteChoice): Route {
  const { route } = choice;
  const { origin, dest, spans } = route;
  const fare = onewayFare(route);
  return {
    id: route.id,
    originId: origin.id,
    destId: dest.id,
    viaStationIds: stationsBetween(spans).map(station => station.id),
    operatingKm: toKm(route.kmTenths),
    allowed: true,
    origin: origin.label,
    dest: dest.label,
    via: viaOf(choice).map(station => station.label),
    legs: legsOf(spans),
    partnerKm: toKm(
      totalTenths(spans.filter(span => span.from.line.operator === 'partner')),
    ),
    express: expressReach(network, route),
    fareYen: isRefusal(fare) ? null : fare.adultYen,
  };
}

export const describeRoutes = (network: Network, among: AllowedRoute[]) =>
  among.map(route => describeRoute(network, { route, among }));
