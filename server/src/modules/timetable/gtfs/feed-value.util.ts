import { isDeepStrictEqual } from 'node:util';
import { calendarDate } from '@railticket/contract';
import type { Cell } from './feed-table.util';

const TIME = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/;

/** Every departure repeats its ids and texts, so their length bounds the size of an answer. */
export const MAX_ID_LENGTH = 255;
const MAX_TEXT_LENGTH = 100;

export const shortened = (text: string) => text.slice(0, MAX_TEXT_LENGTH);

/** `25:10:00` as seconds into the service day. */
export function parseFeedTime(text: string): number | undefined {
  const parts = TIME.exec(text);
  return parts
    ? Number(parts[1]) * 3600 + Number(parts[2]) * 60 + Number(parts[3] ?? 0)
    : undefined;
}

/** `20270106` as `2027-01-06`. */
export function parseFeedDate(text: string): string | undefined {
  return calendarDate.safeParse(
    text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'),
  ).data;
}

function checked<T>(parse: (text: string) => T | undefined, expected: string) {
  return (cell: Cell, column: string): T => {
    const value = parse(cell(column));
    if (value === undefined) {
      throw new Error(
        cell(column)
          ? `${column} "${shortened(cell(column))}" is not ${expected}`
          : `${column} is empty, or is not in the comma-separated header`,
      );
    }
    return value;
  };
}

export const timeCell = checked(parseFeedTime, 'a time');
export const dateCell = checked(parseFeedDate, 'a date');
export const idCell = checked(
  text => (text && text.length <= MAX_ID_LENGTH ? text : undefined),
  `an id of up to ${MAX_ID_LENGTH} characters`,
);

// Data tools write 1 as 1.0 in a column that has empty cells.
const parseCount = (text: string) =>
  /^\d+(\.0+)?$/.test(text) ? Number(text) : undefined;

export const countCell = checked(parseCount, 'a whole number');
/** One of a field's numbered options. Empty means 0. */
export const optionCell = checked(
  text => parseCount(text || '0'),
  'a whole number',
);

/** A row may be repeated. Two records under one id, as a careless merge leaves, cannot both be meant. */
export function addRecord<T>(records: Map<string, T>, id: string, record: T) {
  if (records.has(id) && !isDeepStrictEqual(records.get(id), record)) {
    throw new Error(`"${id}" is defined twice`);
  }
  records.set(id, record);
}

/** The record of another table that a cell refers to. */
export function referenceCell<T>(
  cell: Cell,
  column: string,
  records: Map<string, T>,
): T {
  const record = records.get(idCell(cell, column));
  if (record === undefined) {
    throw new Error(`${column} "${cell(column)}" is not defined`);
  }
  return record;
}
