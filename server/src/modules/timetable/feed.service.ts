import type { Context } from '../../core/context';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import { createEditionReader } from './edition.service';
import type { Editions } from './editions.util';
import { createFeedCache } from './feed-cache.util';
import type { FeedSources, RealtimeSource } from './feed-source.service';
import { matchForecasts } from './realtime/forecasts.util';
import { readRealtime, type PackedFeed } from './realtime/realtime.reader';
import { matchTrains } from './realtime/trains.util';

const SCHEDULE = {
  refreshMs: 3_600_000,
  retryMs: 60_000,
  patienceMs: 5_000,
  timeoutMs: 120_000,
};
/** It never changes, and comes from no other machine, so it is always worth the wait. */
const SAMPLE_SCHEDULE = {
  ...SCHEDULE,
  refreshMs: Infinity,
  patienceMs: SCHEDULE.timeoutMs,
};
const REALTIME = {
  refreshMs: 10_000,
  retryMs: 10_000,
  patienceMs: 2_000,
  timeoutMs: 10_000,
};

type Read<T> = (signal: AbortSignal) => Promise<T | undefined>;

export type Feeds = ReturnType<typeof createFeeds>;

/** A fetch error's message can quote the URL, and a URL can hold an API key. */
function loggable(error: unknown): string {
  const { message, cause } = error as Error;
  const code = (cause as NodeJS.ErrnoException | undefined)?.code;
  return [message.replace(/https?:\/\/\S+/gi, '<url>'), code].join(' ').trim();
}

/** The latest good reading of each feed; undefined while there is none. */
export function createFeeds(
  context: Pick<Context, 'clock' | 'db' | 'log' | 'onClose'>,
  network: LoadedNetwork,
  sources: FeedSources,
) {
  const { clock, log, onClose } = context;
  const running = new Set<AbortController>();
  let closed = false;
  onClose(() => {
    closed = true;
    running.forEach(read => read.abort());
  });

  async function within<T>(timeoutMs: number, read: Read<T>) {
    const control = new AbortController();
    const timer = setTimeout(
      () => control.abort(new Error('the feed timed out')),
      timeoutMs,
    );
    running.add(control);
    try {
      return closed ? undefined : await read(control.signal);
    } finally {
      clearTimeout(timer);
      running.delete(control);
    }
  }

  const cached = <T>(
    feed: string,
    { timeoutMs, ...timing }: typeof SCHEDULE,
    read: Read<T>,
    recall?: Read<T>,
  ) =>
    createFeedCache({
      ...timing,
      now: () => clock.now(),
      onFailure: error =>
        closed || log.warn({ feed, reason: loggable(error) }, 'feed not read'),
      read: () => within(timeoutMs, read),
      recall: recall && (() => within(timeoutMs, recall)),
    });

  const scheduleTiming = sources.sample ? SAMPLE_SCHEDULE : SCHEDULE;
  const reader = createEditionReader(context, network);
  const readEditions = sources.sample ? reader.readSample : reader.read;
  const editions = cached(
    'gtfs',
    scheduleTiming,
    async signal =>
      sources.schedule && readEditions(await sources.schedule(signal), signal),
    sources.schedule && !sources.sample ? reader.recall : undefined,
  );

  const realtimeFeed = <T>(
    feed: string,
    source: RealtimeSource | undefined,
    match: (
      known: Editions,
      message: PackedFeed,
      now: number,
      signal: AbortSignal,
    ) => Promise<T>,
  ) =>
    cached(feed, REALTIME, async signal => {
      const known = await editions();
      if (!known || !source) {
        return undefined;
      }
      const bytes = await source(known, clock.now(), signal);
      return match(known, readRealtime(bytes), clock.now(), signal);
    });

  const forecasts = realtimeFeed(
    'gtfs-trip-updates',
    sources.tripUpdates,
    matchForecasts,
  );
  return {
    sample: sources.sample,
    hasTimetable: sources.schedule !== undefined,
    editions,
    forecasts,
    trains: realtimeFeed(
      'gtfs-positions',
      sources.positions,
      (known, message, now, signal) =>
        matchTrains(known, message, now, forecasts, signal),
    ),
  };
}
