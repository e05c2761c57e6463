import { PASS_KINDS } from '@railticket/contract';
import { buildTrack } from './build-track.util';
import { byId, known } from './lookup.util';
import type { Network, NetworkDiscount, Track } from './network.type';
import type { Pack, PackDiscount, PairFare } from './pack.type';
import { partnerReach } from './pricing/unlimited.util';

function buildDiscount(
  { areaIds, section, ...discount }: PackDiscount,
  pack: Pack,
  track: Track,
): NetworkDiscount {
  const areas = areaIds.map(id =>
    known(pack.areas.find(area => area.id === id)),
  );
  const ridesPartners = !section && discount.partnerYen !== null;
  return {
    ...discount,
    areas,
    section: section && {
      origin: known(track.stationById.get(section.originId)),
      dest: known(track.stationById.get(section.destId)),
    },
    ...partnerReach(ridesPartners ? track.lines : [], areas),
  };
}

function indexPairFares(fares: PairFare[]) {
  const index: Network['pairFares'] = { oneway: new Map(), express: new Map() };
  function add(fare: PairFare, fromId: string, toId: string) {
    const byOrigin = index[fare.kind];
    byOrigin.set(fromId, (byOrigin.get(fromId) ?? new Map()).set(toId, fare));
  }
  for (const fare of fares) {
    add(fare, fare.originId, fare.destId);
    add(fare, fare.destId, fare.originId);
  }
  return index;
}

export function buildNetwork(pack: Pack, track = buildTrack(pack)): Network {
  const { firstDay, settings, areas, fareTables } = pack;
  return {
    ...track,
    firstDay,
    settings,
    areas,
    fareTables,
    pairFares: indexPairFares(pack.pairFares),
    passKinds: PASS_KINDS.filter(kind =>
      track.lines.some(
        line =>
          line.operator === 'main' &&
          known(fareTables.get(line.fareTable))[kind].length > 0,
      ),
    ),
    sellsExpress:
      [...fareTables.values()].some(({ express }) => express.length > 0) ||
      pack.pairFares.some(({ kind }) => kind === 'express'),
    discountById: byId(
      pack.discounts.map(discount => buildDiscount(discount, pack, track)),
    ),
  };
}

const TRACK_TABLES = ['stations', 'lines', 'barredRoutes'] as const;

/** One network for each edition of a pack. Those whose track is unchanged share it. */
export function buildEditions(packs: readonly Pack[]) {
  let built: { pack: Pack; track: Track } | undefined;
  return packs.map(pack => {
    const earlier = built?.pack;
    if (!built || TRACK_TABLES.some(name => pack[name] !== earlier?.[name])) {
      built = { pack, track: buildTrack(pack) };
    }
    return buildNetwork(pack, built.track);
  });
}
