import type { Renewal, Ticket } from '@railticket/contract';
import { isPass, isSuccessorOf, validityOn } from '@railticket/rules';

/** Days before a pass's last day on which the rider is reminded. */
export const REMINDER_DAYS = [14, 3, 1] as const;

export interface HeldPass {
  pass: Ticket;
  /** False for one that the rider paid for and someone else holds. */
  own: boolean;
  /** The last of the passes that carry it on. */
  renewedBy?: Ticket;
  /** Unknown without the server. */
  renewal?: Renewal;
}

const ORDER = ['valid', 'upcoming', 'past'];

/**
 * Each pass once: the rider's live ones from the device, so that they show offline,
 * and ended ones and those of linked riders from the server. A pass that has not
 * started stands behind the one that it renews.
 */
export function heldPasses(
  ownTickets: Ticket[],
  renewals: Renewal[],
  userId: string | undefined,
  today: string,
): HeldPass[] {
  const live = ownTickets.filter(ticket => isPass(ticket));
  const isNextInLine = (pass: Ticket) =>
    validityOn(pass, today) === 'upcoming' &&
    live.some(earlier => isSuccessorOf(pass, earlier));
  const fromServer = renewals
    .map(({ pass }) => pass)
    .filter(
      pass =>
        (pass.ownerUserId !== userId || validityOn(pass, today) === 'past') &&
        !live.some(next => isSuccessorOf(next, pass)),
    );
  const rank = ({ pass, own }: HeldPass) =>
    ORDER.indexOf(validityOn(pass, today)) + (own ? 0 : ORDER.length);

  return [...live.filter(pass => !isNextInLine(pass)), ...fromServer]
    .map(pass => {
      const renewedBy = live
        .filter(next => isSuccessorOf(next, pass))
        .sort((a, b) => a.validTo.localeCompare(b.validTo))
        .pop();
      return {
        pass,
        own: pass.ownerUserId === userId,
        renewedBy,
        renewal: renewedBy
          ? undefined
          : renewals.find(renewal => renewal.pass.id === pass.id),
      };
    })
    .sort(
      (a, b) =>
        rank(a) - rank(b) || a.pass.validTo.localeCompare(b.pass.validTo),
    );
}
