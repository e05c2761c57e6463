import type { Network, NetworkStation } from '@railticket/rules/network';
import { addTo } from './collection.util';
import { firstDateOf } from './coverage.util';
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

/** At one station. Each day's list looks at all of them. */
const MAX_SERVICES = 5_000;

/** One way out of a station. */
export interface Way {
  station: NetworkStation;
  /** The next station on the track, or the next stop where that is off the network. */
  directionId: string;
}

/** A stop of a trip at which riders can board. */
export interface Boarding extends Way {
  line: Hop['line'] | undefined;
  trip: Trip;
  stopTime: StopTime;
  index: number;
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
  /** The first date of each direction's trains. */
  starts: Map<string, string | undefined>;
}

/** A feed's schedule laid onto the network. */
export interface Timetable {
  schedule: Schedule;
  /** The day on which its trains start. A feed with none on the network has no dates. */
  firstDate: string | undefined;
  /** The dates that it says anything about. */
  span: DateSpan | undefined;
  tracks: TrackMap;
  stationOf: Map<Stop, NetworkStation>;
  stationByName: Map<string, NetworkStation>;
  stations: Map<NetworkStation, StationTrains>;
}

type StopMap = Pick<Timetable, 'stationOf' | 'tracks'>;

/** What all platforms of one station have in common. */
export const placeOf = ({ stationOf }: StopMap, stop: Stop) =>
  stationOf.get(stop) ?? stop.parent ?? stop;

export const rowsOf = (stopTime: StopTime) => stopTime.rows ?? [stopTime];

/** Makes one stop of neighbouring rows at one station: a wait, or a move between platforms. */
export function joinWaits(map: StopMap, rows: StopTime[]): StopTime[] {
  const stops: StopTime[] = [];
  for (const row of rows) {
    const before = stops.at(-1);
    if (before && placeOf(map, before.stop) === placeOf(map, row.stop)) {
      stops[stops.length - 1] = {
        ...row,
        rows: [...rowsOf(before), row],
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

export const boardingsOf = (map: StopMap, trip: Trip): Boarding[] =>
  trip.stopTimes
    .slice(0, Math.max(terminusIndex(trip), 0))
    .flatMap((stopTime, index) => {
      const station = map.stationOf.get(stopTime.stop);
      if (!station || !stopTime.picksUp) {
        return [];
      }
      const next = trip.stopTimes[index + 1]!.stop;
      const [hop] = hopsBetween(map, stopTime.stop, next);
      const directionId = (hop?.to ?? next.parent ?? next).id;
      return { station, directionId, line: hop?.line, trip, stopTime, index };
    });

function addBoarding(stations: Timetable['stations'], boarding: Boarding) {
  const { station, trip, stopTime } = boarding;
  if (!stations.has(station)) {
    stations.set(station, { byService: new Map(), starts: new Map() });
  }
  const { byService } = stations.get(station)!;
  const trains = byService.get(trip.serviceId) ?? {
    boardings: [],
    runs: 0,
    lastTime: 0,
  };
  if (byService.set(trip.serviceId, trains).size > MAX_SERVICES) {
    throw new Error(`${station.id} has over ${MAX_SERVICES} calendars`);
  }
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

function noteStarts(schedule: Schedule, { byService, starts }: StationTrains) {
  const byDirection = new Map<string, string[]>();
  for (const [serviceId, { boardings }] of byService) {
    for (const id of new Set(boardings.map(one => one.directionId))) {
      addTo(byDirection, id, serviceId);
    }
  }
  for (const [id, serviceIds] of byDirection) {
    starts.set(id, firstDateOf(schedule, serviceIds));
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

  const map = { stationOf, tracks: createTrackMap(network.lines) };
  const stations: Timetable['stations'] = new Map();
  // A feed can hold buses too, whose dates say nothing about the trains.
  const serviceIds = new Set<string>();
  let span: DateSpan | undefined;
  await forEachPaced(schedule.trips.values(), trip => {
    trip.stopTimes = joinWaits(map, trip.stopTimes);
    const runs = schedule.spans.get(trip.serviceId);
    const boardings = boardingsOf(map, trip);
    if (runs && boardings.length > 0) {
      boardings.forEach(boarding => addBoarding(stations, boarding));
      serviceIds.add(trip.serviceId);
      span = widened(runs, span);
    }
  });
  await forEachPaced(stations.values(), trains => noteStarts(schedule, trains));

  const firstDate = firstDateOf(schedule, [...serviceIds]);
  return {
    schedule,
    firstDate,
    span: span && widened(span, schedule.declared),
    ...map,
    stationByName: new Map(
      network.stations.map(station => [plainName(station.name), station]),
    ),
    stations,
  };
}

/** The track between two stops; none where either is off the network. */
export function hopsBetween(
  { stationOf, tracks }: StopMap,
  from: Stop,
  to: Stop,
): Hop[] {
  const [start, end] = [stationOf.get(from), stationOf.get(to)];
  return start && end ? tracks.between(start, end) : [];
}
