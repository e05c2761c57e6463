import type { Log } from './log';

const INTERVAL_MS = 5000;

/** Does work that has fallen due. Resolves true when it made progress and more may be left. */
export type Sweep = () => Promise<boolean | void>;

export function createDueWork(
  log: Log,
  onFailure: (sweepName: string) => void,
) {
  const sweeps: { name: string; sweep: Sweep }[] = [];
  let lastRun = Promise.resolve();
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function drain() {
    let more = true;
    while (more && !stopped) {
      more = false;
      for (const { name, sweep } of sweeps) {
        try {
          more = (await sweep()) === true || more;
        } catch (err) {
          log.error({ err, sweep: name }, 'A sweep failed');
          onFailure(name);
        }
      }
      // SQLite answers without yielding, so a long backlog would starve requests.
      await new Promise(setImmediate);
    }
  }

  /** Resolves once a run that started after this call has finished. */
  const run = () => (lastRun = lastRun.then(drain));

  async function start() {
    await run();
    if (!stopped) {
      timer = setTimeout(start, INTERVAL_MS);
    }
  }

  return {
    register(name: string, sweep: Sweep) {
      sweeps.push({ name, sweep });
    },
    run,
    start,
    stop() {
      stopped = true;
      clearTimeout(timer);
      return lastRun;
    },
  };
}
export type DueWork = ReturnType<typeof createDueWork>;
