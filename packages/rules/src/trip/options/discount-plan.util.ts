import type { Party, Quote } from '@railticket/contract';
import { addDays } from '../../calendar/date.util';
import { known } from '../../network/lookup.util';
import type { Network, NetworkDiscount } from '../../network/network.type';
import { isRefusal } from '../../refusal.util';
import type { Gap } from './leg-gaps.util';
import {
  cheapest,
  joined,
  partyOf,
  plainPlan,
  type DiscountSelection,
  type OpenLeg,
  type Plan,
  type Seller,
} from './plan.util';

export interface Shop {
  network: Network;
  today: string;
  /** From the day out to the day back. */
  daysAway: number;
  sell: Seller;
}

/** The product from the latest day on which it is sold and lasts for every leg. A weekend pass for Sunday starts on Saturday. */
function saleOf(
  { today, daysAway, sell }: Shop,
  product: NetworkDiscount,
  legs: OpenLeg[],
  party: Party,
) {
  const firstDay = known(legs[0]).book.course.leg.day;
  const spareDays = product.days - 1 - (legs.length > 1 ? daysAway : 0);
  for (let early = 0; early <= spareDays; early += 1) {
    const validFrom = addDays(firstDay, -early);
    if (validFrom < today) {
      break;
    }
    const productId = product.id;
    const selection: DiscountSelection = {
      kind: 'discount',
      productId,
      validFrom,
      travellers: party.travellers,
      childCount: party.childCount,
    };
    const quote = sell(selection);
    if (!isRefusal(quote)) {
      return { selection, quote };
    }
  }
  return undefined;
}

/** A traveller for whom a product does something. */
interface Helped {
  traveller: number;
  child: boolean;
  /** Equal for travellers who lack the same. */
  lacks: string;
  /** The plain tickets that it spares them. */
  sparedYen: number;
}

function helpedBy(product: NetworkDiscount, legs: OpenLeg[]) {
  const helped: Helped[] = [];
  known(legs[0]).gaps.forEach(({ child }, traveller) => {
    const one = { traveller, child, lacks: '', sparedYen: 0 };
    let changes = false;
    for (const { book, gaps } of legs) {
      const before = known(gaps[traveller]);
      const after = book.after(before, product);
      changes ||= after !== before;
      one.lacks += `${before.lacks};`;
      one.sparedYen += before.yen - after.yen;
    }
    if (changes) {
      helped.push(one);
    }
  });
  return helped;
}

const priceFor = ({ breakdown }: Quote, { child }: Pick<Gap, 'child'>) =>
  child ? (breakdown.childYen ?? 0) : breakdown.adultYen;

/**
 * Travellers who lack the same go together, so a party is never split to save money.
 * Those whose own tickets make the product a loss go without, unless it is one for all.
 */
function takersOf(helped: Helped[], quote: Quote) {
  const gains = ({ lacks }: Helped) =>
    helped.reduce(
      (sum, one) =>
        one.lacks === lacks ? sum + one.sparedYen - priceFor(quote, one) : sum,
      0,
    ) > 0;
  const gaining = helped.filter(gains);
  return gaining.length > 0 ? gaining : helped;
}

/** One ticket of a product for these legs, with plain tickets for what it leaves. */
function planWith(
  shop: Shop,
  product: NetworkDiscount,
  legs: OpenLeg[],
): Plan | undefined {
  // A ticket with an age limit is for its owner alone, whom a party does not tell apart.
  const personal = product.minAge !== null || product.maxAge !== null;
  const helped =
    personal && known(legs[0]).gaps.length > 1 ? [] : helpedBy(product, legs);
  const sale =
    helped.length > 0 && saleOf(shop, product, legs, partyOf(helped));
  if (!sale) {
    return undefined;
  }
  const takers = takersOf(helped, sale.quote);
  const rest = legs.map(({ book, gaps }) =>
    plainPlan({
      book,
      gaps: gaps.map((gap, index) =>
        takers.some(({ traveller }) => traveller === index)
          ? book.after(gap, product)
          : gap,
      ),
    }),
  );
  const selection = { ...sale.selection, ...partyOf(takers) };
  return joined([
    {
      yen: takers.reduce((sum, one) => sum + priceFor(sale.quote, one), 0),
      discounts: [{ selection, courses: legs.map(({ book }) => book.course) }],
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
    const each = legs.map(leg => planWith(shop, product, [leg]));
    const paying = plain.map((own, leg) => cheapest([own, each[leg] ?? own]));
    paying.forEach((plan, leg) => {
      best[leg] = cheapest([known(best[leg]), plan]);
    });
    const forBoth =
      !product.section &&
      legs.length > 1 &&
      each.every(plan => plan !== undefined) &&
      planWith(shop, product, legs);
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
