import { toKm } from '@railticket/rules/network';
import { MAX_FAULTS, quoted, type Finding } from './pack-error.util';
import type { Row, Table, TableName, Values } from './table.repository';

// An unreadable table is not checked against: its own fault would otherwise come back
// as hundreds of others.

type Column<Name extends TableName> = keyof Values<Name> & string;
type Cause = string | false | null | undefined;

/** What `causesOf` finds in each row, until there is more than a report would list. */
export function check<Name extends TableName>(
  { file, rows = [] }: Table<Name>,
  causesOf: (row: Row<Name>) => Cause[],
) {
  const findings: Finding[] = [];
  for (const row of rows) {
    for (const cause of causesOf(row)) {
      if (
        cause &&
        findings.push({ file, row: row.number, cause }) > MAX_FAULTS
      ) {
        return findings;
      }
    }
  }
  return findings;
}

export function repeats<Name extends TableName>(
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

export function danglers<From extends TableName, To extends TableName>(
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
