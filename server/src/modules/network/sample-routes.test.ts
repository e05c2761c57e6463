import { isRefusal } from '@railticket/rules';
import {
  buildNetwork,
  describeRoutes,
  findRoutes,
} from '@railticket/rules/network';
import { expect, it } from 'vitest';
import {
  brutePrice,
  bruteRoutes,
  stationsOf,
} from '../../../../packages/rules/test/brute-force';
import { SAMPLE_NETWORK_DIR } from '../../core/paths';
import { readPack } from './pack/read-pack.service';

const SECTIONS = 150;
const sample = readPack(SAMPLE_NETWORK_DIR).editions[0]!.pack;

it.each([
  ['as it is', {}],
  [
    'with barred routes and long detours',
    {
      barredRoutes: [
        ['iyo-nagahama', 'uwajima'],
        ['anabuki', 'kotohira', 'shido'],
        ['kochi', 'matsuyama', 'uchiko'],
      ],
      settings: { ...sample.settings, maxDetourPercent: 200 },
    },
  ],
])(
  'the sample network %s has the routes and fares of a brute-force search',
  (_, changes) => {
    const pack = { ...sample, ...changes };
    const network = buildNetwork(pack);
    const stationAt = (place: number) =>
      network.stations[place % network.stations.length]!;
    for (let section = 0; section < SECTIONS; section += 1) {
      const origin = stationAt(section * 2);
      const dest = stationAt(section * section + 7 * section);
      const expected = bruteRoutes(pack, origin.id, dest.id);
      const found = findRoutes(network, origin, dest);
      expect(
        isRefusal(found)
          ? found.code
          : describeRoutes(network, found).map(route => [
              route.viaStationIds,
              route.fareYen ?? 'noPrice',
            ]),
      ).toEqual(
        typeof expected === 'string'
          ? expected
          : expected.map(([way]) => [
              stationsOf(way!).slice(1, -1),
              brutePrice(pack, way!, 'oneway'),
            ]),
      );
    }
  },
);
