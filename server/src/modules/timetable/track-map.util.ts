import type { LineStrip } from '@railticket/contract';
import type { NetworkLine, NetworkStation } from '@railticket/rules/network';
import { addTo } from './collection.util';

/** Stations on each side of a strip's own: more than a phone draws, so it can tell where the line ends. */
const STRIP_REACH = 5;

/** The track between two neighbouring stations, in one direction. */
export interface Hop {
  from: NetworkStation;
  to: NetworkStation;
  line: NetworkLine;
}

export type TrackMap = ReturnType<typeof createTrackMap>;

export function createTrackMap(lines: NetworkLine[]) {
  const hopsFrom = new Map<NetworkStation, Hop[]>();
  for (const line of lines) {
    line.stops.forEach(({ station }, index) => {
      for (const next of [line.stops[index - 1], line.stops[index + 1]]) {
        if (next) {
          addTo(hopsFrom, station, { from: station, to: next.station, line });
        }
      }
    });
  }

  function search(from: NetworkStation, to: NetworkStation): Hop[] {
    // A map's iteration takes in what is added meanwhile: a breadth-first queue.
    const ways = new Map<NetworkStation, Hop[]>([[from, []]]);
    for (const [station, way] of ways) {
      if (station === to) {
        return way;
      }
      for (const hop of hopsFrom.get(station) ?? []) {
        if (!ways.has(hop.to)) {
          ways.set(hop.to, [...way, hop]);
        }
      }
    }
    return [];
  }

  const found = new Map<string, Hop[]>();
  const linesAt = (station: NetworkStation) => [
    ...new Set(hopsFrom.get(station)?.map(hop => hop.line)),
  ];

  return {
    linesAt,

    /** The track that a train takes between two of its stops: the way with fewest stations. */
    between(from: NetworkStation, to: NetworkStation): Hop[] {
      const key = `${from.id}\n${to.id}`;
      const hops = found.get(key) ?? search(from, to);
      found.set(key, hops);
      return hops;
    },

    stripsAt: (station: NetworkStation): LineStrip[] =>
      linesAt(station).map(({ id, name, nameEn, operator, stops }) => {
        const index = stops.findIndex(stop => stop.station === station);
        return {
          lineId: id,
          operator,
          line: { name, nameEn },
          stations: stops
            .slice(Math.max(index - STRIP_REACH, 0), index + STRIP_REACH + 1)
            .map(({ station: near }) => ({
              id: near.id,
              name: near.name,
              nameEn: near.nameEn,
            })),
        };
      }),
  };
}
