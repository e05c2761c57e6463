import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, daysBetween } from '../calendar/date.util';
import { colourDays, colourOn, moveRefusal } from './display.util';

const PASS = { validFrom: '2027-04-01', validTo: '2027-04-30' };

it.each([
  ['2027-03-20', '2027-04-01', '2027-04-08'],
  ['2027-04-10', '2027-04-10', '2027-04-17'],
  ['2027-04-28', '2027-04-28', '2027-04-30'],
])('on %s gives the colours from %s to %s', (today, first, last) => {
  expect(colourDays(PASS, today)).toEqual({ first, last });
});

it("reads a day's colour, also from a face of the first release", () => {
  const face = { ...PASS, colours: [4, 2] };
  const days = ['2027-04-01', '2027-04-02', '2027-04-03'];
  expect(days.map(day => colourOn(face, day))).toEqual([4, 2, undefined]);
  expect(
    days.map(day => colourOn({ ...face, coloursFrom: '2027-04-02' }, day)),
  ).toEqual([undefined, 4, 2]);
});

it('allows three moves in any 30 days, and names the first day that allows the next', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), { maxLength: 30 }), gaps => {
      const moves: string[] = [];
      let today = '2027-01-01';
      for (const gap of gaps) {
        today = addDays(today, gap);
        const recent = moves.filter(day => daysBetween(day, today) < 30);
        const date = moveRefusal(moves, today)?.details?.date;
        expect(date !== undefined).toBe(recent.length === 3);
        if (date) {
          expect(moveRefusal(moves, addDays(date, -1))).toBeDefined();
          expect(moveRefusal(moves, date)).toBeUndefined();
        } else {
          moves.push(today);
        }
      }
    }),
    { seed: 1 },
  );
});
