import { addDays } from '@railticket/rules';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/clock';
import { addTo, lowest } from '../collection.util';
import type { EditionDay, Editions } from '../editions.util';
import { parseFeedDate, parseFeedTime } from '../gtfs/feed-value.util';
import type { Schedule, Trip } from '../gtfs/schedule.types';
import type { Timetable } from '../timetable.index';
import {
  sent,
  statedInstant,
  type TripDescriptor,
  type TripUpdate,
} from './realtime.reader';

/** An undated message means another day's run only if that is this near. */
const OTHER_DAY_MS = 4 * HOUR_MS;
const DAY = DAY_MS / 1000;
/** Feeds often round a start to the minute. */
const START_SLACK = MINUTE_MS / 1000 - 1;

/** A stop further than this from its service day, in seconds, is a mistake. */
export const MAX_REACH = 5 * DAY;

/** One running of a trip. Its stop times count from `origin`, in epoch milliseconds. */
export interface Run {
  timetable: Timetable;
  trip: Trip;
  origin: number;
  /** It keeps no exact times, and starts when the timetable lists no train. */
  betweenHeadways?: boolean;
}

export const runKey = ({ trip, origin }: Run) => `${origin} ${trip.id}`;

/** News is matched to a departure by its trip id, so an extra train cannot share a planned trip's. */
export const standInId = (tripId: string) => `${tripId}+`;

export const firstInstant = ({ stopTimeUpdate }: TripUpdate) =>
  stopTimeUpdate?.map(statedInstant).find(Boolean);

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
        trip => trip.directionId === direction && !trip.byHeadway,
      )
    : [];
}

/** The shift of the listed run that starts `time` seconds into its service day. */
function shiftStartingAt({ stopTimes, shifts }: Trip, time: number) {
  const { arrival = 0, departure = 0 } = stopTimes[0] ?? {};
  const gap = (shift: number) => outside(time - shift, arrival, departure);
  const shift = lowest(shifts, gap);
  return shift !== undefined && gap(shift) <= START_SLACK ? shift : undefined;
}

const runsOn = (editions: Editions, day: EditionDay, trip: Trip) =>
  day.timetable.schedule.runsOn(trip.serviceId, day.date) &&
  editions.holdsFor(day, trip);

const runOf = (
  { timetable, start }: EditionDay,
  trip: Trip,
  shift: number,
): Run => ({
  timetable,
  trip,
  origin: start + shift * 1000,
});

/** Every run that a day lists for a trip. */
export function plannedRuns(
  editions: Editions,
  day: EditionDay,
  tripId: string,
) {
  const trip = day.timetable.schedule.trips.get(tripId);
  return trip && runsOn(editions, day, trip)
    ? trip.shifts.map(shift => runOf(day, trip, shift))
    : [];
}

function runStartingAt(
  day: EditionDay,
  trip: Trip,
  time?: number,
): Run | undefined {
  const only = trip.shifts.length === 1 ? trip.shifts[0] : undefined;
  const shift = time === undefined ? only : shiftStartingAt(trip, time);
  if (shift !== undefined) {
    return runOf(day, trip, shift);
  }
  const first = trip.stopTimes[0];
  return trip.byHeadway && first && time !== undefined
    ? { ...runOf(day, trip, time - first.departure), betweenHeadways: true }
    : undefined;
}

/**
 * Finds the one planned run that a descriptor means, or none. Without a date it is
 * the run nearest to an instant that the message states, or else to now.
 */
export function createRunFinder(editions: Editions, now: number) {
  const nearDays = editions.daysAround(now);

  const runsOnDay = (day: EditionDay, named: TripDescriptor, time?: number) =>
    namedTrips(day.timetable.schedule, named)
      .map(trip => runStartingAt(day, trip, time))
      .filter(run => run !== undefined)
      .filter(({ trip }) => runsOn(editions, day, trip));

  function dated(
    named: TripDescriptor,
    date: string,
    instant: number,
    time?: number,
  ) {
    const on = (serviceDate: string, start?: number) =>
      editions
        .daysOf(serviceDate)
        .map(day => runsOnDay(day, named, start))
        .find(runs => runs.length > 0) ?? [];
    const only = (runs: Run[]) => (runs.length === 1 ? runs : []);
    const runs = on(date, time);
    if (runs.length > 0 || time === undefined) {
      return only(runs)[0];
    }
    // Some feeds write Friday's 24:10 as 00:10, and date it Saturday or Friday.
    return lowest(
      [addDays(date, -1), date].flatMap(day => only(on(day, time + DAY))),
      run => msOutsideRun(run, instant),
    );
  }

  function undated(named: TripDescriptor, instant: number, time?: number) {
    const away = (run: Run) => msOutsideRun(run, instant);
    const runs = nearDays.flatMap(day => {
      const isToday = day.start <= now && now < day.start + DAY_MS;
      return runsOnDay(day, named, time).filter(
        run => isToday || away(run) <= OTHER_DAY_MS,
      );
    });
    return lowest(runs, away);
  }

  return (descriptor: TripDescriptor, instant = now): Run | undefined => {
    const { modifiedTrip: selector } = descriptor;
    const named = selector
      ? { ...selector, tripId: selector.affectedTripId }
      : descriptor;
    const date = parseFeedDate(named.startDate ?? '');
    const time = parseFeedTime(named.startTime ?? '');
    if ((named.startDate && !date) || (named.startTime && time === undefined)) {
      return undefined;
    }
    return date
      ? dated(named, date, instant, time)
      : undated(named, instant, time);
  };
}
