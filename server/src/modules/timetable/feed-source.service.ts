import type { Network } from '@railticket/rules/network';
import type { Settings } from '../../core/settings';
import type { Editions } from './editions.util';
import { MEGABYTE, readLocation } from './feed-location.util';
import { type FeedFiles, openFeed } from './gtfs/feed-files.util';
import { sampleFeed } from './sample/sample-schedule.util';
import { sampleTraffic } from './sample/sample-traffic.util';

const MAX_REALTIME_BYTES = 5 * MEGABYTE;

export type RealtimeSource = (
  editions: Editions,
  now: number,
  signal: AbortSignal,
) => Promise<Uint8Array>;

/** Where the bytes of each feed come from. All of them go through the same readers. */
export interface FeedSources {
  sample: boolean;
  schedule?: (signal: AbortSignal) => Promise<FeedFiles>;
  positions?: RealtimeSource;
  tripUpdates?: RealtimeSource;
}

const realtimeAt = (location?: string): RealtimeSource | undefined =>
  location
    ? (_editions, _now, signal) =>
        readLocation(location, { maxBytes: MAX_REALTIME_BYTES, signal })
    : undefined;

export function chooseFeedSources(
  settings: Pick<Settings, 'gtfs' | 'gtfsPositions' | 'gtfsTripUpdates'>,
  network: Network,
): FeedSources {
  const { gtfs, gtfsPositions, gtfsTripUpdates } = settings;
  if (gtfs) {
    return {
      sample: false,
      schedule: signal => openFeed(gtfs, signal),
      positions: realtimeAt(gtfsPositions),
      tripUpdates: realtimeAt(gtfsTripUpdates),
    };
  }
  if (gtfsPositions || gtfsTripUpdates) {
    throw new Error(
      '--gtfs-positions and --gtfs-trip-updates need --gtfs, the timetable that they refer to.',
    );
  }
  if (!network.settings.sample) {
    return { sample: false };
  }
  const simulate: RealtimeSource = async ({ latest }, now) =>
    sampleTraffic(latest, now);
  return {
    sample: true,
    schedule: () => sampleFeed(network, network.settings.timeZone),
    positions: simulate,
    tripUpdates: simulate,
  };
}
