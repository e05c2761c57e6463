import type {
  Departure,
  Direction,
  StationDay,
  ZoneOffsets,
} from '@railticket/contract';
import { localDate, localTime, startOfLocalDay } from '@railticket/rules';
import type { NetworkStation } from '@railticket/rules/network';
import { HOUR_MS, toInstant } from '../../core/clock';
import { addTo, lowest } from './collection.util';
import { serviceDaysAround } from './gtfs/service-day.util';
import { describeTrain, hopsBetween, type Timetable } from './timetable.index';

const LONGEST_DAY_MS = 25 * HOUR_MS;

function commonestDestination(departures: Departure[]) {
  const byDestination = new Map<string, Departure[]>();
  for (const departure of departures) {
    addTo(byDestination, departure.destination, departure);
  }
  const [first] = lowest(byDestination.values(), all => -all.length) ?? [];
  return { name: first?.destination ?? '', nameEn: first?.destinationEn ?? '' };
}

/** The trains that leave a station on a calendar date, whichever service day they belong to. */
export function departuresOn(
  timetable: Timetable,
  station: NetworkStation,
  date: string,
  zone: ZoneOffsets,
): Pick<StationDay, 'departures' | 'directions'> {
  const { schedule, boardings } = timetable;
  const dayStart = startOfLocalDay(date, zone);
  const serviceDays = serviceDaysAround(dayStart, schedule.timeZone);
  const byDirection = new Map<string, Departure[]>();
  const lineOf = new Map<string, Direction['line']>();

  for (const { trip, stopTime, next } of boardings.get(station) ?? []) {
    const [hop] = hopsBetween(timetable, stopTime.stop, next.stop);
    const directionId = hop?.to.id ?? (next.stop.parent ?? next.stop).id;
    lineOf.set(
      directionId,
      hop ? { name: hop.line.name, nameEn: hop.line.nameEn } : null,
    );
    for (const day of serviceDays) {
      for (const shift of trip.shifts) {
        const at = day.start + (shift + stopTime.departure) * 1000;
        if (
          at >= dayStart &&
          at < dayStart + LONGEST_DAY_MS &&
          schedule.runsOn(trip.serviceId, day.date) &&
          localDate(at, zone) === date
        ) {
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
      }
    }
  }

  return {
    departures: [...byDirection.values()]
      .flat()
      .sort((a, b) => Date.parse(a.departsAt) - Date.parse(b.departsAt)),
    directions: [...lineOf].flatMap(([id, line]) => {
      const departures = byDirection.get(id);
      return departures
        ? [{ id, line, toward: commonestDestination(departures) }]
        : [];
    }),
  };
}
