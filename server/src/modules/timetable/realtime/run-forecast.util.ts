import type { StopTime } from '../gtfs/schedule.types';
import { placeOf } from '../timetable.index';
import {
  epochMs,
  sent,
  STOP_RELATION,
  type StopUpdate,
  type TripUpdate,
} from './realtime.reader';
import type { Run } from './run.util';
import { updatesByStop } from './stop-update.util';

const { SKIPPED, NO_DATA } = STOP_RELATION;

/** A longer delay is a mistake, such as a wrong date or a time in milliseconds. */
const MAX_DELAY = 18 * 3600;

export interface StopForecast {
  /** Whole minutes late; 0 also when early or unknown. */
  arrivalDelayMin: number;
  delayMin: number;
  /** The delay is the whole trip's, which says nothing of stops already made. */
  ofWholeTrip: boolean;
  cancelled: boolean;
  platform?: string;
}

const minutes = (delay: number) =>
  delay > 0 && delay <= MAX_DELAY ? Math.floor(delay / 60) : 0;

/** Seconds late at a stop, as its own update says. An absolute time wins over a delay. */
function statedDelays(update: StopUpdate, stopTime: StopTime, origin: number) {
  function lateBy(event: StopUpdate['arrival'], planned: number) {
    const time = epochMs(event?.time);
    return time === undefined
      ? sent(event, 'delay')
      : (time - origin) / 1000 - planned;
  }
  // Of a wait that takes several rows, only the last says when the train leaves.
  const sequence = sent(update, 'stopSequence') ?? stopTime.sequence;
  const waits =
    stopTime.firstSequence <= sequence && sequence < stopTime.sequence;
  const arrival = lateBy(
    update.arrival ?? (waits ? update.departure : null),
    stopTime.arrival,
  );
  // A train that arrives late can still leave on time, by cutting its wait short.
  const departure =
    lateBy(waits ? null : update.departure, stopTime.departure) ??
    (arrival ?? 0) - Math.max(stopTime.departure - stopTime.arrival, 0);
  return { arrival: arrival ?? departure, departure };
}

function changedPlatform(
  { timetable }: Run,
  { stop: planned }: StopTime,
  update: StopUpdate | undefined,
) {
  const stop = timetable.schedule.stops.get(
    update?.stopTimeProperties?.assignedStopId || update?.stopId || '',
  );
  return stop &&
    stop !== planned.parent &&
    stop.platform !== planned.platform &&
    placeOf(timetable, stop) === placeOf(timetable, planned)
    ? stop.platform
    : undefined;
}

/** What a trip update means at every stop: a delay holds for later stops until another update. */
export function forecastRun(run: Run, update: TripUpdate) {
  const { stopTimes } = run.trip;
  const updates = updatesByStop(run, update.stopTimeUpdate ?? []);
  const skips = (index: number) =>
    updates.get(index)?.scheduleRelationship === SKIPPED;
  const lastServed = stopTimes.findLastIndex((_, index) => !skips(index));
  const cutShort = lastServed < stopTimes.length - 1;

  const wholeTrip = {
    arrival: update.delay ?? 0,
    departure: update.delay ?? 0,
  };
  let carried = wholeTrip;
  return new Map<StopTime, StopForecast>(
    stopTimes.map((stopTime, index) => {
      const stop = updates.get(index);
      let delays = carried;
      if (stop && !skips(index)) {
        const stated = stop.scheduleRelationship === NO_DATA ? {} : stop;
        delays = statedDelays(stated, stopTime, run.origin);
        carried = { ...delays, arrival: delays.departure };
      }
      const arrivesOnly =
        (sent(stop, 'stopSequence') ?? Infinity) < stopTime.sequence;
      return [
        stopTime,
        {
          arrivalDelayMin: minutes(delays.arrival),
          delayMin: minutes(delays.departure),
          ofWholeTrip: delays === wholeTrip,
          // A train that skips all the rest of its stops does not leave.
          cancelled: skips(index) || (cutShort && index === lastServed),
          platform: arrivesOnly
            ? undefined
            : changedPlatform(run, stopTime, stop),
        },
      ];
    }),
  );
}
