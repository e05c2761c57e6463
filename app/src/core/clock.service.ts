import { localDate } from '@railticket/rules';
import { selectClock, selectZone, serverTimeSeen } from './clock.slice';
import { dispatch, select } from './store-access.service';

/** Phones step their clocks by about this much when they sync. */
const TOLERATED_STEP_BACK_MS = 5000;

let lastServerTimeSeenAt = performance.now();

/**
 * The server read its clock somewhere between `sentMs` and now, which are hours
 * apart if the phone slept. So the offset moves only as far as the reply proves.
 */
export function noteServerTime(serverMs: number, sentMs: number) {
  const atMost = Math.min(select(selectClock).offsetMs, serverMs - sentMs);
  const offsetMs = Math.max(atMost, serverMs - Date.now());
  lastServerTimeSeenAt = performance.now();
  dispatch(serverTimeSeen({ serverMs, offsetMs }));
}

/** The app's time. `verified` is false when the device's clock has gone back. */
export function readClock(): { nowMs: number; verified: boolean } {
  const { offsetMs, lastServerMs } = select(selectClock);
  const byDevice = Date.now() + offsetMs;
  // The floor runs on with the monotonic clock, so a ticket's clock never stands still.
  const floor =
    lastServerMs + Math.round(performance.now() - lastServerTimeSeenAt);
  return {
    nowMs: Math.max(byDevice, floor),
    verified: byDevice >= floor - TOLERATED_STEP_BACK_MS,
  };
}

export type Clock = typeof readClock;

/** Today in the railway's time zone. */
export const readToday = () => localDate(readClock().nowMs, select(selectZone));
