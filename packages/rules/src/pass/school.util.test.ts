import { PASS_TERMS, PURPOSES, type PassSelection } from '@railticket/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isChildOn } from '../calendar/age.util';
import { addDays, passEndDate } from '../calendar/date.util';
import { passForAge, passHolderRefusal } from './holder.util';
import {
  asksForStudentId,
  nextLevelOf,
  schoolNotesOf,
  usualLevelOn,
} from './school.util';

/** Leaves elementary school in March 2030, junior high in 2033 and high school in 2036. */
const PUPIL = '2017-06-01';

const passOf = (choices: Partial<PassSelection>): PassSelection => ({
  kind: 'commuter',
  routeId: 'a~b~1',
  validFrom: '2033-01-01',
  travellers: 1,
  childCount: 0,
  termMonths: 6,
  purpose: 'junior',
  ...choices,
});

it.each([
  [PUPIL, '2030-03-31', 'elementary'],
  [PUPIL, '2030-04-01', 'junior'],
  [PUPIL, '2033-04-01', 'high'],
  [PUPIL, '2036-03-31', 'high'],
  [PUPIL, '2036-04-01', 'university'],
  ['2018-04-01', '2030-04-01', 'junior'],
  ['2018-04-02', '2030-04-01', 'elementary'],
])('someone born on %s is on %s usually in %s', (born, day, level) => {
  expect(usualLevelOn(born, day)).toBe(level);
});

it.each([
  [{}, PUPIL, '2033-04-30', false],
  [{}, PUPIL, '2033-05-01', true],
  [{}, '1982-01-01', '2033-04-10', true],
  [{ childCount: 1 }, PUPIL, '2030-04-30', false],
  [{ childCount: 1 }, PUPIL, '2030-05-01', true],
  [{ purpose: 'university' }, PUPIL, '2033-01-01', true],
  [{ purpose: 'university' }, '1982-01-01', '2033-01-01', false],
  [{ purpose: 'work' }, PUPIL, '2033-05-01', false],
] as const)(
  '%o, born %s, asks for a student ID on %s: %s',
  (choices, born, day, asks) => {
    expect(asksForStudentId(passOf(choices), born, day)).toBe(asks);
  },
);

it.each([
  [3, {}],
  [6, { leavesSchoolOn: '2033-03-31', studentIdFrom: '2033-05-01' }],
] as const)('%i months from January of the last year tell %o', (n, notes) => {
  expect(schoolNotesOf(passOf({ termMonths: n }), PUPIL)).toEqual(notes);
});

it.each([
  ['elementary', PUPIL, '2030-04-01', 'junior'],
  ['junior', PUPIL, '2032-04-01', 'junior'],
  ['junior', PUPIL, '2033-04-08', 'high'],
  ['high', PUPIL, '2036-04-01', 'university'],
  ['junior', '1982-01-01', '2033-04-01', 'junior'],
] as const)(
  'after %s, born %s, from %s suggests %s',
  (was, born, day, next) => {
    expect(nextLevelOf(was, born, day)).toBe(next);
  },
);

const anyBirthDate = fc.nat(8000).map(days => addDays('2008-01-01', days));
const anyPass = fc
  .record({
    validFrom: fc.nat(365).map(days => addDays('2033-01-01', days)),
    termMonths: fc.constantFrom(...PASS_TERMS),
    purpose: fc.constantFrom(...PURPOSES),
    childCount: fc.nat(1),
  })
  .map(passOf);

it('tells the buyer the first day on which the face will ask', () => {
  fc.assert(
    fc.property(anyPass, anyBirthDate, (pass, born) => {
      const validTo = passEndDate(pass.validFrom, pass.termMonths);
      let day = pass.validFrom;
      while (day <= validTo && !asksForStudentId(pass, born, day)) {
        day = addDays(day, 1);
      }
      expect(schoolNotesOf(pass, born).studentIdFrom).toBe(
        day <= validTo ? day : undefined,
      );
    }),
    { seed: 14, numRuns: 200 },
  );
});

it('sells a holder only the pass of their age, and can always price a child’s', () => {
  fc.assert(
    fc.property(anyPass, anyBirthDate, (pass, born) => {
      const isChild = isChildOn(born, pass.validFrom);
      expect(usualLevelOn(born, pass.validFrom) === 'elementary').toBe(isChild);
      fc.pre(!passHolderRefusal(pass));
      const wrongAge = isChild ? 'holderIsChild' : 'holderNotChild';
      expect(passHolderRefusal(pass, born)?.code).toBe(
        pass.childCount === Number(isChild) ? undefined : wrongAge,
      );
      const repriced = passForAge(pass, isChild);
      expect(
        repriced ? passHolderRefusal(repriced, born) : isChild,
      ).toBeFalsy();
    }),
    { seed: 14 },
  );
});
