import type { Point } from './gtfs/schedule.types';

const KM_PER_DEGREE = 111.2;

/** Flat-earth distance, which is exact enough between neighbouring stations. */
export function kmBetween(a: Point, b: Point): number {
  const east = (a.lon - b.lon) * Math.cos((a.lat * Math.PI) / 180);
  return Math.hypot(a.lat - b.lat, east) * KM_PER_DEGREE;
}

/** The first item with the lowest score. */
export function lowest<T>(
  items: Iterable<T>,
  score: (item: T) => number,
): T | undefined {
  let best: T | undefined;
  let bestScore = Infinity;
  for (const item of items) {
    const itemScore = score(item);
    if (best === undefined || itemScore < bestScore) {
      best = item;
      bestScore = itemScore;
    }
  }
  return best;
}
