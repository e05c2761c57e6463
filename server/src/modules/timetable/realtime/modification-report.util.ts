import { DAY_MS } from '../../../core/clock';
import type { Editions } from '../editions.util';
import { type ModifiedRun, modifiedRun } from './modified-run.util';
import { createStopLookup } from './new-stop.util';
import {
  type Entity,
  type TripModifications,
  type TripUpdate,
} from './realtime.reader';
import { type Report, reportOf, updatesOf } from './report.util';
import {
  createRunFinder,
  firstInstant,
  plannedRuns,
  type Run,
  runKey,
} from './run.util';

/** Boards show today and tomorrow, and last night's trains. */
const REACH_MS = 2 * DAY_MS;

function* selectedRuns(
  editions: Editions,
  { selectedTrips, serviceDates, startTimes = [] }: TripModifications,
  now: number,
): Generator<Run | undefined> {
  const findRun = createRunFinder(editions, now);
  const tripIds = new Set(selectedTrips.flatMap(one => one.tripIds));
  for (const day of editions.daysAround(now)) {
    const startDate = day.date.replaceAll('-', '');
    const applies =
      Math.abs(day.start - now) < REACH_MS && serviceDates.includes(startDate);
    for (const tripId of applies ? tripIds : []) {
      for (const startTime of startTimes) {
        yield findRun({ tripId, startDate, startTime });
      }
      yield* startTimes.length === 0 ? plannedRuns(editions, day, tripId) : [];
    }
  }
}

/** News of the planned run holds at the stops that remain, less what their times have moved. */
function carriedOver({ run: planned, ...report }: Report, run: ModifiedRun) {
  const news = run.trip.stopTimes.map((stopTime, index) => {
    const at = run.plannedIndexes[index] ?? -1;
    const stop = report.news?.[at];
    if (!stop) {
      return undefined;
    }
    const moved = stopTime.departure - planned.trip.stopTimes[at]!.departure;
    const less = (delay: number) => (delay > 0 ? delay - moved : 0);
    const { arrival, departure } = stop.late;
    return {
      ...stop,
      late: { arrival: less(arrival), departure: less(departure) },
    };
  });
  return { news, headsign: report.headsign };
}

/**
 * The reports of each run that TripModifications change, given those of the plain updates.
 * Every step yields, so that other requests can run between two.
 */
export function* modificationReports(
  editions: Editions,
  entities: Entity[],
  now: number,
  reports: Map<string, Report>,
): Generator<Report[]> {
  const findRun = createRunFinder(editions, now);
  const findStop = createStopLookup(entities);
  const updates = new Map<string, TripUpdate>();
  for (const update of updatesOf(entities)) {
    const { modifiedTrip } = update.trip;
    const run = modifiedTrip && findRun(update.trip, firstInstant(update));
    if (run) {
      updates.set(`${runKey(run)}\n${modifiedTrip.modificationsId}`, update);
    }
    yield [];
  }

  function reportsOf(
    planned: Run,
    { id, tripModifications }: Entity,
  ): Report[] {
    const plain = reports.get(runKey(planned));
    // A run that is cancelled, replaced or already modified has no news.
    const run =
      (!plain || plain.news) &&
      modifiedRun(planned, tripModifications!.modifications, findStop);
    if (!run) {
      return [];
    }
    const update = updates.get(`${runKey(planned)}\n${id}`);
    return [
      { run: planned, fate: 'modified' },
      {
        ...(update
          ? reportOf(run, update, now)
          : plain && carriedOver(plain, run)),
        run,
        fate: 'extra',
        modifies: { run: planned, indexes: run.plannedIndexes },
      },
    ];
  }

  for (const entity of entities.filter(one => one.tripModifications)) {
    for (const run of selectedRuns(editions, entity.tripModifications!, now)) {
      yield run ? reportsOf(run, entity) : [];
    }
    yield [];
  }
}
