import * as z from 'zod';
import { calendarDate, uuid, yen } from './common.schema';

/** In the order that pupils pass through them. */
export const SCHOOL_LEVELS = [
  'elementary',
  'junior',
  'high',
  'university',
] as const;
export const schoolLevel = z.enum(SCHOOL_LEVELS);
export type SchoolLevel = z.infer<typeof schoolLevel>;

/** What the buyer of a school pass is told beforehand. */
const schoolNotes = z
  .object({
    /** The holder's usual last day at this level, where the pass runs past it. */
    leavesSchoolOn: calendarDate,
    /** The first day of the pass on which its face asks for a student ID. */
    studentIdFrom: calendarDate,
  })
  .partial();
export type SchoolNotes = z.infer<typeof schoolNotes>;

/** What a pass means for its holder, beside its price. */
export const passFacts = z
  .object({
    /** A pass for this route on some of these days, which the caller holds or paid for. */
    overlappingPass: z.object({
      validFrom: calendarDate,
      validTo: calendarDate,
    }),
    school: schoolNotes,
  })
  .partial();
export type PassFacts = z.infer<typeof passFacts>;

/** What a pass returns if another replaces it today. */
export const replacedPass = z.object({
  ticketId: uuid,
  priceYen: yen,
  /** The part that is used up: `count` started months or ten-day periods, at `eachYen`. */
  used: z.object({
    unit: z.enum(['months', 'tenDays']),
    count: z.int(),
    eachYen: yen,
  }),
  feeYen: yen,
  /** What staff had returned before, which is taken off. */
  earlierYen: yen.optional(),
  returnedYen: yen,
  /** The money goes back to the account that paid, which is not the caller's. */
  paidByOther: z.boolean(),
});
export type ReplacedPass = z.infer<typeof replacedPass>;
