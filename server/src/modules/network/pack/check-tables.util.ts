import { ROUTE_ID_SEPARATOR, toKm } from '@railticket/rules/network';
import { quoted, type Fault } from './pack-error.util';
import type { Row, Table, TableName, Tables, Values } from './table.repository';

// The faults that only show between rows and files. An unreadable table is not
// checked against: its own fault would otherwise come back as hundreds of others.

type Column<Name extends TableName> = keyof Values<Name> & string;
type Cause = string | false | null | undefined;

const check = <Name extends TableName>(
  { file, rows = [] }: Table<Name>,
  causesOf: (row: Row<Name>) => Cause[],
): Fault[] =>
  rows.flatMap(row =>
    causesOf(row).flatMap(cause =>
      cause ? [{ file, row: row.number, cause }] : [],
    ),
  );

function repeats<Name extends TableName>(
  table: Table<Name>,
  ...columns: Column<Name>[]
) {
  const firstRows = new Map<string, number>();
  return check(table, ({ number, cells, values }) => {
    // A row with a fault has only its cells, which are in km.
    const key = columns
      .map(column => values?.[column] ?? cells[column])
      .map(value => (typeof value === 'number' ? toKm(value) : value))
      .join('\n');
    const first = firstRows.get(key);
    firstRows.set(key, first ?? number);
    const what = () => columns.map(name => `${name} ${quoted(cells[name])}`);
    return [
      key &&
        first !== undefined &&
        `${what().join(', ')} is also in row ${first}`,
    ];
  });
}

function danglers<From extends TableName, To extends TableName>(
  [table, column]: [Table<From>, Column<From>],
  [other, otherColumn]: [Table<To>, Column<To>],
  { isList = false } = {},
) {
  const ids = new Set(other.rows?.map(({ cells }) => cells[otherColumn]));
  return check(table, ({ cells }) =>
    (isList ? cells[column].split(/\s+/) : [cells[column]]).map(
      id =>
        id &&
        other.rows &&
        !ids.has(id) &&
        `${column} ${quoted(id)} is not in ${other.file}`,
    ),
  );
}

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
    const backwards = (column: 'km' | 'fare_km') =>
      last &&
      stop[column] < last[column] &&
      `${column} runs backwards, from ${toKm(last[column])} to ${toKm(stop[column])}`;
    return [
      backwards('km'),
      backwards('fare_km'),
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

const discountFaults = ({ discount_tickets }: Tables) =>
  check(discount_tickets, ({ cells: { origin_id, dest_id }, values }) => [
    !origin_id !== !dest_id && 'a bundle needs both origin_id and dest_id',
    origin_id && origin_id === dest_id && 'origin_id and dest_id are the same',
    (values?.min_age ?? 0) > (values?.max_age ?? Infinity) &&
      'min_age is above max_age',
    // Also what 3,750 without quotation marks before an empty child_yen reads as.
    values &&
      (values.child_yen ?? 0) > values.adult_yen &&
      'child_yen is above adult_yen',
  ]);

export function checkTables(tables: Tables): Fault[] {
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
    ...danglers([lines, 'fare_table'], [fares, 'fare_table']),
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
  ];
}
