import type { Renewal, Ticket } from '@railticket/contract';
import { validityOn } from '../ticket/status.util';
import { awaitsRenewal, gapAfter } from './renewal.util';
import { passRuns, type PassRun } from './run.util';
import { sameHolderAndRoute } from './succession.util';

export interface HeldPass extends PassRun<Ticket> {
  /** False for one that the rider paid for and someone else holds. */
  own: boolean;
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
    .map(run => ({ ...run, own: run.pass.ownerUserId === userId }))
    .sort(
      (a, b) =>
        rank(a) - rank(b) || a.pass.validTo.localeCompare(b.pass.validTo),
    );
}
