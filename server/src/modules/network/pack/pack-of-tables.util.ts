import type {
  Band,
  FareTable,
  Pack,
  PackDiscount,
  PackStop,
  Settings,
} from '@railticket/rules/network';
import type { Table, TableName, Tables, Values } from './table.repository';

const valuesOf = <Name extends TableName>({ rows = [] }: Table<Name>) =>
  rows.flatMap(({ values }): Values<Name>[] => (values ? [values] : []));

const namesOf = ({ id, name, name_en }: Values<'areas'>) => ({
  id,
  name,
  nameEn: name_en ?? name,
});

function bandsOf<Row extends { fare_table: string; up_to_km: number }, Price>(
  rows: Row[],
  table: string,
  priceOf: (row: Row) => Price,
): Band<Price>[] {
  return rows
    .filter(row => row.fare_table === table)
    .map(row => ({ upToTenths: row.up_to_km, price: priceOf(row) }))
    .sort((a, b) => a.upToTenths - b.upToTenths);
}

function fareTablesOf(tables: Tables) {
  const fares = valuesOf(tables.fares);
  const charges = valuesOf(tables.express_charges);
  const passes = valuesOf(tables.pass_fares);
  const passBands = (table: string, kind: string) =>
    bandsOf(
      passes.filter(row => row.kind === kind),
      table,
      row => row,
    );
  const names = new Set(valuesOf(tables.lines).map(row => row.fare_table));
  return new Map(
    [...names].map((table): [string, FareTable] => [
      table,
      {
        oneway: bandsOf(fares, table, row => row.adult_yen),
        express: bandsOf(charges, table, row => row.adult_yen),
        commuter: passBands(table, 'commuter'),
        commuterPlus: passBands(table, 'commuterPlus'),
      },
    ]),
  );
}

function linesOf(tables: Tables) {
  const lines = valuesOf(tables.lines).map(row => ({
    ...namesOf(row),
    operator: row.operator,
    company: row.company ?? row.operator,
    fareTable: row.fare_table,
    stops: [] as PackStop[],
  }));
  const lineById = new Map(lines.map(line => [line.id, line]));
  for (const row of valuesOf(tables.line_stops)) {
    lineById.get(row.line_id)?.stops.push({
      stationId: row.station_id,
      kmTenths: row.km,
      fareKmTenths: row.fare_km ?? row.km,
      express: row.express,
    });
  }
  return lines;
}

const stationsOf = (tables: Tables) =>
  valuesOf(tables.stations).map(row => ({
    id: row.id,
    name: row.name,
    nameEn: namesOf(row).nameEn,
    kana: row.kana ?? '',
    numbers: row.number,
    operator: row.operator,
    areaId: row.area,
    saleable: row.saleable,
    lat: row.lat,
    lon: row.lon,
  }));

const barredRoutesOf = (tables: Tables) =>
  valuesOf(tables.barred_routes).map(row => row.via_station_ids);

const pairFaresOf = (tables: Tables) =>
  valuesOf(tables.pair_fares).map(row => ({
    originId: row.origin_id,
    destId: row.dest_id,
    kind: row.kind,
    adultYen: row.adult_yen,
    partnerYen: row.partner_yen ?? 0,
  }));

const discountOf = (row: Values<'discount_tickets'>): PackDiscount => ({
  ...namesOf(row),
  areaIds: row.area,
  days: row.days,
  express: row.express,
  traveller: row.traveller,
  minAge: row.min_age,
  maxAge: row.max_age,
  section:
    row.origin_id && row.dest_id
      ? { originId: row.origin_id, destId: row.dest_id }
      : null,
  adultYen: row.adult_yen,
  childYen: row.child_yen,
  partnerYen: row.partner_yen,
  calendar: {
    saleFrom: row.sale_from,
    saleTo: row.sale_to,
    buyDaysAhead: row.buy_days_ahead ?? 0,
    travelFrom: row.travel_from,
    travelTo: row.travel_to,
    daysOfUse: row.days_of_use ?? 'all',
    blackout: row.blackout ?? [],
  },
});

/** The files in force from one day, checked. */
export interface Source {
  firstDay: string | null;
  /** The folder of its revision; empty for the first edition. */
  path: string;
  settings: Settings;
  tables: Tables;
}

export interface Edition extends Source {
  pack: Pack;
}

/** What comes from tables that are unchanged since `before` is that edition's very object. */
export function editionOf(source: Source, before?: Edition): Edition {
  const { firstDay, settings, tables } = source;
  const unchanged = (...names: TableName[]) =>
    names.every(name => tables[name] === before?.tables[name])
      ? before?.pack
      : undefined;
  const pack: Pack = {
    firstDay,
    settings,
    stations: unchanged('stations')?.stations ?? stationsOf(tables),
    lines: unchanged('lines', 'line_stops')?.lines ?? linesOf(tables),
    fareTables: fareTablesOf(tables),
    pairFares: unchanged('pair_fares')?.pairFares ?? pairFaresOf(tables),
    barredRoutes:
      unchanged('barred_routes')?.barredRoutes ?? barredRoutesOf(tables),
    areas: valuesOf(tables.areas).map(namesOf),
    discounts: valuesOf(tables.discount_tickets).map(discountOf),
  };
  return { ...source, pack };
}
