import {
  SCHOOL_LEVELS,
  type PassSelection,
  type Purpose,
  type SchoolLevel,
  type SchoolNotes,
  type Selection,
} from '@railticket/contract';
import { isChildOn, schoolYearOf } from '../calendar/age.util';
import { addDays, passEndDate } from '../calendar/date.util';
import { isPass } from '../ticket/status.util';

/** Each level's last usual school year, counted from the one of the holder's birth. */
const LAST_YEAR = { elementary: 12, junior: 15, high: 18, university: null };

type Declared = Pick<PassSelection, 'purpose' | 'childCount'>;

/** Undefined for a work pass. A child's school pass is sold as a junior high one. */
export function schoolLevelOf({
  purpose,
  childCount,
}: Declared): SchoolLevel | undefined {
  if (purpose === 'work') {
    return undefined;
  }
  return childCount > 0 ? 'elementary' : purpose;
}

export const purposeOfLevel = (level: SchoolLevel): Purpose =>
  level === 'elementary' ? 'junior' : level;

/** The level is declared, so anyone past childhood may choose any of the three. */
export const levelsOnOffer = (isChild: boolean) =>
  SCHOOL_LEVELS.filter(level => (level === 'elementary') === isChild);

/** Childhood and school levels end with a school year, so within one the same choices hold. */
export const inOneSchoolYear = (a: string, b: string) =>
  schoolYearOf(a) === schoolYearOf(b);

/** Someone born on 1 April is in the year of those born before them. */
const yearOfLeaving = (birthDate: string, lastYear: number) =>
  schoolYearOf(addDays(birthDate, -1)) + lastYear + 1;

/** The 31 March on which the level's usual years end; university has none. */
export function usualLastDay(level: SchoolLevel, birthDate: string) {
  const lastYear = LAST_YEAR[level];
  return lastYear === null
    ? undefined
    : `${yearOfLeaving(birthDate, lastYear)}-03-31`;
}

export const usualLevelOn = (birthDate: string, date: string) =>
  SCHOOL_LEVELS.find(
    level => date <= (usualLastDay(level, birthDate) ?? date),
  )!;

/** Outside the level's usual years. The April after them is left in peace, for a pass to run out. */
export function asksForStudentId(
  selection: Selection,
  birthDate: string,
  date: string,
) {
  const level = isPass(selection) && schoolLevelOf(selection);
  return (
    !!level &&
    [date, addDays(date, -30)].every(
      day => usualLevelOn(birthDate, day) !== level,
    )
  );
}

/** What the buyer of a school pass is told beforehand. */
export function schoolNotesOf(
  selection: PassSelection,
  birthDate: string,
): SchoolNotes {
  const level = schoolLevelOf(selection);
  if (!level) {
    return {};
  }
  const { validFrom, termMonths } = selection;
  const validTo = passEndDate(validFrom, termMonths);
  const lastDay = usualLastDay(level, birthDate);
  const firstOfMay = lastDay && addDays(lastDay, 31);
  const inPass = (day?: string): day is string =>
    day !== undefined && validFrom <= day && day <= validTo;
  return {
    leavesSchoolOn: inPass(lastDay) && lastDay < validTo ? lastDay : undefined,
    studentIdFrom: [validFrom, firstOfMay]
      .filter(inPass)
      .find(day => asksForStudentId(selection, birthDate, day)),
  };
}

/** The level to suggest for a pass from `validFrom`: the next one, once its usual years begin. */
export function nextLevelOf(
  level: SchoolLevel,
  birthDate: string,
  validFrom: string,
) {
  const usual = usualLevelOn(birthDate, validFrom);
  const movesUp =
    SCHOOL_LEVELS.indexOf(usual) === SCHOOL_LEVELS.indexOf(level) + 1;
  const grownUp = level === 'elementary' && !isChildOn(birthDate, validFrom);
  return movesUp || grownUp ? usual : level;
}

/** What a renewal comes to, for a holder who may have outgrown its fare or its level. */
export const passAsSuggested = (
  selection: PassSelection,
  birthDate: string,
  level?: SchoolLevel,
): PassSelection => ({
  ...selection,
  purpose: level ? purposeOfLevel(level) : selection.purpose,
  childCount: Number(isChildOn(birthDate, selection.validFrom)),
});
