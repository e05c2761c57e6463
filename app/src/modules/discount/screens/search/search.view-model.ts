import type { DiscountProduct } from '@railticket/contract';
import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useToday } from '../../../../shared/hooks/clock.hook';
import { useNetwork } from '../../../../shared/hooks/network.hook';
import { changeDraft, useDraft } from '../../../draft/hooks/draft.hook';
import { useAnswerLabel } from '../../hooks/answer-label.hook';
import { useFactsOf } from '../../hooks/product-facts.hook';
import { discountsQuery } from '../../repositories/discount.repository';
import {
  STEPS,
  matching,
  optionsOf,
  type Answer,
  type Answered,
} from '../../utils/wizard.util';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

export function useSearchViewModel() {
  const navigation = useNavigation();
  const { validFrom } = useDraft();
  const onSale = useQuery(discountsQuery(useToday()));
  const [answered, setAnswered] = useState<Answered[]>([]);
  const matches = matching(onSale.data ?? [], answered);
  const step = STEPS[answered.length];

  // Back undoes the last answer. Any other way out, such as a paid order, goes ahead.
  usePreventRemove(useIsFocused() && answered.length > 0, ({ data }) =>
    BACK_ACTIONS.includes(data.action.type)
      ? setAnswered(answered.slice(0, -1))
      : navigation.dispatch(data.action),
  );

  return {
    network: useNetwork(),
    onSale,
    matches,
    label: useAnswerLabel(),
    factsOf: useFactsOf(),
    earlier: {
      answered,
      // Later answers go too: they were chosen from what this one left.
      onReopen: (index: number) => setAnswered(answered.slice(0, index)),
    },
    question: step && {
      step,
      number: answered.length + 1,
      options: optionsOf(step, matches),
      onAnswer: (answer: Answer) =>
        setAnswered([...answered, { step, answer }]),
    },
    open({ id, closedDays }: DiscountProduct) {
      const isClosed = closedDays.some(({ date }) => date === validFrom);
      changeDraft({
        productId: id,
        validFrom: isClosed ? undefined : validFrom,
      });
      navigation.navigate('DiscountTrip');
    },
  };
}
