import {
  PASS_TERMS,
  type PassSelection,
  type Ticket,
} from '@railticket/contract';
import { addDays, daysBetween, passEndDate } from '../calendar/date.util';
import { isPass, type Period } from '../ticket/status.util';
import type { HeldPeriod } from './pass.type';
import { inOneSchoolYear } from './school.util';
import { passAfter, sameHolderAndRoute } from './succession.util';

/** How long after its last day a pass is still offered for renewal. */
export const RENEWAL_GRACE_DAYS = 30;

/** Days before a pass's last day on which the rider is reminded. */
export const REMINDER_DAYS = [14, 3, 1] as const;

type Paid = HeldPeriod & { refundedOn?: string };

/** The first day, from today on, that `pass` does not cover. */
function firstDayAfter(pass: Period, today: string) {
  const dayAfter = addDays(pass.validTo, 1);
  return dayAfter > today ? dayAfter : today;
}

/**
 * Whether the day after `pass` is still to be bought. `history` is all that its holder has
 * paid for, refunded passes too: a refund does not bring back a pass that had ended by then.
 */
export function awaitsRenewal(
  pass: Paid,
  history: readonly Paid[],
  today: string,
) {
  if (pass.refundedOn || today > addDays(pass.validTo, RENEWAL_GRACE_DAYS)) {
    return false;
  }
  const firstDay = firstDayAfter(pass, today);
  return !history.some(
    later =>
      later.validTo > pass.validTo &&
      sameHolderAndRoute(later, pass) &&
      (later.refundedOn
        ? later.refundedOn > pass.validTo
        : later.validFrom <= firstDay),
  );
}

export interface Gap<Pass> {
  firstDate: string;
  lastDate: string;
  next: Pass;
}

/** The days, from today on, between `pass` and the holder's next one for the route. */
export function gapAfter<Pass extends HeldPeriod>(
  pass: HeldPeriod,
  paid: readonly Pass[],
  today: string,
): Gap<Pass> | undefined {
  const next = passAfter(pass, paid);
  const firstDate = firstDayAfter(pass, today);
  return next && firstDate < next.validFrom
    ? { firstDate, lastDate: addDays(next.validFrom, -1), next }
    : undefined;
}

interface RenewalTerms {
  selection: PassSelection;
  opensOn: string;
  asksSchoolLevel: boolean;
  /** False where even one month would run into the pass after the gap. */
  fits: boolean;
}

/** The next pass with the same choices. In a gap, it has the longest term up to its own that fits. */
export function renewalOf(
  pass: Period & { selection: PassSelection },
  today: string,
  advanceDays: number,
  gap?: Pick<Gap<unknown>, 'lastDate'>,
): RenewalTerms {
  const { selection } = pass;
  const validFrom = firstDayAfter(pass, today);
  const termMonths = PASS_TERMS.filter(
    months =>
      months <= selection.termMonths &&
      !(gap && passEndDate(validFrom, months) > gap.lastDate),
  ).pop();
  return {
    selection: {
      ...selection,
      validFrom,
      termMonths: termMonths ?? selection.termMonths,
    },
    opensOn: addDays(pass.validTo, 1 - advanceDays),
    asksSchoolLevel:
      selection.purpose !== 'work' &&
      !inOneSchoolYear(validFrom, pass.validFrom),
    fits: termMonths !== undefined,
  };
}

/** A 1-month pass can be renewed from its first days, but nobody wants to be asked that early. */
export const isRenewalTimely = (pass: Period, today: string) =>
  daysBetween(pass.validFrom, today) >= daysBetween(today, pass.validTo) ||
  daysBetween(today, pass.validTo) <= REMINDER_DAYS[0];

export const isPassTicket = <Held extends Pick<Ticket, 'selection'>>(
  ticket: Held,
): ticket is Held & { selection: PassSelection } => isPass(ticket.selection);
