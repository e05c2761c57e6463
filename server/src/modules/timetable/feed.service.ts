import type { Network } from '@railticket/rules/network';
import type { Context } from '../../core/context';
import { createFeedCache } from './feed-cache.util';
import type { FeedSources, RealtimeSource } from './feed-source.service';
import { readSchedule } from './gtfs/schedule.reader';
import { readRealtime, type RealtimeFeed } from './realtime/realtime.reader';
import { matchForecasts, matchTrains } from './realtime/traffic.util';
import { indexTimetable, type Timetable } from './timetable.index';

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

export type Feeds = ReturnType<typeof createFeeds>;

/** A fetch error's message can quote the URL, and a URL can hold an API key. */
function loggable(error: unknown): string {
  const { message, cause } = error as Error;
  const code = (cause as NodeJS.ErrnoException | undefined)?.code;
  return [message.replace(/https?:\/\/\S+/gi, '<url>'), code].join(' ').trim();
}

/** The latest good reading of each feed; undefined while there is none. */
export function createFeeds(
  { clock, log, onClose }: Pick<Context, 'clock' | 'log' | 'onClose'>,
  network: Network,
  sources: FeedSources,
) {
  const running = new Set<AbortController>();
  onClose(() => running.forEach(read => read.abort()));

  function cached<T>(
    feed: string,
    { timeoutMs, ...timing }: typeof SCHEDULE,
    read: (signal: AbortSignal) => Promise<T>,
  ) {
    return createFeedCache({
      ...timing,
      now: () => clock.now(),
      onFailure: error =>
        log.warn({ feed, reason: loggable(error) }, 'feed not read'),
      async read() {
        const control = new AbortController();
        const timer = setTimeout(
          () => control.abort(new Error('the feed timed out')),
          timeoutMs,
        );
        running.add(control);
        try {
          return await read(control.signal);
        } finally {
          clearTimeout(timer);
          running.delete(control);
        }
      },
    });
  }

  const scheduleTiming = sources.sample ? SAMPLE_SCHEDULE : SCHEDULE;
  const timetable = cached('gtfs', scheduleTiming, async signal => {
    if (!sources.schedule) {
      return undefined;
    }
    const schedule = await readSchedule(await sources.schedule(signal), signal);
    const index = await indexTimetable(schedule, network);
    const stationsWithoutTrains = network.stations
      .filter(station => !index.boardings.has(station))
      .map(station => station.id);
    log.info(
      { trips: schedule.trips.size, stationsWithoutTrains },
      'timetable read',
    );
    return index;
  });

  const realtimeFeed = <T>(
    feed: string,
    source: RealtimeSource | undefined,
    match: (index: Timetable, message: RealtimeFeed, now: number) => Promise<T>,
  ) =>
    cached(feed, REALTIME, async signal => {
      const index = await timetable();
      if (!index || !source) {
        return undefined;
      }
      const bytes = await source(index, clock.now(), signal);
      return match(index, readRealtime(bytes), clock.now());
    });

  return {
    sample: sources.sample,
    hasTimetable: sources.schedule !== undefined,
    timetable,
    trains: realtimeFeed('gtfs-positions', sources.positions, matchTrains),
    forecasts: realtimeFeed(
      'gtfs-trip-updates',
      sources.tripUpdates,
      matchForecasts,
    ),
  };
}
