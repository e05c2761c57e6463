import { existsSync } from 'node:fs';
import type {
  Band,
  FareTable,
  Pack,
  PackStop,
  Settings,
} from '@railticket/rules/network';
import { checkTables } from './check-tables.util';
import { PackError } from './pack-error.util';
import type { PackFolder } from './pack-file.repository';
import { ROWS } from './row.schema';
import { readSettings } from './settings.repository';
import {
  readTable,
  type Table,
  type TableName,
  type Tables,
  type Values,
} from './table.repository';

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
  const names = new Set(fares.map(row => row.fare_table));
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
    fareTable: row.fare_table,
    stops: [] as PackStop[],
  }));
  const lineById = new Map(lines.map(line => [line.id, line]));
  for (const row of valuesOf(tables.line_stops)) {
    lineById.get(row.line_id)?.stops.push({
      stationId: row.station_id,
      kmTenths: row.km,
      fareKmTenths: row.fare_km,
      express: row.express,
    });
  }
  return lines;
}

const packOf = (settings: Settings, tables: Tables): Pack => ({
  settings,
  stations: valuesOf(tables.stations).map(row => ({
    id: row.id,
    name: row.name,
    nameEn: namesOf(row).nameEn,
    kana: row.kana ?? '',
    numbers: row.number,
    operator: row.operator,
    saleable: row.saleable,
    lat: row.lat,
    lon: row.lon,
  })),
  lines: linesOf(tables),
  fareTables: fareTablesOf(tables),
  barredRoutes: valuesOf(tables.barred_routes).map(row => row.via_station_ids),
  areas: valuesOf(tables.areas).map(namesOf),
  discounts: valuesOf(tables.discount_tickets).map(row => ({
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
  })),
});

/** Reads and checks a pack. Throws a `PackError` with every fault that it has. */
export function readPack(dir: string): Pack {
  if (!existsSync(dir)) {
    throw new Error(`There is no network pack at ${dir}`);
  }
  const folder: PackFolder = { dir, faults: [] };
  const settings = readSettings(folder);
  const names = Object.keys(ROWS) as TableName[];
  const tables = Object.fromEntries(
    names.map(name => [name, readTable(folder, name)]),
  ) as Tables;
  const faults = [...folder.faults, ...checkTables(tables)];
  if (!settings || faults.length > 0) {
    throw new PackError(dir, faults);
  }
  return packOf(settings, tables);
}
