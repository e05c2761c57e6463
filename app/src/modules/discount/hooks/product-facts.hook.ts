import type { DiscountProduct } from '@railticket/contract';
import { useAnswerLabel } from './answer-label.hook';
import { useConditionLines } from './condition-lines.hook';

/** Turns a product into what `ProductFacts` draws. */
export function useFactsOf() {
  const label = useAnswerLabel();
  const linesOf = useConditionLines();
  return (product: DiscountProduct) => ({
    product,
    label,
    lines: linesOf(product),
  });
}

export type Facts = ReturnType<ReturnType<typeof useFactsOf>>;
