import { addDays } from './date.util';

const SCHOOL_YEAR_START = '04-01';
const LAST_CHILD_AGE = 12;

const yearOf = (date: string) => Number(date.slice(0, 4));
const dayOf = (date: string) => date.slice(5);

/** Someone born on 29 February is a year older on 1 March of a common year. */
export const ageOn = (birthDate: string, date: string) =>
  yearOf(date) - yearOf(birthDate) - (dayOf(date) < dayOf(birthDate) ? 1 : 0);

/** The year of the 1 April on or before `date`. */
export const schoolYearOf = (date: string) =>
  yearOf(date) - (dayOf(date) < SCHOOL_YEAR_START ? 1 : 0);

/** Until the 31 March on or after the day before the 12th birthday. */
export const isChildOn = (birthDate: string, date: string) =>
  schoolYearOf(date) <= schoolYearOf(addDays(birthDate, -1)) + LAST_CHILD_AGE;
