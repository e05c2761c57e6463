import type { StationDay, ZoneOffsets } from '@railticket/contract';
import type { NetworkStation } from '@railticket/rules/network';
import { LRUCache } from 'lru-cache';
import { sha256 } from '../../core/hash.util';
import { departuresOn } from './departure.util';
import type { Editions } from './editions.util';

/** About 60 MB, or a week of a network of 300 stations. */
const MAX_CACHED_DEPARTURES = 200_000;
const DAY_OVERHEAD = 20;
const PATTERN_LENGTH = 11;

export type PlannedDay = StationDay & { pattern: string };
export type PlannedDays = (station: NetworkStation, date: string) => PlannedDay;

/** A digest of all that a day says but its date. */
function patternOf({ date, departures, ...rest }: StationDay) {
  const midnight = Date.parse(date);
  const undated = departures.map(departure => ({
    ...departure,
    departsAt: Date.parse(departure.departsAt) - midnight,
  }));
  return sha256(JSON.stringify([rest, undated])).slice(0, PATTERN_LENGTH);
}

/** Gives a station's planned timetable for a date, and works each out only once. */
export function createPlannedDays(
  editions: Editions,
  zone: ZoneOffsets,
  sample: boolean,
): PlannedDays {
  const days = new LRUCache<string, PlannedDay, Parameters<PlannedDays>>({
    maxSize: MAX_CACHED_DEPARTURES,
    sizeCalculation: day => day.departures.length + DAY_OVERHEAD,
    memoMethod(_key, _stale, { context: [station, date] }) {
      const day = {
        station: station.label,
        date,
        sample,
        ...departuresOn(editions, station, date, zone),
        strips: editions.latest.tracks.stripsAt(station),
      };
      return { ...day, pattern: patternOf(day) };
    },
  });
  return (station, date) =>
    days.memo(date + station.id, { context: [station, date] });
}
