export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** The machine's time, until it follows another clock or the test controls set it. */
export function createClock() {
  /** The followed clock less `performance.now()`, which no jump of the machine's time moves. */
  let origin: number | undefined;
  let offset = 0;
  const realTime = () =>
    origin === undefined ? Date.now() : Math.floor(origin + performance.now());
  return {
    now: () => realTime() + offset,
    /** Takes a reading that is up to `ageMs` old, and moves no further than it must. */
    follow(reading: number, ageMs: number) {
      const earliest = reading - performance.now();
      origin ??= Date.now() - performance.now();
      origin = Math.min(Math.max(origin, earliest), earliest + ageMs);
    },
    /** It runs on from there. */
    set(time: number) {
      offset = time - realTime();
    },
  };
}
export type SettableClock = ReturnType<typeof createClock>;

export const toInstant = (time: number) => new Date(time).toISOString();
