import { addDays } from '@railticket/rules';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/clock';
import { addTo, lowest } from '../collection.util';
import type { EditionDay, Editions } from '../editions.util';
import { parseFeedDate, parseFeedTime } from '../gtfs/feed-value.util';
import type { Schedule, Trip } from '../gtfs/schedule.types';
import type { Timetable } from '../timetable.index';
import { sent, type TripDescriptor } from './realtime.reader';

/** An undated message means another day's run only if that is this near. */
const OTHER_DAY_MS = 4 * HOUR_MS;
const DAY = DAY_MS / 1000;
/** Feeds often round a start to the minute. */
const START_SLACK = MINUTE_MS / 1000 - 1;

/** One running of a trip. Its stop times count from `origin`, in epoch milliseconds. */
export interface Run {
  timetable: Timetable;
  trip: Trip;
  origin: number;
}

export const runKey = ({ trip, origin }: Run) => `${origin} ${trip.id}`;

const outside = (value: number, from: number, to: number) =>
  Math.max(from - value, value - to, 0);

/** How far an instant lies outside the run's scheduled span. */
const msOutsideRun = ({ trip, origin }: Run, instant: number) =>
  outside(
    instant - origin,
    (trip.stopTimes[0]?.departure ?? 0) * 1000,
    (trip.stopTimes.at(-1)?.arrival ?? 0) * 1000,
  );

const tripsByRoute = new WeakMap<Schedule, Map<string, Trip[]>>();

function tripsOfRoute(schedule: Schedule, routeId: string) {
  let routes = tripsByRoute.get(schedule);
  if (!routes) {
    tripsByRoute.set(schedule, (routes = new Map()));
    for (const trip of schedule.trips.values()) {
      addTo(routes, trip.routeId, trip);
    }
  }
  return routes.get(routeId) ?? [];
}

/** The trips that a descriptor can mean: by id, or else by route and direction. */
function namedTrips(schedule: Schedule, named: TripDescriptor): Trip[] {
  const { tripId, routeId, startDate, startTime } = named;
  if (tripId) {
    const trip = schedule.trips.get(tripId);
    return trip && (!routeId || routeId === trip.routeId) ? [trip] : [];
  }
  const direction = sent(named, 'directionId');
  return routeId && startDate && startTime
    ? tripsOfRoute(schedule, routeId).filter(
        trip => trip.directionId === direction,
      )
    : [];
}

/** The shift of the run that starts `time` seconds into its service day. */
function shiftStartingAt({ stopTimes: [first], ...trip }: Trip, time: number) {
  if (!first || trip.byHeadway) {
    return first && time - first.departure;
  }
  const gap = (shift: number) =>
    outside(time - shift, first.arrival, first.departure);
  const shift = lowest(trip.shifts, gap);
  return shift !== undefined && gap(shift) <= START_SLACK ? shift : undefined;
}

function runsOnDay(
  editions: Editions,
  day: EditionDay,
  named: TripDescriptor,
  time?: number,
) {
  const { timetable, date, start } = day;
  return namedTrips(timetable.schedule, named).flatMap(trip => {
    const [only] = trip.shifts.length === 1 ? trip.shifts : [];
    const shift = time === undefined ? only : shiftStartingAt(trip, time);
    return shift !== undefined &&
      timetable.schedule.runsOn(trip.serviceId, date) &&
      editions.holdsFor(day, trip)
      ? { timetable, trip, origin: start + shift * 1000 }
      : [];
  });
}

/**
 * Finds the one planned run that a descriptor means, or none. Without a date it is
 * the run nearest to an instant that the message states, or else to now.
 */
export function createRunFinder(editions: Editions, now: number) {
  const nearDays = editions.daysAround(now);

  function dated(named: TripDescriptor, date: string, time?: number) {
    const on = (serviceDate: string, start?: number) => {
      return (
        editions
          .daysOf(serviceDate)
          .map(day => runsOnDay(editions, day, named, start))
          .find(runs => runs.length > 0) ?? []
      );
    };
    const runs = on(date, time);
    // Some feeds name Friday's 24:10 as Saturday's 00:10.
    if (runs.length === 0 && time !== undefined) {
      runs.push(...on(addDays(date, -1), time + DAY));
    }
    return runs.length === 1 ? runs[0] : undefined;
  }

  function undated(named: TripDescriptor, instant: number, time?: number) {
    const away = (run: Run) => msOutsideRun(run, instant);
    const runs = nearDays.flatMap(day => {
      const isToday = day.start <= now && now < day.start + DAY_MS;
      return runsOnDay(editions, day, named, time).filter(
        run => isToday || away(run) <= OTHER_DAY_MS,
      );
    });
    return lowest(runs, away);
  }

  return (named: TripDescriptor, instant = now): Run | undefined => {
    const date = parseFeedDate(named.startDate ?? '');
    const time = parseFeedTime(named.startTime ?? '');
    if ((named.startDate && !date) || (named.startTime && time === undefined)) {
      return undefined;
    }
    return date ? dated(named, date, time) : undated(named, instant, time);
  };
}
