import { DAY_MS } from '../../../core/clock';
import type { EditionDay, Editions } from '../editions.util';
import {
  MAX_ID_LENGTH,
  parseFeedDate,
  parseFeedTime,
} from '../gtfs/feed-value.util';
import type { StopTime, Trip } from '../gtfs/schedule.types';
import { joinWaits } from '../timetable.index';
import type { FindStop } from './new-stop.util';
import {
  epochMs,
  isRelated,
  sent,
  type StopEvent,
  STOP_RELATION,
  TRIP_RELATION,
  type TripUpdate,
} from './realtime.reader';
import { MAX_REACH, type Run, standInId } from './run.util';
import { changedRow } from './stop-update.util';

const { ADDED, DUPLICATED } = TRIP_RELATION;

/** An extra train that is dated further from today is a mistake. */
const MAX_NOTICE_MS = 366 * DAY_MS;

interface Reading {
  editions: Editions;
  findStop: FindStop;
  now: number;
}

/** The id by which the feed's vehicles name an extra train. */
export const extraTripId = ({ trip, tripProperties }: TripUpdate) =>
  (isRelated(trip, DUPLICATED) && tripProperties?.tripId) || trip.tripId || '';

/** A planned trip, run again at another time. */
function copiedRun(
  { timetable, start }: EditionDay,
  trip: Trip,
  startTime: string,
): Run | undefined {
  const time = parseFeedTime(startTime);
  const [first] = trip.stopTimes;
  return time === undefined || !first
    ? undefined
    : { timetable, trip, origin: start + (time - first.departure) * 1000 };
}

/** A trip whose every stop the update lists. A stop without a scheduled time is planned for its predicted one. */
function listedRun(
  { timetable, start: origin }: EditionDay,
  update: TripUpdate,
  planned: Trip | undefined,
  findStop: FindStop,
): Run | undefined {
  const { routeNames } = timetable.schedule;
  const served = update.stopTimeUpdate ?? [];
  function timeOf(event: StopEvent | null | undefined) {
    const instant = epochMs(event?.scheduledTime) ?? epochMs(event?.time);
    return instant === undefined ? undefined : (instant - origin) / 1000;
  }
  const rows = served.flatMap((one, index): StopTime | [] => {
    const stop = findStop(timetable, one.stopId);
    const departure = timeOf(one.departure) ?? timeOf(one.arrival) ?? Infinity;
    return stop && Math.abs(departure) < MAX_REACH
      ? {
          stop,
          sequence: sent(one, 'stopSequence') ?? index,
          arrival: timeOf(one.arrival) ?? departure,
          departure,
          picksUp: true,
          dropsOff: true,
          headsign: undefined,
          ...changedRow(one),
        }
      : [];
  });
  const routeId = update.trip.routeId || planned?.routeId || '';
  const trip: Trip = {
    id: '',
    serviceId: '',
    routeId,
    directionId: undefined,
    routeName: routeNames.get(routeId) ?? { name: '' },
    headsign: undefined,
    stopTimes: joinWaits(timetable, rows),
    shifts: [0],
    byHeadway: false,
  };
  // With a stop missing, it could show a wrong destination.
  return rows.length > 1 && rows.length === served.length
    ? { timetable, trip, origin }
    : undefined;
}

function dayInForce(editions: Editions, date: string, tripId: string) {
  const days = editions.daysOf(date);
  return (
    days.find(day => {
      const trip = day.timetable.schedule.trips.get(tripId);
      return trip && editions.holdsFor(day, trip);
    }) ?? days.find(({ timetable }) => timetable === editions.on(date))
  );
}

/**
 * The run that a DUPLICATED, NEW, ADDED or REPLACEMENT update describes, if it says
 * enough. With it comes the part of the update that is about that run's stops.
 */
export function extraRun(
  { editions, findStop, now }: Reading,
  update: TripUpdate,
) {
  const copy = isRelated(update.trip, DUPLICATED);
  const { startDate, startTime } =
    (copy && update.tripProperties) || update.trip;
  const date = startDate
    ? parseFeedDate(startDate)
    : editions.daysAround(now).findLast(({ start }) => start <= now)?.date;
  const day = date && dayInForce(editions, date, update.trip.tripId ?? '');
  if (!day || Math.abs(day.start - now) > MAX_NOTICE_MS) {
    return undefined;
  }
  const { trips } = day.timetable.schedule;
  const planned = trips.get(update.trip.tripId ?? '');
  const copied =
    planned && isRelated(update.trip, DUPLICATED, ADDED)
      ? copiedRun(day, planned, startTime ?? '')
      : undefined;
  const served = {
    ...update,
    // The times of a listed trip include any delay.
    delay: 0,
    stopTimeUpdate: update.stopTimeUpdate?.filter(
      one => one.scheduleRelationship !== STOP_RELATION.SKIPPED,
    ),
  };
  const run = copy
    ? copied
    : (copied ?? listedRun(day, served, planned, findStop));
  const name = extraTripId(update).slice(0, MAX_ID_LENGTH);
  const id = trips.has(name) ? standInId(name) : name;
  return (
    run && {
      run: { ...run, trip: { ...run.trip, id } },
      update: copied ? update : served,
    }
  );
}
