import type { Party, Quote, Refusal, Selection } from '@railticket/contract';
import type { Course } from './course.util';
import type { OpenLeg } from './leg-gaps.util';

export type DiscountSelection = Extract<Selection, { kind: 'discount' }>;

/** Applies every sale rule, for the trip's rider. */
export type Seller = (selection: Selection) => Quote | Refusal;

/** What to buy for some legs of a trip. */
export interface Plan {
  yen: number;
  discounts: { selection: DiscountSelection; courses: Course[] }[];
  /** What is left for plain tickets. */
  plain: OpenLeg[];
}

export const partyOf = (travellers: readonly { child: boolean }[]): Party => ({
  travellers: travellers.length,
  childCount: travellers.reduce((sum, { child }) => sum + Number(child), 0),
});

export const joined = (plans: readonly Plan[]) =>
  plans.reduce((all, plan) => ({
    yen: all.yen + plan.yen,
    discounts: all.discounts.concat(plan.discounts),
    plain: all.plain.concat(plan.plain),
  }));

export const plainYen = ({ gaps }: OpenLeg) =>
  gaps.reduce((sum, { yen }) => sum + yen, 0);

export const plainPlan = (leg: OpenLeg): Plan => ({
  yen: plainYen(leg),
  discounts: [],
  plain: [leg],
});

/** The first, unless the second costs less. */
export const cheaper = <Some extends { yen: number }>(
  one: Some,
  other: Some,
) => (other.yen < one.yen ? other : one);
