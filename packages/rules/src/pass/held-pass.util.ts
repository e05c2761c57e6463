import type { Renewal, Ticket } from '@railticket/contract';
import { validityOn } from '../ticket/status.util';
import { awaitsRenewal, gapAfter } from './renewal.util';
import { passRuns, type PassRun } from './run.util';
import { sameHolderAndRoute } from './succession.util';

export interface HeldPass extends PassRun<Ticket> {
  /** False for one that the rider paid for and someone else holds. */
  own: boolean;
  /** Bought before a change of pass, and due to start beside the new one: perhaps no longer wanted. */
  leftBehind: boolean;
}

interface Sources {
  /** From the device, so that the rider's own show offline. */
  active: Ticket[];
  /** From the server, which alone knows of ended passes and of who is still linked. */
  renewals: Pick<Renewal, 'pass'>[];
  hiddenIds: string[];
  userId: string | undefined;
}

const ORDER = ['valid', 'upcoming', 'past'];

const isLeftBehind = (pass: Ticket, active: Ticket[], today: string) =>
  validityOn(pass, today) === 'upcoming' &&
  active.some(
    changed =>
      changed.replacesTicketId &&
      changed.ownerUserId === pass.ownerUserId &&
      changed.createdAt > pass.createdAt &&
      validityOn(changed, pass.validFrom) === 'valid',
  );

/** One entry for each of Home's cards: the rider's own first, and those in use before the rest. */
export function heldPasses(
  { active, renewals, hiddenIds, userId }: Sources,
  today: string,
): HeldPass[] {
  const renewable = renewals.map(({ pass }) => pass);
  const running = passRuns(active, today).filter(
    ({ pass }) =>
      pass.ownerUserId === userId ||
      renewable.some(other => sameHolderAndRoute(other, pass)),
  );
  const ended = renewable
    .filter(
      pass =>
        validityOn(pass, today) === 'past' &&
        !hiddenIds.includes(pass.id) &&
        awaitsRenewal(pass, active, today),
    )
    .map(pass => ({
      pass,
      last: pass,
      gap: gapAfter(pass, active, today),
      doubled: false,
    }));
  const rank = ({ pass, own }: HeldPass) =>
    ORDER.indexOf(validityOn(pass, today)) + (own ? 0 : ORDER.length);

  return [...running, ...ended]
    .map(run => {
      const own = run.pass.ownerUserId === userId;
      // The holder may have filled the days alone, so a payer is shown only a gap that the server confirms.
      const gapStands = own || renewable.some(({ id }) => id === run.last.id);
      return {
        ...run,
        own,
        gap: gapStands ? run.gap : undefined,
        leftBehind: own && isLeftBehind(run.pass, active, today),
      };
    })
    .sort(
      (a, b) =>
        rank(a) - rank(b) || a.pass.validTo.localeCompare(b.pass.validTo),
    );
}
