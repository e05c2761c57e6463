import type { Line, Station } from '@railticket/contract';

/** Ids that the railway no longer has are left out. */
export function stationFinder(stations: Station[]) {
  const byId = new Map(stations.map(station => [station.id, station]));
  return (ids: string[]) => ids.flatMap(id => byId.get(id) ?? []);
}

/** Lines as riders know them: a pack may list the branches of one line apart. */
export function linesByName(lines: Line[]) {
  const byName = new Map<string, Line>();
  for (const line of lines) {
    const key = `${line.operator} ${line.name}`;
    const first = byName.get(key) ?? line;
    const stationIds = [...new Set([...first.stationIds, ...line.stationIds])];
    byName.set(key, { ...first, stationIds });
  }
  return [...byName.values()];
}
