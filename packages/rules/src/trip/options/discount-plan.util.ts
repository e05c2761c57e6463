import type { Party, Quote, Selection } from '@railticket/contract';
import { addDays } from '../../calendar/date.util';
import { known } from '../../network/lookup.util';
import type { Network, NetworkDiscount } from '../../network/network.type';
import { isRefusal } from '../../refusal.util';
import type { Cover } from './course.util';
import { discountCover } from './cover.util';
import { remainderOf, sizeOf } from './gap.util';
import { seatsYen } from './plain-tickets.util';
import {
  cheapest,
  joined,
  partyOf,
  plainPlan,
  type OpenLeg,
  type Plan,
  type Seller,
} from './plan.util';

export interface Shop {
  network: Network;
  today: string;
  sell: Seller;
}

type CoveredLeg = OpenLeg & { cover: Cover };

/** The product from the latest day on which it is sold and lasts for every leg. A weekend pass for Sunday starts on Saturday. */
function saleOf(
  { today, sell }: Shop,
  product: NetworkDiscount,
  legs: CoveredLeg[],
  party: Party,
) {
  const lastDay = known(legs.at(-1)).course.leg.day;
  const earliest = addDays(lastDay, 1 - product.days);
  for (
    let validFrom = known(legs[0]).course.leg.day;
    validFrom >= earliest && validFrom >= today;
    validFrom = addDays(validFrom, -1)
  ) {
    const productId = product.id;
    const selection: Selection = {
      kind: 'discount',
      productId,
      validFrom,
      ...party,
    };
    const quote = sell(selection);
    if (!isRefusal(quote)) {
      return { selection, quote };
    }
  }
  return undefined;
}

/** Each traveller that the product does something for, with their gaps before and after. */
function helpedBy(legs: CoveredLeg[]) {
  return known(legs[0]).gaps.flatMap(({ child }, traveller) => {
    const before = legs.map(({ gaps }) => known(gaps[traveller]).needs);
    const after = legs.map(({ cover }, leg) =>
      remainderOf(known(before[leg]), cover),
    );
    const helped = after.some(
      (needs, leg) => sizeOf(needs) < sizeOf(known(before[leg])),
    );
    return helped ? [{ traveller, child, before, after }] : [];
  });
}
type Helped = ReturnType<typeof helpedBy>;

/**
 * Travellers who lack the same go together, so a party is never split to save money.
 * Those whose own tickets make the product a loss go without, unless it is one for all.
 */
function takersOf(legs: CoveredLeg[], helped: Helped, { breakdown }: Quote) {
  const savings = new Map<string, number>();
  const keyed = helped.map(one => {
    const { child, before, after } = one;
    const plainYen = (lacks: Cover[]) =>
      seatsYen(
        lacks.flatMap((needs, leg) => known(legs[leg]).fill({ child, needs })),
      );
    const ownYen = child ? (breakdown.childYen ?? 0) : breakdown.adultYen;
    const key = JSON.stringify(before);
    const saving = plainYen(before) - plainYen(after) - ownYen;
    savings.set(key, (savings.get(key) ?? 0) + saving);
    return { ...one, key, ownYen };
  });
  const gaining = keyed.filter(({ key }) => known(savings.get(key)) > 0);
  return gaining.length > 0 ? gaining : keyed;
}

/** One ticket of a product for these legs, with plain tickets for what it leaves. */
function planWith(
  shop: Shop,
  product: NetworkDiscount,
  legs: CoveredLeg[],
): Plan | undefined {
  const helped = helpedBy(legs);
  const sale =
    helped.length > 0 && saleOf(shop, product, legs, partyOf(helped));
  // A ticket with an age limit is for its owner alone, whom a party does not tell apart.
  const several = known(legs[0]).gaps.length > 1;
  if (!sale || (sale.quote.item.personal && several)) {
    return undefined;
  }
  const takers = takersOf(legs, helped, sale.quote);
  const rest = legs.map((open, leg) =>
    plainPlan({
      ...open,
      gaps: open.gaps.map((gap, traveller) => {
        const taker = takers.find(one => one.traveller === traveller);
        return { ...gap, needs: taker?.after[leg] ?? gap.needs };
      }),
    }),
  );
  const selection = { ...sale.selection, ...partyOf(takers) };
  return joined([
    {
      yen: takers.reduce((sum, { ownYen }) => sum + ownYen, 0),
      discounts: [{ selection, courses: legs.map(({ course }) => course) }],
      plain: [],
    },
    ...rest,
  ]);
}

/** For each product one plan: a ticket for both legs, or one to a leg. Then the best product of each leg together. */
export function discountPlans(shop: Shop, legs: OpenLeg[]): Plan[] {
  const plain = legs.map(plainPlan);
  const best = [...plain];
  const plans: Plan[] = [];
  for (const product of shop.network.discountById.values()) {
    const { section, areas, partnerLines, express } = product;
    const reach = { section, areas, partnerLines, coversExpress: express };
    const covered = legs.map(leg => ({
      ...leg,
      cover: discountCover(shop.network, leg.course, reach),
    }));
    const each = covered.map(leg => planWith(shop, product, [leg]));
    const paying = plain.map((own, leg) => cheapest([own, each[leg] ?? own]));
    paying.forEach((plan, leg) => {
      best[leg] = cheapest([known(best[leg]), plan]);
    });
    const forBoth =
      !product.section &&
      legs.length > 1 &&
      each.every(plan => plan !== undefined) &&
      planWith(shop, product, covered);
    if (forBoth) {
      plans.push(forBoth);
    } else if (paying.some((plan, leg) => plan !== plain[leg])) {
      plans.push(joined(paying));
    } else if (each.some(plan => plan !== undefined)) {
      plans.push(joined(plain.map((own, leg) => each[leg] ?? own)));
    }
  }
  const mixed = joined(best);
  return plans.every(({ yen }) => mixed.yen < yen) && mixed.discounts.length > 1
    ? [...plans, mixed]
    : plans;
}
