import type { Party, Quote, Refusal, Selection } from '@railticket/contract';
import type { Course } from './course.util';
import type { Gap, LegGaps } from './leg-gaps.util';

export type DiscountSelection = Extract<Selection, { kind: 'discount' }>;

/** Applies every sale rule, for the trip's rider. */
export type Seller = (selection: Selection) => Quote | Refusal;

/** A leg, with what the held tickets leave each traveller to buy. */
export interface OpenLeg {
  book: LegGaps;
  gaps: Gap[];
}

/** What to buy for some legs of a trip. */
export interface Plan {
  yen: number;
  discounts: { selection: DiscountSelection; courses: Course[] }[];
  /** What is left for plain tickets. */
  plain: OpenLeg[];
}

export const partyOf = (travellers: readonly { child: boolean }[]): Party => ({
  travellers: travellers.length,
  childCount: travellers.filter(({ child }) => child).length,
});

export const joined = (plans: readonly Plan[]) =>
  plans.reduce((all, plan) => ({
    yen: all.yen + plan.yen,
    discounts: all.discounts.concat(plan.discounts),
    plain: all.plain.concat(plan.plain),
  }));

export const plainPlan = (leg: OpenLeg): Plan => ({
  yen: leg.gaps.reduce((sum, { yen }) => sum + yen, 0),
  discounts: [],
  plain: [leg],
});

export const cheapest = <Some extends { yen: number }>(plans: Some[]) =>
  plans.reduce((best, plan) => (plan.yen < best.yen ? plan : best));
