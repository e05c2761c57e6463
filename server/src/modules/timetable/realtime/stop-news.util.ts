import { HOUR_MS, MINUTE_MS } from '../../../core/clock';
import type { StopTime } from '../gtfs/schedule.types';
import { placeOf, rowsOf } from '../timetable.index';
import {
  epochMs,
  sent,
  statedInstant,
  STOP_RELATION,
  type StopUpdate,
  type TripUpdate,
} from './realtime.reader';
import { type Run, runKey } from './run.util';
import { changedRow, updatesByStop } from './stop-update.util';

const { SCHEDULED, UNSCHEDULED, SKIPPED } = STOP_RELATION;

/** A delay measured longer ago than this is no longer news. A cancellation stands. */
const DELAY_MAX_AGE_MS = 30 * MINUTE_MS;
/** An undated delay for a run that is further ahead is left over from the day before. */
const UNDATED_REACH_MS = 12 * HOUR_MS;

/** What an update means at one stop. */
export interface StopNews {
  /** In seconds; 0 also when unknown. */
  late: { arrival: number; departure: number };
  /** Set for the whole trip's delay, which holds only while this run has not passed this stop. */
  until?: { run: string; sequence: number };
  platform?: string;
  changes?: ReturnType<typeof changedRow>;
}

const UNKNOWN: StopNews['late'] = { arrival: 0, departure: 0 };

/** The row of a wait that an update names, or else the whole stop. */
function rowFor(update: StopUpdate, stopTime: StopTime) {
  const sequence = sent(update, 'stopSequence');
  const rows = rowsOf(stopTime);
  const [byId, another] = rows.filter(row => row.stop.id === update.stopId);
  return (
    rows.find(row => row.sequence === sequence) ??
    (byId && !another ? byId : stopTime)
  );
}

/** Seconds late at a stop, as one of its own updates says. An absolute time wins over a delay. */
function statedDelays(update: StopUpdate, stopTime: StopTime, origin: number) {
  const relation = update.scheduleRelationship ?? SCHEDULED;
  if (relation !== SCHEDULED && relation !== UNSCHEDULED) {
    return UNKNOWN;
  }
  const row = rowFor(update, stopTime);
  function lateBy(event: 'arrival' | 'departure') {
    const time = epochMs(update[event]?.time);
    return time === undefined
      ? sent(update[event], 'delay')
      : (time - origin) / 1000 - row[event];
  }
  const [arrival, departure] = [lateBy('arrival'), lateBy('departure')];
  // A train that arrives late can still leave on time, by cutting its wait short.
  const ready =
    departure === undefined
      ? Math.min(row.arrival, row.departure) + (arrival ?? 0)
      : row.departure + departure;
  return {
    arrival: arrival ?? departure ?? 0,
    departure: ready - stopTime.departure,
  };
}

function changedPlatform(
  { timetable }: Run,
  { stop: planned }: StopTime,
  update: StopUpdate,
) {
  const stop = timetable.schedule.stops.get(
    update.stopTimeProperties?.assignedStopId || update.stopId || '',
  );
  return stop &&
    stop !== planned.parent &&
    stop.platform !== planned.platform &&
    placeOf(timetable, stop) === placeOf(timetable, planned)
    ? stop.platform
    : undefined;
}

function isOutdated({ trip, origin }: Run, update: TripUpdate, now: number) {
  const isDated =
    (update.trip.modifiedTrip ?? update.trip).startDate ||
    update.tripProperties?.startDate ||
    update.stopTimeUpdate?.some(statedInstant);
  const start = origin + (trip.stopTimes[0]?.departure ?? 0) * 1000;
  return (
    now - (epochMs(update.timestamp) ?? now) > DELAY_MAX_AGE_MS ||
    (!isDated && start - now > UNDATED_REACH_MS)
  );
}

const isSkipped = (update: StopUpdate) =>
  update.scheduleRelationship === SKIPPED;

/** What a trip update means at each stop of a run: a delay holds for later stops until another update. */
export function newsOfRun(run: Run, update: TripUpdate, now: number) {
  const updates = updatesByStop(run, update.stopTimeUpdate ?? []);
  const outdated = isOutdated(run, update, now);
  const key = runKey(run);
  const delay = update.delay ?? 0;
  const wholeTrip = { arrival: delay, departure: delay };
  let carried = wholeTrip;

  return run.trip.stopTimes.map((stopTime, index): StopNews => {
    const { sequence } = stopTime;
    const own = updates.get(index) ?? [];
    const [first, ...more] = own
      .filter(one => !isSkipped(one))
      .map(one => statedDelays(one, stopTime, run.origin));
    let late = carried;
    if (first) {
      const { departure } = more.at(-1) ?? first;
      late = { arrival: first.arrival, departure };
      carried = { arrival: departure, departure };
    }
    const leaving = own.findLast(
      one => rowFor(one, stopTime).sequence === sequence,
    );
    return {
      late: outdated ? UNKNOWN : late,
      until:
        late === wholeTrip && delay > 0 ? { run: key, sequence } : undefined,
      platform: leaving && changedPlatform(run, stopTime, leaving),
      changes:
        leaving &&
        (isSkipped(leaving)
          ? { picksUp: false, dropsOff: Boolean(first) && stopTime.dropsOff }
          : changedRow(leaving)),
    };
  });
}
