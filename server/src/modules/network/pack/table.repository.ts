import Papa from 'papaparse';
import * as z from 'zod';
import { ignoredName } from './ignored-name.util';
import { MAX_FAULTS, quoted } from './pack-error.util';
import { readText, type PackFolder } from './pack-file.repository';
import { OPTIONAL_COLUMNS, ROWS } from './row.schema';

export type TableName = keyof typeof ROWS;
export type Values<Name extends TableName> = z.output<(typeof ROWS)[Name]>;

export interface Row<Name extends TableName> {
  number: number;
  /** As typed, so that a row with one bad cell still counts for its ids. */
  cells: Record<keyof Values<Name>, string>;
  /** Undefined when a cell is at fault. */
  values: Values<Name> | undefined;
}

/** `rows` is undefined when the file could not be read to its end. */
export interface Table<Name extends TableName> {
  /** From the pack's folder. */
  file: string;
  rows: Row<Name>[] | undefined;
}

export type Tables = { [Name in TableName]: Table<Name> };

const DELIMITERS = [',', ';', '\t'];
const ROWS_SEARCHED_FOR_HEADER = 50;
const LENGTH_SEARCHED_FOR_HEADER = 1 << 18;
const MAX_ROWS = 200_000;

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
    const start = text.slice(0, LENGTH_SEARCHED_FOR_HEADER);
    const { data } = Papa.parse<string[]>(start, { delimiter, preview });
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
  const missing = columns.filter(
    column => !names.includes(column) && !OPTIONAL_COLUMNS.includes(column),
  );
  const twice = columns.filter(
    column => names.indexOf(column) !== names.lastIndexOf(column),
  );
  return [
    ...(missing.length > 0 ? [`the header lacks ${missing.join(', ')}`] : []),
    ...twice.map(column => `the header has ${column} twice`),
  ];
}

/** Gives the function that reads one record under a header, with its faults. */
function rowReader<Name extends TableName>(name: Name, names: string[]) {
  const compiled = z.compile(ROWS[name]);
  const places = Object.keys(ROWS[name].shape).map(
    column => [column, names.indexOf(column)] as const,
  );
  const width = names.map(Boolean).lastIndexOf(true) + 1;
  return (typed: string[], number: number) => {
    const cells: Record<string, string> = {};
    places.forEach(([column, place]) => (cells[column] = typed[place] ?? ''));
    const { data: values, error } = compiled.safeParse(cells);
    const causes = (error?.issues ?? []).map(({ path, message }) => {
      const column = String(path[0]);
      const cell = cells[column];
      return `${column} ${cell ? `${quoted(cell)} ${message}` : 'is empty'}`;
    });
    const stray = typed.slice(width).find(Boolean);
    if (stray) {
      causes.push(
        `${quoted(stray)} is beyond the last column; a value that holds a comma needs quotation marks`,
      );
    }
    return { row: { number, cells, values } as Row<Name>, causes };
  };
}

export function readTable<Name extends TableName>(
  folder: PackFolder,
  name: Name,
  file: string,
): Table<Name> {
  const fault = (row: number, cause: string) =>
    folder.faults.push({ file, row, cause });
  // Papa Parse takes one kind of line end, and an edited file may mix them.
  const text = readText(folder, file)?.replace(/\r\n?/g, '\n');
  if (text === undefined) {
    return { file, rows: undefined };
  }

  const columns = Object.keys(ROWS[name].shape);
  const { delimiter, index, names } = findHeader(text, columns);
  const faults = headerFaults(names, columns);
  if (faults.length > 0) {
    faults.forEach(cause => fault(index + 1, cause));
    return { file, rows: undefined };
  }
  for (const unknown of names.filter(one => one && !columns.includes(one))) {
    const cause = ignoredName('column', unknown, columns);
    folder.ignored.push({ file, row: index + 1, cause });
  }

  const read = rowReader(name, names);
  const rows: Row<Name>[] = [];
  let number = 0;
  let isWhole = true;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Otherwise the whole text is split into lines before the first step.
    fastMode: false,
    step({ data, errors }, parser) {
      number += 1;
      const typed = data.map(clean);
      if (errors.length > 0) {
        fault(number, 'a quotation mark is not closed');
      } else if (number > index + 1 && typed.some(Boolean)) {
        const { row, causes } = read(typed, number);
        causes.forEach(cause => fault(number, cause));
        if (rows.push(row) > MAX_ROWS) {
          fault(number, `the table has more than ${MAX_ROWS} rows`);
        }
      }
      const isFull =
        rows.length > MAX_ROWS || folder.faults.length > MAX_FAULTS;
      if (errors.length > 0 || isFull) {
        isWhole = false;
        parser.abort();
      }
    },
  });
  return { file, rows: isWhole ? rows : undefined };
}
