import Papa from 'papaparse';
import * as z from 'zod';
import { quoted } from './pack-error.util';
import { readText, type PackFolder } from './pack-file.repository';
import { ROWS } from './row.schema';

export type TableName = keyof typeof ROWS;
export type Values<Name extends TableName> = z.output<(typeof ROWS)[Name]>;

export interface Row<Name extends TableName> {
  number: number;
  /** As typed, so that a row with one bad cell still counts for its ids. */
  cells: Record<keyof Values<Name>, string>;
  /** Undefined when a cell is at fault. */
  values: Values<Name> | undefined;
}

/** `rows` is undefined when the file or its header is at fault. */
export interface Table<Name extends TableName> {
  file: string;
  rows: Row<Name>[] | undefined;
}

export type Tables = { [Name in TableName]: Table<Name> };

const DELIMITERS = [',', ';', '\t'];
const ROWS_SEARCHED_FOR_HEADER = 50;

const clean = (cell: string) => cell.replace(/[\u200b\ufeff]/g, '').trim();

const columnName = (cell: string) =>
  clean(cell)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

/** The header is the row that names the most columns, under whichever delimiter. */
function findHeader(text: string, columns: string[]) {
  let best = { delimiter: ',', index: 0, names: [] as string[], score: 0 };
  for (const delimiter of DELIMITERS) {
    const preview = ROWS_SEARCHED_FOR_HEADER;
    const { data } = Papa.parse<string[]>(text, { delimiter, preview });
    for (const [index, cells] of data.entries()) {
      const names = cells.map(columnName);
      const score = columns.filter(column => names.includes(column)).length;
      if (score > best.score) {
        best = { delimiter, index, names, score };
      }
    }
  }
  return best;
}

function headerFaults(names: string[], columns: string[]) {
  const missing = columns.filter(column => !names.includes(column));
  const twice = columns.filter(
    column => names.indexOf(column) !== names.lastIndexOf(column),
  );
  return [
    ...(missing.length > 0 ? [`the header lacks ${missing.join(', ')}`] : []),
    ...twice.map(column => `the header has ${column} twice`),
  ];
}

export function readTable<Name extends TableName>(
  folder: PackFolder,
  name: Name,
): Table<Name> {
  const file = `${name}.csv`;
  const fault = (row: number, cause: string) =>
    folder.faults.push({ file, row, cause });
  // Papa Parse takes one kind of line end, and an edited file may mix them.
  const text = readText(folder, file)?.replace(/\r\n?/g, '\n');
  if (text === undefined) {
    return { file, rows: undefined };
  }

  const schema = ROWS[name];
  const columns = Object.keys(schema.shape);
  const { delimiter, index, names } = findHeader(text, columns);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter });
  const [misquoted] = errors;
  const faults = headerFaults(names, columns);
  if (misquoted || faults.length > 0) {
    faults.forEach(cause => fault(index + 1, cause));
    if (misquoted) {
      fault((misquoted.row ?? 0) + 1, 'a quotation mark is not closed');
    }
    return { file, rows: undefined };
  }

  const places = columns.map(
    column => [column, names.indexOf(column)] as const,
  );
  const width = names.map(Boolean).lastIndexOf(true) + 1;
  const compiled = z.compile(schema);
  const rows: Row<Name>[] = [];
  data.slice(index + 1).forEach((record, offset) => {
    const typed = record.map(clean);
    if (!typed.some(Boolean)) {
      return;
    }
    const number = index + offset + 2;
    const cells: Record<string, string> = {};
    places.forEach(([column, place]) => (cells[column] = typed[place] ?? ''));
    const parsed = compiled.safeParse(cells);
    for (const { path, message } of parsed.error?.issues ?? []) {
      const column = String(path[0]);
      const cell = cells[column];
      fault(
        number,
        `${column} ${cell ? `${quoted(cell)} ${message}` : 'is empty'}`,
      );
    }
    const stray = typed.slice(width).find(Boolean);
    if (stray) {
      fault(
        number,
        `${quoted(stray)} is beyond the last column; a value that holds a comma needs quotation marks`,
      );
    }
    rows.push({ number, cells, values: parsed.data } as Row<Name>);
  });
  return { file, rows };
}
