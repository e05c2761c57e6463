import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import PQueue from 'p-queue';
import type { Log } from './log';

const INTERVAL_MS = 5000;
/** Also the most calls that one backlog has open at the provider. */
const POOL_SIZE = 64;
const BATCH_SIZE = 1000;

/** Does work that has fallen due. Resolves true when it made progress and more may be left. */
export type Sweep = (stopping: AbortSignal) => Promise<boolean | void>;

/** Due work whose items each wait for another service. */
export interface Backlog {
  selectDue(limit: number): Promise<string[]>;
  /** Claims the item first, since it may be selected again before that, here or on another node. */
  work(id: string): Promise<unknown>;
}

/** Its sweep ends once the last item has started, so one that hangs holds only its own place. */
export function createPool(backlog: Backlog, onError: (err: unknown) => void) {
  const queue = new PQueue({ concurrency: POOL_SIZE });

  async function sweep(stopping: AbortSignal) {
    const due = await backlog.selectDue(BATCH_SIZE);
    let done = 0;
    for (const id of due) {
      queue.add(async () => {
        // SQLite answers without yielding, so a long backlog would starve requests.
        await nextTurn();
        if (!stopping.aborted) {
          await backlog.work(id).then(() => done++, onError);
        }
      });
    }
    await queue.onEmpty();
    return due.length === BATCH_SIZE && done > 0;
  }
  return { sweep, finished: () => queue.onIdle() };
}

export function createDueWork(
  log: Log,
  onFailure: (sweepName: string) => void,
) {
  const stopper = new AbortController();
  const { signal } = stopper;
  /** A turn runs its sweep once, after any run of it that is under way. */
  const jobs: { turn(): Promise<boolean>; finished?(): Promise<void> }[] = [];

  function register(name: string, work: Sweep | Backlog) {
    function fail(err: unknown) {
      log.error({ err, sweep: name }, 'A sweep failed');
      onFailure(name);
      return false;
    }
    const { sweep, finished } =
      typeof work === 'function'
        ? { sweep: work, finished: undefined }
        : createPool(work, fail);
    async function attempt() {
      const more = !signal.aborted && (await sweep(signal)) === true;
      await nextTurn();
      return more;
    }
    let last = Promise.resolve(false);
    jobs.push({
      turn: () => (last = last.then(attempt).catch(fail)),
      finished,
    });
  }

  async function keepTurning({ turn }: (typeof jobs)[number]) {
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
      for (const { turn, finished } of jobs) {
        await finished?.();
        while (await turn()) {
          more = true;
        }
        await finished?.();
      }
    }
  }

  return {
    register,
    run,
    /** Each sweep keeps its own pace, so one that waits for a provider holds up no other. */
    start: () => jobs.forEach(keepTurning),
    stop() {
      stopper.abort();
      return run();
    },
  };
}
export type DueWork = ReturnType<typeof createDueWork>;
