import {
  LIVE_MAX_AGE_MS,
  type StationLive,
  type ZoneOffsets,
} from '@railticket/contract';
import type { NetworkStation } from '@railticket/rules/network';
import { listingOf } from '../departure.util';
import type { Editions } from '../editions.util';
import type { Forecasts, StationChange } from './forecasts.util';
import type { Trains } from './trains.util';

/** The latest good reading of each feed. */
export interface Readings {
  editions?: Editions;
  trains?: Trains;
  forecasts?: Forecasts;
}

/** What is known to be true now on a station's lines. Anything stale is left out. */
export function trafficAt(
  station: NetworkStation,
  readings: Readings,
  now: number,
  zone: ZoneOffsets,
): Omit<StationLive, 'sample'> {
  const isFresh = (at: number) => Math.abs(now - at) <= LIVE_MAX_AGE_MS;
  const ifFresh = <T extends { issuedAt: number }>(feed: T | undefined) =>
    feed && isFresh(feed.issuedAt) ? feed : undefined;
  const forecasts = ifFresh(readings.forecasts);
  const feed = ifFresh(readings.trains);

  const lines = readings.editions?.latest.tracks.linesAt(station) ?? [];
  const near = [...(feed?.byRun ?? [])].filter(
    ([run, { line }]) => lines.includes(line) && !forecasts?.withdrawn.has(run),
  );
  const positions = near
    .filter(([, train]) => isFresh(train.observedAt))
    .map(([run, { position, stopTime }]) => {
      const stop = forecasts?.byRun.get(run)?.get(stopTime.sequence);
      const delay = position.atStationId ? 'delayMin' : 'arrivalDelayMin';
      return { ...position, ...stop?.sign, delayMin: stop?.[delay] ?? 0 };
    });

  const stillHolds = ({ until }: StationChange) =>
    !until ||
    (feed?.byRun.get(until.run)?.stopTime.sequence ?? 0) <= until.sequence;
  const changes = forecasts?.changes.get(station) ?? [];
  const extras = forecasts?.extras.get(station);

  // An empty line is live only if it is known to be empty: not when its trains
  // have gone quiet, nor when the feed belongs to another timetable.
  const knownEmpty =
    feed !== undefined &&
    near.length === 0 &&
    (feed.unknown === 0 || feed.byRun.size > 0);
  return {
    live: positions.length > 0 || knownEmpty,
    positions,
    changes: changes.filter(stillHolds).map(({ change }) => change),
    extra: extras && listingOf(extras, zone),
  };
}
