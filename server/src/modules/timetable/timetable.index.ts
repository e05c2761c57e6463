import type { Network, NetworkStation } from '@railticket/rules/network';
import { addTo } from './collection.util';
import type { Schedule, Stop, StopTime, Trip } from './gtfs/schedule.types';
import { forEachPaced } from './pace.util';
import { createStopMatcher } from './stop-match.util';
import { createTrackMap, type Hop, type TrackMap } from './track-map.util';

/** A stop of a trip at which riders can board, with the stop after it. */
interface Boarding {
  trip: Trip;
  stopTime: StopTime;
  next: StopTime;
}

/** A feed's schedule laid onto the network. */
export interface Timetable {
  schedule: Schedule;
  tracks: TrackMap;
  stationOf: Map<Stop, NetworkStation>;
  boardings: Map<NetworkStation, Boarding[]>;
}

export async function indexTimetable(
  schedule: Schedule,
  network: Pick<Network, 'stations' | 'lines'>,
): Promise<Timetable> {
  const match = createStopMatcher(network.stations);
  const stationOf = new Map<Stop, NetworkStation>();
  await forEachPaced(schedule.stops.values(), stop => {
    const station = match(stop);
    if (station) {
      stationOf.set(stop, station);
    }
  });

  const boardings = new Map<NetworkStation, Boarding[]>();
  await forEachPaced(schedule.trips.values(), trip => {
    trip.stopTimes.forEach((stopTime, index) => {
      const station = stationOf.get(stopTime.stop);
      const next = trip.stopTimes[index + 1];
      if (station && next && stopTime.picksUp) {
        addTo(boardings, station, { trip, stopTime, next });
      }
    });
  });

  const tracks = createTrackMap(network.lines);
  return { schedule, tracks, stationOf, boardings };
}

/** The track between two stops; none where either is off the network. */
export function hopsBetween(
  { stationOf, tracks }: Timetable,
  from: Stop,
  to: Stop,
): Hop[] {
  const [start, end] = [stationOf.get(from), stationOf.get(to)];
  return start && end ? tracks.between(start, end) : [];
}

/** What a departure board calls the train at one of its stops. */
export function describeTrain(
  { stationOf }: Timetable,
  trip: Trip,
  stopTime: StopTime,
) {
  const last = (trip.stopTimes.at(-1) ?? stopTime).stop;
  const terminus = stationOf.get(last) ?? last.parent ?? last;
  const sign = stopTime.headsign ?? trip.headsign ?? terminus;
  const signEn =
    sign.nameEn ?? (sign.name === terminus.name ? terminus.nameEn : undefined);
  return {
    destination: sign.name,
    destinationEn: signEn ?? sign.name,
    trainType: trip.routeName.name,
    trainTypeEn: trip.routeName.nameEn ?? trip.routeName.name,
  };
}
