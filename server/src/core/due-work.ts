import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import fastq from 'fastq';
import type { Log } from './log';

const INTERVAL_MS = 5000;
/** Also the most calls that one sweep has open at the provider. */
const POOL_SIZE = 64;

/** Does work that has fallen due. Resolves true when it made progress and more may be left. */
export type Sweep = (stopping: AbortSignal) => Promise<boolean | void>;

/** Works through `items` side by side, so that one which hangs holds only its own place. */
export async function inPool<Item>(
  items: Item[],
  stopping: AbortSignal,
  work: (item: Item) => Promise<unknown>,
) {
  const pool = fastq.promise(async (item: Item) => {
    // SQLite answers without yielding, so a long backlog would starve requests.
    await nextTurn();
    return stopping.aborted || work(item);
  }, POOL_SIZE);
  await Promise.all(items.map(item => pool.push(item))).finally(pool.drained);
}

export function createDueWork(
  log: Log,
  onFailure: (sweepName: string) => void,
) {
  const stopper = new AbortController();
  const { signal } = stopper;
  /** Each runs its sweep once, after any run of it that is under way. */
  const turns: (() => Promise<boolean>)[] = [];

  async function attempt(name: string, sweep: Sweep) {
    try {
      const more = !signal.aborted && (await sweep(signal)) === true;
      await nextTurn();
      return more;
    } catch (err) {
      log.error({ err, sweep: name }, 'A sweep failed');
      onFailure(name);
      return false;
    }
  }

  async function keepTurning(turn: () => Promise<boolean>) {
    while (!signal.aborted) {
      if (!(await turn())) {
        await sleep(INTERVAL_MS, undefined, { ref: false });
      }
    }
  }

  /** Resolves once all that is due now, and all that it gives rise to, is done. */
  async function run() {
    for (let more = true; more;) {
      more = false;
      for (const turn of turns) {
        more = (await turn()) || more;
      }
    }
  }

  return {
    register(name: string, sweep: Sweep) {
      let last = Promise.resolve(false);
      turns.push(() => (last = last.then(() => attempt(name, sweep))));
    },
    run,
    /** Each sweep keeps its own pace, so one that waits for a provider holds up no other. */
    start: () => turns.forEach(keepTurning),
    stop() {
      stopper.abort();
      return run();
    },
  };
}
export type DueWork = ReturnType<typeof createDueWork>;
