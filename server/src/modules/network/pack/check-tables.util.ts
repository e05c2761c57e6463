import {
  ROUTE_ID_SEPARATOR,
  toKm,
  type Settings,
} from '@railticket/rules/network';
import { discountFaults, pairFareFaults } from './check-products.util';
import { quoted, type Finding } from './pack-error.util';
import { check, danglers, repeats } from './table-check.util';
import type { Table, Tables, Values } from './table.repository';

// The faults that only show between rows and files.

/** A table that no line uses may be kept; one with a single band is a mistyped name. */
function strayBands<Name extends 'fares' | 'express_charges' | 'pass_fares'>(
  bands: Table<Name>,
  lines: Table<'lines'>,
) {
  const used = new Set(lines.rows?.map(({ cells }) => cells.fare_table));
  const names = bands.rows?.map(({ cells }) => cells.fare_table) ?? [];
  return check(bands, ({ cells: { fare_table: name } }) => [
    name &&
      lines.rows &&
      !used.has(name) &&
      names.indexOf(name) === names.lastIndexOf(name) &&
      `fare_table ${quoted(name)} is not in ${lines.file}`,
  ]);
}

function stopFaults({ line_stops, lines, stations }: Tables) {
  const operators = (table: Table<'lines'> | Table<'stations'>) =>
    new Map(table.rows?.map(row => [row.cells.id, row.values?.operator]));
  const lineOperator = operators(lines);
  const stationOperator = operators(stations);
  const lastStops = new Map<string, Values<'line_stops'>>();
  return check(line_stops, ({ values: stop }) => {
    if (!stop) {
      return [];
    }
    const { line_id, station_id } = stop;
    const last = lastStops.get(line_id);
    lastStops.set(line_id, stop);
    const backwards = (column: 'km' | 'fare_km') => {
      const to = stop[column] ?? stop.km;
      const from = last ? (last[column] ?? last.km) : to;
      return (
        to < from &&
        `${column} runs backwards, from ${toKm(from)} to ${toKm(to)}`
      );
    };
    return [
      backwards('km'),
      (stop.fare_km ?? last?.fare_km ?? null) !== null && backwards('fare_km'),
      stop.km === last?.km &&
        `km ${toKm(stop.km)} is the same as at the stop before`,
      station_id === last?.station_id &&
        `station_id ${quoted(station_id)} is the same as at the stop before`,
      lineOperator.get(line_id) === 'main' &&
        stationOperator.get(station_id) === 'partner' &&
        `partner station ${quoted(station_id)} is on an operator line; a junction of both is main`,
    ];
  });
}

function unusedFaults({ line_stops, lines, stations }: Tables) {
  if (!line_stops.rows) {
    return [];
  }
  const served = new Set(line_stops.rows.map(row => row.cells.station_id));
  const stopCounts = new Map<string, number>();
  for (const { cells } of line_stops.rows) {
    stopCounts.set(cells.line_id, (stopCounts.get(cells.line_id) ?? 0) + 1);
  }
  return [
    ...check(stations, ({ cells: { id } }) => [
      id && !served.has(id) && `station ${quoted(id)} is on no line`,
    ]),
    ...check(lines, ({ cells: { id } }) => [
      id &&
        (stopCounts.get(id) ?? 0) < 2 &&
        `line ${quoted(id)} has fewer than two stops in ${line_stops.file}`,
    ]),
  ];
}

function companyFaults({ lines }: Tables, { operators }: Settings) {
  return check(lines, ({ values }) => {
    if (!values) {
      return [];
    }
    const { operator } = values;
    const company = values.company ?? operator;
    const keys = Object.keys(operators);
    if (!keys.includes(company)) {
      return [
        `company ${quoted(company)} is not among the operators of network.json: ${keys.join(', ')}`,
      ];
    }
    return [
      (company === 'main') !== (operator === 'main') &&
        `company ${quoted(company)} does not go with operator ${quoted(operator)}`,
    ];
  });
}

/** A line needs distance bands, unless each of its stations has pair fares. */
function unpricedLines({ lines, line_stops, fares, pair_fares }: Tables) {
  const paired = new Set(
    pair_fares.rows?.flatMap(({ cells }) => [cells.origin_id, cells.dest_id]),
  );
  const unpaired = new Set(
    line_stops.rows
      ?.filter(({ cells }) => !paired.has(cells.station_id))
      .map(({ cells }) => cells.line_id),
  );
  const rows = lines.rows?.filter(
    ({ cells }) => paired.size === 0 || unpaired.has(cells.id),
  );
  return danglers([{ ...lines, rows }, 'fare_table'], [fares, 'fare_table']);
}

export function checkTables(tables: Tables, settings?: Settings): Finding[] {
  const { stations, lines, line_stops, fares, areas } = tables;
  const { express_charges, pass_fares, barred_routes } = tables;
  const discounts = tables.discount_tickets;
  const isList = true;
  return [
    ...[stations, lines]
      .filter(({ rows }) => rows?.length === 0)
      .map(({ file }) => ({ file, cause: 'the table has no rows' })),
    ...repeats(stations, 'id'),
    ...repeats(lines, 'id'),
    ...repeats(areas, 'id'),
    ...repeats(discounts, 'id'),
    ...repeats(fares, 'fare_table', 'up_to_km'),
    ...repeats(express_charges, 'fare_table', 'up_to_km'),
    ...repeats(pass_fares, 'kind', 'fare_table', 'up_to_km'),
    ...danglers([stations, 'area'], [areas, 'id']),
    ...unpricedLines(tables),
    ...(settings ? companyFaults(tables, settings) : []),
    ...danglers([line_stops, 'line_id'], [lines, 'id']),
    ...danglers([line_stops, 'station_id'], [stations, 'id']),
    ...strayBands(fares, lines),
    ...strayBands(express_charges, lines),
    ...strayBands(pass_fares, lines),
    ...danglers([barred_routes, 'via_station_ids'], [stations, 'id'], {
      isList,
    }),
    ...danglers([discounts, 'area'], [areas, 'id'], { isList }),
    ...danglers([discounts, 'origin_id'], [stations, 'id']),
    ...danglers([discounts, 'dest_id'], [stations, 'id']),
    ...check(stations, ({ cells: { id } }) => [
      id.includes(ROUTE_ID_SEPARATOR) &&
        `id ${quoted(id)} holds ${ROUTE_ID_SEPARATOR}, which is kept for route ids`,
    ]),
    ...stopFaults(tables),
    ...unusedFaults(tables),
    ...discountFaults(tables),
    ...pairFareFaults(tables),
  ];
}
