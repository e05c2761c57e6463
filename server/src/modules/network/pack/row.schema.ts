import {
  DAYS_OF_USE,
  PASS_KINDS,
  PASS_TERMS,
  PURPOSES,
} from '@railticket/contract';
import type { PassColumn } from '@railticket/rules/network';
import * as z from 'zod';
import {
  degrees,
  flag,
  keyword,
  oneOf,
  orEmpty,
  shareYen,
  someWords,
  tenths,
  text,
  wholeNumber,
  words,
  yen,
} from './cell.schema';
import { date, dates } from './date-cell.schema';

const MAX_AGE = 150;
const MAX_DAYS = 366;

const operator = oneOf('main', 'partner');
const names = { id: text, name: text, name_en: orEmpty(text) };
const band = { fare_table: text, up_to_km: tenths };

export const PASS_COLUMNS = PURPOSES.flatMap(purpose =>
  PASS_TERMS.map(termMonths => ({
    name: `${purpose}_${termMonths}`,
    purpose,
    termMonths,
  })),
);

const passPrices = Object.fromEntries(
  PASS_COLUMNS.map(({ name }) => [name, yen]),
) as Record<PassColumn, typeof yen>;

const discountExtras = {
  sale_from: orEmpty(date),
  sale_to: orEmpty(date),
  buy_days_ahead: orEmpty(wholeNumber(0, MAX_DAYS)),
  travel_from: orEmpty(date),
  travel_to: orEmpty(date),
  days_of_use: orEmpty(oneOf(...DAYS_OF_USE)),
  blackout: orEmpty(dates),
  partner_yen: orEmpty(shareYen),
};

/** A table may leave these out, which is the same as leaving them empty. */
export const OPTIONAL_COLUMNS = [
  'company',
  'note',
  ...Object.keys(discountExtras),
];
export const OPTIONAL_TABLES = ['pair_fares'];

/** Each table by the name of its file, with its columns. */
export const ROWS = {
  stations: z.object({
    ...names,
    kana: orEmpty(text),
    number: words,
    operator,
    area: orEmpty(text),
    lat: degrees(90),
    lon: degrees(180),
    saleable: flag,
  }),
  lines: z.object({
    ...names,
    operator,
    company: orEmpty(text),
    fare_table: text,
  }),
  line_stops: z.object({
    line_id: text,
    station_id: text,
    km: tenths,
    fare_km: orEmpty(tenths),
    express: orEmpty(oneOf('stop', 'pass')),
  }),
  fares: z.object({ ...band, adult_yen: yen }),
  express_charges: z.object({ ...band, adult_yen: yen }),
  pass_fares: z.object({ kind: oneOf(...PASS_KINDS), ...band, ...passPrices }),
  pair_fares: z.object({
    origin_id: text,
    dest_id: text,
    kind: oneOf('oneway', 'express'),
    adult_yen: yen,
    partner_yen: orEmpty(shareYen),
  }),
  barred_routes: z.object({ via_station_ids: someWords, note: z.string() }),
  areas: z.object(names),
  discount_tickets: z.object({
    ...names,
    area: someWords,
    days: wholeNumber(1, MAX_DAYS),
    express: flag,
    traveller: keyword,
    min_age: orEmpty(wholeNumber(0, MAX_AGE)),
    max_age: orEmpty(wholeNumber(0, MAX_AGE)),
    origin_id: orEmpty(text),
    dest_id: orEmpty(text),
    adult_yen: yen,
    child_yen: orEmpty(yen),
    ...discountExtras,
  }),
};
