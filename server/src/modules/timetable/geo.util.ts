import type { Point } from './gtfs/schedule.types';

const KM_PER_DEGREE = 111.2;

/** Flat-earth distance, which is exact enough between neighbouring stations. */
export function kmBetween(a: Point, b: Point): number {
  const east = (a.lon - b.lon) * Math.cos((a.lat * Math.PI) / 180);
  return Math.hypot(a.lat - b.lat, east) * KM_PER_DEGREE;
}
