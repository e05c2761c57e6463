import { tzOffset } from '@date-fns/tz/tzOffset';
import { tzScan } from '@date-fns/tz/tzScan';
import type { ZoneOffsets } from '@railticket/contract';
import { startOfLocalDay } from '@railticket/rules';
import {
  buildEditions,
  editionOn,
  type Network,
} from '@railticket/rules/network';
import { readPack, type ReadPack } from './read-pack.service';

/**
 * A pack with all its revisions. Its own fields are those in force when it was loaded, so
 * whatever must change at a revision's midnight asks `on` or `at`.
 */
export interface LoadedNetwork extends Network {
  zone: ZoneOffsets;
  /** Oldest first. */
  editions: Network[];
  /** The track, tariff and settings in force on a day. */
  on(date: string): Network;
  /** The same at an instant, in epoch milliseconds. */
  at(time: number): Network;
}

const ZONE_YEARS = {
  start: new Date('2020-01-01'),
  end: new Date('2100-01-01'),
};

const offsetsOf = (timeZone: string): ZoneOffsets => [
  { since: 0, minutes: tzOffset(timeZone, ZONE_YEARS.start) },
  ...tzScan(timeZone, ZONE_YEARS).map(({ date, offset }) => ({
    since: date.getTime(),
    minutes: offset,
  })),
];

export function networkOf(read: ReadPack): LoadedNetwork {
  const editions = buildEditions(read.editions.map(({ pack }) => pack));
  const zone = offsetsOf(editions[0]!.settings.timeZone);
  const starts = editions.map(({ firstDay }) =>
    firstDay === null ? -Infinity : startOfLocalDay(firstDay, zone),
  );
  const at = (time: number) =>
    editions[starts.findLastIndex(start => start <= time)]!;
  return {
    ...at(Date.now()),
    zone,
    editions,
    on: date => editionOn(editions, date),
    at,
  };
}

export const loadNetwork = (dir: string) => networkOf(readPack(dir));
