import type { DepartureChange } from '@railticket/contract';
import type { NetworkStation } from '@railticket/rules/network';
import { MINUTE_MS, toInstant } from '../../../core/clock';
import { addTo } from '../collection.util';
import type { Leaving } from '../departure.util';
import type { Editions } from '../editions.util';
import type { StopTime } from '../gtfs/schedule.types';
import { MAX_DEPARTURES, MAX_TRIP_STOPS } from '../gtfs/stop-time.reader';
import { forEachPaced } from '../pace.util';
import { boardingsOf } from '../timetable.index';
import { extraRun, extraTripId } from './extra-run.util';
import {
  entitiesOf,
  epochMs,
  isRelated,
  type RealtimeFeed,
  statedInstant,
  TRIP_RELATION,
  type TripUpdate,
} from './realtime.reader';
import { forecastRun, type StopForecast } from './run-forecast.util';
import { createRunFinder, type Run, runKey } from './run.util';

const { SCHEDULED, UNSCHEDULED, CANCELED, DELETED } = TRIP_RELATION;
const { ADDED, NEW, DUPLICATED, REPLACEMENT } = TRIP_RELATION;

const MAX_STOP_FORECASTS = 500_000;
/** A delay measured longer ago than this is no longer news. A cancellation stands. */
const DELAY_MAX_AGE_MS = 30 * MINUTE_MS;

/** What one update says of one run. */
interface Report {
  run: Run;
  update: TripUpdate;
  fate: 'runs' | 'extra' | 'cancelled' | 'hidden';
}

export interface StationChange {
  change: DepartureChange;
  /** Set for a delay that holds only while this run has not passed this stop. */
  until?: { run: string; sequence: number };
}

/** The delays, cancellations and extra trains of one trip updates feed. */
export interface Forecasts {
  issuedAt: number;
  byRun: Map<string, Map<StopTime, StopForecast>>;
  /** The runs that do not take place. */
  withdrawn: Set<string>;
  /** By the trip id that the feed gives them. */
  extraRuns: Map<string, Run>;
  changes: Map<NetworkStation, StationChange[]>;
  extras: Map<NetworkStation, Leaving[]>;
}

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

function createReporter(editions: Editions, now: number) {
  const findRun = createRunFinder(editions, now);
  return (update: TripUpdate): Report[] => {
    const { trip, timestamp, stopTimeUpdate } = update;
    function planned(fate: Report['fate']) {
      const instant = stopTimeUpdate?.map(statedInstant).find(Boolean);
      const run = findRun(trip, instant);
      return run ? [{ run, update, fate }] : [];
    }
    if (isRelated(trip, SCHEDULED, UNSCHEDULED)) {
      return planned('runs');
    }
    if (isRelated(trip, CANCELED, DELETED)) {
      return planned(isRelated(trip, DELETED) ? 'hidden' : 'cancelled');
    }
    const run =
      isRelated(trip, ADDED, NEW, DUPLICATED, REPLACEMENT) &&
      extraRun(editions, update, now);
    return run
      ? [
          {
            run,
            update: run.listed ? { trip, timestamp } : update,
            fate: 'extra',
          },
          ...(isRelated(trip, REPLACEMENT) ? planned('hidden') : []),
        ]
      : [];
  };
}

const measuredAt = ({ update }: Report) => epochMs(update.timestamp);

/** One report for each run. Of two, the one measured later stands. */
async function readReports(
  editions: Editions,
  feed: RealtimeFeed,
  now: number,
) {
  const reportsOf = createReporter(editions, now);
  const updates = entitiesOf(feed)
    .flatMap(({ tripUpdate }) => tripUpdate ?? [])
    .filter(one => (one.stopTimeUpdate?.length ?? 0) <= MAX_TRIP_STOPS);
  const reports = new Map<string, Report>();
  let stops = 0;
  await forEachPaced(withoutOldForms(updates), update => {
    for (const report of reportsOf(update)) {
      const other = reports.get(runKey(report.run));
      if (!other || (measuredAt(other) ?? 0) <= (measuredAt(report) ?? now)) {
        reports.set(runKey(report.run), report);
      }
      stops += report.run.trip.stopTimes.length;
    }
    if (stops > MAX_STOP_FORECASTS) {
      throw new Error(`updates may cover at most ${MAX_STOP_FORECASTS} stops`);
    }
  });
  return reports;
}

function addAt<T>(lists: Map<NetworkStation, T[]>, at: NetworkStation, one: T) {
  if (lists.get(at)?.length === MAX_DEPARTURES) {
    throw new Error(`${at.id} has news of over ${MAX_DEPARTURES} trains`);
  }
  addTo(lists, at, one);
}

function record(forecasts: Forecasts, key: string, report: Report) {
  const { run, update, fate } = report;
  const { timetable, trip, origin } = run;
  const withdrawn = fate === 'cancelled' || fate === 'hidden';
  const stops = forecastRun(run, withdrawn ? { trip: update.trip } : update);
  if (
    forecasts.issuedAt - (measuredAt(report) ?? Infinity) >
    DELAY_MAX_AGE_MS
  ) {
    stops.forEach(stop => (stop.delayMin = stop.arrivalDelayMin = 0));
  }
  forecasts.byRun.set(key, stops);
  if (withdrawn) {
    forecasts.withdrawn.add(key);
  } else if (fate === 'extra') {
    forecasts.extraRuns.set(extraTripId(update), run);
  }

  for (const boarding of boardingsOf(timetable, trip)) {
    const { station, stopTime } = boarding;
    const { delayMin, platform, ofWholeTrip, ...stop } = stops.get(stopTime)!;
    const cancelled = withdrawn || stop.cancelled;
    const at = origin + stopTime.departure * 1000;
    if (fate === 'extra') {
      addAt(forecasts.extras, station, { timetable, boarding, at });
    }
    if (delayMin > 0 || cancelled || platform !== undefined) {
      addAt(forecasts.changes, station, {
        change: {
          tripId: trip.id,
          departsAt: toInstant(at),
          delayMin,
          cancelled,
          ...(fate === 'hidden' && { hidden: true }),
          ...(platform !== undefined && { platform }),
        },
        until:
          ofWholeTrip && !cancelled
            ? { run: key, sequence: stopTime.sequence }
            : undefined,
      });
    }
  }
}

export async function matchForecasts(
  editions: Editions,
  feed: RealtimeFeed,
  now: number,
): Promise<Forecasts> {
  const forecasts: Forecasts = {
    issuedAt: epochMs(feed.header.timestamp) ?? 0,
    byRun: new Map(),
    withdrawn: new Set(),
    extraRuns: new Map(),
    changes: new Map(),
    extras: new Map(),
  };
  await forEachPaced(await readReports(editions, feed, now), ([key, report]) =>
    record(forecasts, key, report),
  );
  return forecasts;
}
