import { calendarDate } from '@railticket/contract';
import * as z from 'zod';

/** The books are read day by day, so a mistyped year must not ask for centuries. */
export const bookDate = calendarDate.refine(
  date => date >= '2000' && date < '2100',
);

export const bookDays = z
  .object({ from: bookDate, to: bookDate })
  .refine(({ from, to }) => from <= to);
