import type { Party, Quote, Refusal, Selection } from '@railticket/contract';
import type { Course } from './course.util';
import type { Gap } from './gap.util';
import { seatsYen, type GapFiller, type Seat } from './plain-tickets.util';

/** Applies every sale rule, for the trip's rider. */
export type Seller = (selection: Selection) => Quote | Refusal;

/** A leg, with what the held tickets leave each traveller to buy. */
export interface OpenLeg {
  course: Course;
  gaps: Gap[];
  fill: GapFiller;
}

/** What to buy for some legs of a trip. */
export interface Plan {
  yen: number;
  discounts: { selection: Selection; courses: Course[] }[];
  plain: { course: Course; seats: Seat[] }[];
}

export const partyOf = (travellers: readonly { child: boolean }[]): Party => ({
  travellers: travellers.length,
  childCount: travellers.filter(({ child }) => child).length,
});

export const joined = (plans: readonly Plan[]): Plan => ({
  yen: plans.reduce((sum, { yen }) => sum + yen, 0),
  discounts: plans.flatMap(({ discounts }) => discounts),
  plain: plans.flatMap(({ plain }) => plain),
});

export function plainPlan({ course, gaps, fill }: OpenLeg): Plan {
  const seats = gaps.flatMap(fill);
  return { yen: seatsYen(seats), discounts: [], plain: [{ course, seats }] };
}

export const cheapest = <Some extends { yen: number }>(plans: Some[]) =>
  plans.reduce((best, plan) => (plan.yen < best.yen ? plan : best));
