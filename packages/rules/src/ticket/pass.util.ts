import type { PassSelection, SoldItem, Ticket } from '@railticket/contract';
import { schoolYearOf } from '../calendar/age.util';
import { addDays } from '../calendar/date.util';
import { isPass, type Period } from './status.util';

export * from '../pass/index';

/** How long after its last day a pass is still offered for renewal. */
export const RENEWAL_GRACE_DAYS = 30;

type Chosen = Period & Pick<Ticket, 'selection'>;
type Sectioned = Period & Pick<Ticket, 'item'>;
type Held = Chosen & Sectioned & Pick<Ticket, 'status' | 'ownerUserId'>;

/** The same two ends, in either direction and by any route. */
export function sameSection(
  { section: a }: Pick<SoldItem, 'section'>,
  { section: b }: Pick<SoldItem, 'section'>,
) {
  if (!a || !b) {
    return false;
  }
  return (
    (a.origin.id === b.origin.id && a.dest.id === b.dest.id) ||
    (a.origin.id === b.dest.id && a.dest.id === b.origin.id)
  );
}

/** Whether `next` carries the same holder on over the same section after `pass` ends. */
export const isSuccessorOf = (next: Held, pass: Held) =>
  isPass(next.selection) &&
  (next.status === 'active' || next.status === 'expired') &&
  next.ownerUserId === pass.ownerUserId &&
  next.validTo > pass.validTo &&
  sameSection(next.item, pass.item);

/** Of a holder's active passes, one for the same section on some of the same days. */
export const overlappingPass = <Pass extends Sectioned>(
  passes: readonly Pass[],
  wanted: Sectioned,
) =>
  passes.find(
    pass =>
      pass.validFrom <= wanted.validTo &&
      wanted.validFrom <= pass.validTo &&
      sameSection(pass.item, wanted.item),
  );

interface RenewalTerms {
  selection: PassSelection;
  opensOn: string;
  asksSchoolLevel: boolean;
}

/** The next pass with the same choices; undefined for a ticket, or a pass long over. */
export function renewalOf(
  pass: Chosen,
  today: string,
  advanceDays: number,
): RenewalTerms | undefined {
  const { selection, validTo } = pass;
  if (!isPass(selection) || today > addDays(validTo, RENEWAL_GRACE_DAYS)) {
    return undefined;
  }
  const dayAfter = addDays(validTo, 1);
  const validFrom = dayAfter > today ? dayAfter : today;
  return {
    selection: { ...selection, validFrom },
    opensOn: addDays(dayAfter, -advanceDays),
    asksSchoolLevel:
      selection.purpose !== 'work' &&
      schoolYearOf(validFrom) > schoolYearOf(pass.validFrom),
  };
}
