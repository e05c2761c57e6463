import { validityOn } from '../ticket/status.util';
import type { HeldPeriod } from './pass.type';
import { gapAfter, isPassTicket, type Gap } from './renewal.util';
import {
  continuesPass,
  lastWithoutGap,
  passesOverlap,
} from './succession.util';

/** A pass, with those that carry it on day after day. */
export interface PassRun<Pass> {
  /** In use today, or the first to start. */
  pass: Pass;
  /** `pass` itself until it is renewed. */
  last: Pass;
  /** Days missing between `last` and a later pass. */
  gap?: Gap<Pass>;
  /** Shares days with another pass, as those sold before `passOverlaps` existed may. */
  doubled: boolean;
}

/** Every pass that has not ended, of any holder, is in a run; a duplicate heads its own. */
export function passRuns<Pass extends HeldPeriod>(
  active: readonly Pass[],
  today: string,
): PassRun<Pass>[] {
  const live = active
    .filter(held => isPassTicket(held) && validityOn(held, today) !== 'past')
    .sort((a, b) => a.validFrom.localeCompare(b.validFrom));
  const chains: Pass[][] = [];
  for (const pass of live) {
    const chain = chains.find(earlier =>
      continuesPass(pass, earlier[earlier.length - 1]!),
    );
    if (chain) {
      chain.push(pass);
    } else {
      chains.push([pass]);
    }
  }
  return chains.map(chain => {
    const pass = chain[0]!;
    const last = lastWithoutGap(pass, live);
    return {
      pass,
      last,
      gap: gapAfter(last, live, today),
      doubled: live.some(other => other !== pass && passesOverlap(other, pass)),
    };
  });
}
