import type {
  PassKind,
  Purpose,
  Refusal,
  TermMonths,
} from '@railticket/contract';
import { known } from '../lookup.util';
import type { AllowedRoute, Network, Span } from '../network.type';
import type { Band, FareTable, TicketKind } from '../pack.type';
import type { RouteChoice } from '../routing/section.util';
import {
  fareTenths,
  hasExpressService,
  operatingTenths,
} from '../routing/span.util';
import { distinctValues } from '../short-list.util';
import {
  companiesOn,
  countSpan,
  divideByDistance,
  divideStated,
  type CompanyPart,
} from './company.util';

/** One adult's price. */
export interface Fare {
  /** By fare table and company. */
  parts: CompanyPart[];
  adultYen: number;
  isPairFare?: true;
}

/** Half of one adult's whole price, rounded down to ¥10. */
export const childPrice = (adultYen: number) => Math.floor(adultYen / 20) * 10;

export function priceAt<Price>(bands: Band<Price>[], tenths: number) {
  for (const band of bands) {
    if (tenths <= band.upToTenths) {
      return band.price;
    }
  }
  return undefined;
}

const tableOf = ({ from }: Span) => from.line.fareTable;

/** Totals the distance for each fare table, looks each total up, and adds the prices. */
function bandFare(
  { fareTables }: Network,
  spans: readonly Span[],
  measure: (span: Span) => number,
  lookUp: (table: FareTable, tenths: number) => number | undefined,
): Fare | Refusal {
  const fare: Fare = { parts: [], adultYen: 0 };
  for (const table of distinctValues(spans, tableOf)) {
    let tenths = 0;
    let parts: CompanyPart[] = [];
    for (const span of spans) {
      if (tableOf(span) === table) {
        tenths += measure(span);
        parts = countSpan(parts, span, measure);
      }
    }
    const yen = lookUp(known(fareTables.get(table)), tenths);
    if (yen === undefined) {
      return { code: 'noPrice' };
    }
    divideByDistance(parts, yen);
    fare.parts = fare.parts.concat(parts);
    fare.adultYen += yen;
  }
  return fare;
}

const MEASURES = { oneway: fareTenths, express: operatingTenths };

/** For each fare table of a ride: its bands, and its distance up to each station. */
export function metersOf(
  { fareTables }: Network,
  links: readonly Span[],
  kind: TicketKind,
) {
  const tables = distinctValues(links, tableOf);
  const measure = MEASURES[kind];
  return tables.map(table => {
    const totals = new Array<number>(links.length + 1).fill(0);
    links.forEach((link, place) => {
      const tenths = tableOf(link) === table ? measure(link) : 0;
      totals[place + 1] = totals[place]! + tenths;
    });
    return { totals, bands: known(fareTables.get(table))[kind] };
  });
}

const ticketBandFare = (
  network: Network,
  spans: readonly Span[],
  kind: TicketKind,
) =>
  bandFare(network, spans, MEASURES[kind], (table, tenths) =>
    priceAt(table[kind], tenths),
  );

const pairFareOver = (
  { pairFares }: Network,
  spans: readonly Span[],
  kind: TicketKind,
) =>
  pairFares[kind]
    .get(known(spans[0]).from.station.id)
    ?.get(known(spans.at(-1)).to.station.id);

const expressServes = (spans: readonly Span[]) =>
  spans[0]?.from.express === 'stop' &&
  spans.at(-1)?.to.express === 'stop' &&
  spans.every(hasExpressService);

/** A pair fare holds on the section's first route; any other is priced by distance. */
export function ticketFare(
  network: Network,
  { route, among }: RouteChoice,
  kind: TicketKind,
): Fare | Refusal {
  const { spans } = route;
  if (kind === 'express' && !expressServes(spans)) {
    return { code: 'noExpressService' };
  }
  const pair = route === among[0] && pairFareOver(network, spans, kind);
  if (!pair) {
    return ticketBandFare(network, spans, kind);
  }
  const companies = companiesOn(spans, MEASURES[kind]);
  return {
    parts: divideStated(companies, pair, network.settings),
    adultYen: pair.adultYen,
    isPairFare: true,
  };
}

export const onewayFare = (network: Network, choice: RouteChoice) =>
  ticketFare(network, choice, 'oneway');

export const expressFare = (network: Network, choice: RouteChoice) =>
  ticketFare(network, choice, 'express');

/**
 * A quick test of a ride between two express stops, by their places along `links`, before
 * its section's routes are searched. It costs a subtraction for each fare table.
 */
export function expressChargeTest(network: Network, links: readonly Span[]) {
  const meters = metersOf(network, links, 'express');
  return (from: number, to: number) =>
    meters.every(
      ({ totals, bands }) =>
        totals[to]! - totals[from]! <= (bands.at(-1)?.upToTenths ?? 0),
    ) ||
    pairFareOver(network, [links[from]!, links[to - 1]!], 'express') !==
      undefined;
}

interface PassChoice {
  kind: PassKind;
  purpose: Purpose;
  termMonths: TermMonths;
}

export const passFare = (
  network: Network,
  { spans }: AllowedRoute,
  { kind, purpose, termMonths }: PassChoice,
) =>
  bandFare(
    network,
    spans,
    fareTenths,
    (table, tenths) =>
      priceAt(table[kind], tenths)?.[`${purpose}_${termMonths}`],
  );
