import type { DiscountProduct, Party } from '@railticket/contract';

export const STEPS = ['area', 'days', 'express', 'traveller'] as const;
export type Step = (typeof STEPS)[number];
export type Answer = string | number | boolean;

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

export const matching = (products: DiscountProduct[], answered: Answered[]) =>
  products.filter(product =>
    answered.every(({ step, answer }) =>
      ANSWERS_OF[step](product).includes(answer),
    ),
  );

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

/** A party that was chosen for another product, as far as this one takes it. */
export function partyFor(product: DiscountProduct, party: Party): Party {
  const children = product.childYen === null ? 0 : party.childCount;
  const adults = party.travellers - party.childCount;
  const travellers = hasAgeLimit(product) ? 1 : Math.max(adults + children, 1);
  return {
    travellers,
    childCount:
      hasAgeLimit(product) && adults > 0 ? 0 : Math.min(children, travellers),
  };
}
