export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** The machine's time, until the test controls set it; it runs on from there. */
export function createClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    set(time: number) {
      offset = time - Date.now();
    },
  };
}
export type SettableClock = ReturnType<typeof createClock>;

export const toInstant = (time: number) => new Date(time).toISOString();
