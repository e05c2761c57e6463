import { createHmac, type KeyObject } from 'node:crypto';
import { DAY_COLOURS } from '@railticket/contract';
import { daysBetween } from '@railticket/rules';

const EPOCH = '1970-01-01';
const INDEXES = DAY_COLOURS.map((_, index) => index);

/**
 * Even days draw freely and odd days draw from what their neighbours left, so no two
 * days running match, and any node finds any day without a stored calendar.
 */
export function createDayColours(key: KeyObject) {
  const secret = key.export({ type: 'pkcs8', format: 'der' });
  const known = new Map<number, number>();

  function colourOf(day: number): number {
    let colour = known.get(day);
    if (colour === undefined) {
      const taken = day % 2 ? [colourOf(day - 1), colourOf(day + 1)] : [];
      const free = INDEXES.filter(index => !taken.includes(index));
      const draw = createHmac('sha256', secret).update(`${day}`).digest();
      colour = free[draw.readUInt32BE() % free.length]!;
      known.set(day, colour);
    }
    return colour;
  }

  /** An index into `DAY_COLOURS` for each day from `first` to `last`. */
  return (first: string, last: string) => {
    const start = daysBetween(EPOCH, first);
    const length = daysBetween(first, last) + 1;
    return Array.from({ length }, (_, offset) => colourOf(start + offset));
  };
}

export type DayColours = ReturnType<typeof createDayColours>;
