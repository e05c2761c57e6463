import { readCalendar } from './calendar.reader';
import type { FeedFiles } from './feed-files.util';
import { type FeedTables, feedTables } from './feed-table.util';
import {
  addRecord,
  idCell,
  optionCell,
  referenceCell,
  shortened,
} from './feed-value.util';
import type { FeedText, Schedule, Stop, Trip } from './schedule.types';
import { readStopTimes } from './stop-time.reader';
import { readTranslations, type Translate } from './translation.reader';

const MAX_TRIPS = 100_000;

async function readTimeZone(tables: FeedTables) {
  let timeZone: string | undefined;
  // Every agency of a feed has the same zone. Intl throws on one it does not know.
  await tables.read('agency.txt', cell => {
    timeZone ??= new Intl.DateTimeFormat('en', {
      timeZone: idCell(cell, 'agency_timezone'),
    }).resolvedOptions().timeZone;
  });
  if (!timeZone) {
    throw new Error('agency.txt has no agency');
  }
  return timeZone;
}

async function readStops(tables: FeedTables, translate: Translate) {
  const stops = new Map<string, Stop>();
  const parentIds = new Map<Stop, string>();
  await tables.read('stops.txt', cell => {
    const id = idCell(cell, 'stop_id');
    const stop: Stop = {
      id,
      ...translate('stop_name', cell('stop_name'), id),
      code: cell('stop_code'),
      lat: parseFloat(cell('stop_lat')),
      lon: parseFloat(cell('stop_lon')),
      platform: shortened(cell('platform_code')),
    };
    addRecord(stops, id, stop);
    parentIds.set(stop, cell('parent_station'));
  });
  for (const [stop, parentId] of parentIds) {
    stop.parent = stops.get(parentId);
  }
  return stops;
}

async function readTrips(tables: FeedTables, translate: Translate) {
  const routeNames = new Map<string, FeedText>();
  await tables.read('routes.txt', cell => {
    const id = idCell(cell, 'route_id');
    const field = cell('route_short_name')
      ? 'route_short_name'
      : 'route_long_name';
    addRecord(routeNames, id, translate(field, cell(field), id));
  });

  const trips = new Map<string, Trip>();
  await tables.read('trips.txt', cell => {
    const id = idCell(cell, 'trip_id');
    const headsign = cell('trip_headsign');
    if (trips.size === MAX_TRIPS) {
      throw new Error(`a feed may have at most ${MAX_TRIPS} trips`);
    }
    addRecord(trips, id, {
      id,
      serviceId: idCell(cell, 'service_id'),
      routeId: cell('route_id'),
      directionId: cell('direction_id')
        ? optionCell(cell, 'direction_id')
        : undefined,
      routeName: referenceCell(cell, 'route_id', routeNames),
      headsign: headsign ? translate('trip_headsign', headsign, id) : undefined,
      stopTimes: [],
      shifts: [0],
      byHeadway: false,
    });
  });
  return { routeNames, trips };
}

/** Reads a GTFS feed. One with a fault is refused whole, with file, row and cause. */
export async function readSchedule(
  files: FeedFiles,
  signal: AbortSignal,
): Promise<Schedule> {
  const tables = feedTables(files, signal);
  const timeZone = await readTimeZone(tables);
  const calendar = await readCalendar(tables);
  const translate = await readTranslations(tables);
  const stops = await readStops(tables, translate);
  const { routeNames, trips } = await readTrips(tables, translate);
  await readStopTimes(tables, { stops, trips }, translate);
  const runs = (trip: Trip) =>
    trip.stopTimes.length > 0 && calendar.spans.has(trip.serviceId);
  if (![...trips.values()].some(runs)) {
    throw new Error('no trip runs on any date');
  }
  return { ...calendar, timeZone, stops, routeNames, trips };
}
