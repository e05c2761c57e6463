import type { DiscountProduct } from '@railticket/contract';
import type { Conditions } from '../repositories/discount.repository';

export const STEPS = ['area', 'days', 'express', 'traveller'] as const;
export type Step = (typeof STEPS)[number];
export type Answer = NonNullable<Conditions[Step]>;

const ANSWERS_OF: Record<Step, (product: DiscountProduct) => Answer[]> = {
  area: ({ conditions }) => conditions.areas,
  days: ({ validDays }) => [validDays],
  express: ({ conditions }) => [conditions.express],
  traveller: ({ conditions }) => [conditions.traveller],
};

export interface Answered {
  step: Step;
  answer: Answer;
}

export const conditionsOf = (answered: Answered[]): Conditions =>
  Object.fromEntries(answered.map(({ step, answer }) => [step, answer]));

/** The answers that some product has, with how many have each, so none is a dead end. */
export function optionsOf(step: Step, products: DiscountProduct[]) {
  const counts = new Map<Answer, number>();
  for (const answer of products.flatMap(ANSWERS_OF[step])) {
    counts.set(answer, (counts.get(answer) ?? 0) + 1);
  }
  const options = [...counts].map(([value, count]) => ({ value, count }));
  return step === 'days' || step === 'express'
    ? options.sort((a, b) => Number(a.value) - Number(b.value))
    : options;
}

export const hasAgeLimit = ({ conditions }: DiscountProduct) =>
  conditions.minAge !== null || conditions.maxAge !== null;
