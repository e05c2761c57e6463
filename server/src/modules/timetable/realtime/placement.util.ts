import { lowest } from '../collection.util';
import { kmBetween } from '../geo.util';
import type { Point, StopTime, Trip } from '../gtfs/schedule.types';
import { hopsBetween, type Timetable } from '../timetable.index';
import type { Hop } from '../track-map.util';
import { realtime, sent, type Vehicle } from './realtime.reader';
import { createStopFinder } from './stop-update.util';

const { STOPPED_AT, INCOMING_AT } = realtime.VehiclePosition.VehicleStopStatus;

interface Placement {
  hop: Hop;
  /** The stop that the train stands at, or else makes next. */
  stopTime: StopTime;
  standing: boolean;
  point: Point;
}

/** The hops that bring a trip to its stop at `index`. */
function approach(timetable: Timetable, { stopTimes }: Trip, index: number) {
  const [before, stopTime] = [stopTimes[index - 1], stopTimes[index]];
  return before && stopTime
    ? hopsBetween(timetable, before.stop, stopTime.stop).map(hop => ({
        hop,
        stopTime,
      }))
    : [];
}

const detourKm = ({ from, to }: Hop, point: Point) =>
  kmBetween(from, point) + kmBetween(point, to) - kmBetween(from, to);

/**
 * Puts a vehicle between two neighbouring stations. The stop it names narrows
 * the choice, and its coordinates tell which stations an express has passed.
 */
export function placeVehicle(
  timetable: Timetable,
  trip: Trip,
  vehicle: Vehicle,
): Placement | undefined {
  const { position, currentStatus, stopId } = vehicle;
  const point =
    // A receiver without a fix reports 0, 0.
    position?.latitude &&
    Number.isFinite(position.latitude + position.longitude)
      ? { lat: position.latitude, lon: position.longitude }
      : undefined;
  const stopSequence = sent(vehicle, 'currentStopSequence');
  const { indexes } = createStopFinder(
    timetable,
    trip,
  )({ stopSequence, stopId });
  const [index = -1] = indexes.length === 1 ? indexes : [];
  const named = trip.stopTimes[index];
  const coming = approach(timetable, trip, index);

  if (named && (currentStatus === STOPPED_AT || index === 0)) {
    const leg = approach(timetable, trip, index + 1)[0] ?? coming.at(-1);
    const station = timetable.stationOf.get(named.stop);
    return leg && station
      ? {
          hop: leg.hop,
          stopTime: named,
          standing: true,
          point: point ?? station,
        }
      : undefined;
  }
  if (!point) {
    const leg = currentStatus === INCOMING_AT ? coming.at(-1) : coming[0];
    return leg && { ...leg, standing: false, point: leg.hop.from };
  }
  const legs = named
    ? coming
    : trip.stopTimes.flatMap((_, at) => approach(timetable, trip, at));
  const leg = lowest(legs, ({ hop }) => detourKm(hop, point));
  return leg && { ...leg, standing: false, point };
}
