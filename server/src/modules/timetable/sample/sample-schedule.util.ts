import type { Network, NetworkLine } from '@railticket/rules/network';
import Papa from 'papaparse';
import { type FeedFiles, feedOfTexts } from '../gtfs/feed-files.util';
import { forEachPaced } from '../pace.util';

type LineStop = NetworkLine['stops'][number];
type Row = Record<string, string | number>;

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DWELL = MINUTE;
/** Local trains turn back at the first express stop this far along a long line. */
const SECTION_KM_TENTHS = 500;

const TRAIN_TYPES = {
  local: {
    name: '普通',
    nameEn: 'Local',
    kmh: 70,
    every: 30 * MINUTE,
    from: 5 * HOUR,
    to: 24 * HOUR,
  },
  express: {
    name: '特急',
    nameEn: 'Limited Express',
    kmh: 85,
    every: HOUR,
    from: 6.25 * HOUR,
    to: 22 * HOUR,
  },
};

function localSections({ stops }: NetworkLine): LineStop[][] {
  const end = stops.at(-1)?.kmTenths ?? 0;
  const sections: LineStop[][] = [[]];
  let start = 0;
  for (const stop of stops) {
    sections.at(-1)?.push(stop);
    if (
      stop.express === 'stop' &&
      stop.kmTenths - start >= SECTION_KM_TENTHS &&
      end - stop.kmTenths >= SECTION_KM_TENTHS / 2
    ) {
      sections.push([stop]);
      start = stop.kmTenths;
    }
  }
  return sections;
}

function expressSections({ stops }: NetworkLine): LineStop[][] {
  const sections: LineStop[][] = [[]];
  for (const stop of stops) {
    if (stop.express === null) {
      sections.push([]);
    } else if (stop.express === 'stop') {
      sections.at(-1)?.push(stop);
    }
  }
  return sections.filter(section => section.length > 1);
}

const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');
const feedTime = (seconds: number) =>
  `${twoDigits(seconds / HOUR)}:${twoDigits((seconds % HOUR) / MINUTE)}:00`;

function stopTimeRows(id: string, stops: LineStop[], at: number, kmh: number) {
  let departure = at;
  return stops.map((stop, index): Row => {
    const before = stops[index - 1];
    const km = Math.abs(stop.kmTenths - (before ?? stop).kmTenths) / 10;
    const arrival = departure + Math.ceil((km / kmh) * 60) * MINUTE;
    departure = before ? arrival + DWELL : arrival;
    return {
      trip_id: id,
      arrival_time: feedTime(arrival),
      departure_time: feedTime(departure),
      stop_id: stop.station.id,
      stop_sequence: index + 1,
    };
  });
}

/** Every section of every line in both directions, with the kind of train that works it. */
function workings(lines: NetworkLine[]) {
  return lines
    .flatMap(line => [
      ...localSections(line).map(stops => ({ type: 'local' as const, stops })),
      ...expressSections(line).map(stops => ({
        type: 'express' as const,
        stops,
      })),
    ])
    .flatMap(one => [one, { ...one, stops: one.stops.toReversed() }]);
}

const weekly = (id: string, weekend: 0 | 1): Row => ({
  service_id: id,
  monday: 1,
  tuesday: 1,
  wednesday: 1,
  thursday: 1,
  friday: 1,
  saturday: weekend,
  sunday: weekend,
  start_date: '19700101',
  end_date: '99991231',
});

/** A made-up GTFS feed that serves every station of a network. */
export async function sampleFeed(
  network: Pick<Network, 'stations' | 'lines'>,
  timeZone: string,
): Promise<FeedFiles> {
  const trips: Row[] = [];
  const stopTimes: string[] = [];
  await forEachPaced(
    workings(network.lines).entries(),
    ([index, { type, stops }]) => {
      const { kmh, every, from, to } = TRAIN_TYPES[type];
      const stagger = ((index * 7) % 23) * MINUTE;
      const rows: Row[] = [];
      for (let at = from; at < to; at += every) {
        const id = `T${trips.length + 1}`;
        const service = at === from ? 'weekday' : 'daily';
        trips.push({ route_id: type, service_id: service, trip_id: id });
        rows.push(...stopTimeRows(id, stops, at + stagger, kmh));
      }
      stopTimes.push(Papa.unparse(rows, { header: index === 0 }));
    },
  );

  const types = Object.entries(TRAIN_TYPES);
  return feedOfTexts({
    'agency.txt': Papa.unparse([
      { agency_name: 'Sample', agency_timezone: timeZone },
    ]),
    'calendar.txt': Papa.unparse([weekly('daily', 1), weekly('weekday', 0)]),
    'stops.txt': Papa.unparse(
      network.stations.map(({ id, name, lat, lon }) => ({
        stop_id: id,
        stop_name: name,
        stop_lat: lat,
        stop_lon: lon,
      })),
    ),
    'routes.txt': Papa.unparse(
      types.map(([id, { name }]) => ({
        route_id: id,
        route_short_name: name,
        route_type: 2,
      })),
    ),
    'translations.txt': Papa.unparse(
      types.map(([id, { nameEn }]) => ({
        table_name: 'routes',
        field_name: 'route_short_name',
        language: 'en',
        translation: nameEn,
        record_id: id,
      })),
    ),
    'trips.txt': Papa.unparse(trips),
    'stop_times.txt': stopTimes.join('\r\n'),
  });
}
