import type { PassSelection, Refusal, Ticket } from '@railticket/contract';
import { isChildOn } from '../calendar/age.util';

/** A payer never learns of a pass that its holder bought alone. */
export const isKnownTo = (
  userId: string,
  pass: Pick<Ticket, 'ownerUserId' | 'payerUserId'>,
) => userId === pass.ownerUserId || userId === pass.payerUserId;

/** Without a date of birth, only what the choices say of themselves is checked. */
export function passHolderRefusal(
  pass: Pick<
    PassSelection,
    'travellers' | 'childCount' | 'purpose' | 'validFrom'
  >,
  holderBirthDate?: string,
): Refusal | undefined {
  if (pass.travellers !== 1) {
    return { code: 'passIsPersonal' };
  }
  const forChild = pass.childCount > 0;
  if (forChild && (pass.purpose === 'high' || pass.purpose === 'university')) {
    return { code: 'schoolLevelMismatch' };
  }
  if (
    holderBirthDate === undefined ||
    isChildOn(holderBirthDate, pass.validFrom) === forChild
  ) {
    return undefined;
  }
  return { code: forChild ? 'holderNotChild' : 'holderIsChild' };
}

/**
 * The same pass for a holder of the other age. A child's only school level is elementary.
 * Undefined where an adult's school level has to be declared first.
 */
export function passForAge(
  pass: PassSelection,
  isChild: boolean,
): PassSelection | undefined {
  const childCount = Number(isChild);
  if (pass.purpose === 'work' || pass.childCount === childCount) {
    return { ...pass, childCount };
  }
  return isChild ? { ...pass, childCount, purpose: 'junior' } : undefined;
}
