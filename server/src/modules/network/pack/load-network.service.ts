import { tzOffset } from '@date-fns/tz/tzOffset';
import { tzScan } from '@date-fns/tz/tzScan';
import type { ZoneOffsets } from '@railticket/contract';
import { buildNetwork, type Network } from '@railticket/rules/network';
import { readPack } from './read-pack.service';

export interface LoadedNetwork extends Network {
  zone: ZoneOffsets;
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

export function loadNetwork(dir: string): LoadedNetwork {
  const network = buildNetwork(readPack(dir));
  return { ...network, zone: offsetsOf(network.settings.timeZone) };
}
