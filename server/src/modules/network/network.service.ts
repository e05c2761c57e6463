import type { NetworkInfo, Station } from '@railticket/contract';
import { RefusalError, orRefuse } from '@railticket/rules';
import {
  blockedFrom,
  describeRoutes,
  findRoutes,
  indexStations,
  matchStations,
  nextRevisionOn,
  stationRefusal,
  toKm,
  type Network,
  type NetworkStation,
} from '@railticket/rules/network';
import type { LoadedNetwork } from './pack/load-network.service';

/** Answers for one edition of a pack. */
export function createNetworkService(
  network: Network,
  { zone, editions }: LoadedNetwork,
) {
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
      const { settings, lines, areas, passKinds, firstDay } = network;
      const { operators } = settings;
      const partner = Object.entries(operators).find(([key]) => key !== 'main');
      return {
        sample: settings.sample,
        demo,
        timeZone: settings.timeZone,
        zone,
        // Clients read `partner`, also where the pack has other keys for its partners.
        operators: { partner: partner?.[1] ?? operators.main, ...operators },
        advanceDays: settings.advanceDays,
        passAdvanceDays: settings.passAdvanceDays,
        passKinds,
        sellsExpress: network.sellsExpress,
        sellsDiscounts: network.discountById.size > 0,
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
        support: settings.support,
        nextRevisionOn: nextRevisionOn(editions, firstDay ?? ''),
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
