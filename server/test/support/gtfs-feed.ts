import { strToU8, zipSync } from 'fflate';
import { SAMPLE_NETWORK_DIR } from '../../src/core/paths';
import { loadNetwork } from '../../src/modules/network/pack/load-network.service';
import {
  type Editions,
  editionsOf,
} from '../../src/modules/timetable/editions.util';
import { feedOfTexts } from '../../src/modules/timetable/gtfs/feed-files.util';
import { readSchedule } from '../../src/modules/timetable/gtfs/schedule.reader';
import { matchForecasts } from '../../src/modules/timetable/realtime/forecasts.util';
import {
  readRealtime,
  realtime,
  type RealtimeFeed,
  type TripUpdate,
  type Vehicle,
} from '../../src/modules/timetable/realtime/realtime.reader';
import { trafficAt } from '../../src/modules/timetable/realtime/traffic.util';
import { matchTrains } from '../../src/modules/timetable/realtime/trains.util';
import { indexTimetable } from '../../src/modules/timetable/timetable.index';

export type FeedTexts = Record<string, string>;

/**
 * Four trains on the sample network's first stations. Takamatsu is found by the
 * name of its platforms' parent, Kōzai by number, the others by id; `far` is a
 * namesake of Kinashi in another town. The week is that of Monday 1 April 2030.
 */
export const SMALL_FEED: FeedTexts = {
  'agency.txt': 'agency_name,agency_timezone\nTest,Asia/Tokyo\n',
  'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
weekday,1,1,1,1,1,0,0,20300401,20300430
holiday,0,0,0,0,0,1,1,20300401,20300430
`,
  'calendar_dates.txt': `service_id,date,exception_type
weekday,20300429,2
holiday,20300429,1
`,
  'stops.txt': `stop_id,stop_code,stop_name,stop_lat,stop_lon,parent_station,platform_code
100_1,,1番のりば,34.3507,134.0468,100,1
100_2,,2番のりば,34.3507,134.0468,100,2
100,,高松駅,34.3507,134.0468,,
101,Y-01,Kozai,34.3409,134.0096,,
kinashi,,鬼無,34.3254,133.9938,,
hashioka,,端岡,34.3050,133.9680,,
far,,鬼無,35.6812,139.7671,,
`,
  'routes.txt': `route_id,route_short_name,route_long_name
local,普通,予讃線
rapid,,快速
`,
  'trips.txt': `route_id,service_id,trip_id,trip_headsign
local,weekday,morning,
rapid,holiday,rapid,"松山, 宇和島"
local,weekday,night,
local,weekday,back,
`,
  'stop_times.txt': `trip_id,arrival_time,departure_time,stop_id,stop_sequence,pickup_type
morning,8:00:00,8:00:00,100_1,10,
morning,08:04:00,08:05:00,101,20,
morning,08:10:00,08:10:00,kinashi,30,1
morning,08:15:00,08:15:00,hashioka,40,
rapid,09:00:00,09:00:00,100_2,1,
rapid,09:09:00,09:09:00,hashioka,2,
night,24:15:00,24:15:00,kinashi,3,
night,23:55:00,23:55:00,100_1,1,
night,24:05:00,24:05:00,101,2,
back,07:00:00,07:00:00,far,1,
back,,,101,2,
back,07:20:00,07:20:00,100_2,3,
`,
  'translations.txt': `table_name,field_name,language,translation,record_id,field_value
routes,route_short_name,en,Local,local,
routes,route_long_name,en-US,Rapid,,快速
routes,route_long_name,ko,쾌속,,快速
`,
};

export const zipFeed = (tables: FeedTexts) =>
  zipSync(
    Object.fromEntries(
      Object.entries(tables).map(([name, text]) => [name, strToU8(text)]),
    ),
  );

/** A GTFS-Realtime message issued at `at`, in epoch milliseconds. */
export const realtimeBytes = (
  at: number,
  entities: Omit<NonNullable<RealtimeFeed['entity']>[number], 'id'>[],
) =>
  realtime.FeedMessage.encode({
    header: { gtfsRealtimeVersion: '2.0', timestamp: Math.floor(at / 1000) },
    entity: entities.map((entity, index) => ({ id: `${index}`, ...entity })),
  }).finish();

/**
 * One daily train, `noon`, from rows of arrival, departure and stop. Kōzai has two
 * platforms. Further columns are `pickup_type`, `drop_off_type` and `location_id`.
 */
export const noonFeed = (
  rows = [
    '12:00,12:00,takamatsu',
    '12:05,12:05,k1',
    '12:10,12:15,kinashi',
    '12:20,12:20,hashioka',
  ],
  dates = '20300401,20300430',
): FeedTexts => ({
  'agency.txt': 'agency_timezone\nAsia/Tokyo',
  'calendar.txt': `service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
daily,1,1,1,1,1,1,1,${dates}`,
  'stops.txt': `stop_id,stop_name,parent_station,platform_code
takamatsu,高松
kozai,香西
k1,香西,kozai,1
k2,香西,kozai,2
kinashi,鬼無
hashioka,端岡`,
  'routes.txt': 'route_id,route_short_name\nlocal,普通',
  'trips.txt':
    'route_id,service_id,trip_id,direction_id,trip_headsign\nlocal,daily,noon,0,',
  'stop_times.txt': [
    'trip_id,stop_sequence,arrival_time,departure_time,stop_id,pickup_type,drop_off_type,location_id',
    ...rows.map((row, index) => `noon,${index + 1},${row}`),
  ].join('\n'),
});

export const sampleNetwork = loadNetwork(SAMPLE_NETWORK_DIR);

/** Feeds laid onto the sample network, the published one first. */
export async function editionsFrom(...feeds: FeedTexts[]) {
  const { signal } = new AbortController();
  const [latest, ...earlier] = await Promise.all(
    feeds.map(async texts =>
      indexTimetable(
        await readSchedule(feedOfTexts(texts), signal),
        sampleNetwork,
      ),
    ),
  );
  return editionsOf(latest!, ...earlier);
}

export interface TrafficScene {
  vehicles?: Vehicle[];
  updates?: TripUpdate[];
  now: number;
  issuedAt?: number;
}

/** Sends a scene through the realtime readers, and gives what each station then knows. */
export async function readTraffic(editions: Editions, scene: TrafficScene) {
  const { vehicles = [], updates = [], now, issuedAt = now } = scene;
  const feed = readRealtime(
    realtimeBytes(issuedAt, [
      ...vehicles.map(vehicle => ({ vehicle })),
      ...updates.map(tripUpdate => ({ tripUpdate })),
    ]),
  );
  const forecasts = await matchForecasts(editions, feed, now);
  const trains = await matchTrains(editions, feed, now, async () => forecasts);
  const { stationById, zone } = sampleNetwork;
  return (id: string) =>
    trafficAt(stationById.get(id)!, { editions, trains, forecasts }, now, zone);
}
