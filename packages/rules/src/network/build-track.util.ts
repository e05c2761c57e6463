import { byId, known } from './lookup.util';
import type { Graph, NetworkLine, NetworkStation, Track } from './network.type';
import type { Pack, PackLine, PackStation } from './pack.type';
import { buildGraph, isJunction } from './routing/graph.util';
import { linkHash } from './routing/route-id.util';

type StationOf = (id: string) => NetworkStation;

function buildStations(rows: PackStation[]): NetworkStation[] {
  const ids = rows.map(row => row.id).sort();
  const rankOf = new Map(ids.map((id, rank) => [id, rank]));
  // Field by field: copies made by spreading take twice the memory and time.
  return rows.map(row => {
    const { id, name, nameEn, kana, numbers, operator } = row;
    return {
      id,
      name,
      nameEn,
      kana,
      numbers,
      operator,
      areaId: row.areaId,
      saleable: row.saleable,
      lat: row.lat,
      lon: row.lon,
      rank: known(rankOf.get(id)),
      label: { id, name, nameEn, kana, numbers, operator },
      stops: [],
      isExpressStop: false,
    };
  });
}

function buildLine(row: PackLine, stationOf: StationOf) {
  const line: NetworkLine = { ...row, stops: [] };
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

export function buildTrack(pack: Pack): Track {
  const stations = buildStations(pack.stations);
  const stationById = byId(stations);
  const stationOf: StationOf = id => known(stationById.get(id));
  const lines = pack.lines.map(row => buildLine(row, stationOf));
  const bars = pack.barredRoutes.map(ids => ids.map(stationOf));
  const barred = new Set(bars.flat());
  let stationGraph: Graph | undefined;
  const layout = { stations, lines, bars };
  return {
    stations,
    stationById,
    lines,
    junctionGraph: buildGraph(
      layout,
      station => isJunction(station) || barred.has(station),
    ),
    stationGraph: () => (stationGraph ??= buildGraph(layout, () => true)),
  };
}
