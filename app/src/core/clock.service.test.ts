import { openStore } from '../store/store';
import { noteServerTime, readClock, readToday } from './clock.service';
import { zoneLoaded } from './clock.slice';
import { dispatch } from './store-access.service';

const HOUR_MS = 3_600_000;
const SERVER_MS = Date.parse('2030-04-01T14:30:00Z');
const DEVICE_MS = SERVER_MS - 50 * HOUR_MS;

beforeEach(() => {
  jest.useFakeTimers({ now: DEVICE_MS });
  openStore();
  dispatch(zoneLoaded([{ since: 0, minutes: 540 }]));
  noteServerTime(SERVER_MS, DEVICE_MS);
});
afterEach(() => jest.useRealTimers());

it("keeps the server's time, in the railway's zone, on a device that is wrong", () => {
  expect(readToday()).toBe('2030-04-01');
  jest.advanceTimersByTime(HOUR_MS);
  expect(readClock()).toEqual({ nowMs: SERVER_MS + HOUR_MS, verified: true });
  expect(readToday()).toBe('2030-04-02');
});

it("runs on, unverified, when the device's clock is set back", () => {
  jest.setSystemTime(DEVICE_MS - 24 * HOUR_MS);
  jest.advanceTimersByTime(2000);
  expect(readClock()).toEqual({ nowMs: SERVER_MS + 2000, verified: false });

  noteServerTime(SERVER_MS + 3000, Date.now());
  expect(readClock()).toEqual({ nowMs: SERVER_MS + 3000, verified: true });
});

it('is not set back by a reply that waited while the phone slept', () => {
  jest.setSystemTime(DEVICE_MS + 8 * HOUR_MS);
  noteServerTime(SERVER_MS + 100, DEVICE_MS);
  expect(readClock().nowMs).toBe(SERVER_MS + 8 * HOUR_MS);
});

it('loses nothing to a jump forward that is put right', () => {
  jest.setSystemTime(DEVICE_MS + 1000 * HOUR_MS);
  expect(readClock().nowMs).toBe(SERVER_MS + 1000 * HOUR_MS);
  jest.setSystemTime(DEVICE_MS);
  expect(readClock()).toEqual({ nowMs: SERVER_MS, verified: true });
});
