import type { VehiclePosition } from '@railticket/contract';
import type { NetworkLine } from '@railticket/rules/network';
import { toInstant } from '../../../core/clock';
import type { Editions } from '../editions.util';
import type { StopTime } from '../gtfs/schedule.types';
import { forEachPaced } from '../pace.util';
import { describeTrain } from '../train-name.util';
import type { Forecasts } from './forecasts.util';
import { placeVehicle } from './placement.util';
import {
  entitiesOf,
  epochMs,
  isRelated,
  type PackedFeed,
  TRIP_RELATION,
  type TripDescriptor,
  type Vehicle,
} from './realtime.reader';
import { createRunFinder, type Run, runKey } from './run.util';

const { SCHEDULED, UNSCHEDULED, CANCELED, DELETED } = TRIP_RELATION;

const MAX_VEHICLES = 10_000;
/** The last instant that a date can be made of. */
const MAX_INSTANT = 8.64e15;

export interface Train {
  line: NetworkLine;
  observedAt: number;
  /** The stop that it stands at, or else makes next. */
  stopTime: StopTime;
  position: Omit<VehiclePosition, 'delayMin'>;
}

/** The trains of one vehicle positions feed. */
export interface Trains {
  issuedAt: number;
  /** Coupled units report one run several times, and are one train. */
  byRun: Map<string, Train>;
  /** Vehicles on a trip that the timetable does not have. */
  unknown: number;
}

function trainOf(
  { timetable, trip }: Omit<Run, 'origin'>,
  vehicle: Vehicle,
  issuedAt: number,
): Train | undefined {
  const place = placeVehicle(timetable, trip, vehicle);
  if (!place) {
    return undefined;
  }
  const { hop, stopTime, standing, point } = place;
  const observedAt = Math.min(
    epochMs(vehicle.timestamp) ?? issuedAt,
    MAX_INSTANT,
  );
  return {
    line: hop.line,
    observedAt,
    stopTime,
    position: {
      tripId: trip.id,
      lat: point.lat,
      lon: point.lon,
      stopSeq: stopTime.sequence,
      observedAt: toInstant(observedAt),
      fromStationId: hop.from.id,
      toStationId: hop.to.id,
      atStationId: standing
        ? timetable.stationOf.get(stopTime.stop)?.id
        : undefined,
      ...describeTrain(timetable, trip, stopTime),
    },
  };
}

export async function matchTrains(
  editions: Editions,
  feed: PackedFeed,
  now: number,
  readForecasts: () => Promise<Forecasts | undefined>,
  signal?: AbortSignal,
): Promise<Trains> {
  const entities = await entitiesOf(feed, signal);
  const vehicles = entities.flatMap(({ vehicle }) =>
    vehicle?.trip && !isRelated(vehicle.trip, CANCELED, DELETED)
      ? { vehicle, named: vehicle.trip }
      : [],
  );
  if (vehicles.length > MAX_VEHICLES) {
    throw new Error(`a feed may have at most ${MAX_VEHICLES} vehicles`);
  }

  /** Enough to place a train, when it is not known which of the trip's runs it is. */
  const findTrip = ({ tripId }: TripDescriptor) =>
    editions.all.flatMap(timetable => {
      const trip = timetable.schedule.trips.get(tripId ?? '');
      return trip ? { timetable, trip } : [];
    })[0];
  const isExtra = (named: TripDescriptor) =>
    !isRelated(named, SCHEDULED, UNSCHEDULED) ||
    Boolean(named.tripId && !findTrip(named));
  // Only extra and modified trains make positions wait for the other feed.
  const forecasts = vehicles.some(
    ({ named }) => named.modifiedTrip || isExtra(named),
  )
    ? await readForecasts()
    : undefined;

  const findRun = createRunFinder(editions, now);
  const issuedAt = epochMs(feed.header.timestamp) ?? 0;
  const trains: Trains = { issuedAt, byRun: new Map(), unknown: 0 };
  function runOf(named: TripDescriptor) {
    if (isExtra(named)) {
      return forecasts?.extraRuns.get(named.tripId ?? '');
    }
    const run = findRun(named);
    return run && named.modifiedTrip
      ? forecasts?.modifiedRuns.get(runKey(run))
      : run;
  }

  function add(index: number) {
    const { vehicle, named } = vehicles[index]!;
    const run = runOf(named);
    const working = run ?? findTrip(named);
    const train = working && trainOf(working, vehicle, issuedAt);
    const key = run ? runKey(run) : `vehicle ${index}`;
    if (!working) {
      trains.unknown++;
    } else if (
      train &&
      train.observedAt >= (trains.byRun.get(key)?.observedAt ?? 0)
    ) {
      trains.byRun.set(key, train);
    }
  }
  await forEachPaced(vehicles.keys(), add, signal);
  return trains;
}
