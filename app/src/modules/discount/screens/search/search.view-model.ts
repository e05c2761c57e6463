import type { DiscountProduct } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useNetwork } from '../../../../shared/hooks/network.hook';
import { discountsQuery } from '../../repositories/discount.repository';
import {
  STEPS,
  conditionsOf,
  optionsOf,
  type Answer,
} from '../../utils/wizard.util';

export function useSearchViewModel() {
  const navigation = useNavigation();
  const network = useNetwork();
  const [answers, setAnswers] = useState<Answer[]>([]);
  const reached = STEPS.slice(0, answers.length + 1);
  // Each step offers what the steps before it have left.
  const lists = useQueries({
    queries: reached.map((_, index) =>
      discountsQuery(conditionsOf(answers.slice(0, index))),
    ),
  });
  const matches = useQuery(discountsQuery(conditionsOf(answers)));

  const steps = reached.map((step, index) => ({
    step,
    options: optionsOf(step, lists[index]?.data ?? []),
    value: answers[index],
    onChange(answer: Answer) {
      if (answer !== answers[index]) {
        setAnswers([...answers.slice(0, index), answer]);
      }
    },
  }));

  return {
    network,
    steps: steps.filter(({ options }) => options.length > 0),
    matches,
    restart: answers.length > 0 ? () => setAnswers([]) : undefined,
    open: (product: DiscountProduct) =>
      navigation.navigate('DiscountTrip', { product }),
  };
}
