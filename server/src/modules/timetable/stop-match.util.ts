import type { NetworkStation } from '@railticket/rules/network';
import { addTo, lowest } from './collection.util';
import { kmBetween } from './geo.util';
import type { Stop } from './gtfs/schedule.types';

/** Ids, numbers and names recur in other towns, so a match must also be this near. */
const MAX_MATCH_KM = 2;

const plainCode = (code: string) =>
  code.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();

export const plainName = (name: string) =>
  name
    .normalize('NFKC')
    .replace(/\s|\([^()]*\)/g, '')
    .replace(/駅$/, '')
    .replaceAll('ヶ', 'ケ');

/**
 * Finds the pack station of a feed stop: by id, then station number, then name.
 * A platform belongs where its parent station does.
 */
export function createStopMatcher(stations: NetworkStation[]) {
  const byKey = new Map<string, NetworkStation[]>();
  for (const station of stations) {
    addTo(byKey, `id ${station.id}`, station);
    addTo(byKey, `name ${plainName(station.name)}`, station);
    for (const number of station.numbers) {
      addTo(byKey, `code ${plainCode(number)}`, station);
    }
  }

  function matchOwn(stop: Stop) {
    for (const key of [
      `id ${stop.id}`,
      `code ${plainCode(stop.code)}`,
      `name ${plainName(stop.name)}`,
    ]) {
      const distance = (station: NetworkStation) => kmBetween(station, stop);
      const nearest = lowest(byKey.get(key) ?? [], distance);
      // A stop without coordinates has no distance, and passes.
      if (nearest && !(distance(nearest) > MAX_MATCH_KM)) {
        return nearest;
      }
    }
    return undefined;
  }

  return (stop: Stop): NetworkStation | undefined =>
    (stop.parent && matchOwn(stop.parent)) ?? matchOwn(stop);
}
