import type { StopTime } from '../gtfs/schedule.types';
import {
  MAX_TRIP_STOPS,
  completeTimes,
  UNTIMED,
} from '../gtfs/stop-time.reader';
import { joinWaits, rowsOf } from '../timetable.index';
import { rerouted } from '../train-name.util';
import type { FindStop } from './new-stop.util';
import { type Modification, sent, type StopSelector } from './realtime.reader';
import { MAX_REACH, type Run, standInId } from './run.util';
import { createStopFinder } from './stop-update.util';

/** A run with some of its stops removed, replaced or added. */
export interface ModifiedRun extends Run {
  /** For each of its stops, the index of that stop in the planned run. */
  plannedIndexes: (number | undefined)[];
}

type Row = StopTime & { plannedIndex?: number };

/** The planned stops that each modification replaces, from `start` to before `end`. NaN where that is unclear. */
function spansOf({ timetable, trip }: Run, modifications: Modification[]) {
  const findStops = createStopFinder(timetable, trip);
  function indexOf(selector: StopSelector) {
    const { indexes } = findStops(selector);
    return indexes.length === 1 ? indexes[0]! : NaN;
  }
  return modifications
    .map(modification => {
      const { startStopSelector, endStopSelector } = modification;
      // A change of shape alone takes effect after its stop.
      const movesNone =
        !endStopSelector && !modification.replacementStops?.length;
      const start = indexOf(startStopSelector ?? {}) + Number(movesNone);
      const end = endStopSelector ? indexOf(endStopSelector) + 1 : start;
      return { modification, start, end };
    })
    .sort((a, b) => a.start - b.start);
}

function modifiedRows(
  run: Run,
  modifications: Modification[],
  findStop: FindStop,
) {
  const { stopTimes } = run.trip;
  const rows: Row[] = [];
  let next = 0;
  let shift = 0;
  function keepUntil(end: number) {
    for (; next < end; next++) {
      for (const row of rowsOf(stopTimes[next]!)) {
        const [arrival, departure] = [
          row.arrival + shift,
          row.departure + shift,
        ];
        rows.push({ ...row, arrival, departure, plannedIndex: next });
      }
    }
  }

  for (const { modification, start, end } of spansOf(run, modifications)) {
    if (!(next <= start && start <= end)) {
      return undefined;
    }
    keepUntil(start);
    const reference = stopTimes[Math.max(start - 1, 0)]!.arrival + shift;
    for (const replacement of modification.replacementStops ?? []) {
      const stop = findStop(run.timetable, replacement.stopId);
      const travel = sent(replacement, 'travelTimeToStop');
      const time = travel === undefined ? UNTIMED : reference + travel;
      if (!stop) {
        return undefined;
      }
      rows.push({
        stop,
        sequence: 0,
        arrival: time,
        departure: time,
        picksUp: true,
        dropsOff: true,
        headsign: undefined,
      });
    }
    shift += modification.propagatedModificationDelay ?? 0;
    next = end;
  }
  keepUntil(stopTimes.length);

  // An untimed stop at either end takes the time of the one that it replaces.
  const ends = [
    [rows[0], stopTimes[0]!.departure],
    [rows.at(-1), stopTimes.at(-1)!.arrival + shift],
  ] as const;
  for (const [row, time] of ends) {
    if (row?.departure === UNTIMED) {
      row.arrival = row.departure = time;
    }
  }
  return rows.map((row, index) => ({ ...row, sequence: index + 1 }));
}

/** A run as if stop_times.txt had the modifications. There is none if any of them is unclear. */
export function modifiedRun(
  run: Run,
  modifications: Modification[],
  findStop: FindStop,
): ModifiedRun | undefined {
  const { timetable, trip } = run;
  const rows =
    trip.stopTimes.length > 0 && modifiedRows(run, modifications, findStop);
  if (
    !rows ||
    rows.length > MAX_TRIP_STOPS ||
    rows.some(row => Math.abs(row.departure) > MAX_REACH)
  ) {
    return undefined;
  }
  completeTimes(rows);
  const stops: Row[] = joinWaits(timetable, rows);
  return {
    ...run,
    trip: { ...rerouted(timetable, trip, stops), id: standInId(trip.id) },
    plannedIndexes: stops.map(stop => stop.plannedIndex),
  };
}
