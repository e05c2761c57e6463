import type {
  Area,
  Named,
  Operator,
  PassKind,
  Purpose,
  TermMonths,
} from '@railticket/contract';

// A network pack after reading and checking. Distances are whole tenths of a km.

export interface Settings {
  sample: boolean;
  timeZone: string;
  operators: Record<Operator, Named>;
  /** The issuer's invoice registration number, for receipts. */
  registrationNumber: string | null;
  maxDetourPercent: number;
  maxRoutes: number;
  passLimitTenths: Record<PassKind, number>;
  oneDayLimitTenths: number;
  refundFeeYen: number;
  advanceDays: number;
}

export interface PackStation extends Named {
  id: string;
  kana: string;
  numbers: string[];
  operator: Operator;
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
}

export interface Pack {
  settings: Settings;
  stations: PackStation[];
  lines: PackLine[];
  fareTables: Map<string, FareTable>;
  /** The station ids of each routing that is not sold. */
  barredRoutes: string[][];
  areas: Area[];
  discounts: PackDiscount[];
}
