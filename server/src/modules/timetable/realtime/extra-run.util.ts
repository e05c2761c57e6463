import { DAY_MS } from '../../../core/clock';
import type { EditionDay, Editions } from '../editions.util';
import { parseFeedDate, parseFeedTime } from '../gtfs/feed-value.util';
import type { StopTime, Trip } from '../gtfs/schedule.types';
import { joinWaits } from '../timetable.index';
import {
  epochMs,
  isRelated,
  sent,
  statedInstant,
  STOP_RELATION,
  TRIP_RELATION,
  type TripUpdate,
} from './realtime.reader';
import type { Run } from './run.util';

const { ADDED, DUPLICATED } = TRIP_RELATION;

/** A stop further than this from its service day is a mistake. */
const MAX_REACH_MS = 5 * DAY_MS;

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

/** A trip whose every stop the update lists with its time. */
function listedRun(
  { timetable, start: origin }: EditionDay,
  update: TripUpdate,
  planned: Trip | undefined,
): Run | undefined {
  const { stops, routeNames } = timetable.schedule;
  const served = (update.stopTimeUpdate ?? []).filter(
    one => one.scheduleRelationship !== STOP_RELATION.SKIPPED,
  );
  const rows = served.flatMap((one, index): StopTime | [] => {
    const stop = stops.get(one.stopId ?? '');
    const leaves = statedInstant(one) ?? Infinity;
    const sequence = sent(one, 'stopSequence') ?? index;
    return stop && Math.abs(leaves - origin) < MAX_REACH_MS
      ? {
          stop,
          sequence,
          firstSequence: sequence,
          arrival: ((epochMs(one.arrival?.time) ?? leaves) - origin) / 1000,
          departure: (leaves - origin) / 1000,
          picksUp: true,
          dropsOff: true,
          headsign: undefined,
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
 * enough. One that is `listed` has no plan to be late against.
 */
export function extraRun(editions: Editions, update: TripUpdate, now: number) {
  const copy = isRelated(update.trip, DUPLICATED);
  const { startDate, startTime } =
    (copy && update.tripProperties) || update.trip;
  const date = startDate
    ? parseFeedDate(startDate)
    : editions.daysAround(now).findLast(({ start }) => start <= now)?.date;
  const day = date && dayInForce(editions, date, update.trip.tripId ?? '');
  if (!day) {
    return undefined;
  }
  const { trips } = day.timetable.schedule;
  const planned = trips.get(update.trip.tripId ?? '');
  const copied =
    planned && isRelated(update.trip, DUPLICATED, ADDED)
      ? copiedRun(day, planned, startTime ?? '')
      : undefined;
  const run = copy ? copied : (copied ?? listedRun(day, update, planned));
  // News is matched to a departure by its trip id, so it cannot share a planned trip's.
  const name = extraTripId(update);
  const id = trips.has(name) ? `${name}+` : name;
  return run && { ...run, trip: { ...run.trip, id }, listed: !copied };
}
