import { forEachPaced } from '../pace.util';
import type { Cell, FeedTables } from './feed-table.util';
import { countCell, referenceCell, timeCell } from './feed-value.util';
import type { Schedule, Trip } from './schedule.types';
import type { Translate } from './translation.reader';

const MAX_CALLS = 1_000_000;
const UNTIMED = -1;

const optionalTime = (cell: Cell, column: string) =>
  cell(column) ? timeCell(cell, column) : undefined;

/** Sorts a trip's stops, and spaces the untimed ones evenly between their timed neighbours. */
function completeTimes({ id, stopTimes }: Trip) {
  stopTimes.sort((a, b) => a.sequence - b.sequence);
  stopTimes.forEach((stopTime, index) => {
    if (stopTime.departure !== UNTIMED) {
      return;
    }
    const before = stopTimes[index - 1];
    let afterIndex = index + 1;
    while (stopTimes[afterIndex]?.departure === UNTIMED) {
      afterIndex++;
    }
    const after = stopTimes[afterIndex];
    if (!before || !after) {
      throw new Error(
        `stop_times.txt: trip "${id}" has no time at its first or last stop`,
      );
    }
    const step = (after.arrival - before.departure) / (afterIndex - index + 1);
    stopTime.arrival = stopTime.departure = before.departure + Math.round(step);
  });
}

async function readFrequencies(tables: FeedTables, trips: Schedule['trips']) {
  const repeated = new Set<Trip>();
  let calls = 0;
  await tables.read('frequencies.txt', cell => {
    const trip = referenceCell(cell, 'trip_id', trips);
    const start = timeCell(cell, 'start_time');
    const headway = countCell(cell, 'headway_secs');
    const runs = Math.ceil((timeCell(cell, 'end_time') - start) / headway);
    calls += Math.max(runs, 0) * Math.max(trip.stopTimes.length, 1);
    if (!(calls <= MAX_CALLS)) {
      throw new Error(`repeats may add at most ${MAX_CALLS} stop times`);
    }
    if (!repeated.has(trip)) {
      repeated.add(trip);
      trip.shifts = [];
    }
    const firstShift = start - (trip.stopTimes[0]?.departure ?? 0);
    for (let run = 0; run < runs; run++) {
      trip.shifts.push(firstShift + run * headway);
    }
  });
}

/** Fills each trip's stop times and repeats. */
export async function readStopTimes(
  tables: FeedTables,
  { stops, trips }: Pick<Schedule, 'stops' | 'trips'>,
  translate: Translate,
): Promise<void> {
  await tables.read('stop_times.txt', cell => {
    const trip = referenceCell(cell, 'trip_id', trips);
    const arrival = optionalTime(cell, 'arrival_time');
    const departure = optionalTime(cell, 'departure_time');
    const headsign = cell('stop_headsign');
    trip.stopTimes.push({
      stop: referenceCell(cell, 'stop_id', stops),
      sequence: countCell(cell, 'stop_sequence'),
      arrival: arrival ?? departure ?? UNTIMED,
      departure: departure ?? arrival ?? UNTIMED,
      picksUp: cell('pickup_type') !== '1',
      headsign: headsign
        ? translate('stop_headsign', headsign, trip.id, cell('stop_sequence'))
        : undefined,
    });
  });
  await forEachPaced(trips.values(), completeTimes);
  if (tables.has('frequencies.txt')) {
    await readFrequencies(tables, trips);
  }
}
