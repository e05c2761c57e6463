import type { Ticket } from '@railticket/contract';
import { addDays } from '@railticket/rules';
import { wordingIn } from '../../../shared/utils/wording.util';
import { remindersFor } from './reminder.service';

const zone = [{ since: 0, minutes: 540 }];
const nowMs = Date.parse('2030-04-01T20:00:00+09:00');

it('schedules only the next 64, which is all that iOS holds', () => {
  const passes = Array.from({ length: 40 }, (_, index) => {
    const pass = {
      id: `${index}`,
      validTo: addDays('2030-05-11', -index),
      item: { areas: [] },
    } as unknown as Ticket;
    return { last: pass, own: true };
  });
  const aheadOf = (some: typeof passes) =>
    remindersFor(some, { zone, nowMs }, wordingIn('en'))
      .map(({ atMs }) => atMs)
      .filter(atMs => atMs > nowMs);
  const wanted = passes.flatMap(one => aheadOf([one])).sort((a, b) => a - b);

  expect(wanted.length).toBeGreaterThan(64);
  expect(aheadOf(passes)).toEqual(wanted.slice(0, 64));
});
