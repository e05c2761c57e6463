import type { StationDay, StationLive } from '@railticket/contract';
import {
  departureKey,
  directionsOf,
  localDate,
  RefusalError,
} from '@railticket/rules';
import type { NetworkStation } from '@railticket/rules/network';
import type { Clock } from '../../core/clock';
import { jsonText } from '../../core/http/mount';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import { boardOf, emptyBoard } from './board.util';
import { byTime } from './departure.util';
import type { Editions } from './editions.util';
import type { Feeds } from './feed.service';
import { rememberLast } from './collection.util';
import { createPlannedDays } from './planned-days.util';
import { type Readings, trafficAt } from './realtime/traffic.util';

/** All riders share a station's board for this long, unless a feed changes. It divides a minute. */
const BOARD_LIFE_MS = 10_000;

export function createTimetableService(
  clock: Clock,
  network: LoadedNetwork,
  feeds: Feeds,
) {
  const { zone } = network;
  const { sample } = feeds;
  const today = () => localDate(clock.now(), zone);
  const plannedDays = rememberLast((editions: Editions) =>
    createPlannedDays(editions, zone, sample),
  );
  const boardTexts = rememberLast(
    (..._validFor: unknown[]) => new Map<string, string>(),
  );

  function findStation(id: string) {
    const station = network.stationById.get(id);
    if (!station) {
      throw new RefusalError('notFound');
    }
    return station;
  }

  async function read(): Promise<Readings> {
    const editions = await feeds.editions();
    const [trains, forecasts] = editions
      ? await Promise.all([feeds.trains(), feeds.forecasts()])
      : [];
    return { editions, trains, forecasts };
  }

  const liveAt = (
    station: NetworkStation,
    readings: Readings,
  ): StationLive => ({
    sample,
    ...trafficAt(station, readings, clock.now(), zone),
  });

  function boardAt(
    station: NetworkStation,
    readings: Readings,
    detailed: boolean,
  ) {
    const { editions } = readings;
    if (!editions) {
      const why = feeds.hasTimetable ? 'unavailable' : 'unpublished';
      return emptyBoard(station.label, why);
    }
    const dayOn = (date: string) => plannedDays(editions)(station, date);
    const traffic = liveAt(station, readings);
    try {
      return boardOf({ dayOn, traffic, now: clock.now(), zone }, detailed);
    } catch (error) {
      // A station with too many trains to list must not take the others with it.
      if (error instanceof RefusalError) {
        return emptyBoard(station.label, 'unavailable');
      }
      throw error;
    }
  }

  async function plannedDay(stationId: string, date = today()) {
    const station = findStation(stationId);
    const editions = await feeds.editions();
    // Not an empty day: that would replace the timetable that a phone has saved.
    if (!editions) {
      throw new RefusalError(feeds.hasTimetable ? 'unavailable' : 'notFound');
    }
    return plannedDays(editions)(station, date);
  }

  const live = async (stationId: string) =>
    liveAt(findStation(stationId), await read());

  return {
    plannedDay,
    live,

    /** The planned day with the extra trains, and without those that must not be shown. */
    async day(stationId: string, date = today()): Promise<StationDay> {
      const planned = await plannedDay(stationId, date);
      const { changes, extra } = liveAt(findStation(stationId), {
        forecasts: await feeds.forecasts(),
      });
      const hidden = new Set(
        changes.filter(one => one.hidden).map(departureKey),
      );
      const departures = [
        ...planned.departures.filter(one => !hidden.has(departureKey(one))),
        ...(extra?.departures ?? []).filter(
          ({ departsAt }) => localDate(Date.parse(departsAt), zone) === date,
        ),
      ].sort(byTime);
      const taken = new Set(departures.map(one => one.directionId));
      const directions = directionsOf(planned, extra).filter(({ id }) =>
        taken.has(id),
      );
      return { ...planned, departures, directions, pattern: undefined };
    },

    async boards(stationIds: string[], detailed: boolean) {
      const readings = stationIds.length > 0 ? await read() : {};
      const boards = stationIds.map(id => {
        const period = Math.floor(clock.now() / BOARD_LIFE_MS);
        const texts = boardTexts(period, ...Object.values(readings));
        const key = `${detailed} ${id}`;
        const text =
          texts.get(key) ??
          JSON.stringify(boardAt(findStation(id), readings, detailed));
        texts.set(key, text);
        return text;
      });
      return jsonText(`{"boards":[${boards.join()}]}`);
    },
  };
}
