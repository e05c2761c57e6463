import { addTo, lowest } from '../collection.util';
import { shortened } from '../gtfs/feed-value.util';
import type { StopTime, Trip } from '../gtfs/schedule.types';
import { placeOf, rowsOf, type Timetable } from '../timetable.index';
import {
  sent,
  statedInstant,
  STOP_RELATION,
  type StopSelector,
  type StopUpdate,
} from './realtime.reader';
import type { Run } from './run.util';

const { NO_DATA, SKIPPED } = STOP_RELATION;
const NOT_AVAILABLE = 1;

/**
 * Finds the stops of a trip that a sequence and a stop id can mean. An id that the trip
 * lacks stands for its whole station, since a train may use another platform than was planned.
 */
export function createStopFinder(timetable: Timetable, { stopTimes }: Trip) {
  const visits = new Map<unknown, number[]>();
  for (const [index, stopTime] of stopTimes.entries()) {
    const names = rowsOf(stopTime).flatMap(row => [row.sequence, row.stop.id]);
    for (const name of new Set([...names, placeOf(timetable, stopTime.stop)])) {
      addTo(visits, name, index);
    }
  }
  return (
    named: StopSelector,
  ): { indexes: number[]; contradictory?: boolean } => {
    const stop = timetable.schedule.stops.get(named.stopId ?? '');
    const atStation = visits.get(stop && placeOf(timetable, stop)) ?? [];
    const [bySequence] = visits.get(sent(named, 'stopSequence')) ?? [];
    if (bySequence === undefined) {
      return { indexes: visits.get(named.stopId) ?? atStation };
    }
    return !stop || atStation.includes(bySequence)
      ? { indexes: [bySequence] }
      : { indexes: [bySequence, ...atStation], contradictory: true };
  };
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

/** A trip's updates by the index of the stop that they are about. A wait has one for each of its rows. */
export function updatesByStop(run: Run, updates: StopUpdate[]) {
  const byIndex = new Map<number, StopUpdate[]>();
  if (updates.length === 0) {
    return byIndex;
  }
  const findStops = createStopFinder(run.timetable, run.trip);
  const named = updates.map(update => ({ update, ...findStops(update) }));
  let previous = -1;
  for (const [at, { update, indexes, contradictory }] of named.entries()) {
    let [index] = indexes;
    if (contradictory) {
      byIndex.set(Math.min(...indexes), [{ scheduleRelationship: NO_DATA }]);
      continue;
    }
    if (indexes.length > 1) {
      // Updates come in travel order, so their neighbours narrow the choice.
      const [next = Infinity] =
        named.find((one, its) => its > at && one.indexes.length === 1)
          ?.indexes ?? [];
      const visits = indexes.filter(one => previous < one && one < next);
      index = chooseVisit(run, update, visits);
    }
    if (index !== undefined) {
      addTo(byIndex, index, update);
      previous = index;
    }
  }
  return byIndex;
}

export const signOf = (text: string | undefined) =>
  text ? { name: shortened(text) } : undefined;

/** What an update changes in a row of stop_times.txt. */
export function changedRow({ stopTimeProperties: changes }: StopUpdate) {
  const pickup = sent(changes, 'pickupType');
  const dropOff = sent(changes, 'dropOffType');
  const headsign = signOf(changes?.stopHeadsign);
  return {
    ...(pickup !== undefined && { picksUp: pickup !== NOT_AVAILABLE }),
    ...(dropOff !== undefined && { dropsOff: dropOff !== NOT_AVAILABLE }),
    ...(headsign && { headsign }),
  } satisfies Partial<StopTime>;
}
