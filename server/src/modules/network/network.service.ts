import type { NetworkInfo, Station } from '@railticket/contract';
import { RefusalError, orRefuse } from '@railticket/rules';
import {
  blockedFrom,
  describeRoutes,
  findRoutes,
  indexStations,
  matchStations,
  stationRefusal,
  toKm,
  type NetworkStation,
} from '@railticket/rules/network';
import type { LoadedNetwork } from './pack/load-network.service';

export function createNetworkService(network: LoadedNetwork) {
  const index = indexStations(network.stations);

  function stationOf(stationId: string) {
    const station = network.stationById.get(stationId);
    if (!station) {
      throw new RefusalError('notFound', { stationId });
    }
    return station;
  }

  return {
    info(demo: boolean): NetworkInfo {
      const { settings, zone, lines, areas } = network;
      return {
        sample: settings.sample,
        demo,
        timeZone: settings.timeZone,
        zone,
        operators: settings.operators,
        advanceDays: settings.advanceDays,
        passLimitKm: {
          commuter: toKm(settings.passLimitTenths.commuter),
          commuterPlus: toKm(settings.passLimitTenths.commuterPlus),
        },
        refundFeeYen: settings.refundFeeYen,
        lines: lines.map(({ id, name, nameEn, operator, stops }) => ({
          id,
          name,
          nameEn,
          operator,
          stationIds: stops.map(stop => stop.station.id),
        })),
        areas,
      };
    },

    search(query: string, originId?: string): Station[] {
      const blocked = originId
        ? blockedFrom(network, stationOf(originId))
        : (station: NetworkStation) => stationRefusal(station)?.code;
      return matchStations(index, query).map(station => {
        const { id, name, nameEn, kana, numbers, operator } = station;
        const { saleable, lat, lon } = station;
        return {
          id,
          name,
          nameEn,
          kana,
          numbers,
          operator,
          saleable,
          lat,
          lon,
          blocked: blocked(station),
        };
      });
    },

    routes(originId: string, destId: string) {
      const found = findRoutes(network, stationOf(originId), stationOf(destId));
      return describeRoutes(network, orRefuse(found));
    },
  };
}
export type NetworkService = ReturnType<typeof createNetworkService>;
