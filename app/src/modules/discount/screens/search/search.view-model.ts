import type { DiscountProduct } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useNetwork } from '../../../../shared/hooks/network.hook';
import { discountsQuery } from '../../repositories/discount.repository';
import {
  STEPS,
  conditionsOf,
  optionsOf,
  type Answered,
  type Answer,
} from '../../utils/wizard.util';

export function useSearchViewModel() {
  const navigation = useNavigation();
  const network = useNetwork();
  const [answered, setAnswered] = useState<Answered[]>([]);
  const matches = useQuery(discountsQuery(conditionsOf(answered)));
  const step = STEPS[answered.length];

  return {
    network,
    matches,
    earlier: {
      answered,
      // Later answers go too: they were chosen from what this one left.
      onReopen: (index: number) => setAnswered(answered.slice(0, index)),
    },
    question: step && {
      step,
      number: answered.length + 1,
      options: optionsOf(step, matches.data ?? []),
      onAnswer: (answer: Answer) =>
        setAnswered([...answered, { step, answer }]),
    },
    open: (product: DiscountProduct) =>
      navigation.navigate('DiscountTrip', { product }),
  };
}
