import { boardTrains } from '@railticket/rules';
import { departuresOn } from '../../src/modules/timetable/departure.util';
import type {
  TripUpdate,
  Vehicle,
} from '../../src/modules/timetable/realtime/realtime.reader';
import {
  editionsFrom,
  noonFeed,
  readTraffic,
  sampleNetwork as network,
} from './gtfs-feed';

/** A time on 2 April 2030, in epoch seconds. */
export const at = (time: string) =>
  Date.parse(`2030-04-02T${time}:00+09:00`) / 1000;

/** The day's trains at Takamatsu, Kōzai and Kinashi: time, #platform, +delay, and x if cancelled. */
export async function boards(
  updates: TripUpdate[],
  { feed = noonFeed(), time = '11:58', vehicles = [] as Vehicle[] } = {},
) {
  const editions = await editionsFrom(feed);
  const now = at(time) * 1000;
  const traffic = await readTraffic(editions, { updates, vehicles, now });
  return ['takamatsu', 'kozai', 'kinashi']
    .map(id => {
      const station = network.stationById.get(id)!;
      const day = departuresOn(editions, station, '2030-04-02', network.zone);
      return boardTrains(day.departures, traffic(id))
        .map(train =>
          [
            train.time,
            train.platform && `#${train.platform}`,
            train.delayMin > 0 ? `+${train.delayMin}` : '',
            train.cancelled ? 'x' : '',
          ].join(''),
        )
        .join(' ');
    })
    .join(' | ');
}
