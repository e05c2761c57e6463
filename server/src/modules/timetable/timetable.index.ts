import type { Network, NetworkStation } from '@railticket/rules/network';
import { widened } from './gtfs/calendar.reader';
import type {
  DateSpan,
  Schedule,
  Stop,
  StopTime,
  Trip,
} from './gtfs/schedule.types';
import { MAX_DEPARTURES } from './gtfs/stop-time.reader';
import { forEachPaced } from './pace.util';
import { createStopMatcher, plainName } from './stop-match.util';
import { createTrackMap, type Hop, type TrackMap } from './track-map.util';

/** A stop of a trip at which riders can board, with the stop after it. */
export interface Boarding {
  station: NetworkStation;
  trip: Trip;
  stopTime: StopTime;
  next: StopTime;
}

/** The trains of one service at one station. */
interface ServiceTrains {
  boardings: Boarding[];
  runs: number;
  /** When the last one leaves, in seconds into the service day. */
  lastTime: number;
}

interface StationTrains {
  byService: Map<string, ServiceTrains>;
  /** In a merged feed, one company's calendar can end before another's. */
  span: DateSpan;
}

/** A feed's schedule laid onto the network. */
export interface Timetable {
  schedule: Schedule;
  /** The day on which it takes over from an earlier feed. */
  firstDate: string;
  /** The dates that it says anything about. */
  span: DateSpan;
  tracks: TrackMap;
  stationOf: Map<Stop, NetworkStation>;
  stationByName: Map<string, NetworkStation>;
  stations: Map<NetworkStation, StationTrains>;
}

type StopMap = Pick<Timetable, 'stationOf'>;

/** What all platforms of one station have in common. */
export const placeOf = ({ stationOf }: StopMap, stop: Stop) =>
  stationOf.get(stop) ?? stop.parent ?? stop;

/** Makes one stop of neighbouring rows at one station: a wait, or a move between platforms. */
export function joinWaits(map: StopMap, rows: StopTime[]): StopTime[] {
  const stops: StopTime[] = [];
  for (const row of rows) {
    const before = stops.at(-1);
    if (before && placeOf(map, before.stop) === placeOf(map, row.stop)) {
      stops[stops.length - 1] = {
        ...row,
        firstSequence: before.firstSequence,
        arrival: before.arrival,
        picksUp: before.picksUp || row.picksUp,
        dropsOff: before.dropsOff || row.dropsOff,
      };
    } else {
      stops.push(row);
    }
  }
  return stops;
}

/** The index of the last stop at which riders can get off. */
export const terminusIndex = ({ stopTimes }: Trip) =>
  stopTimes.findLastIndex(stopTime => stopTime.dropsOff);

export const boardingsOf = ({ stationOf }: StopMap, trip: Trip): Boarding[] =>
  trip.stopTimes
    .slice(0, Math.max(terminusIndex(trip), 0))
    .flatMap((stopTime, index) => {
      const station = stationOf.get(stopTime.stop);
      const next = trip.stopTimes[index + 1];
      return station && next && stopTime.picksUp
        ? { station, trip, stopTime, next }
        : [];
    });

function addBoarding({ byService }: StationTrains, boarding: Boarding) {
  const { station, trip, stopTime } = boarding;
  const trains = byService.get(trip.serviceId) ?? {
    boardings: [],
    runs: 0,
    lastTime: 0,
  };
  byService.set(trip.serviceId, trains);
  trains.boardings.push(boarding);
  trains.runs += trip.shifts.length;
  trains.lastTime = Math.max(
    trains.lastTime,
    stopTime.departure + Math.max(...trip.shifts),
  );
  if (trains.runs > MAX_DEPARTURES) {
    throw new Error(`${station.id} has over ${MAX_DEPARTURES} trains a day`);
  }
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

  const stations: Timetable['stations'] = new Map();
  const spans: { anywhere?: DateSpan; onNetwork?: DateSpan } = {};
  await forEachPaced(schedule.trips.values(), trip => {
    trip.stopTimes = joinWaits({ stationOf }, trip.stopTimes);
    const runs = schedule.spans.get(trip.serviceId);
    if (!runs || trip.stopTimes.length === 0) {
      return;
    }
    const span = widened(runs, schedule.declared);
    spans.anywhere = widened(span, spans.anywhere);
    for (const boarding of boardingsOf({ stationOf }, trip)) {
      const { station } = boarding;
      const trains = stations.get(station) ?? { byService: new Map(), span };
      addBoarding(trains, boarding);
      trains.span = widened(span, trains.span);
      stations.set(station, trains);
      spans.onNetwork = widened(span, spans.onNetwork);
    }
  });

  // A feed can hold buses too, whose dates say nothing about the trains.
  const span = spans.onNetwork ?? spans.anywhere;
  if (!span) {
    throw new Error('no trip runs on any date');
  }
  return {
    schedule,
    firstDate: schedule.declared.from ?? span.from,
    span,
    tracks: createTrackMap(network.lines),
    stationOf,
    stationByName: new Map(
      network.stations.map(station => [plainName(station.name), station]),
    ),
    stations,
  };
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
