import type { Departure, StationDay, ZoneOffsets } from '@railticket/contract';
import {
  localDate,
  localTime,
  RefusalError,
  startOfLocalDay,
} from '@railticket/rules';
import type { NetworkStation } from '@railticket/rules/network';
import { HOUR_MS, toInstant } from '../../core/clock';
import { addTo, lowest } from './collection.util';
import type { Editions } from './editions.util';
import { MAX_DEPARTURES } from './gtfs/stop-time.reader';
import type { Boarding, Timetable } from './timetable.index';
import { describeTrain } from './train-name.util';

const SHORTEST_DAY_MS = 23 * HOUR_MS;
const LONGEST_DAY_MS = 25 * HOUR_MS;

/** One train leaving one station, `at` in epoch milliseconds. */
export interface Leaving {
  timetable: Timetable;
  boarding: Boarding;
  at: number;
}

type Listing = Pick<StationDay, 'departures' | 'directions'>;

function commonestDestination(departures: Departure[]) {
  const byDestination = new Map<string, Departure[]>();
  for (const departure of departures) {
    addTo(byDestination, departure.destination, departure);
  }
  const [first] = lowest(byDestination.values(), all => -all.length) ?? [];
  return { name: first?.destination ?? '', nameEn: first?.destinationEn ?? '' };
}

export const byTime = (a: Departure, b: Departure) =>
  Number(a.departsAt > b.departsAt) - Number(a.departsAt < b.departsAt);

/** Trains as the API lists them, with the directions that they take. */
export function listingOf(leavings: Leaving[], zone: ZoneOffsets): Listing {
  const byDirection = new Map<string, Departure[]>();
  const lineOf = new Map<string, Boarding['line']>();
  for (const { timetable, boarding, at } of leavings) {
    const { station, directionId, line, trip, stopTime } = boarding;
    lineOf.set(directionId, line);
    addTo(byDirection, directionId, {
      stationId: station.id,
      tripId: trip.id,
      time: localTime(at, zone).slice(0, 'HH:mm'.length),
      departsAt: toInstant(at),
      ...describeTrain(timetable, trip, stopTime),
      directionId,
      platform: stopTime.stop.platform || undefined,
    });
  }
  return {
    departures: [...byDirection.values()].flat().sort(byTime),
    // By id, so that they keep their places from one day to the next.
    directions: [...byDirection.keys()].sort().map(id => {
      const line = lineOf.get(id);
      return {
        id,
        line: line ? { name: line.name, nameEn: line.nameEn } : null,
        toward: commonestDestination(byDirection.get(id) ?? []),
      };
    }),
  };
}

function* leavingsAround(
  editions: Editions,
  station: NetworkStation,
  dayStart: number,
): Generator<Leaving> {
  for (const { timetable, date, start } of editions.daysAround(dayStart)) {
    const services = timetable.stations.get(station)?.byService ?? [];
    for (const [serviceId, { boardings, lastTime }] of services) {
      if (
        start < dayStart + LONGEST_DAY_MS &&
        start + lastTime * 1000 >= dayStart &&
        timetable.schedule.runsOn(serviceId, date)
      ) {
        const holds = (way: Boarding) => editions.on(date, way) === timetable;
        for (const boarding of boardings.filter(holds)) {
          for (const shift of boarding.trip.shifts) {
            const at = start + (shift + boarding.stopTime.departure) * 1000;
            yield { timetable, boarding, at };
          }
        }
      }
    }
  }
}

/** The trains planned to leave a station on a calendar date, whichever service day they belong to. */
export function departuresOn(
  editions: Editions,
  station: NetworkStation,
  date: string,
  zone: ZoneOffsets,
): Listing & Pick<StationDay, 'noTimetable'> {
  const dayStart = startOfLocalDay(date, zone);
  const isThatDay = (at: number) =>
    at >= dayStart &&
    (at < dayStart + SHORTEST_DAY_MS ||
      (at < dayStart + LONGEST_DAY_MS && localDate(at, zone) === date));
  const leavings: Leaving[] = [];
  for (const leaving of leavingsAround(editions, station, dayStart)) {
    if (isThatDay(leaving.at) && leavings.push(leaving) > MAX_DEPARTURES) {
      throw new RefusalError('unavailable');
    }
  }
  return {
    ...listingOf(leavings, zone),
    noTimetable: !editions.covers(station, date) || undefined,
  };
}
