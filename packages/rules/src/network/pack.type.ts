import type {
  Area,
  DaysOfUse,
  Named,
  Operator,
  PassKind,
  Purpose,
  Support,
  TermMonths,
} from '@railticket/contract';

// A network pack after reading and checking. Distances are whole tenths of a km.

export interface Settings {
  sample: boolean;
  timeZone: string;
  /** By company key. */
  operators: { main: Named } & Record<string, Named>;
  /** The issuer's invoice registration number, for receipts. */
  registrationNumber: string | null;
  maxDetourPercent: number;
  maxRoutes: number;
  passLimitTenths: Record<PassKind, number>;
  oneDayLimitTenths: number;
  refundFeeYen: number;
  advanceDays: number;
  passAdvanceDays: number;
  passChangeRefund: 'months' | 'tenDays';
  taxPercent: number;
  support: Support;
}

export interface PackStation extends Named {
  id: string;
  kana: string;
  numbers: string[];
  operator: Operator;
  areaId: string | null;
  saleable: boolean;
  lat: number;
  lon: number;
}

export interface PackStop {
  stationId: string;
  kmTenths: number;
  fareKmTenths: number;
  express: 'stop' | 'pass' | null;
}

export interface PackLine extends Named {
  id: string;
  operator: Operator;
  /** A key of `operators`. */
  company: string;
  fareTable: string;
  /** In order, with km that rise. */
  stops: PackStop[];
}

export type PassColumn = `${Purpose}_${TermMonths}`;

export interface Band<Price> {
  upToTenths: number;
  price: Price;
}

/** Each list of bands is shortest first. */
export interface FareTable {
  oneway: Band<number>[];
  express: Band<number>[];
  commuter: Band<Record<PassColumn, number>>[];
  commuterPlus: Band<Record<PassColumn, number>>[];
}

export type TicketKind = 'oneway' | 'express';

export interface PairFare {
  originId: string;
  destId: string;
  kind: TicketKind;
  adultYen: number;
  partnerYen: number;
}

/** When a discount product can be bought and used. Periods include both ends. */
export interface DiscountCalendar {
  saleFrom: string | null;
  saleTo: string | null;
  buyDaysAhead: number;
  travelFrom: string | null;
  travelTo: string | null;
  daysOfUse: DaysOfUse;
  /** Earliest first. */
  blackout: string[];
}

export interface PackDiscount extends Named {
  id: string;
  areaIds: string[];
  days: number;
  express: boolean;
  traveller: string;
  minAge: number | null;
  maxAge: number | null;
  section: { originId: string; destId: string } | null;
  adultYen: number;
  childYen: number | null;
  /** The partners' share of `adultYen`. With one, unlimited rides include partner lines. */
  partnerYen: number | null;
  calendar: DiscountCalendar;
}

/** The pack as it stands from one day until its next revision. */
export interface Pack {
  /** Null before the first revision. */
  firstDay: string | null;
  settings: Settings;
  stations: PackStation[];
  lines: PackLine[];
  fareTables: Map<string, FareTable>;
  pairFares: PairFare[];
  /** The station ids of each routing that is not sold. */
  barredRoutes: string[][];
  areas: Area[];
  discounts: PackDiscount[];
}
