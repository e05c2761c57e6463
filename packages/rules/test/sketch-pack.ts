import { PASS_TERMS, PURPOSES } from '@railticket/contract';
import type {
  FareTable,
  Pack,
  PackLine,
  PackStop,
  PassColumn,
  Settings,
} from '../src/network';

/** A line as its first station and each link's end. Lengths are tenths of a km. */
export interface LineSketch {
  table?: keyof typeof FARE_TABLES;
  start: string;
  links: { to: string; tenths: number; fareTenths?: number }[];
  /** By stop; every stop is an express stop unless given. */
  express?: PackStop['express'][];
}

export interface Sketch {
  lines: LineSketch[];
  barredRoutes?: string[][];
  unsold?: string[];
  settings?: Partial<Settings>;
}

function fareTable(baseYen: number, edges: number[]): FareTable {
  const bands = <Price>(priceOf: (yen: number) => Price) =>
    edges.map((upToTenths, band) => ({
      upToTenths,
      price: priceOf(baseYen + 70 * band),
    }));
  const passes = (trips: number) =>
    bands(
      yen =>
        Object.fromEntries(
          PURPOSES.flatMap((purpose, level) =>
            PASS_TERMS.map(term => [
              `${purpose}_${term}`,
              yen * (trips - 4 * level) * term - 100 * (term - 1),
            ]),
          ),
        ) as Record<PassColumn, number>,
    );
  return {
    oneway: bands(yen => yen),
    express: bands(yen => yen + 200),
    commuter: passes(30),
    commuterPlus: passes(27),
  };
}

const FARE_TABLES = {
  main: fareTable(190, [10, 20, 30, 50, 80, 130, 1000, 10_000, 1_000_000]),
  rural: fareTable(230, [10, 30, 40, 60]),
  partner: fareTable(170, [10, 20, 40, 70, 1_000_000]),
  partnerHills: fareTable(210, [20, 30, 50]),
};

export const TABLE_NAMES = Object.keys(
  FARE_TABLES,
) as (keyof typeof FARE_TABLES)[];

function lineOf(sketch: LineSketch, index: number): PackLine {
  const { table = 'main', start, links, express } = sketch;
  let kmTenths = 0;
  let fareKmTenths = 0;
  return {
    id: `line${index}`,
    name: `線${index}`,
    nameEn: `Line ${index}`,
    operator: table.startsWith('partner') ? 'partner' : 'main',
    company: table.startsWith('partner') ? table : 'main',
    fareTable: table,
    stops: [{ to: start, tenths: 0, fareTenths: 0 }, ...links].map(
      (link, place) => ({
        stationId: link.to,
        kmTenths: (kmTenths += link.tenths),
        fareKmTenths: (fareKmTenths += link.fareTenths ?? link.tenths),
        express: express ? (express[place] ?? null) : 'stop',
      }),
    ),
  };
}

export function sketchPack(sketch: Sketch): Pack {
  const lines = sketch.lines.map(lineOf);
  const idsOn = (some: PackLine[]) =>
    new Set(some.flatMap(line => line.stops.map(stop => stop.stationId)));
  const mainIds = idsOn(lines.filter(line => line.operator === 'main'));
  const ids = idsOn(lines);
  return {
    firstDay: null,
    settings: {
      sample: true,
      timeZone: 'Asia/Tokyo',
      operators: {
        main: { name: '本鉄道', nameEn: 'Main Railway' },
        partner: { name: '連絡鉄道', nameEn: 'Partner Railway' },
        partnerHills: { name: '山鉄道', nameEn: 'Hill Railway' },
      },
      registrationNumber: null,
      maxDetourPercent: 25,
      maxRoutes: 4,
      passLimitTenths: { commuter: 1000, commuterPlus: 2000 },
      oneDayLimitTenths: 1000,
      refundFeeYen: 220,
      advanceDays: 30,
      passAdvanceDays: 30,
      passChangeRefund: 'months',
      taxPercent: 10,
      support: {},
      ...sketch.settings,
    },
    stations: [...ids].map(id => ({
      id,
      name: id,
      nameEn: id,
      kana: '',
      numbers: [],
      operator: mainIds.has(id) ? 'main' : 'partner',
      areaId: null,
      saleable: !sketch.unsold?.includes(id),
      lat: 0,
      lon: 0,
    })),
    lines,
    fareTables: new Map(Object.entries(FARE_TABLES)),
    pairFares: [],
    barredRoutes: (sketch.barredRoutes ?? []).filter(bar =>
      bar.every(id => ids.has(id)),
    ),
    areas: [],
    discounts: [],
  };
}

/** Through the given stations, with links of one length. */
export const evenLine = (
  [start = '', ...rest]: string[],
  tenths = 10,
  table?: LineSketch['table'],
): LineSketch => ({ table, start, links: rest.map(to => ({ to, tenths })) });
