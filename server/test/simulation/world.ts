import { setImmediate as nextTurn } from 'node:timers/promises';

interface Event {
  time: number;
  run(): unknown;
}

/**
 * Virtual time and seeded chance. One event runs at a time, and everything that it sets
 * off comes to rest before the next, so a seed always tells the same story.
 */
export function createWorld(seed: number, startTime: number) {
  /** Latest first. */
  const events: Event[] = [];
  const counts = new Map<string, number>();
  let now = startTime;
  let state = seed % 2 ** 32;

  /** A linear congruential generator, with the constants of Numerical Recipes. */
  function random() {
    state = (state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return state / 2 ** 32;
  }
  const upTo = (max: number) => Math.floor(random() * max);
  const count = (what: string) => counts.set(what, (counts.get(what) ?? 0) + 1);

  function after(delay: number, run: Event['run']) {
    const time = now + delay;
    const index = events.findLastIndex(event => event.time > time) + 1;
    events.splice(index, 0, { time, run });
  }

  return {
    counts,
    count,
    upTo,
    after,
    now: () => now,
    chance: (odds: number) => random() < odds,
    pick: <Item>(items: readonly Item[]) => items[upTo(items.length)]!,
    sleep: (delay: number) => new Promise<void>(wake => after(delay, wake)),

    /** Whether a fault of this name strikes now. */
    strikes(fault: string, odds: number) {
      return random() < odds && Boolean(count(fault));
    },

    async runUntilQuiet() {
      await nextTurn();
      for (let event; (event = events.pop());) {
        now = event.time;
        await event.run();
        // Twice, since the sweep itself yields one turn before each order.
        await nextTurn();
        await nextTurn();
      }
    },
  };
}

export type World = ReturnType<typeof createWorld>;
