import { forEachPaced } from '../pace.util';
import type { Cell, FeedTables } from './feed-table.util';
import {
  countCell,
  optionCell,
  referenceCell,
  timeCell,
} from './feed-value.util';
import type { Schedule, StopTime, Trip } from './schedule.types';
import type { Translate } from './translation.reader';

const MAX_CALLS = 1_000_000;
export const MAX_TRIP_STOPS = 1_000;
/** At one station in a day. It bounds the work and the size of every answer. */
export const MAX_DEPARTURES = 5_000;
export const UNTIMED = -1;
const DAY = 24 * 3600;

const optionalTime = (cell: Cell, column: string) =>
  cell(column) ? timeCell(cell, column) : undefined;

/** A GTFS-Flex row: a service to be booked, in a zone or a time window. */
const isOnDemand = (cell: Cell) =>
  [
    'location_id',
    'location_group_id',
    'start_pickup_drop_off_window',
    'end_pickup_drop_off_window',
    // As the drafts spelled it.
    'start_pickup_dropoff_window',
  ].some(column => cell(column));

const isTimed = ({ departure }: StopTime) => departure !== UNTIMED;

/** Some feeds write 00:05 after 23:55, where 24:05 is meant. */
const pastMidnight = (time: number, earlier: number) =>
  time < earlier - DAY / 2 ? time + DAY : time;

/** Spaces the untimed stops evenly between their timed neighbours. */
export function completeTimes(stopTimes: StopTime[]) {
  let left = 0;
  let untimed: StopTime[] = [];
  for (const stopTime of stopTimes) {
    if (!isTimed(stopTime)) {
      untimed.push(stopTime);
      continue;
    }
    stopTime.arrival = pastMidnight(stopTime.arrival, left);
    stopTime.departure = pastMidnight(stopTime.departure, stopTime.arrival);
    const step = (stopTime.arrival - left) / (untimed.length + 1);
    for (const [index, one] of untimed.entries()) {
      one.arrival = one.departure = left + Math.round(step * (index + 1));
    }
    left = stopTime.departure;
    untimed = [];
  }
}

function orderStops(trip: Trip, partlyOnDemand: boolean) {
  const all = trip.stopTimes.sort((a, b) => a.sequence - b.sequence);
  const twice = all.find(
    (row, at) =>
      row.sequence === all[at + 1]?.sequence && row.stop !== all[at + 1]?.stop,
  );
  if (twice) {
    throw new Error(
      `stop_times.txt: trip "${trip.id}" has two stops with stop_sequence ${twice.sequence}`,
    );
  }
  trip.stopTimes = all.slice(
    all.findIndex(isTimed),
    all.findLastIndex(isTimed) + 1,
  );
  if (trip.stopTimes.length < all.length && !partlyOnDemand) {
    throw new Error(
      `stop_times.txt: trip "${trip.id}" has no time at its first or last stop`,
    );
  }
  completeTimes(trip.stopTimes);
}

async function readFrequencies(tables: FeedTables, trips: Schedule['trips']) {
  // Rows that overlap name some runs twice.
  const shiftsOf = new Map<Trip, Set<number>>();
  let calls = 0;
  await tables.read('frequencies.txt', cell => {
    const trip = referenceCell(cell, 'trip_id', trips);
    const start = timeCell(cell, 'start_time');
    const headway = countCell(cell, 'headway_secs');
    const end = pastMidnight(timeCell(cell, 'end_time'), start);
    if (headway === 0 || end < start) {
      throw new Error('headway_secs is 0, or end_time is before start_time');
    }
    const runs = Math.ceil((end - start) / headway);
    calls += runs * Math.max(trip.stopTimes.length, 1);
    if (!(calls <= MAX_CALLS)) {
      throw new Error(`repeats may add at most ${MAX_CALLS} stop times`);
    }
    const shifts = shiftsOf.get(trip) ?? new Set();
    shiftsOf.set(trip, shifts);
    if (shifts.size + runs > MAX_DEPARTURES) {
      throw new Error(`a trip may run at most ${MAX_DEPARTURES} times a day`);
    }
    trip.byHeadway ||= optionCell(cell, 'exact_times') !== 1;
    const firstShift = start - (trip.stopTimes[0]?.departure ?? 0);
    for (let run = 0; run < runs; run++) {
      shifts.add(firstShift + run * headway);
    }
  });
  await forEachPaced(shiftsOf, ([trip, shifts]) => (trip.shifts = [...shifts]));
}

/** Fills each trip's stop times and repeats. */
export async function readStopTimes(
  tables: FeedTables,
  { stops, trips }: Pick<Schedule, 'stops' | 'trips'>,
  translate: Translate,
): Promise<void> {
  const onDemand = new Set<Trip>();
  await tables.read('stop_times.txt', cell => {
    const trip = referenceCell(cell, 'trip_id', trips);
    if (isOnDemand(cell)) {
      onDemand.add(trip);
      return;
    }
    if (trip.stopTimes.length === MAX_TRIP_STOPS) {
      throw new Error(`a trip may have at most ${MAX_TRIP_STOPS} stops`);
    }
    const sequence = countCell(cell, 'stop_sequence');
    const arrival = optionalTime(cell, 'arrival_time');
    const departure = optionalTime(cell, 'departure_time');
    const headsign = cell('stop_headsign');
    trip.stopTimes.push({
      stop: referenceCell(cell, 'stop_id', stops),
      sequence,
      arrival: arrival ?? departure ?? UNTIMED,
      departure: departure ?? arrival ?? UNTIMED,
      picksUp: optionCell(cell, 'pickup_type') !== 1,
      dropsOff: optionCell(cell, 'drop_off_type') !== 1,
      headsign: headsign
        ? translate('stop_headsign', headsign, trip.id, cell('stop_sequence'))
        : undefined,
    });
  });
  await forEachPaced(trips.values(), trip =>
    orderStops(trip, onDemand.has(trip)),
  );
  if (tables.has('frequencies.txt')) {
    await readFrequencies(tables, trips);
  }
}
