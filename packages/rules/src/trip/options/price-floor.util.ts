import type { Network } from '../../network/network.type';
import type { Band } from '../../network/pack.type';
import { metersOf, priceAt } from '../../network/pricing/fare.util';
import type { Course, PlainKind } from './course.util';
import type { Stretch } from './stretch.util';

const floorsOf = new WeakMap<Band<number>[], Band<number>[]>();

/** The bands with no price above a later one's, since a pack's prices may fall with distance. */
function risingBands(bands: Band<number>[]) {
  let rising = floorsOf.get(bands);
  if (!rising) {
    let least = Infinity;
    rising = [...bands]
      .reverse()
      .map(band => ({ ...band, price: (least = Math.min(least, band.price)) }))
      .reverse();
    floorsOf.set(bands, rising);
  }
  return rising;
}

/**
 * The least that distance bands can charge one adult for a stretch, or for any that
 * contains it. It costs a subtraction for each fare table, where a sale needs a route search.
 */
export function priceFloor(
  network: Network,
  { links }: Course,
  kind: PlainKind,
) {
  const meters = metersOf(network, links, kind).map(({ totals, bands }) => ({
    totals,
    bands: risingBands(bands),
  }));
  return ({ from, to }: Stretch) => {
    let yen = 0;
    for (const { totals, bands } of meters) {
      const tenths = totals[to]! - totals[from]!;
      if (tenths > 0) {
        yen += priceAt(bands, tenths) ?? Infinity;
      }
    }
    return yen;
  };
}
