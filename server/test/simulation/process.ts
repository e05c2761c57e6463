import { AsyncLocalStorage } from 'node:async_hooks';
import { MINUTE_MS } from '../../src/core/clock';
import type { Gate } from './gated-database';
import type { World } from './world';

const CRASH_ODDS = 0.001;
const FREEZE_ODDS = 0.001;
const FREEZE_MS = 20 * MINUTE_MS;
const STATEMENT_MS = 50;

export class Crash extends Error {}

/** The name of the work in hand, and the last step that it took. */
const trail = new AsyncLocalStorage<string[]>();

/** A point is a step of some work, with the step before it; in a sweep, steps interleave. */
function pointOf(step: string) {
  const steps = trail.getStore()!;
  const [work] = steps;
  const before = work === 'sweep' ? [] : steps.slice(1);
  steps.splice(1, 1, step);
  return [work, ...before, step].join(' > ');
}

/**
 * One life of a server process. It dies the first time that any process reaches the moment
 * before or after a step, and by chance from then on. A dead one takes no further step.
 */
export function createProcess(
  world: World,
  crashPoints: Set<string>,
  rewrite: (sql: string) => string,
) {
  let alive = true;
  let release = () => {};

  function mayCrash(point: string) {
    if (alive && (!crashPoints.has(point) || world.chance(CRASH_ODDS))) {
      crashPoints.add(point);
      world.count('crashes');
      alive = false;
    }
    if (!alive) {
      throw new Crash();
    }
  }

  const gate: Gate = {
    enter: () =>
      new Promise(enter => {
        const freezes = world.strikes('freezes', FREEZE_ODDS);
        world.after(
          world.upTo(freezes ? FREEZE_MS : STATEMENT_MS),
          () =>
            new Promise<void>(left => {
              release = left;
              enter();
            }),
        );
      }),
    leave: () => release(),
    async step(name, work) {
      const point = pointOf(name);
      mayCrash(`${point}: before`);
      const result = await work(rewrite);
      mayCrash(`${point}: after`);
      return result;
    },
  };

  return {
    gate,
    isAlive: () => alive,
    run: <Result>(name: string, work: () => Result) => trail.run([name], work),
  };
}
