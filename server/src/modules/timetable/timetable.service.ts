import type { StationDay, StationLive } from '@railticket/contract';
import { localDate, RefusalError } from '@railticket/rules';
import type { Clock } from '../../core/clock';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import { departuresOn } from './departure.util';
import type { Feeds } from './feed.service';
import { trafficAt } from './realtime/traffic.util';

export function createTimetableService(
  clock: Clock,
  network: LoadedNetwork,
  feeds: Feeds,
) {
  function findStation(id: string) {
    const station = network.stationById.get(id);
    if (!station) {
      throw new RefusalError('notFound');
    }
    return station;
  }

  return {
    async day(
      stationId: string,
      date = localDate(clock.now(), network.zone),
    ): Promise<StationDay> {
      const station = findStation(stationId);
      const timetable = await feeds.timetable();
      // Not an empty day: that would replace the timetable that a phone has saved.
      if (!timetable) {
        throw new RefusalError(feeds.hasTimetable ? 'unavailable' : 'notFound');
      }
      return {
        station: station.label,
        date,
        sample: feeds.sample,
        ...departuresOn(timetable, station, date, network.zone),
        strips: timetable.tracks.stripsAt(station),
      };
    },

    async live(stationId: string): Promise<StationLive> {
      const station = findStation(stationId);
      const timetable = await feeds.timetable();
      const [trains, forecasts] = timetable
        ? await Promise.all([feeds.trains(), feeds.forecasts()])
        : [];
      const lines = timetable?.tracks.linesAt(station) ?? [];
      return {
        sample: feeds.sample,
        ...trafficAt({ station, lines }, { trains, forecasts }, clock.now()),
      };
    },
  };
}
