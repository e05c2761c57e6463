import type { Route, RouteLeg } from '@railticket/contract';
import { isRefusal } from '../../refusal.util';
import { known } from '../lookup.util';
import type {
  AllowedRoute,
  LineStop,
  Network,
  NetworkStation,
  Span,
} from '../network.type';
import { expressFare, onewayFare } from '../pricing/fare.util';
import { longestExpressPart } from './express-part.util';
import type { RouteChoice } from './section.util';
import {
  linksOf,
  operatingTenths,
  stationsBetween,
  toKm,
  totalTenths,
} from './span.util';
import { viaOf } from './via.util';

const ridesOn = ({ line: last }: LineStop, { line }: LineStop) =>
  last.name === line.name && last.company === line.company;

function legOf(
  { settings }: Network,
  spans: Span[],
  via: NetworkStation[],
): RouteLeg {
  const { from } = known(spans[0]);
  const { to } = known(spans.at(-1));
  const passed: RouteLeg['via'] = [];
  let tenths = 0;
  for (const link of via.length > 0 ? linksOf(spans).slice(0, -1) : []) {
    tenths += operatingTenths(link);
    if (via.includes(link.to.station)) {
      passed.push({
        station: link.to.station.label,
        operatingKm: toKm(tenths),
      });
    }
  }
  return {
    line: { name: from.line.name, nameEn: from.line.nameEn },
    operator: from.line.operator,
    operatorName: known(settings.operators[from.line.company]),
    from: from.station.label,
    to: to.station.label,
    operatingKm: toKm(totalTenths(spans)),
    via: passed,
  };
}

function legsOf(
  network: Network,
  spans: readonly Span[],
  via: NetworkStation[],
) {
  const legs: Span[][] = [];
  for (const span of spans) {
    const leg = legs.at(-1);
    if (leg && ridesOn(known(leg[0]).from, span.from)) {
      leg.push(span);
    } else {
      legs.push([span]);
    }
  }
  return legs.map(leg => legOf(network, leg, via));
}

function expressReach(network: Network, choice: RouteChoice) {
  if (!isRefusal(expressFare(network, choice))) {
    return 'whole';
  }
  return longestExpressPart(network, choice.route) ? 'part' : 'none';
}

export function describeRoute(network: Network, choice: RouteChoice): Route {
  const { route } = choice;
  const { origin, dest, spans } = route;
  const via = viaOf(choice);
  const fare = onewayFare(network, choice);
  return {
    id: route.id,
    originId: origin.id,
    destId: dest.id,
    viaStationIds: stationsBetween(spans).map(station => station.id),
    operatingKm: toKm(route.kmTenths),
    allowed: true,
    origin: origin.label,
    dest: dest.label,
    via: via.map(station => station.label),
    legs: legsOf(network, spans, via),
    partnerKm: toKm(
      totalTenths(spans.filter(span => span.from.line.operator === 'partner')),
    ),
    express: expressReach(network, choice),
    fareYen: isRefusal(fare) ? null : fare.adultYen,
  };
}

export const describeRoutes = (network: Network, among: AllowedRoute[]) =>
  among.map(route => describeRoute(network, { route, among }));
