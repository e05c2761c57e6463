import { lowest } from '../collection.util';
import { parseFeedDate, parseFeedTime } from '../gtfs/feed-value.util';
import type { Schedule, Trip } from '../gtfs/schedule.types';
import {
  type ServiceDay,
  serviceDayStart,
  serviceDaysAround,
} from '../gtfs/service-day.util';
import type { TripDescriptor } from './realtime.reader';

/** One running of a trip. Its stop times count from `origin`, in epoch milliseconds. */
export interface Run {
  trip: Trip;
  origin: number;
}

export const runKey = ({ trip, origin }: Run) => `${origin} ${trip.id}`;

/** How far `now` lies outside the run's scheduled span. */
function msOutsideRun({ trip, origin }: Run, now: number): number {
  const start = origin + (trip.stopTimes[0]?.departure ?? 0) * 1000;
  const end = origin + (trip.stopTimes.at(-1)?.arrival ?? 0) * 1000;
  return Math.max(start - now, now - end, 0);
}

/** Finds the run that a feed means: by the date and time it states, else the one nearest to now. */
export function createRunFinder(schedule: Schedule, now: number) {
  const nearDays = serviceDaysAround(now, schedule.timeZone);
  const dayOf = (date: string): ServiceDay =>
    nearDays.find(day => day.date === date) ?? {
      date,
      start: serviceDayStart(date, schedule.timeZone),
    };

  return (descriptor: TripDescriptor | null | undefined): Run | undefined => {
    const trip = schedule.trips.get(descriptor?.tripId ?? '');
    const first = trip?.stopTimes[0];
    if (!trip || !first) {
      return undefined;
    }
    const date = parseFeedDate(descriptor?.startDate ?? '');
    const days = date
      ? [dayOf(date)]
      : nearDays.filter(day => schedule.runsOn(trip.serviceId, day.date));
    const time = parseFeedTime(descriptor?.startTime ?? '');
    const stated =
      time === undefined
        ? undefined
        : lowest(trip.shifts, by => Math.abs(first.departure + by - time));
    const shifts = stated === undefined ? trip.shifts : [stated];
    return lowest(
      days.flatMap(day =>
        shifts.map(shift => ({ trip, origin: day.start + shift * 1000 })),
      ),
      run => msOutsideRun(run, now),
    );
  };
}

/** The index in a trip of the stop that a feed names by sequence or by id, or -1. */
export function stopIndex(
  { stopTimes }: Trip,
  sequence: number | undefined,
  stopId: string | null | undefined,
  from = 0,
): number {
  return stopTimes.findIndex((stopTime, index) =>
    sequence === undefined
      ? index >= from && stopTime.stop.id === stopId
      : stopTime.sequence === sequence,
  );
}
