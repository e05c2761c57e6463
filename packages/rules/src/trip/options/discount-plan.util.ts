import type { Party, Quote } from '@railticket/contract';
import { addDays } from '../../calendar/date.util';
import { known } from '../../network/lookup.util';
import type { Network, NetworkDiscount } from '../../network/network.type';
import { appended } from '../../network/short-list.util';
import { isRefusal } from '../../refusal.util';
import type { Gap, OpenLeg } from './leg-gaps.util';
import {
  cheaper,
  joined,
  partyOf,
  plainPlan,
  plainYen,
  type DiscountSelection,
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
  /** The plain tickets that it spares them. */
  sparedYen: number;
}

function helpedBy(product: NetworkDiscount, legs: OpenLeg[]) {
  const party = known(legs[0]).gaps;
  let helped: Helped[] = [];
  for (let traveller = 0; traveller < party.length; traveller += 1) {
    let sparedYen = 0;
    let changes = false;
    for (const { book, gaps } of legs) {
      const before = known(gaps[traveller]);
      const after = book.after(before, product);
      changes ||= after !== before;
      sparedYen += before.yen - after.yen;
    }
    if (changes) {
      const { child } = known(party[traveller]);
      helped = appended(helped, { traveller, child, sparedYen });
    }
  }
  return helped;
}

const lackTheSame = (legs: OpenLeg[], one: Helped, other: Helped) =>
  legs.every(
    ({ gaps }) => gaps[one.traveller]?.lacks === gaps[other.traveller]?.lacks,
  );

const priceFor = ({ breakdown }: Quote, { child }: Pick<Gap, 'child'>) =>
  child ? (breakdown.childYen ?? 0) : breakdown.adultYen;

/**
 * Travellers who lack the same go together, so a party is never split to save money.
 * Those whose own tickets make the product a loss go without, unless it is one for all.
 */
function takersOf(helped: Helped[], quote: Quote, legs: OpenLeg[]) {
  const gainOf = (one: Helped) => one.sparedYen - priceFor(quote, one);
  const gainsAlone = (one: Helped) => gainOf(one) > 0;
  if (helped.every(gainsAlone) || !helped.some(gainsAlone)) {
    return helped;
  }
  const gains = (one: Helped) =>
    helped.reduce(
      (sum, other) =>
        lackTheSame(legs, one, other) ? sum + gainOf(other) : sum,
      0,
    ) > 0;
  const gaining = helped.filter(gains);
  return gaining.length > 0 ? gaining : helped;
}

function leftBy(
  product: NetworkDiscount,
  takers: Helped[],
  { book, gaps }: OpenLeg,
): OpenLeg {
  const left = gaps.slice();
  for (const { traveller } of takers) {
    left[traveller] = book.after(known(gaps[traveller]), product);
  }
  return { book, gaps: left };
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
  const takers = takersOf(helped, sale.quote, legs);
  const rest = legs.map(leg => leftBy(product, takers, leg));
  const { kind, productId, validFrom } = sale.selection;
  const { travellers, childCount } = partyOf(takers);
  const selection = { kind, productId, validFrom, travellers, childCount };
  return {
    yen:
      takers.reduce((sum, one) => sum + priceFor(sale.quote, one), 0) +
      rest.reduce((sum, leg) => sum + plainYen(leg), 0),
    discounts: [{ selection, courses: legs.map(({ book }) => book.course) }],
    plain: rest,
  };
}

/** The plan for one leg with each product that does something for it. */
type PlansAlone = Map<NetworkDiscount, Plan>;

function plansAlone(shop: Shop, leg: OpenLeg) {
  const plans: PlansAlone = new Map();
  const legs = [leg];
  for (const product of shop.network.discountById.values()) {
    const plan = planWith(shop, product, legs);
    if (plan) {
      plans.set(product, plan);
    }
  }
  return plans;
}

/** For each product one plan: a ticket for both legs, or one to a leg. Then the best product of each leg together. */
function plansFor(shop: Shop, legs: OpenLeg[], alone: PlansAlone[]): Plan[] {
  const plain = legs.map(plainPlan);
  const best = [...plain];
  const plans: Plan[] = [];
  for (const product of shop.network.discountById.values()) {
    const each = alone.map(byProduct => byProduct.get(product));
    if (each.every(plan => plan === undefined)) {
      continue;
    }
    const paying = plain.map((own, leg) => cheaper(own, each[leg] ?? own));
    paying.forEach((plan, leg) => {
      best[leg] = cheaper(known(best[leg]), plan);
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
    } else {
      plans.push(joined(plain.map((own, leg) => each[leg] ?? own)));
    }
  }
  const mixed = joined(best);
  return plans.every(({ yen }) => mixed.yen < yen) && mixed.discounts.length > 1
    ? [...plans, mixed]
    : plans;
}

/** The plans for every sharing of the held tickets, cheapest first. A leg that several leave alike is planned once. */
export function discountPlans(shop: Shop, sharings: { legs: OpenLeg[] }[]) {
  const planned = new Map<OpenLeg, PlansAlone>();
  const aloneOn = (leg: OpenLeg) => {
    const plans = planned.get(leg) ?? plansAlone(shop, leg);
    planned.set(leg, plans);
    return plans;
  };
  return sharings
    .flatMap(({ legs }) => plansFor(shop, legs, legs.map(aloneOn)))
    .sort((a, b) => a.yen - b.yen);
}
