import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import Papa from 'papaparse';
import { MEGABYTE } from '../feed-location.util';
import type { FeedFile, FeedFiles } from './feed-files.util';

const MAX_TABLE_BYTES = 200 * MEGABYTE;
const MAX_ROWS = 1_000_000;
const MAX_ROW_LENGTH = 100_000;
const SLICE_BYTES = 32 * 1024;

/** The tables that are read. Fares and shapes, often the largest, are never unpacked. */
export const TABLE_NAMES = [
  'agency.txt',
  'calendar.txt',
  'calendar_dates.txt',
  'feed_info.txt',
  'frequencies.txt',
  'routes.txt',
  'stop_times.txt',
  'stops.txt',
  'translations.txt',
  'trips.txt',
] as const;
type TableName = (typeof TABLE_NAMES)[number];

/** Reads a cell of the current row by column name; an absent column reads as empty. */
export type Cell = (column: string) => string;

export interface FeedTables {
  has(name: TableName): boolean;
  /** Visits each row. A fault, or a throw from `visit`, is reported with file and row. */
  read(name: TableName, visit: (cell: Cell) => void): Promise<void>;
}

/** Small pieces, one per turn of the event loop, so that no request waits on a large table. */
async function* textSlices(file: FeedFile, signal: AbortSignal) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const bytes of await file.open()) {
    for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
      const slice = bytes.subarray(start, start + SLICE_BYTES);
      yield decoder.decode(slice, { stream: true });
      await setImmediate(undefined, { signal });
    }
  }
}

function parseRows(text: Readable, visit: (row: string[]) => void) {
  return new Promise<void>((resolve, reject) => {
    let received = 0;
    text.on('data', (slice: string) => (received += slice.length));
    text.on('error', reject);
    Papa.parse<string[]>(text, {
      delimiter: ',',
      // Cells are trimmed, so this reads CRLF too, and a file that mixes the two.
      newline: '\n',
      chunk({ data, errors, meta }) {
        // An error past the last row is about a row that the next slice completes.
        const broken = errors.find(({ row = 0 }) => row < data.length);
        data.slice(0, broken?.row).forEach(visit);
        if (broken || received - meta.cursor > MAX_ROW_LENGTH) {
          throw new Error('the row is too long, or a quote is not closed');
        }
      },
      complete: () => resolve(),
      error: reject,
    });
  }).finally(() => text.destroy());
}

async function readTable(
  name: string,
  text: Readable,
  visit: (cell: Cell) => void,
) {
  let columns: Map<string, number> | undefined;
  let current: string[] = [];
  let rowNumber = 1;
  const cell: Cell = column => {
    const index = columns?.get(column);
    return index === undefined ? '' : (current[index]?.trim() ?? '');
  };
  try {
    await parseRows(text, row => {
      current = row;
      if (rowNumber > MAX_ROWS) {
        throw new Error(`a table may have at most ${MAX_ROWS} rows`);
      }
      if (row.some(value => value.trim())) {
        if (columns) {
          visit(cell);
        } else if (row.some(title => title.trim().includes('\r'))) {
          throw new Error('lines must end in LF or CRLF');
        } else {
          columns = new Map(
            row.map((title, index) => [title.trim().toLowerCase(), index]),
          );
        }
      }
      rowNumber++;
    });
  } catch (error) {
    throw new Error(`${name}, row ${rowNumber}: ${(error as Error).message}`);
  }
}

export function tableFile(files: FeedFiles, name: TableName) {
  const file = files.get(name);
  if (!file) {
    throw new Error(`${name} is missing`);
  }
  if (file.size > MAX_TABLE_BYTES) {
    throw new Error(`${name} is larger than ${MAX_TABLE_BYTES / MEGABYTE} MB`);
  }
  return file;
}

export function feedTables(files: FeedFiles, signal: AbortSignal): FeedTables {
  return {
    has: name => files.has(name),
    async read(name, visit) {
      const text = Readable.from(textSlices(tableFile(files, name), signal));
      await readTable(name, text, visit);
    },
  };
}
