import { lowest } from '../collection.util';
import type { StopTime, Trip } from '../gtfs/schedule.types';
import { placeOf, type Timetable } from '../timetable.index';
import {
  sent,
  statedInstant,
  STOP_RELATION,
  type StopUpdate,
} from './realtime.reader';
import type { Run } from './run.util';

const { NO_DATA, SKIPPED } = STOP_RELATION;

/**
 * The stops of a trip that a sequence and a stop id can mean. An id stands for its
 * whole station, since a train may use another platform than was planned.
 */
export function namedStops(
  timetable: Timetable,
  { stopTimes }: Trip,
  sequence: number | undefined,
  stopId: string | null | undefined,
): { indexes: number[]; contradictory?: boolean } {
  const where = (fits: (stopTime: StopTime) => boolean) =>
    [...stopTimes.keys()].filter(index => fits(stopTimes[index]!));
  const stop = timetable.schedule.stops.get(stopId ?? '');
  const place = stop && placeOf(timetable, stop);
  const byId = place
    ? where(one => placeOf(timetable, one.stop) === place)
    : [];
  const [bySequence] =
    sequence === undefined
      ? []
      : where(one => one.firstSequence <= sequence && sequence <= one.sequence);
  if (bySequence === undefined) {
    return { indexes: byId };
  }
  return !place || byId.includes(bySequence)
    ? { indexes: [bySequence] }
    : { indexes: [bySequence, ...byId], contradictory: true };
}

/** Which of a train's visits to one station an update means, if it can be told or does not matter. */
function chooseVisit(run: Run, update: StopUpdate, visits: number[]) {
  const instant = statedInstant(update);
  if (instant !== undefined) {
    const seconds = (instant - run.origin) / 1000;
    return lowest(visits, index =>
      Math.abs(seconds - run.trip.stopTimes[index]!.departure),
    );
  }
  // A delay reaches the last visit whichever was meant. A skipped stop does not.
  return visits.length > 1 && update.scheduleRelationship === SKIPPED
    ? undefined
    : visits.at(-1);
}

/** A trip's updates by the index of the stop that each is about. */
export function updatesByStop(run: Run, updates: StopUpdate[]) {
  const named = updates.map(update => ({
    update,
    ...namedStops(
      run.timetable,
      run.trip,
      sent(update, 'stopSequence'),
      update.stopId,
    ),
  }));
  const byIndex = new Map<number, StopUpdate>();
  let previous = -1;
  for (const [at, { update, indexes, contradictory }] of named.entries()) {
    let [index] = indexes;
    if (contradictory) {
      byIndex.set(Math.min(...indexes), { scheduleRelationship: NO_DATA });
      continue;
    }
    if (indexes.length > 1) {
      // Updates come in travel order, so their neighbours narrow the choice.
      const [next = Infinity] =
        named.slice(at + 1).find(one => one.indexes.length === 1)?.indexes ??
        [];
      const visits = indexes.filter(one => previous < one && one < next);
      index = chooseVisit(run, update, visits);
    }
    if (index !== undefined) {
      byIndex.set(index, update);
      previous = index;
    }
  }
  return byIndex;
}
