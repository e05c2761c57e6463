import type {
  Operator,
  PassKind,
  Purpose,
  Refusal,
  TermMonths,
} from '@railticket/contract';
import type { AllowedRoute, Span } from '../network.type';
import type { Band, FareTable } from '../pack.type';
import {
  fareTenths,
  hasExpressService,
  operatingTenths,
} from '../routing/span.util';

type Ride = Pick<AllowedRoute, 'spans'>;

/** One adult's price on one fare table. */
interface FarePart {
  table: FareTable;
  operator: Operator;
  tenths: number;
  yen: number;
}

export interface Fare {
  parts: FarePart[];
  adultYen: number;
}

/** Half of one adult's whole price, rounded down to ¥10. */
export const childPrice = (adultYen: number) => Math.floor(adultYen / 20) * 10;

const priceAt = <Price>(bands: Band<Price>[], tenths: number) =>
  bands.find(band => tenths <= band.upToTenths)?.price;

/** Totals the distance for each fare table, looks each total up, and adds the prices. */
function fareOf(
  route: Ride,
  measure: (span: Span) => number,
  lookUp: (table: FareTable, tenths: number) => number | undefined,
): Fare | Refusal {
  const parts: FarePart[] = [];
  for (const span of route.spans) {
    const { fareTable: table, operator } = span.from.line;
    const part = parts.find(counted => counted.table === table);
    if (part) {
      part.tenths += measure(span);
    } else {
      parts.push({ table, operator, tenths: measure(span), yen: 0 });
    }
  }
  let adultYen = 0;
  for (const part of parts) {
    const yen = lookUp(part.table, part.tenths);
    if (yen === undefined) {
      return { code: 'noPrice' };
    }
    part.yen = yen;
    adultYen += yen;
  }
  return { parts, adultYen };
}

export const onewayFare = (route: Ride) =>
  fareOf(route, fareTenths, (table, tenths) => priceAt(table.oneway, tenths));

const expressServes = ({ spans }: Ride) =>
  spans[0]?.from.express === 'stop' &&
  spans.at(-1)?.to.express === 'stop' &&
  spans.every(hasExpressService);

export const expressFare = (route: Ride): Fare | Refusal =>
  expressServes(route)
    ? fareOf(route, operatingTenths, (table, tenths) =>
        priceAt(table.express, tenths),
      )
    : { code: 'noExpressService' };

interface PassChoice {
  kind: PassKind;
  purpose: Purpose;
  termMonths: TermMonths;
}

export const passFare = (
  route: Ride,
  { kind, purpose, termMonths }: PassChoice,
) =>
  fareOf(
    route,
    fareTenths,
    (table, tenths) =>
      priceAt(table[kind], tenths)?.[`${purpose}_${termMonths}`],
  );
