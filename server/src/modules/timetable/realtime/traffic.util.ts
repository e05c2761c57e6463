import {
  type DepartureChange,
  LIVE_MAX_AGE_MS,
  type StationLive,
  type VehiclePosition,
} from '@railticket/contract';
import type { NetworkLine, NetworkStation } from '@railticket/rules/network';
import { toInstant } from '../../../core/clock';
import { addTo } from '../collection.util';
import { forEachPaced } from '../pace.util';
import { describeTrain, type Timetable } from '../timetable.index';
import { forecastRun, type StopForecast } from './forecast.util';
import { placeVehicle } from './placement.util';
import { epochMs, type RealtimeFeed } from './realtime.reader';
import { createRunFinder, runKey } from './run.util';

/** The delays and cancellations of one trip updates feed. */
interface Forecasts {
  issuedAt: number;
  byRun: Map<string, StopForecast[]>;
  byStation: Map<NetworkStation, DepartureChange[]>;
}

interface Train {
  run: string;
  line: NetworkLine;
  observedAt: number;
  position: Omit<VehiclePosition, 'delayMin' | 'observedAt'>;
}

/** The trains of one vehicle positions feed. */
interface Trains {
  issuedAt: number;
  trains: Train[];
  /** Vehicles on a trip that the timetable does not have. */
  unknown: number;
}

const entitiesOf = (feed: RealtimeFeed) =>
  feed.entity?.filter(entity => !entity.isDeleted) ?? [];

export async function matchForecasts(
  timetable: Timetable,
  feed: RealtimeFeed,
  now: number,
): Promise<Forecasts> {
  const findRun = createRunFinder(timetable.schedule, now);
  const byRun: Forecasts['byRun'] = new Map();
  const byStation: Forecasts['byStation'] = new Map();
  await forEachPaced(entitiesOf(feed), ({ tripUpdate }) => {
    const run = tripUpdate && findRun(tripUpdate.trip);
    if (!run) {
      return;
    }
    const forecasts = forecastRun(run, tripUpdate);
    byRun.set(runKey(run), forecasts);
    for (const { stopTime, delayMin, cancelled } of forecasts.slice(0, -1)) {
      const station = timetable.stationOf.get(stopTime.stop);
      if (station && (delayMin > 0 || cancelled)) {
        addTo(byStation, station, {
          tripId: run.trip.id,
          departsAt: toInstant(run.origin + stopTime.departure * 1000),
          delayMin,
          cancelled,
        });
      }
    }
  });
  return { issuedAt: epochMs(feed.header.timestamp) ?? 0, byRun, byStation };
}

export async function matchTrains(
  timetable: Timetable,
  feed: RealtimeFeed,
  now: number,
): Promise<Trains> {
  const findRun = createRunFinder(timetable.schedule, now);
  const issuedAt = epochMs(feed.header.timestamp) ?? 0;
  const trains: Train[] = [];
  let unknown = 0;
  await forEachPaced(entitiesOf(feed), ({ vehicle }) => {
    if (!vehicle?.trip) {
      return;
    }
    const run = findRun(vehicle.trip);
    if (!run) {
      unknown++;
      return;
    }
    const place = placeVehicle(timetable, run.trip, vehicle);
    if (place) {
      const { hop, stopTime, standing, point } = place;
      trains.push({
        run: runKey(run),
        line: hop.line,
        observedAt: epochMs(vehicle.timestamp) ?? issuedAt,
        position: {
          tripId: run.trip.id,
          lat: point.lat,
          lon: point.lon,
          stopSeq: stopTime.sequence,
          fromStationId: hop.from.id,
          toStationId: hop.to.id,
          atStationId: standing
            ? timetable.stationOf.get(stopTime.stop)?.id
            : undefined,
          ...describeTrain(timetable, run.trip, stopTime),
        },
      });
    }
  });
  return { issuedAt, trains, unknown };
}

/** What is known to be true now on a station's lines. Anything stale is left out. */
export function trafficAt(
  { station, lines }: { station: NetworkStation; lines: NetworkLine[] },
  feeds: { trains?: Trains; forecasts?: Forecasts },
  now: number,
): Omit<StationLive, 'sample'> {
  const isFresh = (at: number) => Math.abs(now - at) <= LIVE_MAX_AGE_MS;
  const ifFresh = <T extends { issuedAt: number }>(feed: T | undefined) =>
    feed && isFresh(feed.issuedAt) ? feed : undefined;
  const forecasts = ifFresh(feeds.forecasts);
  const feed = ifFresh(feeds.trains);

  const near = feed?.trains.filter(train => lines.includes(train.line)) ?? [];
  const positions = near
    .filter(train => isFresh(train.observedAt))
    .map(({ run, position, observedAt }) => ({
      ...position,
      observedAt: toInstant(observedAt),
      delayMin:
        forecasts?.byRun
          .get(run)
          ?.find(({ stopTime }) => stopTime.sequence === position.stopSeq)
          ?.delayMin ?? 0,
    }));

  // An empty line is live only if it is known to be empty: not when its trains
  // have gone quiet, nor when the feed belongs to another timetable.
  const knownEmpty =
    feed !== undefined &&
    near.length === 0 &&
    (feed.unknown === 0 || feed.trains.length > 0);
  return {
    live: positions.length > 0 || knownEmpty,
    positions,
    changes: forecasts?.byStation.get(station) ?? [],
  };
}
