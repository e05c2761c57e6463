import { comeToFront, settle } from './phone.steps';
import { eventually } from './screen.steps';

const intervals = jest.spyOn(globalThis, 'setInterval');
const { now } = Date;

afterEach(() => {
  intervals.mockClear();
  Date.now = now;
});

/** Runs at once what the app repeats at this pace. */
const skipToNext = (everyMs: number) => async () => {
  const [repeated] = await eventually(() => {
    const timers = intervals.mock.calls.filter(([, ms]) => ms === everyMs);
    expect(timers.length).toBeGreaterThan(0);
    return timers.at(-1)!;
  });
  await settle();
  (repeated as () => void)();
};
export const skipToSync = skipToNext(20_000);
export const skipToResend = skipToNext(5000);

/** Time passes on the phone alone, with the app in the background. */
export const stayAway = (minutes: number) =>
  comeToFront(() => {
    const before = Date.now;
    Date.now = () => before() + minutes * 60_000;
  });
