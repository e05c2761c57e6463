import { MINUTE_MS } from '../../src/core/clock';
import type { World } from './world';

const FAULT_ODDS = 0.03;
const LATENCY_MS = 200;
/** Longer than the payment window, so that a request can land after its ticket is cancelled. */
const LONG_DELAY_MS = 25 * MINUTE_MS;

/**
 * Sends one request over a network that drops, delays and repeats. `deliver` runs once for
 * each copy that arrives, and calls `reply` unless the receiver dies. Undefined is a timeout.
 */
export function transmit<Reply>(
  world: World,
  link: { name: string; timeoutMs: number },
  deliver: (reply: (answer: Reply) => void) => unknown,
) {
  function travel(what: string, arrive: () => unknown) {
    const strikes = (fault: string) =>
      world.strikes(`${link.name} ${what} ${fault}`, FAULT_ODDS);
    const delay = () =>
      world.upTo(strikes('delayed') ? LONG_DELAY_MS : LATENCY_MS);
    if (!strikes('dropped')) {
      world.after(delay(), arrive);
    }
    if (strikes('repeated')) {
      world.after(delay(), arrive);
    }
  }

  return new Promise<Reply | undefined>(resolve => {
    world.after(link.timeoutMs, () => resolve(undefined));
    travel('requests', () =>
      deliver(answer => travel('replies', () => resolve(answer))),
    );
  });
}
