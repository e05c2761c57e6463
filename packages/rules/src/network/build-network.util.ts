import { known } from './lookup.util';
import type {
  Network,
  NetworkDiscount,
  NetworkLine,
  NetworkStation,
} from './network.type';
import type { Pack, PackLine, PackStation } from './pack.type';
import { buildGraph, isJunction } from './routing/graph.util';
import { linkHash } from './routing/route-id.util';

type StationOf = (id: string) => NetworkStation;

function buildStations(rows: PackStation[]): NetworkStation[] {
  const ids = rows.map(row => row.id).sort();
  const rankOf = new Map(ids.map((id, rank) => [id, rank]));
  return rows.map(({ saleable, lat, lon, ...label }) => ({
    ...label,
    saleable,
    lat,
    lon,
    rank: known(rankOf.get(label.id)),
    label,
    stops: [],
    isExpressStop: false,
  }));
}

function buildLine(row: PackLine, pack: Pack, stationOf: StationOf) {
  const fareTable = known(pack.fareTables.get(row.fareTable));
  const line: NetworkLine = { ...row, fareTable, stops: [] };
  for (const { stationId, kmTenths, fareKmTenths, express } of row.stops) {
    const station = stationOf(stationId);
    const last = line.stops.at(-1);
    const stop = {
      station,
      line,
      index: line.stops.length,
      kmTenths,
      fareKmTenths,
      express,
      linksWithoutExpress: last
        ? last.linksWithoutExpress + (last.express && express ? 0 : 1)
        : 0,
      linkHashSum: last
        ? last.linkHashSum + linkHash(last.station.id, stationId)
        : 0,
    };
    line.stops.push(stop);
    station.stops.push(stop);
    station.isExpressStop ||= express === 'stop';
  }
  return line;
}

function buildDiscounts(pack: Pack, stationOf: StationOf): NetworkDiscount[] {
  return pack.discounts.map(({ areaIds, section, ...discount }) => ({
    ...discount,
    areas: areaIds.map(id => known(pack.areas.find(area => area.id === id))),
    section: section && {
      origin: stationOf(section.originId),
      dest: stationOf(section.destId),
    },
  }));
}

const byId = <Item extends { id: string }>(items: Item[]) =>
  new Map(items.map(item => [item.id, item]));

export function buildNetwork(pack: Pack): Network {
  const stations = buildStations(pack.stations);
  const stationById = byId(stations);
  const stationOf: StationOf = id => known(stationById.get(id));
  const lines = pack.lines.map(row => buildLine(row, pack, stationOf));
  const bars = pack.barredRoutes.map(ids => ids.map(stationOf));
  const barred = new Set(bars.flat());
  const track = { stations, lines, bars };
  return {
    settings: pack.settings,
    stations,
    stationById,
    lines,
    areas: pack.areas,
    discountById: byId(buildDiscounts(pack, stationOf)),
    junctionGraph: buildGraph(
      track,
      station => isJunction(station) || barred.has(station),
    ),
    stationGraph: buildGraph(track, () => true),
  };
}
