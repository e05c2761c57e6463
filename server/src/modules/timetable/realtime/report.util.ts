import type { Editions } from '../editions.util';
import type { FeedText } from '../gtfs/schedule.types';
import { MAX_TRIP_STOPS } from '../gtfs/stop-time.reader';
import { extraRun, extraTripId } from './extra-run.util';
import { createStopLookup } from './new-stop.util';
import {
  type Entity,
  epochMs,
  isRelated,
  TRIP_RELATION,
  type TripUpdate,
} from './realtime.reader';
import { createRunFinder, firstInstant, type Run } from './run.util';
import { newsOfRun, type StopNews } from './stop-news.util';
import { signOf } from './stop-update.util';

const { SCHEDULED, UNSCHEDULED, CANCELED, DELETED } = TRIP_RELATION;
const { ADDED, NEW, DUPLICATED, REPLACEMENT } = TRIP_RELATION;

/** What a feed says of one run. */
export interface Report {
  run: Run;
  /** A `modified` run is hidden from boards, where its new form is an extra train. */
  fate: 'runs' | 'extra' | 'cancelled' | 'hidden' | 'modified';
  measuredAt?: number;
  /** By the index of the stop. */
  news?: (StopNews | undefined)[];
  headsign?: FeedText;
  /** The trip id by which the feed's vehicles name an extra train. */
  vehicleTripId?: string;
  /** The planned run that this one is a modified form of, and each stop's index there. */
  modifies?: { run: Run; indexes: (number | undefined)[] };
}

export const reportOf = (run: Run, update: TripUpdate, now: number) => ({
  run,
  measuredAt: epochMs(update.timestamp),
  news: newsOfRun(run, update, now),
  headsign: signOf(update.tripProperties?.tripHeadsign),
});

export const updatesOf = (entities: Entity[]) =>
  entities.flatMap(({ tripUpdate: update }) =>
    update?.trip && (update.stopTimeUpdate?.length ?? 0) <= MAX_TRIP_STOPS
      ? update
      : [],
  );

/** While it moves on from ADDED, a feed sends an extra train in both the old and the new form. */
function withoutOldForms(updates: TripUpdate[]) {
  const sentAnew = new Set(
    updates
      .filter(({ trip }) => isRelated(trip, NEW, DUPLICATED))
      .flatMap(update => [update.trip.tripId, extraTripId(update)]),
  );
  return updates.filter(
    ({ trip }) => !(isRelated(trip, ADDED) && sentAnew.has(trip.tripId)),
  );
}

/** The reports of each trip update in turn, apart from the stops of modified trips. */
export function* updateReports(
  editions: Editions,
  entities: Entity[],
  now: number,
): Generator<Report[]> {
  const findRun = createRunFinder(editions, now);
  const findStop = createStopLookup(entities);

  function reportsOf(update: TripUpdate): Report[] {
    const { trip } = update;
    const run = findRun(trip, firstInstant(update));
    const withdrawn = (fate: Report['fate']) =>
      run ? [{ run, fate, measuredAt: epochMs(update.timestamp) }] : [];
    if (isRelated(trip, CANCELED, DELETED)) {
      return withdrawn(isRelated(trip, DELETED) ? 'hidden' : 'cancelled');
    }
    if (trip.modifiedTrip) {
      return [];
    }
    const extra =
      isRelated(trip, ADDED, NEW, DUPLICATED, REPLACEMENT) &&
      extraRun({ editions, findStop, now }, update);
    // Some feeds call a train of the timetable ADDED because it runs on few days.
    const isPlanned = extra
      ? isRelated(trip, ADDED) &&
        run?.origin === extra.run.origin &&
        run.trip.stopTimes === extra.run.trip.stopTimes
      : isRelated(trip, SCHEDULED, UNSCHEDULED);
    if (run && isPlanned) {
      const fate = run.betweenHeadways ? 'extra' : 'runs';
      return [{ ...reportOf(run, update, now), fate }];
    }
    return extra
      ? [
          {
            ...reportOf(extra.run, extra.update, now),
            fate: 'extra',
            vehicleTripId: extraTripId(update),
          },
          ...(isRelated(trip, REPLACEMENT) ? withdrawn('hidden') : []),
        ]
      : [];
  }

  for (const update of withoutOldForms(updatesOf(entities))) {
    yield reportsOf(update);
  }
}
