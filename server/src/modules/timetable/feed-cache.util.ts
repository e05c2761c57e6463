import { setTimeout } from 'node:timers/promises';

interface FeedCacheOptions<T> {
  read(): Promise<T>;
  /** A reading from before the start, to serve until `read` gives one. */
  recall?(): Promise<T | undefined>;
  now(): number;
  onFailure(error: unknown): void;
  /** How long a result serves before the feed is read again. */
  refreshMs: number;
  /** The same after a failure. */
  retryMs: number;
  /** How long after its start a read keeps callers waiting. */
  patienceMs: number;
}

/**
 * The last good reading of a feed, renewed when it is asked for and due. Only
 * one read runs at a time, and a slow or failed one leaves the last in place.
 */
export function createFeedCache<T>(options: FeedCacheOptions<T>) {
  const { read, recall, now, onFailure, refreshMs, retryMs, patienceMs } =
    options;
  let value: T | undefined;
  let last = { at: 0, holdsMs: 0 };
  let reading: Promise<unknown> | undefined;

  async function renew() {
    const at = now();
    value ??= (await recall?.().catch(onFailure)) ?? undefined;
    try {
      value = await read();
      last = { at, holdsMs: refreshMs };
    } catch (error) {
      last = { at: now(), holdsMs: retryMs };
      onFailure(error);
    }
  }

  return async (): Promise<T | undefined> => {
    if (Math.abs(now() - last.at) >= last.holdsMs) {
      reading ??= Promise.race([
        renew().finally(() => (reading = undefined)),
        setTimeout(patienceMs, undefined, { ref: false }),
      ]);
    }
    await reading;
    return value;
  };
}
