import { calendarDate } from '@railticket/contract';
import type { Cell } from './feed-table.util';

const TIME = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/;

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
      throw new Error(`${column} "${cell(column)}" is not ${expected}`);
    }
    return value;
  };
}

export const timeCell = checked(parseFeedTime, 'a time');
export const dateCell = checked(parseFeedDate, 'a date');
export const idCell = checked(text => text || undefined, 'an id');
export const countCell = checked(
  text => (/^\d+$/.test(text) ? Number(text) : undefined),
  'a whole number',
);

/** The record of another table that a cell refers to. */
export function referenceCell<T>(
  cell: Cell,
  column: string,
  records: Map<string, T>,
): T {
  const record = records.get(cell(column));
  if (record === undefined) {
    throw new Error(`${column} "${cell(column)}" is not defined`);
  }
  return record;
}
