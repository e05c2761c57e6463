import type { ZoneOffsets } from '@railticket/contract';

const MINUTE_MS = 60_000;

/** The first offset also holds before its `since`. */
const lastOffsetWhere = (
  zone: ZoneOffsets,
  hasBegun: (offset: ZoneOffsets[number]) => boolean,
) => zone.reduce((last, offset) => (hasBegun(offset) ? offset : last));

function wallClock(nowMs: number, zone: ZoneOffsets) {
  const { minutes } = lastOffsetWhere(zone, ({ since }) => since <= nowMs);
  return new Date(nowMs + minutes * MINUTE_MS).toISOString();
}

export const localDate = (nowMs: number, zone: ZoneOffsets) =>
  wallClock(nowMs, zone).slice(0, 10);

/** 'HH:mm:ss' */
export const localTime = (nowMs: number, zone: ZoneOffsets) =>
  wallClock(nowMs, zone).slice(11, 19);

/** The first instant of a day, also where a clock change skips or repeats midnight. */
export function startOfLocalDay(date: string, zone: ZoneOffsets) {
  const midnightUtc = Date.parse(`${date}T00:00:00Z`);
  let start = Infinity;
  for (const [index, { since, minutes }] of zone.entries()) {
    const midnight = midnightUtc - minutes * MINUTE_MS;
    start = index === 0 ? midnight : Math.max(midnight, since);
    if (start < (zone[index + 1]?.since ?? Infinity)) {
      break;
    }
  }
  return start;
}

/** Only the offsets that hold at some time from `fromMs` to `toMs`. */
export const zoneDuring = (zone: ZoneOffsets, fromMs: number, toMs: number) =>
  zone.filter(
    ({ since }, index) =>
      (index === 0 || since <= toMs) &&
      (zone[index + 1]?.since ?? Infinity) > fromMs,
  );
